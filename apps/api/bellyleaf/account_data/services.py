from django.db import transaction

from bellyleaf.account_data.deletion import deactivate_user
from bellyleaf.account_data.errors import HandleMismatchError
from bellyleaf.account_data.tasks import purge_account
from bellyleaf.accounts.models import User


def delete_account(user: User, handle: str) -> None:
    """Deactivate `user` and enqueue the purge. `handle` is the confirmation, in any letter case."""
    if user.handle is None or handle.lower() != user.handle.lower():
        raise HandleMismatchError

    def enqueue_purge() -> None:
        purge_account.apply_async((str(user.id),), retry=False)

    deactivate_user(user)
    # `robust` only logs a broker error. The daily run enqueues the purge again.
    transaction.on_commit(enqueue_purge, robust=True)
