from uuid import uuid4

import pytest
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.relationships.models import Block, Follow
from bellyleaf.relationships.tests.factories import BlockFactory, FollowFactory
from tests.support import get_error


def get_blocked_handles(client):
    return [user["handle"] for user in client.get("/me/blocked-users").json()["results"]]


def test_block_adds_user_to_blocked_list(api_client, other_user):
    api_client.put(f"/users/{other_user.id}/block")

    assert get_blocked_handles(api_client) == [other_user.handle]


def test_block_is_idempotent(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)

    response = api_client.put(f"/users/{other_user.id}/block")

    assert response.status_code == 204
    assert Block.objects.count() == 1


def test_block_removes_follows_in_both_directions(api_client, user, other_user):
    FollowFactory(follower=user, followee=other_user)
    FollowFactory(follower=other_user, followee=user)
    unrelated_follow = FollowFactory(follower=user)

    api_client.put(f"/users/{other_user.id}/block")

    assert list(Follow.objects.all()) == [unrelated_follow]


def test_blocked_user_can_block_blocker(api_client, user, other_user):
    BlockFactory(blocker=other_user, blocked=user)

    api_client.put(f"/users/{other_user.id}/block")

    assert get_blocked_handles(api_client) == [other_user.handle]


def test_self_block_is_rejected(api_client, user):
    response = api_client.put(f"/users/{user.id}/block")

    assert get_error(response) == (400, "self_relationship")


def test_unknown_user_cannot_be_blocked(api_client):
    response = api_client.put(f"/users/{uuid4()}/block")

    assert response.status_code == 404


def test_unblock_keeps_opposite_direction(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)
    incoming_block = BlockFactory(blocker=other_user, blocked=user)

    api_client.delete(f"/users/{other_user.id}/block")

    assert list(Block.objects.all()) == [incoming_block]


def test_blocked_list_omits_incoming_blocks(api_client, user):
    BlockFactory(blocked=user)

    assert get_blocked_handles(api_client) == []


@pytest.mark.parametrize("field_name", ["hidden_at", "deleted_at"])
def test_blocked_list_omits_removed_accounts(api_client, user, field_name):
    BlockFactory(blocker=user, blocked=UserFactory(**{field_name: timezone.now()}))

    assert get_blocked_handles(api_client) == []


def test_blocked_list_query_count_is_constant(api_client, user, django_assert_num_queries):
    BlockFactory.create_batch(10, blocker=user)

    with django_assert_num_queries(2):
        api_client.get("/me/blocked-users")
