from uuid import UUID

from django.http import Http404
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import Role, User
from bellyleaf.moderation.selectors import has_open_report
from bellyleaf.photo_storage.models import Photo
from bellyleaf.posts.selectors import get_visible_posts
from bellyleaf.relationships.selectors import get_visible_users


def get_visible_photo(viewer: User, photo_key: UUID) -> Photo:
    photo = get_object_or_404(Photo, id=photo_key)
    if not _can_view_photo(viewer, photo):
        raise Http404
    return photo


def _can_view_photo(viewer: User, photo: Photo) -> bool:
    if photo.owner_id == viewer.id:
        return True
    return viewer.is_setup_complete and (
        get_visible_posts(viewer).filter(photo=photo).exists()
        or get_visible_users(viewer).filter(avatar=photo).exists()
        or (viewer.role == Role.MODERATOR and has_open_report(photo))
    )
