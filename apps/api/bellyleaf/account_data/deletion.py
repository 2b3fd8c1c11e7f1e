from uuid import UUID

from django.db import transaction
from django.db.models import Model, QuerySet
from django.utils import timezone

from bellyleaf.account_data.registry import USER_TABLES
from bellyleaf.accounts.models import SignInCode, User
from bellyleaf.accounts.sessions import revoke_sessions
from bellyleaf.common.transactions import run_throttled_transaction
from bellyleaf.photo_storage.services import delete_photos

# Each batch is one transaction, during which no request can write to SQLite.
PURGE_BATCH_SIZE = 200


@transaction.atomic
def deactivate_user(user: User) -> None:
    """End the sessions of `user` and free its identifiers. Selectors filter on `deleted_at`."""
    User.objects.filter(id=user.id).update(
        deleted_at=timezone.now(),
        email=None,
        apple_subject=None,
        handle=None,
        display_name="",
        avatar=None,
    )
    if user.email:
        SignInCode.objects.filter(email=user.email).delete()
    user.search_words.all().delete()
    revoke_sessions(user.sessions.all())


def get_deleted_users() -> QuerySet[User]:
    return User.objects.filter(deleted_at__isnull=False)


def purge_user(user_id: UUID) -> None:
    """Delete every row and file of a deactivated user. Any other `user_id` is ignored.

    The user row is deleted last, so it marks an interrupted purge, which the next call resumes.
    """
    user = get_deleted_users().filter(id=user_id).first()
    if user is None:
        return
    for table in USER_TABLES:
        for user_lookup in table.user_lookups:
            _delete_in_batches(table.model._default_manager.filter(**{user_lookup: user_id}))
    delete_photos(user.photos.all())
    with transaction.atomic():
        # An upload in flight may have added a photo, whose files the cascade would not delete.
        delete_photos(user.photos.all())
        user.delete()


def _delete_in_batches(rows: QuerySet[Model]) -> None:
    while primary_keys := list(rows.order_by().values_list("pk", flat=True)[:PURGE_BATCH_SIZE]):
        with run_throttled_transaction():
            rows.model._default_manager.filter(pk__in=primary_keys).delete()
