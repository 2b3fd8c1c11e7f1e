from typing import IO
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import QuerySet

from bellyleaf.photo_storage.images import render_photo_sizes
from bellyleaf.photo_storage.models import Photo, PhotoSize

# A row is written before its files and deleted after them, so that a crash in between leaves no
# file that a purge cannot find.


def store_photo(owner_id: UUID, file: IO[bytes]) -> Photo:
    content_by_size = render_photo_sizes(file)
    photo = Photo.objects.create(owner_id=owner_id)
    for size, content in content_by_size.items():
        default_storage.save(photo.get_file_name(size), ContentFile(content))
    return photo


def delete_photos(photos: QuerySet[Photo]) -> None:
    for photo in photos:
        for size in PhotoSize:
            default_storage.delete(photo.get_file_name(size))
        photo.delete()
