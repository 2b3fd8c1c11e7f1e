"""Stores verified data and derives `User.premium_until`, whatever the order of arrival."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic

from bellyleaf.accounts.models import User
from bellyleaf.billing.errors import PurchaseInUseError
from bellyleaf.billing.models import Store, StoreTransaction
from bellyleaf.billing.selectors import get_premium_until


@dataclass(frozen=True)
class TransactionState:
    """What a store reported about one transaction at `reported_at`."""

    store: Store
    transaction_id: str
    subscription_id: str
    # The id of the user who was signed in at the purchase.
    purchaser_id: UUID | None
    expires_at: datetime | None
    reported_at: datetime
    is_revoked: bool = False
    replaced_subscription_id: str | None = None


@atomic
def save_transaction(state: TransactionState, claimant: User | None = None) -> StoreTransaction:
    """Store `state` unless a newer one is stored. `claimant` is the user whose phone sent it."""
    values = {
        "subscription_id": state.subscription_id,
        "replaced_subscription_id": state.replaced_subscription_id,
        "expires_at": state.expires_at,
        "is_revoked": state.is_revoked,
        "reported_at": state.reported_at,
    }
    lookup = {"store": state.store, "transaction_id": state.transaction_id}
    StoreTransaction.objects.filter(**lookup, reported_at__lt=state.reported_at).update(**values)
    transaction, _ = StoreTransaction.objects.get_or_create(**lookup, defaults=values)

    transaction.user = _find_owner(transaction, state.purchaser_id) or claimant
    if claimant and transaction.user != claimant:
        raise PurchaseInUseError
    transaction.save(update_fields=["user"])

    # A restore also transfers the other periods, such as a renewal that the phone has not seen.
    related_transactions = _get_related_transactions(transaction)
    related_transactions.filter(user=None).update(user=transaction.user)
    related_transactions.filter(user__deleted_at__isnull=False).update(user=transaction.user)

    _update_premium_until(related_transactions)
    return transaction


@atomic
def override_expiry(
    transaction: StoreTransaction, expires_at: datetime, reported_at: datetime
) -> None:
    """Make `transaction` grant access until `expires_at`, unless a newer override is stored."""
    transactions = StoreTransaction.objects.filter(id=transaction.id)
    transactions.exclude(override_reported_at__gte=reported_at).update(
        expiry_override=expires_at, override_reported_at=reported_at
    )
    _update_premium_until(transactions)


def _get_related_transactions(transaction: StoreTransaction) -> QuerySet[StoreTransaction]:
    """Return the transactions of the same subscription, and of the one that it replaces."""
    subscription_ids = [transaction.subscription_id, transaction.replaced_subscription_id]
    return StoreTransaction.objects.filter(
        store=transaction.store, subscription_id__in=subscription_ids
    )


def _find_owner(transaction: StoreTransaction, purchaser_id: UUID | None) -> User | None:
    """Return the first that is not deleted: current owner, purchaser, owner of a related row."""
    related_transactions = _get_related_transactions(transaction).order_by("-created_at")
    candidate_ids = [
        transaction.user_id,
        purchaser_id,
        *related_transactions.values_list("user_id", flat=True),
    ]
    users = User.objects.filter(deleted_at=None).in_bulk(candidate_ids)
    return next((users[user_id] for user_id in candidate_ids if user_id in users), None)


def _update_premium_until(transactions: QuerySet[StoreTransaction]) -> None:
    for user in User.objects.filter(id__in=transactions.values("user_id")):
        user.premium_until = get_premium_until(user.id)
        user.save(update_fields=["premium_until"])
