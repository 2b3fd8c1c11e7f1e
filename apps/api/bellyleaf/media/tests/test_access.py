from uuid import uuid4

from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.posts.tests.factories import PostFactory
from bellyleaf.relationships.models import Block, Follow
from tests.support import get_photo_status


def test_owner_gets_a_privately_cacheable_jpeg(api_client, photo):
    response = api_client.get(f"/media/{photo.id}", headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"].startswith("private")


def test_unpublished_photo_has_the_response_of_a_missing_one(other_client, photo):
    response = other_client.get(f"/media/{photo.id}")

    assert response.status_code == 404
    assert response.json() == other_client.get(f"/media/{uuid4()}").json()


def test_photo_of_a_public_post_is_visible(other_client, user, photo):
    PostFactory(author=user, photo=photo)

    assert get_photo_status(other_client, photo) == 200


def test_photo_of_a_public_post_is_not_found_before_setup(create_client, user, photo):
    PostFactory(author=user, photo=photo)

    assert get_photo_status(create_client(UserFactory(is_new=True)), photo) == 404


def test_photo_of_a_followers_post_is_visible_to_a_follower(other_client, user, other_user, photo):
    PostFactory(author=user, photo=photo, visibility="followers")
    Follow.objects.create(follower=other_user, followee=user)

    assert get_photo_status(other_client, photo) == 200


def test_unfollowing_ends_access(other_client, user, other_user, photo):
    PostFactory(author=user, photo=photo, visibility="followers")
    Follow.objects.create(follower=other_user, followee=user)

    other_client.delete(f"/users/{user.id}/follow")

    assert get_photo_status(other_client, photo) == 404


def test_blocking_ends_access(api_client, other_client, user, other_user, photo):
    PostFactory(author=user, photo=photo)

    api_client.put(f"/users/{other_user.id}/block")

    assert get_photo_status(other_client, photo) == 404


def test_deleting_the_post_ends_access(other_client, user, photo):
    post = PostFactory(author=user, photo=photo)

    post.delete()

    assert get_photo_status(other_client, photo) == 404


def test_avatar_is_visible(other_client, avatar):
    assert get_photo_status(other_client, avatar) == 200


def test_avatar_is_hidden_from_a_blocked_user(other_client, user, other_user, avatar):
    Block.objects.create(blocker=user, blocked=other_user)

    assert get_photo_status(other_client, avatar) == 404


def test_avatar_of_a_deleted_account_is_hidden(other_client, user, avatar):
    user.deleted_at = timezone.now()
    user.save()

    assert get_photo_status(other_client, avatar) == 404
