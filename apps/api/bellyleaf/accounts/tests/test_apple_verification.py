from datetime import timedelta

import httpx
import pytest
from django.utils import timezone

from bellyleaf.account_data.tasks import run_daily_cleanup
from bellyleaf.accounts.models import AppleNonce
from bellyleaf.accounts.tests.apple_support import (
    CLIENT_SECRET_KEY,
    create_credential,
    generate_rsa_key,
    send_credential,
)
from tests.support import get_error, run_in_parallel

pytestmark = pytest.mark.usefixtures("apple_routes")

INVALID_TOKEN_OPTIONS = {
    "other signature": {"key": generate_rsa_key()},
    "other algorithm": {"key": CLIENT_SECRET_KEY, "algorithm": "ES256"},
    "unknown key": {"key_id": "unknown"},
    "other issuer": {"iss": "https://example.com"},
    "other audience": {"aud": "com.example.other"},
    "expired": {"exp": 1_700_000_000},
    "no expiry": {"exp": None},
    "no subject": {"sub": None},
    "other nonce": {"nonce": "0" * 64},
    "no nonce": {"nonce": None},
}


@pytest.mark.parametrize("case_name", INVALID_TOKEN_OPTIONS)
def test_invalid_token_is_rejected(anonymous_client, case_name):
    credential = create_credential(**INVALID_TOKEN_OPTIONS[case_name])

    response = send_credential(anonymous_client, credential)

    assert get_error(response) == (400, "apple_token_invalid")


def test_malformed_token_is_rejected(anonymous_client):
    response = send_credential(anonymous_client, create_credential(), identityToken="not a JWT")

    assert get_error(response) == (400, "apple_token_invalid")


def test_issue_time_slightly_in_the_future_is_accepted(anonymous_client):
    credential = create_credential(iat=timezone.now() + timedelta(seconds=10))

    assert send_credential(anonymous_client, credential).status_code == 200


def test_nonce_is_single_use(anonymous_client):
    credential = create_credential()
    send_credential(anonymous_client, credential)

    response = send_credential(anonymous_client, credential)

    assert get_error(response) == (400, "apple_token_invalid")


@pytest.mark.django_db(transaction=True)
def test_nonce_is_single_use_in_parallel_requests(anonymous_client):
    credential = create_credential()

    responses = run_in_parallel(lambda _: send_credential(anonymous_client, credential), 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(9, 1), (11, 0)])
def test_daily_cleanup_keeps_a_nonce_until_its_token_expires(
    anonymous_client, time_machine, age_minutes, expected_count
):
    send_credential(anonymous_client, create_credential())
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    run_daily_cleanup()

    assert AppleNonce.objects.count() == expected_count


def test_sign_in_is_unavailable_without_the_key_set(anonymous_client, apple_routes):
    apple_routes["keys"].side_effect = httpx.ConnectTimeout

    response = send_credential(anonymous_client, create_credential())

    assert get_error(response) == (503, "apple_unavailable")


def test_sign_in_is_unavailable_without_a_client_id(anonymous_client, settings):
    settings.APPLE_CLIENT_ID = ""

    response = send_credential(anonymous_client, create_credential())

    assert get_error(response) == (503, "apple_unavailable")
