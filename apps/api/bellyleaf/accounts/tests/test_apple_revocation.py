from pathlib import Path

import httpx
import jwt
import pytest

from bellyleaf.account_data.deletion import deactivate_user
from bellyleaf.account_data.tasks import purge_account, run_daily_cleanup
from bellyleaf.accounts.models import AppleRefreshToken, User
from bellyleaf.accounts.tests.apple_support import (
    CLIENT_ID,
    CLIENT_SECRET_KEY,
    REFRESH_TOKEN,
    create_credential,
    get_last_form,
    send_credential,
    sign_in,
)

pytestmark = pytest.mark.usefixtures("apple_routes")


@pytest.fixture
def apple_user(anonymous_client, apple_routes):
    return User.objects.get(id=sign_in(anonymous_client)["id"])


def delete_and_purge_user(user):
    deactivate_user(user)
    purge_account(str(user.id))


def test_sign_in_exchanges_the_authorization_code(anonymous_client, apple_routes):
    sign_in(anonymous_client)

    form = get_last_form(apple_routes["token"])
    assert (form["grant_type"], form["code"]) == ("authorization_code", "apple-code")
    assert form["client_id"] == CLIENT_ID


def test_client_secret_is_signed_for_the_team_and_client(anonymous_client, apple_routes):
    public_key = jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256")

    sign_in(anonymous_client)

    client_secret = get_last_form(apple_routes["token"])["client_secret"]
    claims = jwt.decode(client_secret, public_key, audience="https://appleid.apple.com")
    assert (claims["iss"], claims["sub"]) == ("TEAM123456", CLIENT_ID)
    assert jwt.get_unverified_header(client_secret)["kid"] == "KEY1234567"


@pytest.mark.parametrize(
    "outcome", [httpx.ConnectTimeout, httpx.Response(400), httpx.Response(200, text="<html>")]
)
def test_failed_exchange_does_not_fail_the_sign_in(anonymous_client, apple_routes, outcome):
    apple_routes["token"].side_effect = [outcome]

    assert send_credential(anonymous_client, create_credential()).status_code == 200


def test_malformed_private_key_does_not_fail_the_sign_in(anonymous_client, settings):
    Path(settings.APPLE_PRIVATE_KEY_PATH).write_text("not a key")

    assert send_credential(anonymous_client, create_credential()).status_code == 200


def test_code_is_not_exchanged_without_a_private_key(anonymous_client, apple_routes, settings):
    settings.APPLE_PRIVATE_KEY_PATH = ""

    sign_in(anonymous_client)

    assert not apple_routes["token"].called


def test_purge_revokes_the_refresh_token(apple_user, apple_routes):
    delete_and_purge_user(apple_user)

    form = get_last_form(apple_routes["revoke"])
    assert (form["token"], form["token_type_hint"]) == (REFRESH_TOKEN, "refresh_token")


def test_revoked_token_is_deleted(apple_user):
    delete_and_purge_user(apple_user)

    assert not AppleRefreshToken.objects.exists()


def test_token_of_an_active_user_is_not_revoked(apple_user, apple_routes):
    purge_account(str(apple_user.id))
    run_daily_cleanup()

    assert not apple_routes["revoke"].called


def test_failed_revocation_does_not_stop_the_purge(apple_user, apple_routes):
    apple_routes["revoke"].side_effect = httpx.ConnectTimeout

    delete_and_purge_user(apple_user)

    assert not User.objects.exists()


def test_failed_revocation_is_logged_without_the_token(apple_user, apple_routes, caplog):
    apple_routes["revoke"].respond(503)

    delete_and_purge_user(apple_user)

    assert "status 503" in caplog.text
    assert REFRESH_TOKEN not in caplog.text


def test_purge_of_another_user_does_not_retry_a_revocation(apple_user, other_user, apple_routes):
    apple_routes["revoke"].respond(503)
    delete_and_purge_user(apple_user)

    delete_and_purge_user(other_user)

    assert apple_routes["revoke"].call_count == 1


def test_daily_cleanup_discards_the_token_after_seven_attempts(apple_user, apple_routes):
    apple_routes["revoke"].respond(503)
    delete_and_purge_user(apple_user)

    for _ in range(10):
        run_daily_cleanup()

    assert apple_routes["revoke"].call_count == 7
    assert not AppleRefreshToken.objects.exists()
