from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from bellyleaf.accounts.errors import HandleTakenError
from bellyleaf.accounts.models import User
from bellyleaf.accounts.search import index_users
from bellyleaf.photo_storage.selectors import get_owned_photo


def update_profile(user: User, *, handle: str, display_name: str, avatar_key: UUID | None) -> None:
    """Replace the profile of `user`. The first call completes setup."""
    try:
        with transaction.atomic():
            avatar = get_owned_photo(user, avatar_key) if avatar_key else None
            User.objects.filter(id=user.id, deleted_at=None).update(
                handle=handle,
                display_name=display_name,
                avatar=avatar,
                disclaimer_accepted_at=user.disclaimer_accepted_at or timezone.now(),
            )
            user.refresh_from_db()
            index_users([user])
    except IntegrityError as error:
        raise HandleTakenError(f"handle {handle!r} belongs to another user.") from error
