from uuid import UUID

from celery import current_app, shared_task
from django.db import OperationalError

from bellyleaf.account_data.cleanup import (
    deactivate_unfinished_accounts,
    delete_delivered_messages,
    delete_unused_analyses,
    delete_unused_photos,
)
from bellyleaf.account_data.deletion import get_deleted_users, purge_user
from bellyleaf.accounts.apple.refresh_tokens import revoke_orphaned_apple_tokens
from bellyleaf.accounts.apple.sign_in import delete_expired_nonces
from bellyleaf.accounts.sessions import delete_expired_sessions
from bellyleaf.accounts.sign_in_codes import delete_expired_codes


@shared_task(
    acks_late=True,
    reject_on_worker_lost=True,
    autoretry_for=(OperationalError,),
    retry_backoff=True,
)
def purge_account(user_id: str) -> None:
    purge_user(UUID(user_id))
    revoke_orphaned_apple_tokens(include_failed=False)


@shared_task
def run_daily_cleanup() -> None:
    deactivate_unfinished_accounts()
    # One task per account, so that a purge that fails delays no other.
    for user_id in get_deleted_users().values_list("id", flat=True):
        purge_account.delay(str(user_id))
    delete_expired_codes()
    delete_expired_nonces()
    delete_expired_sessions()
    delete_unused_analyses()
    delete_unused_photos()
    with current_app.connection_for_write() as broker_connection:
        delete_delivered_messages(broker_connection)
    revoke_orphaned_apple_tokens(include_failed=True)
