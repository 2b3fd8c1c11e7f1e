from datetime import datetime
from uuid import UUID

from django.db.models import Exists, Max, OuterRef
from django.db.models.functions import Coalesce

from bellyleaf.billing.models import StoreTransaction


def get_premium_until(user_id: UUID) -> datetime | None:
    """Return the latest expiry of the user's transactions that are not revoked or replaced."""
    replacements = StoreTransaction.objects.filter(
        store=OuterRef("store"), replaced_subscription_id=OuterRef("subscription_id")
    )
    premium_until: datetime | None = StoreTransaction.objects.filter(
        ~Exists(replacements), user_id=user_id, expires_at__isnull=False
    ).aggregate(latest_expiry=Max(Coalesce("expiry_override", "expires_at")))["latest_expiry"]
    return premium_until
