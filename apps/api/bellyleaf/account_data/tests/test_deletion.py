from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError

from bellyleaf.account_data.tasks import purge_account
from bellyleaf.account_data.tests.support import request_deletion
from bellyleaf.accounts.models import User
from bellyleaf.accounts.tests.factories import UserFactory
from tests.support import get_error


def test_another_handle_deletes_nothing(api_client, other_user):
    response = request_deletion(api_client, other_user)

    assert get_error(response) == (400, "handle_mismatch")
    assert not User.objects.filter(deleted_at__isnull=False).exists()


def test_handle_matches_in_any_letter_case(api_client, user):
    response = api_client.post("/me/deletion", {"handle": user.handle.upper()})

    assert response.status_code == 204


def test_every_session_ends(api_client, create_client, user):
    second_client = create_client(user)

    request_deletion(api_client, user)

    assert api_client.get("/me").status_code == 401
    assert second_client.get("/me").status_code == 401


@pytest.mark.parametrize(
    "identifier", [{"email": "sam@example.com"}, {"handle": "sam"}, {"apple_subject": "0012.ab"}]
)
def test_identifier_is_free_before_the_purge(create_client, identifier):
    user = UserFactory(**identifier)

    request_deletion(create_client(user), user)

    assert not User.objects.filter(**identifier).exists()


def test_profile_post_and_photos_are_not_found(create_client, deleted_user, followed_user):
    client = create_client(followed_user)
    post = deleted_user.posts.get()
    paths = [
        f"/users/{deleted_user.id}",
        f"/posts/{post.id}",
        f"/media/{post.photo_id}",
        f"/media/{deleted_user.avatar_id}",
    ]

    assert {client.get(path).status_code for path in paths} == {404}


@pytest.mark.parametrize(
    "path",
    [
        "/notifications",
        "/posts/{post.id}/comments",
        "/users/{viewer.id}/followers",
        "/users/{viewer.id}/following",
        "/users?search={deleted_user.handle}",
    ],
)
def test_user_is_removed_from_the_lists_of_others(create_client, deleted_user, followed_user, path):
    post = followed_user.posts.get()

    response = create_client(followed_user).get(
        path.format(post=post, viewer=followed_user, deleted_user=deleted_user)
    )

    assert response.json()["results"] == []


@pytest.mark.usefixtures("deleted_user")
def test_user_is_removed_from_the_post_counts_of_others(create_client, followed_user):
    [post] = create_client(followed_user).get("/feed").json()["results"]

    assert post["counts"] == {"comments": 0, "saves": 0, "wants": 0}


@pytest.mark.usefixtures("deleted_user")
def test_user_is_removed_from_the_follow_counts_of_others(create_client, followed_user):
    profile = create_client(followed_user).get(f"/users/{followed_user.id}").json()

    assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


@pytest.mark.usefixtures("eager_tasks")
def test_deletion_enqueues_the_purge(api_client, user, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        request_deletion(api_client, user)

    assert not User.objects.filter(id=user.id).exists()


@pytest.mark.django_db(transaction=True)
def test_deletion_succeeds_while_the_broker_is_unavailable(api_client, user, monkeypatch):
    monkeypatch.setattr(purge_account, "apply_async", Mock(side_effect=OperationalError))

    response = request_deletion(api_client, user)

    assert response.status_code == 204
    assert User.objects.get(id=user.id).deleted_at is not None
