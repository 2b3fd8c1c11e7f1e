from datetime import datetime

from django.conf import settings
from django.db.transaction import atomic

from bellyleaf.accounts.models import User
from bellyleaf.billing.app_store.payloads import (
    NotificationData,
    NotificationPayload,
    RenewalInfoPayload,
    TransactionPayload,
)
from bellyleaf.billing.app_store.signatures import verify_jws
from bellyleaf.billing.models import ProcessedNotification, Store
from bellyleaf.billing.services import TransactionState, override_expiry, save_transaction
from bellyleaf.billing.validation import require_settings, require_value

# Every other type takes effect through its transaction's expiresDate and revocationDate.
EXPIRY_NOTIFICATION_TYPES = {"DID_FAIL_TO_RENEW", "EXPIRED", "GRACE_PERIOD_EXPIRED"}


def verify_purchase(signed_transaction: str, claimant: User) -> None:
    save_transaction(_verify_transaction(signed_transaction), claimant)


def process_notification(signed_payload: str) -> None:
    notification = NotificationPayload.parse_data(verify_jws(signed_payload))
    data = notification.data
    if data is None:
        return
    _validate_notification_data(data)
    if data.signed_transaction_info is None:
        return
    state = _verify_transaction(data.signed_transaction_info)
    expiry_override = _get_expiry_override(notification, state, _verify_renewal_info(data))

    with atomic():
        _, is_new = ProcessedNotification.objects.get_or_create(
            store=Store.APP_STORE, notification_id=notification.notification_uuid
        )
        if not is_new:
            return
        transaction = save_transaction(state)
        if expiry_override:
            override_expiry(transaction, expiry_override, notification.signed_date)


def _validate_notification_data(data: NotificationData) -> None:
    require_value("bundleId", data.bundle_id, [settings.APP_STORE_BUNDLE_ID])
    require_value("environment", data.environment, settings.APP_STORE_ENVIRONMENTS)
    # Sandbox notifications have no appAppleId.
    if data.environment == "Production":
        require_settings("APP_STORE_APP_ID")
        require_value("appAppleId", data.app_apple_id, [settings.APP_STORE_APP_ID])


def _verify_transaction(signed_transaction: str) -> TransactionState:
    payload = TransactionPayload.parse_data(verify_jws(signed_transaction))
    require_value("bundleId", payload.bundle_id, [settings.APP_STORE_BUNDLE_ID])
    require_value("environment", payload.environment, settings.APP_STORE_ENVIRONMENTS)
    require_value("productId", payload.product_id, [settings.PREMIUM_PRODUCT_ID])
    return TransactionState(
        store=Store.APP_STORE,
        transaction_id=payload.transaction_id,
        subscription_id=payload.original_transaction_id,
        purchaser_id=payload.app_account_token,
        expires_at=payload.expires_date,
        is_revoked=payload.revocation_date is not None,
        reported_at=payload.signed_date,
    )


def _verify_renewal_info(data: NotificationData) -> RenewalInfoPayload | None:
    if data.signed_renewal_info is None:
        return None
    renewal_info = RenewalInfoPayload.parse_data(verify_jws(data.signed_renewal_info))
    require_value("environment", renewal_info.environment, settings.APP_STORE_ENVIRONMENTS)
    return renewal_info


def _get_expiry_override(
    notification: NotificationPayload,
    state: TransactionState,
    renewal_info: RenewalInfoPayload | None,
) -> datetime | None:
    if notification.notification_type not in EXPIRY_NOTIFICATION_TYPES or not state.expires_at:
        return None
    if notification.subtype == "GRACE_PERIOD" and renewal_info:
        return renewal_info.grace_period_expires_date
    return min(state.expires_at, notification.signed_date)
