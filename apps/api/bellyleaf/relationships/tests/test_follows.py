from uuid import uuid4

import pytest
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.notifications.models import Notification
from bellyleaf.relationships.models import Follow
from bellyleaf.relationships.tests.factories import BlockFactory, FollowFactory
from tests.support import get_error, run_in_parallel


def test_follow_creates_relationship(api_client, user, other_user):
    response = api_client.put(f"/users/{other_user.id}/follow")

    assert response.status_code == 204
    assert Follow.objects.filter(follower=user, followee=other_user).exists()


def test_follow_is_idempotent(api_client, user, other_user):
    FollowFactory(follower=user, followee=other_user)

    response = api_client.put(f"/users/{other_user.id}/follow")

    assert response.status_code == 204
    assert Follow.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_follows_create_one_row_and_one_notification(create_client, user, other_user):
    clients = [create_client(user) for _ in range(8)]

    run_in_parallel(lambda index: clients[index].put(f"/users/{other_user.id}/follow"), 8)

    assert (Follow.objects.count(), Notification.objects.count()) == (1, 1)


def test_unfollow_keeps_opposite_direction(api_client, user, other_user):
    FollowFactory(follower=user, followee=other_user)
    incoming_follow = FollowFactory(follower=other_user, followee=user)

    api_client.delete(f"/users/{other_user.id}/follow")

    assert list(Follow.objects.all()) == [incoming_follow]


def test_unfollow_without_follow_succeeds(api_client):
    response = api_client.delete(f"/users/{uuid4()}/follow")

    assert response.status_code == 204


def test_self_follow_is_rejected(api_client, user):
    response = api_client.put(f"/users/{user.id}/follow")

    assert get_error(response) == (400, "self_relationship")


@pytest.mark.parametrize(
    "attributes",
    [{"is_new": True}, {"hidden_at": timezone.now()}, {"deleted_at": timezone.now()}],
    ids=["before_setup", "hidden", "deleted"],
)
def test_unavailable_user_cannot_be_followed(api_client, attributes):
    followee = UserFactory(**attributes)

    response = api_client.put(f"/users/{followee.id}/follow")

    assert response.status_code == 404


def test_blocked_user_cannot_follow_blocker(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    response = api_client.put(f"/users/{other_user.id}/follow")

    assert response.status_code == 404


def test_blocker_cannot_follow_blocked_user(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    response = api_client.put(f"/users/{other_user.id}/follow")

    assert response.status_code == 404
