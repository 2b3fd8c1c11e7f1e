from datetime import timedelta

import pytest
from django.utils import timezone

from bellyleaf.accounts.models import Session
from bellyleaf.accounts.sessions import delete_expired_sessions, start_session
from tests.support import get_error


def get_current_user(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize("token", ["", "not-a-token", "two words", "a.b.c"])
def test_malformed_token_is_unauthenticated(anonymous_client, token):
    response = get_current_user(anonymous_client, token)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (31, 401)])
def test_token_is_valid_for_30_days(api_client, time_machine, elapsed_days, expected_status):
    time_machine.move_to(timezone.now() + timedelta(days=elapsed_days))

    assert api_client.get("/me").status_code == expected_status


def test_refreshed_token_expires_after_the_first(api_client, anonymous_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=20))
    token = api_client.post("/auth/refresh").json()["token"]

    time_machine.shift(timedelta(days=20))
    delete_expired_sessions()

    assert get_current_user(anonymous_client, token).status_code == 200


def test_first_token_stays_valid_after_refresh(api_client):
    api_client.post("/auth/refresh")

    assert api_client.get("/me").status_code == 200


def test_sign_out_revokes_every_token_of_the_session(api_client, anonymous_client):
    refreshed_token = api_client.post("/auth/refresh").json()["token"]

    api_client.post("/auth/sign-out")

    assert api_client.get("/me").status_code == 401
    assert get_current_user(anonymous_client, refreshed_token).status_code == 401


def test_sign_out_keeps_other_sessions(api_client, create_client, user):
    second_client = create_client(user)

    api_client.post("/auth/sign-out")

    assert second_client.get("/me").status_code == 200


def test_expired_sessions_are_deleted(user, time_machine):
    start_session(user)
    time_machine.move_to(timezone.now() + timedelta(days=31))

    delete_expired_sessions()

    assert not Session.objects.exists()
