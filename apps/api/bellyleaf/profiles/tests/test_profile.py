from uuid import uuid4

import pytest
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.posts.models import Visibility
from bellyleaf.posts.tests.factories import PostFactory
from bellyleaf.profiles.tests.support import parametrize_invisibility
from bellyleaf.relationships.tests.factories import FollowFactory


def test_profile_has_only_public_fields(api_client):
    subject = UserFactory(handle="mina", display_name="Mina", is_premium=True, role="moderator")

    response = api_client.get(f"/users/{subject.id}")

    assert response.json() == {
        "id": str(subject.id),
        "handle": "mina",
        "displayName": "Mina",
        "avatarKey": None,
        "isFollowing": False,
        "isFollower": False,
        "isHidden": False,
        "postCount": 0,
        "followerCount": 0,
        "followingCount": 0,
    }


def test_profile_counts_followers_and_followees(api_client, other_user):
    FollowFactory.create_batch(3, followee=other_user)
    FollowFactory.create_batch(2, follower=other_user)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert (profile["followerCount"], profile["followingCount"]) == (3, 2)


def test_profile_reports_outgoing_follow(api_client, user, other_user):
    FollowFactory(follower=user, followee=other_user)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert (profile["isFollowing"], profile["isFollower"]) == (True, False)


def test_profile_reports_incoming_follow(api_client, user, other_user):
    FollowFactory(follower=other_user, followee=user)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert (profile["isFollowing"], profile["isFollower"]) == (False, True)


@pytest.mark.parametrize(("is_following", "expected_count"), [(False, 1), (True, 2)])
def test_post_count_includes_only_visible_posts(
    api_client, user, other_user, is_following, expected_count
):
    PostFactory(author=other_user)
    PostFactory(author=other_user, visibility=Visibility.FOLLOWERS)
    if is_following:
        FollowFactory(follower=user, followee=other_user)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert profile["postCount"] == expected_count


@parametrize_invisibility
def test_follow_counts_omit_invisible_users(api_client, user, other_user, make_invisible):
    subject = UserFactory()
    FollowFactory(follower=subject, followee=other_user)
    FollowFactory(follower=other_user, followee=subject)
    make_invisible(user, subject)

    profile = api_client.get(f"/users/{other_user.id}").json()

    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


@parametrize_invisibility
@pytest.mark.parametrize("path_suffix", ["", "/followers", "/following"])
def test_invisible_user_has_same_response_as_unknown_user(
    api_client, user, other_user, make_invisible, path_suffix
):
    make_invisible(user, other_user)
    expected_body = api_client.get(f"/users/{uuid4()}{path_suffix}").json()

    response = api_client.get(f"/users/{other_user.id}{path_suffix}")

    assert (response.status_code, response.json()) == (404, expected_body)


def test_user_has_no_profile_before_setup(api_client):
    response = api_client.get(f"/users/{UserFactory(is_new=True).id}")

    assert response.status_code == 404


def test_hidden_user_sees_own_profile(create_client):
    hidden_user = UserFactory(hidden_at=timezone.now())

    response = create_client(hidden_user).get(f"/users/{hidden_user.id}")

    assert response.status_code == 200


def test_profile_query_count_is_constant(api_client, other_user, django_assert_max_num_queries):
    FollowFactory.create_batch(10, followee=other_user)
    PostFactory.create_batch(10, author=other_user)

    with django_assert_max_num_queries(9):
        api_client.get(f"/users/{other_user.id}")
