import re
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone

from bellyleaf.accounts.models import SignInCode
from bellyleaf.accounts.sign_in_codes import delete_expired_codes
from tests.support import get_error, run_in_parallel

EMAIL = "sam@example.com"


def request_code(client, email=EMAIL, **options):
    return client.post("/auth/email/request", {"email": email}, **options)


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", {"email": email, "code": code})


def get_latest_code():
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def get_different_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def patch_smtp_refusal():
    error = SMTPRecipientsRefused({EMAIL: (550, b"No such user")})
    return patch("django.core.mail.backends.locmem.EmailBackend.send_messages", side_effect=error)


@pytest.fixture
def code(anonymous_client):
    request_code(anonymous_client)
    return get_latest_code()


def test_first_sign_in_creates_an_account_without_a_profile(anonymous_client, code):
    token = verify_code(anonymous_client, code).json()["token"]

    user = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["email"], user["handle"], user["isSetupComplete"]) == (EMAIL, None, False)


def test_address_ignores_case_and_surrounding_spaces(anonymous_client, user):
    request_code(anonymous_client, f" {user.email.upper()} ")

    response = verify_code(anonymous_client, get_latest_code(), user.email.title())

    assert response.json()["user"]["id"] == str(user.id)


def test_code_ignores_spaces(anonymous_client, code):
    assert verify_code(anonymous_client, f" {code[:3]} {code[3:]}").status_code == 200


def test_reply_is_the_same_for_known_and_unknown_addresses(anonymous_client, user):
    responses = [request_code(anonymous_client, email) for email in (user.email, EMAIL)]

    assert {(response.status_code, response.content) for response in responses} == {(204, b"")}


def test_address_with_a_line_break_is_rejected(anonymous_client):
    response = request_code(anonymous_client, f"{EMAIL}\nBcc: other@example.com")

    assert list(response.json()["fieldErrors"]) == ["email"]


def test_code_is_stored_hashed(code):
    assert re.fullmatch(r"[0-9a-f]{64}", SignInCode.objects.get().code_hash)


def test_wrong_code_is_a_bad_request(anonymous_client, code):
    response = verify_code(anonymous_client, get_different_code(code))

    assert get_error(response) == (400, "code_invalid")


def test_code_is_single_use(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json()["code"] == "code_expired"


def test_code_is_valid_only_for_its_address(anonymous_client, code):
    assert verify_code(anonymous_client, code, "other@example.com").status_code == 400


def test_new_code_replaces_the_previous_one(anonymous_client):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        request_code(anonymous_client)
        request_code(anonymous_client)

    assert verify_code(anonymous_client, "111111").json()["code"] == "code_invalid"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_10_minutes(
    anonymous_client, code, time_machine, elapsed_minutes, expected_status
):
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_5_attempts(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(anonymous_client, get_different_code(code))

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_only_5_parallel_attempts_are_compared(anonymous_client, code):
    wrong_code = get_different_code(code)

    responses = run_in_parallel(lambda _: verify_code(anonymous_client, wrong_code), 20)

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5


@pytest.mark.django_db(transaction=True)
def test_parallel_uses_of_one_code_start_one_session(anonymous_client, code):
    responses = run_in_parallel(lambda _: verify_code(anonymous_client, code), 5)

    assert [response.status_code for response in responses].count(200) == 1


def test_sixth_request_for_an_address_is_rate_limited(anonymous_client):
    for _ in range(5):
        request_code(anonymous_client)

    response = request_code(anonymous_client)

    assert (response.status_code, response.json()["limitType"]) == (429, "rate")


def test_ip_rate_limit_ignores_an_untrusted_forwarded_header(anonymous_client, time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    for index in range(60):
        request_code(anonymous_client, f"user{index}@example.com")

    response = request_code(anonymous_client, headers={"X-Forwarded-For": "203.0.113.7"})

    assert (response.status_code, response.json()["limitType"]) == (429, "rate")


def test_smtp_failure_is_reported_without_the_address(anonymous_client):
    with patch_smtp_refusal():
        response = request_code(anonymous_client)

    assert get_error(response) == (503, "email_delivery_failed")
    assert EMAIL not in response.text


def test_smtp_failure_keeps_the_previous_code_valid(anonymous_client, code):
    with patch_smtp_refusal():
        request_code(anonymous_client)

    assert verify_code(anonymous_client, code).status_code == 200


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(59, 1), (61, 0)])
def test_cleanup_keeps_codes_that_count_toward_the_rate_limit(
    time_machine, elapsed_minutes, expected_count
):
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    delete_expired_codes()

    assert SignInCode.objects.count() == expected_count
