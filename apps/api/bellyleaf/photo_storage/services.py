from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from bellyleaf.common.transactions import run_throttled_transaction
from bellyleaf.photo_storage.errors import PhotoNotFoundError
from bellyleaf.photo_storage.images import render_photo_sizes
from bellyleaf.photo_storage.models import Photo, PhotoSize

# A row is written before its files and deleted after them, so that a crash in between leaves no
# file that a purge cannot find.


def store_photo(owner_id: UUID, file: IO[bytes]) -> Photo:
    content_by_size = render_photo_sizes(file)
    photo = Photo.objects.create(owner_id=owner_id)
    for size, content in content_by_size.items():
        default_storage.save(photo.get_file_name(size), ContentFile(content))
    with transaction.atomic():
        # The purge of the owner can delete the row before the files exist.
        if not Photo.objects.filter(id=photo.id).exists():
            _delete_files(photo)
            raise PhotoNotFoundError
    return photo


def delete_photos(photos: QuerySet[Photo]) -> None:
    """Delete each photo that still matches `photos` once the write lock is held."""
    for photo_id in photos.values_list("id", flat=True):
        with run_throttled_transaction():
            if photo := photos.filter(id=photo_id).first():
                _delete_files(photo)
                photo.delete()


def _delete_files(photo: Photo) -> None:
    for size in PhotoSize:
        default_storage.delete(photo.get_file_name(size))
