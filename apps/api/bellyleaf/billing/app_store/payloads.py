"""Decoded App Store JWS payloads. pydantic converts their Unix milliseconds to datetimes."""

from uuid import UUID

from pydantic import AwareDatetime, Field

from bellyleaf.billing.validation import StorePayload


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class TransactionPayload(SignedPayload):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    app_account_token: UUID | None = None


class RenewalInfoPayload(SignedPayload):
    environment: str
    grace_period_expires_date: AwareDatetime | None = None


class NotificationData(StorePayload):
    bundle_id: str
    environment: str
    app_apple_id: int | None = None
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(SignedPayload):
    notification_uuid: str = Field(alias="notificationUUID")
    notification_type: str
    subtype: str | None = None
    data: NotificationData | None = None
