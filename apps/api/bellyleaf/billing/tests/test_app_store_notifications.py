from itertools import permutations

import pytest

from bellyleaf.billing.tests.app_store_data import (
    create_notification,
    create_transaction,
    post_notification,
    post_transaction,
)
from bellyleaf.billing.tests.certificates import UNTRUSTED_CHAIN, sign_payload
from bellyleaf.billing.tests.support import get_instant, get_premium_until
from tests.support import get_error

pytestmark = pytest.mark.usefixtures("app_store")


@pytest.fixture
def send_event(anonymous_client, user):
    def send_valid_event(notification_type, subtype=None, grace_end_day=None, **fields):
        transaction = create_transaction(user, **fields)
        notification = create_notification(
            notification_type, transaction, subtype=subtype, grace_end_day=grace_end_day
        )
        assert post_notification(anonymous_client, notification).status_code == 204

    return send_valid_event


def start_grace_period(send_event):
    send_event("DID_FAIL_TO_RENEW", "GRACE_PERIOD", signed_day=-2, expiry_day=-2, grace_end_day=14)


@pytest.mark.parametrize(
    ("notification_type", "subtype"),
    [
        ("SUBSCRIBED", "INITIAL_BUY"),
        ("DID_CHANGE_RENEWAL_PREF", "UPGRADE"),
        ("OFFER_REDEEMED", "UPGRADE"),
    ],
)
def test_new_subscription_grants_premium(send_event, user, notification_type, subtype):
    send_event(notification_type, subtype, expiry_day=30)

    assert get_premium_until(user) == get_instant(30)


def test_renewal_extends_premium(send_event, user):
    send_event("SUBSCRIBED", signed_day=-30, expiry_day=0)

    send_event("DID_RENEW", transaction_id="2", expiry_day=30)

    assert get_premium_until(user) == get_instant(30)


def test_renewal_extension_moves_the_expiry(send_event, user):
    send_event("SUBSCRIBED", signed_day=-1, expiry_day=30)

    send_event("RENEWAL_EXTENDED", expiry_day=37)

    assert get_premium_until(user) == get_instant(37)


def test_disabling_auto_renewal_keeps_the_paid_period(send_event, user):
    send_event("SUBSCRIBED", signed_day=-1, expiry_day=30)

    send_event("DID_CHANGE_RENEWAL_STATUS", "AUTO_RENEW_DISABLED", expiry_day=30)

    assert get_premium_until(user) == get_instant(30)


def test_grace_period_keeps_premium_until_its_end(send_event, user):
    start_grace_period(send_event)

    assert get_premium_until(user) == get_instant(14)


def test_restore_during_the_grace_period_keeps_it(send_event, api_client, user):
    start_grace_period(send_event)

    post_transaction(api_client, create_transaction(user, expiry_day=-2))

    assert get_premium_until(user) == get_instant(14)


@pytest.mark.parametrize("ending_type", ["EXPIRED", "GRACE_PERIOD_EXPIRED", "DID_FAIL_TO_RENEW"])
def test_expiry_ends_the_grace_period(send_event, user, ending_type):
    start_grace_period(send_event)

    send_event(ending_type, expiry_day=-2)

    assert get_premium_until(user) == get_instant(-2)


def test_delayed_grace_period_event_does_not_undo_an_expiry(send_event, user):
    send_event("EXPIRED", expiry_day=-2)

    start_grace_period(send_event)

    assert get_premium_until(user) == get_instant(-2)


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
def test_revocation_ends_premium(send_event, user, notification_type):
    send_event("SUBSCRIBED", signed_day=-1)

    send_event(notification_type, is_revoked=True)

    assert get_premium_until(user) is None


def test_refund_of_an_earlier_period_keeps_the_current_one(send_event, user):
    send_event("DID_RENEW", transaction_id="2", signed_day=-1, expiry_day=29)

    send_event("REFUND", transaction_id="1", expiry_day=-1, is_revoked=True)

    assert get_premium_until(user) == get_instant(29)


def test_refunded_renewal_does_not_resume_the_grace_period(send_event, user):
    start_grace_period(send_event)

    send_event("REFUND", transaction_id="2", is_revoked=True)

    assert get_premium_until(user) == get_instant(-2)


def test_reversed_refund_restores_premium(send_event, user):
    send_event("REFUND", signed_day=-1, is_revoked=True)

    send_event("REFUND_REVERSED", expiry_day=30)

    assert get_premium_until(user) == get_instant(30)


def test_transaction_signed_before_its_refund_grants_nothing(send_event, api_client, user):
    send_event("REFUND", is_revoked=True)

    response = post_transaction(api_client, create_transaction(user, signed_day=-1))

    assert response.json()["plan"] == "free"


@pytest.mark.parametrize("event_indexes", list(permutations(range(4))), ids=str)
def test_order_of_events_does_not_change_the_result(send_event, user, event_indexes):
    events = [
        ("DID_RENEW", {"transaction_id": "2", "signed_day": -31, "expiry_day": -1}),
        ("RENEWAL_EXTENDED", {"transaction_id": "2", "signed_day": -9, "expiry_day": 1}),
        ("DID_RENEW", {"transaction_id": "3", "signed_day": -1}),
        ("REFUND", {"transaction_id": "3", "is_revoked": True}),
    ]

    for notification_type, fields in (events[index] for index in event_indexes):
        send_event(notification_type, **fields)

    assert get_premium_until(user) == get_instant(1)


def test_notification_uuid_is_processed_once(anonymous_client, user):
    notification = create_notification("SUBSCRIBED", create_transaction(user, signed_day=-1))
    duplicate = create_notification("DID_RENEW", create_transaction(user, expiry_day=60))
    duplicate["notificationUUID"] = notification["notificationUUID"]
    post_notification(anonymous_client, notification)

    response = post_notification(anonymous_client, duplicate)

    assert response.status_code == 204
    assert get_premium_until(user) == get_instant(30)


def test_notification_without_a_transaction_is_accepted(anonymous_client):
    notification = create_notification("TEST", create_transaction(), signedTransactionInfo=None)

    assert post_notification(anonymous_client, notification).status_code == 204


def test_notification_from_an_untrusted_signer_is_rejected(anonymous_client, user):
    notification = create_notification("SUBSCRIBED", create_transaction(user))

    response = post_notification(anonymous_client, notification, chain=UNTRUSTED_CHAIN)

    assert get_error(response) == (400, "store_data_invalid")


@pytest.mark.parametrize(
    "data_fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"appAppleId": 1},
        {"signedTransactionInfo": sign_payload(create_transaction(productId="other_product"))},
        {"signedTransactionInfo": sign_payload(create_transaction(), UNTRUSTED_CHAIN)},
        {"signedRenewalInfo": sign_payload(create_transaction(), UNTRUSTED_CHAIN)},
    ],
)
def test_notification_with_invalid_data_is_rejected(anonymous_client, user, data_fields):
    notification = create_notification("SUBSCRIBED", create_transaction(user), **data_fields)

    response = post_notification(anonymous_client, notification)

    assert get_error(response) == (400, "store_data_invalid")
    assert get_premium_until(user) is None
