from datetime import datetime
from uuid import UUID

from django.db.models import Case, Exists, Max, OuterRef, When
from django.db.models.functions import Coalesce

from bellyleaf.billing.models import StoreTransaction


def get_premium_until(user_id: UUID) -> datetime | None:
    """Return the latest expiry of the user's transactions that are not revoked or replaced."""
    store_transactions = StoreTransaction.objects.filter(store=OuterRef("store"))
    replacements = store_transactions.filter(replaced_subscription_id=OuterRef("subscription_id"))
    renewals = store_transactions.filter(
        subscription_id=OuterRef("subscription_id"), expires_at__gt=OuterRef("expires_at")
    )
    # A renewal ends the grace period before it, even if that renewal is refunded.
    expiry = Case(
        When(Exists(renewals), then="expires_at"), default=Coalesce("expiry_override", "expires_at")
    )
    premium_until: datetime | None = StoreTransaction.objects.filter(
        ~Exists(replacements), user_id=user_id, is_revoked=False
    ).aggregate(latest_expiry=Max(expiry))["latest_expiry"]
    return premium_until
