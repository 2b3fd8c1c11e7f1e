"""Builds signed App Store data. Each `*_day` parameter is an offset in days from now."""

from uuid import uuid4

from bellyleaf.billing.tests.certificates import sign_payload
from bellyleaf.billing.tests.support import get_instant

APP_APPLE_ID = 1234567890


def get_timestamp_ms(day_offset):
    return int(get_instant(day_offset).timestamp() * 1000)


def create_transaction(
    purchaser=None, *, transaction_id="1", signed_day=0, expiry_day=30, is_revoked=False, **fields
):
    return {
        "transactionId": transaction_id,
        "originalTransactionId": "1",
        "bundleId": "app.bellyleaf",
        "productId": "premium_monthly",
        "environment": "Production",
        "signedDate": get_timestamp_ms(signed_day),
        "expiresDate": get_timestamp_ms(expiry_day),
        **({"appAccountToken": str(purchaser.id)} if purchaser else {}),
        **({"revocationDate": get_timestamp_ms(signed_day)} if is_revoked else {}),
        **fields,
    }


def create_notification(
    notification_type, transaction, *, subtype=None, grace_end_day=None, **data_fields
):
    renewal_info = {"environment": "Production", "signedDate": transaction["signedDate"]}
    if grace_end_day is not None:
        renewal_info["gracePeriodExpiresDate"] = get_timestamp_ms(grace_end_day)
    return {
        "notificationUUID": str(uuid4()),
        "notificationType": notification_type,
        **({"subtype": subtype} if subtype else {}),
        "signedDate": transaction["signedDate"],
        "data": {
            "bundleId": "app.bellyleaf",
            "environment": "Production",
            "appAppleId": APP_APPLE_ID,
            "signedTransactionInfo": sign_payload(transaction),
            "signedRenewalInfo": sign_payload(renewal_info),
            **data_fields,
        },
    }


def post_transaction(client, transaction, **signing_options):
    token = sign_payload(transaction, **signing_options)
    return client.post("/billing/purchases", {"store": "appStore", "token": token})


def post_notification(client, notification, **signing_options):
    body = {"signedPayload": sign_payload(notification, **signing_options)}
    return client.post("/billing/app-store/notifications", body)
