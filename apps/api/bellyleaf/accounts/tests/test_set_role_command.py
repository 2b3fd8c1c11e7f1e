import pytest
from django.core.management import CommandError, call_command

from bellyleaf.accounts.tests.factories import UserFactory


@pytest.mark.parametrize("identifier", ["Morgan", "@morgan", "Morgan@example.com"])
def test_handle_or_email_selects_the_user(create_client, identifier):
    client = create_client(UserFactory(handle="morgan", email="morgan@example.com"))

    call_command("set_role", identifier, "moderator")

    assert client.get("/me").json()["role"] == "moderator"


def test_member_role_ends_access_in_an_open_session(create_client):
    client = create_client(UserFactory(handle="morgan", role="moderator"))

    call_command("set_role", "morgan", "member")

    assert client.get("/moderation/content-reports").status_code == 403


def test_unknown_user_is_an_error(db):
    with pytest.raises(CommandError, match="'nobody'"):
        call_command("set_role", "nobody", "moderator")


def test_unknown_role_is_an_error(user):
    with pytest.raises(CommandError, match="invalid choice"):
        call_command("set_role", user.handle, "admin")
