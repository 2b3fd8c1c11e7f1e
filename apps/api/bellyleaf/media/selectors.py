from uuid import UUID

from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.photo_storage.models import Photo


def get_visible_photo(viewer: User, photo_key: UUID) -> Photo:
    return get_object_or_404(Photo, id=photo_key, owner=viewer)
