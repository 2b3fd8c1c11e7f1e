from datetime import timedelta

import pytest
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from tests.support import get_error

PROFILE = {"handle": "Sam_1", "displayName": "Sam", "disclaimerAccepted": True}


@pytest.fixture
def new_client(create_client):
    return create_client(UserFactory(is_new=True))


def test_saving_a_profile_completes_setup(new_client):
    user = new_client.put("/me/profile", PROFILE).json()

    assert (user["handle"], user["displayName"], user["isSetupComplete"]) == ("Sam_1", "Sam", True)


def test_other_routes_are_rejected_before_setup(new_client):
    response = new_client.get("/me/usage")

    assert get_error(response) == (403, "setup_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("handle", "ab"),
        ("handle", "a" * 21),
        ("handle", "sam lee"),
        ("handle", "sám"),
        ("displayName", "   "),
        ("disclaimerAccepted", False),
    ],
)
def test_invalid_field_is_named(new_client, field, value):
    response = new_client.put("/me/profile", {**PROFILE, field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_handle_is_unique_in_any_case(new_client):
    UserFactory(handle="SAM_1")

    response = new_client.put("/me/profile", PROFILE)

    assert get_error(response) == (409, "handle_taken")


def test_user_can_change_the_case_of_their_handle(api_client, user):
    response = api_client.put("/me/profile", {**PROFILE, "handle": user.handle.upper()})

    assert response.json()["handle"] == user.handle.upper()


def test_own_photo_becomes_the_avatar(api_client, photo):
    response = api_client.put("/me/profile", {**PROFILE, "avatarKey": photo.id})

    assert response.json()["avatarKey"] == str(photo.id)


def test_photo_of_another_user_is_not_found(new_client, photo):
    response = new_client.put("/me/profile", {**PROFILE, "avatarKey": photo.id})

    assert response.json()["code"] == "photo_not_found"


def test_role_and_plan_are_not_taken_from_the_request(api_client):
    derived_fields = {"role": "moderator", "plan": "premium", "premiumUntil": "2099-01-01T00:00Z"}

    user = api_client.put("/me/profile", {**PROFILE, **derived_fields}).json()

    assert (user["role"], user["plan"]) == ("member", "free")


@pytest.mark.parametrize(("remaining_minutes", "expected_plan"), [(1, "premium"), (-1, "free")])
def test_plan_follows_premium_until(create_client, remaining_minutes, expected_plan):
    user = UserFactory(premium_until=timezone.now() + timedelta(minutes=remaining_minutes))

    assert create_client(user).get("/me").json()["plan"] == expected_plan
