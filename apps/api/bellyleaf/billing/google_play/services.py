import json
import logging
from base64 import b64decode

from django.conf import settings
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.billing.errors import InvalidStoreDataError
from bellyleaf.billing.google_play.client import acknowledge_purchase, fetch_purchase
from bellyleaf.billing.google_play.payloads import DeveloperNotification
from bellyleaf.billing.models import ProcessedNotification, Store
from bellyleaf.billing.services import TransactionState, save_transaction
from bellyleaf.billing.validation import require_value

logger = logging.getLogger(__name__)


def verify_purchase(purchase_token: str, claimant: User | None = None) -> None:
    """Store the purchase's current state, and acknowledge it once it grants a user access."""
    # Read before the request, so that a slow response cannot overwrite that of a later request.
    requested_at = timezone.now()
    purchase = fetch_purchase(purchase_token)
    require_value("productId", purchase.line_items[0].product_id, [settings.PREMIUM_PRODUCT_ID])
    if purchase.test_purchase is not None and not settings.GOOGLE_PLAY_ALLOW_TEST_PURCHASES:
        raise InvalidStoreDataError("A testPurchase requires GOOGLE_PLAY_ALLOW_TEST_PURCHASES.")

    state = TransactionState(
        store=Store.GOOGLE_PLAY,
        transaction_id=purchase_token,
        subscription_id=purchase_token,
        replaced_subscription_id=purchase.replaced_purchase_token,
        purchaser_id=purchase.external_account_identifiers.obfuscated_external_account_id,
        expires_at=purchase.access_expires_at,
        reported_at=requested_at,
    )
    transaction = save_transaction(state, claimant)
    if transaction.user and transaction.expires_at and not purchase.is_acknowledged:
        acknowledge_purchase(purchase_token)


def process_notification(message_id: str, data: str) -> None:
    """Apply a Pub/Sub message. Its `data` only identifies the purchase that has changed."""
    store = Store.GOOGLE_PLAY
    if ProcessedNotification.objects.filter(store=store, notification_id=message_id).exists():
        return
    try:
        if purchase_token := _parse_purchase_token(data):
            verify_purchase(purchase_token)
    except InvalidStoreDataError as error:
        # After an error status, Pub/Sub would redeliver this message until it expires.
        logger.warning("Discarded Google Play message %s: %s", message_id, error)
    ProcessedNotification.objects.get_or_create(store=store, notification_id=message_id)


def _parse_purchase_token(data: str) -> str | None:
    try:
        notification = DeveloperNotification.parse_data(json.loads(b64decode(data)))
    except ValueError as error:
        raise InvalidStoreDataError("message.data must be base64-encoded JSON.") from error
    require_value("packageName", notification.package_name, [settings.GOOGLE_PLAY_PACKAGE_NAME])
    reference = notification.subscription_notification or notification.voided_purchase_notification
    return reference.purchase_token if reference else None
