from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime, Field

from bellyleaf.billing.validation import StorePayload

ACTIVE_STATE = "SUBSCRIPTION_STATE_ACTIVE"
# CANCELED only means that the subscription will not renew.
ENTITLED_STATES = {
    ACTIVE_STATE,
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}
UNPAID_STATES = {"SUBSCRIPTION_STATE_PENDING", "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED"}


class LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class SubscriptionPurchase(StorePayload):
    """The `SubscriptionPurchaseV2` resource."""

    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    linked_purchase_token: str | None = None
    test_purchase: dict[str, Any] | None = None

    @property
    def is_acknowledged(self) -> bool:
        return self.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    @property
    def access_expires_at(self) -> datetime | None:
        entitled_states = ENTITLED_STATES if self.is_acknowledged else {ACTIVE_STATE}
        if self.subscription_state not in entitled_states:
            return None
        return self.line_items[0].expiry_time

    @property
    def replaced_purchase_token(self) -> str | None:
        return None if self.subscription_state in UNPAID_STATES else self.linked_purchase_token


class PurchaseReference(StorePayload):
    purchase_token: str


class DeveloperNotification(StorePayload):
    package_name: str
    subscription_notification: PurchaseReference | None = None
    voided_purchase_notification: PurchaseReference | None = None
