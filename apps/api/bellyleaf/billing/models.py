from django.conf import settings
from django.db import models

from bellyleaf.common.models import BaseModel


class Store(models.TextChoices):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class StoreTransaction(BaseModel):
    """One App Store billing period, or one Google Play purchase with all its renewals.

    The row outlives its user, so that a new account cannot claim a refunded transaction with data
    that was signed before the refund.
    """

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+")
    store = models.CharField(max_length=16, choices=Store)
    # App Store: transactionId and originalTransactionId. Google Play: the purchase token in both.
    transaction_id = models.TextField()
    subscription_id = models.TextField(db_index=True)
    # Google Play's linkedPurchaseToken.
    replaced_subscription_id = models.TextField(null=True, db_index=True)

    # Null in a Google Play state that grants no access.
    expires_at = models.DateTimeField(null=True)
    is_revoked = models.BooleanField(default=False)
    reported_at = models.DateTimeField()

    # From an App Store notification: the end of the grace period, or of the subscription.
    expiry_override = models.DateTimeField(null=True)
    override_reported_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["transaction_id", "store"], name="unique_store_transaction"
            ),
        ]


class ProcessedNotification(BaseModel):
    store = models.CharField(max_length=16, choices=Store)
    notification_id = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["notification_id", "store"], name="unique_processed_notification"
            ),
        ]
