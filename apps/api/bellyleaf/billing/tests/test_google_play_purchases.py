from urllib.parse import parse_qsl

import httpx
import jwt
import pytest

from bellyleaf.billing.tests.google_play_data import (
    PURCHASE_TOKEN,
    SERVICE_ACCOUNT_EMAIL,
    SERVICE_ACCOUNT_KEY,
    post_purchase,
)
from bellyleaf.billing.tests.support import get_instant, get_premium_until
from tests.support import get_error


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_entitled_state_grants_premium_until_the_expiry(api_client, user, google_play, state):
    google_play.set_purchase(user, state=state, expiry_day=30)

    post_purchase(api_client)

    assert get_premium_until(user) == get_instant(30)


@pytest.mark.parametrize("state", ["PENDING", "CANCELED", "IN_GRACE_PERIOD"])
def test_new_purchase_is_ignored_unless_it_is_active(api_client, user, google_play, state):
    google_play.set_purchase(user, state=state, acknowledgement="PENDING")

    response = post_purchase(api_client)

    assert response.json()["plan"] == "free"
    assert not google_play.acknowledge_route.called


@pytest.mark.parametrize(("state", "expected_count"), [("PENDING", 1), ("ACKNOWLEDGED", 0)])
def test_only_a_new_purchase_is_acknowledged(api_client, user, google_play, state, expected_count):
    google_play.set_purchase(user, acknowledgement=state)

    post_purchase(api_client)

    assert google_play.acknowledge_route.call_count == expected_count


@pytest.mark.parametrize("fields", [{"product_id": "other"}, {"testPurchase": {}}], ids=str)
def test_other_product_or_environment_is_rejected(api_client, user, google_play, fields):
    google_play.set_purchase(user, **fields)

    response = post_purchase(api_client)

    assert get_error(response) == (400, "store_data_invalid")
    assert get_premium_until(user) is None


def test_test_purchase_is_accepted_when_configured(api_client, user, google_play, settings):
    settings.GOOGLE_PLAY_ALLOW_TEST_PURCHASES = True
    google_play.set_purchase(user, testPurchase={})

    assert post_purchase(api_client).json()["plan"] == "premium"


@pytest.mark.parametrize("status_code", [400, 404, 410])
def test_token_that_google_rejects_is_rejected(api_client, google_play, status_code):
    google_play.get_purchase_route().respond(status_code)

    assert get_error(post_purchase(api_client)) == (400, "store_data_invalid")


@pytest.mark.parametrize("status_code", [401, 403, 500])
def test_google_error_is_reported_as_temporary(api_client, google_play, status_code):
    google_play.get_purchase_route().respond(status_code)

    assert get_error(post_purchase(api_client)) == (503, "store_unreachable")


def test_timeout_is_reported_as_temporary(api_client, google_play):
    google_play.oauth_route.side_effect = httpx.ConnectTimeout

    assert get_error(post_purchase(api_client)) == (503, "store_unreachable")


def test_token_is_encoded_as_one_path_segment(api_client, google_play):
    route = google_play.router.get(host="androidpublisher.googleapis.com").respond(404)

    post_purchase(api_client, token="a/b?c")

    assert route.calls.last.request.url.raw_path.endswith(b"/tokens/a%2Fb%3Fc")


def test_access_token_is_requested_with_the_service_account(api_client, user, google_play):
    google_play.set_purchase(user)

    post_purchase(api_client)

    form = dict(parse_qsl(google_play.oauth_route.calls.last.request.content.decode()))
    public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
    claims = jwt.decode(
        form["assertion"], public_key, audience="https://oauth2.googleapis.com/token"
    )
    assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    assert claims["iss"] == SERVICE_ACCOUNT_EMAIL


def test_access_token_is_reused(api_client, user, google_play):
    google_play.set_purchase(user)

    post_purchase(api_client)
    post_purchase(api_client)

    assert google_play.oauth_route.call_count == 1


@pytest.mark.parametrize("tokens", [(PURCHASE_TOKEN, "second"), ("second", PURCHASE_TOKEN)])
def test_replaced_token_grants_nothing_in_either_order(api_client, user, google_play, tokens):
    google_play.set_purchase(user, expiry_day=60)
    google_play.set_purchase(user, token="second", expiry_day=5, linkedPurchaseToken=PURCHASE_TOKEN)

    for token in tokens:
        post_purchase(api_client, token)

    assert get_premium_until(user) == get_instant(5)


def test_unpaid_replacement_keeps_the_earlier_token(api_client, user, google_play):
    google_play.set_purchase(user, expiry_day=30)
    post_purchase(api_client)
    google_play.set_purchase(token="second", state="PENDING", linkedPurchaseToken=PURCHASE_TOKEN)

    post_purchase(api_client, "second")

    assert get_premium_until(user) == get_instant(30)
