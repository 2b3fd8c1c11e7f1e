import pytest

from bellyleaf.account_data.deletion import deactivate_user
from bellyleaf.accounts.tests.apple_support import (
    EMAIL,
    SUBJECT,
    create_credential,
    send_credential,
    sign_in,
)
from bellyleaf.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.usefixtures("apple_routes")


def test_first_sign_in_starts_a_session_for_a_new_account(anonymous_client):
    token = send_credential(anonymous_client, create_credential()).json()["token"]

    user = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["email"], user["isSetupComplete"]) == (EMAIL, False)


def test_subject_identifies_the_user_whatever_the_email(anonymous_client, other_user):
    user = UserFactory(apple_subject=SUBJECT)

    assert sign_in(anonymous_client, email=other_user.email)["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_links_a_new_subject(anonymous_client, user, email_verified):
    sign_in(anonymous_client, email=user.email.upper(), email_verified=email_verified)

    assert sign_in(anonymous_client, email=None)["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_is_ignored(anonymous_client, user, email_verified):
    apple_user = sign_in(anonymous_client, email=user.email, email_verified=email_verified)

    assert apple_user["email"] is None


def test_subjects_without_an_email_get_separate_accounts(anonymous_client):
    first_user = sign_in(anonymous_client, sub="first", email=None)

    second_user = sign_in(anonymous_client, sub="second", email=None)

    assert first_user["id"] != second_user["id"]


def test_account_of_another_subject_is_not_linked(anonymous_client):
    user = UserFactory(email=EMAIL, apple_subject="other-subject")

    assert sign_in(anonymous_client)["id"] != str(user.id)


def test_sign_in_after_deletion_starts_a_new_account(anonymous_client):
    user = UserFactory(email=EMAIL, apple_subject=SUBJECT)

    deactivate_user(user)

    assert sign_in(anonymous_client)["id"] != str(user.id)


def test_name_of_the_first_sign_in_stays_the_default_display_name(anonymous_client):
    send_credential(anonymous_client, create_credential(), fullName="Robin Park")

    assert sign_in(anonymous_client)["displayName"] == "Robin Park"


def test_long_name_is_truncated(anonymous_client):
    response = send_credential(anonymous_client, create_credential(), fullName="x" * 80)

    assert response.json()["user"]["displayName"] == "x" * 50


def test_name_does_not_replace_a_display_name(anonymous_client):
    UserFactory(email=EMAIL, display_name="Rob")

    response = send_credential(anonymous_client, create_credential(), fullName="Robin Park")

    assert response.json()["user"]["displayName"] == "Rob"
