import jwt
import pytest

from bellyleaf.billing.tests.app_store_data import create_transaction, post_transaction
from bellyleaf.billing.tests.certificates import (
    TRUSTED_CHAIN,
    TRUSTED_ROOT,
    UNTRUSTED_CHAIN,
    create_chain,
)
from bellyleaf.billing.tests.support import get_instant, get_premium_until
from tests.support import get_error

pytestmark = pytest.mark.usefixtures("app_store")

INVALID_SIGNING_OPTIONS = {
    "untrusted root": {"chain": UNTRUSTED_CHAIN},
    "trusted root appended to another chain": {"chain": [*UNTRUSTED_CHAIN[:2], TRUSTED_ROOT]},
    "leaf of another issuer": {"chain": [UNTRUSTED_CHAIN[0], *TRUSTED_CHAIN[1:]]},
    "two certificates": {"chain": TRUSTED_CHAIN[:2]},
    "four certificates": {"chain": [*TRUSTED_CHAIN, TRUSTED_ROOT]},
    "no leaf extension": {"chain": create_chain(TRUSTED_ROOT, leaf_oid=None)},
    "no intermediate extension": {"chain": create_chain(TRUSTED_ROOT, intermediate_oid=None)},
    "another private key": {"key": jwt.Key.load(UNTRUSTED_CHAIN[0].private_key, "ES256")},
    "another algorithm": {"key": jwt.Key.load("x" * 32, "HS256")},
}


def test_transaction_grants_premium_until_its_expiry(api_client, user):
    response = post_transaction(api_client, create_transaction(user, expiry_day=30))

    assert response.json()["plan"] == "premium"
    assert get_premium_until(user) == get_instant(30)


def test_purchase_raises_the_daily_limits(api_client, user):
    post_transaction(api_client, create_transaction(user))

    assert api_client.get("/me/usage").json()["analyses"]["dailyLimit"] == 100


def test_repeated_transaction_changes_nothing(api_client, user):
    first_response = post_transaction(api_client, create_transaction(user))

    second_response = post_transaction(api_client, create_transaction(user))

    assert second_response.json() == first_response.json()


@pytest.mark.parametrize("fields", [{"expiry_day": -1}, {"is_revoked": True}], ids=str)
def test_ended_transaction_leaves_the_free_plan(api_client, user, fields):
    response = post_transaction(api_client, create_transaction(user, **fields))

    assert response.json()["plan"] == "free"


@pytest.mark.parametrize("case", INVALID_SIGNING_OPTIONS)
def test_invalid_signature_is_rejected(api_client, user, case):
    signing_options = INVALID_SIGNING_OPTIONS[case]

    response = post_transaction(api_client, create_transaction(user), **signing_options)

    assert get_error(response) == (400, "store_data_invalid")
    assert get_premium_until(user) is None


def test_certificate_must_be_valid_at_the_signed_date(api_client, user):
    response = post_transaction(api_client, create_transaction(user, signed_day=-400))

    assert get_error(response) == (400, "store_data_invalid")


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"expiresDate": None},
        {"signedDate": 10**30},
    ],
    ids=str,
)
def test_transaction_with_an_unexpected_field_is_rejected(api_client, user, fields):
    response = post_transaction(api_client, create_transaction(user, **fields))

    assert get_error(response) == (400, "store_data_invalid")


def test_sandbox_transaction_is_accepted_when_configured(api_client, user, settings):
    settings.APP_STORE_ENVIRONMENTS = ["Production", "Sandbox"]

    response = post_transaction(api_client, create_transaction(user, environment="Sandbox"))

    assert response.json()["plan"] == "premium"


@pytest.mark.parametrize("token", ["text", "a.b.c", "e30.e30."])
def test_malformed_jws_is_rejected(api_client, token):
    response = api_client.post("/billing/purchases", {"store": "appStore", "token": token})

    assert get_error(response) == (400, "store_data_invalid")


def test_purchase_requires_a_session(anonymous_client, user):
    response = post_transaction(anonymous_client, create_transaction(user))

    assert response.status_code == 401
