from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser
from django.core.files.storage import default_storage

from bellyleaf.photo_storage.errors import PhotoNotFoundError
from bellyleaf.photo_storage.models import Photo, PhotoSize


def get_owned_photo(user: AbstractBaseUser, photo_key: UUID) -> Photo:
    try:
        return Photo.objects.get(id=photo_key, owner_id=user.pk)
    except Photo.DoesNotExist as error:
        raise PhotoNotFoundError from error


def read_photo(photo: Photo, size: PhotoSize = PhotoSize.FULL) -> bytes:
    try:
        with default_storage.open(photo.get_file_name(size)) as file:
            content: bytes = file.read()
    except FileNotFoundError as error:
        raise PhotoNotFoundError from error
    return content
