from datetime import timedelta

import pytest
from django.utils import timezone

from bellyleaf.billing.tests.google_play_data import (
    PURCHASE_TOKEN,
    SERVICE_ACCOUNT_KEY,
    create_push_token,
    post_notification,
    post_purchase,
)
from bellyleaf.billing.tests.support import get_instant, get_premium_until
from tests.support import get_error


@pytest.fixture
def subscriber(api_client, user, google_play):
    google_play.set_purchase(user, expiry_day=1)
    assert post_purchase(api_client).json()["plan"] == "premium"
    return user


def test_notification_delivers_a_purchase_without_the_app(anonymous_client, user, google_play):
    google_play.set_purchase(user, acknowledgement="PENDING", expiry_day=30)

    post_notification(anonymous_client)

    assert get_premium_until(user) == get_instant(30)
    assert google_play.acknowledge_route.called


def test_purchase_without_an_owner_is_not_acknowledged(anonymous_client, google_play):
    google_play.set_purchase(acknowledgement="PENDING")

    response = post_notification(anonymous_client)

    assert response.status_code == 204
    assert not google_play.acknowledge_route.called


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD"])
def test_renewal_or_grace_period_extends_premium(anonymous_client, subscriber, google_play, state):
    google_play.set_purchase(subscriber, state=state, expiry_day=31)

    post_notification(anonymous_client)

    assert get_premium_until(subscriber) == get_instant(31)


@pytest.mark.parametrize("state", ["ON_HOLD", "PAUSED", "EXPIRED"])
def test_inactive_state_ends_premium(anonymous_client, subscriber, google_play, state):
    google_play.set_purchase(subscriber, state=state)

    post_notification(anonymous_client)

    assert get_premium_until(subscriber) is None


def test_voided_purchase_ends_premium(anonymous_client, subscriber, google_play):
    google_play.set_purchase(subscriber, state="EXPIRED")

    post_notification(anonymous_client, "voidedPurchaseNotification")

    assert get_premium_until(subscriber) is None


def test_voided_earlier_order_keeps_an_active_subscription(anonymous_client, subscriber):
    post_notification(anonymous_client, "voidedPurchaseNotification")

    assert get_premium_until(subscriber) == get_instant(1)


def test_message_id_is_processed_once(anonymous_client, user, google_play):
    purchase_route = google_play.set_purchase(user)
    post_notification(anonymous_client, message_id="1")

    response = post_notification(anonymous_client, message_id="1")

    assert response.status_code == 204
    assert purchase_route.call_count == 1


def test_redelivery_retries_a_failed_acknowledgement(anonymous_client, user, google_play):
    google_play.set_purchase(user, acknowledgement="PENDING")
    google_play.acknowledge_route.respond(500)
    first_response = post_notification(anonymous_client, message_id="1")
    google_play.acknowledge_route.respond(204)

    second_response = post_notification(anonymous_client, message_id="1")

    assert (first_response.status_code, second_response.status_code) == (503, 204)
    assert google_play.acknowledge_route.call_count == 2


@pytest.mark.parametrize(
    "options", [{"package_name": "com.example.other"}, {"notification_type": "testNotification"}]
)
def test_unrelated_message_is_discarded(anonymous_client, user, google_play, options):
    google_play.set_purchase(user)

    response = post_notification(anonymous_client, **options)

    assert response.status_code == 204
    assert get_premium_until(user) is None


def test_rejected_purchase_is_logged_without_its_token(anonymous_client, google_play, caplog):
    google_play.get_purchase_route().respond(410)

    post_notification(anonymous_client, message_id="7")

    assert "Discarded Google Play message 7" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text


@pytest.mark.parametrize(
    "options",
    [
        {"private_key": SERVICE_ACCOUNT_KEY},
        {"key_id": "unknown-key"},
        {"iss": "https://example.com"},
        {"aud": "https://example.com"},
        {"exp": get_instant(-1)},
        {"email": "other@example.com"},
        {"email_verified": False},
    ],
    ids=",".join,
)
def test_invalid_push_token_is_rejected(anonymous_client, user, google_play, options):
    google_play.set_purchase(user)

    response = post_notification(anonymous_client, push_token=create_push_token(**options))

    assert get_error(response) == (400, "store_data_invalid")
    assert get_premium_until(user) is None


def test_push_token_issued_slightly_in_the_future_is_accepted(anonymous_client, user, google_play):
    google_play.set_purchase(user)
    push_token = create_push_token(iat=timezone.now() + timedelta(seconds=10))

    assert post_notification(anonymous_client, push_token=push_token).status_code == 204


@pytest.mark.usefixtures("google_play")
def test_push_without_a_token_is_rejected(anonymous_client):
    response = anonymous_client.post("/billing/google-play/notifications", {})

    assert get_error(response) == (400, "store_data_invalid")


def test_unavailable_key_set_is_reported_as_temporary(anonymous_client, google_play):
    google_play.jwks_route.respond(500)

    assert get_error(post_notification(anonymous_client)) == (503, "store_unreachable")


def test_unknown_key_ids_do_not_repeat_the_key_set_request(anonymous_client, google_play):
    for key_id in ["first-key", "second-key"]:
        post_notification(anonymous_client, push_token=create_push_token(key_id=key_id))

    assert google_play.jwks_route.call_count == 1
