from uuid import uuid4

import pytest
from django.db import transaction

from bellyleaf.notifications.models import NotificationPrefs
from bellyleaf.posts.models import Visibility
from bellyleaf.posts.services import create_comment, hide_comment
from bellyleaf.posts.tests.factories import PostFactory
from bellyleaf.realtime.tests.support import call_sync
from bellyleaf.relationships.services import block_user, follow_user, unfollow_user


@pytest.fixture
def post():
    return PostFactory()


async def test_follow_sends_notification_event(socket, user, other_user):
    await call_sync(follow_user, other_user, user.id)

    notification = await call_sync(user.notifications.get)
    assert await socket.receive_event() == {
        "type": "notification.created",
        "notificationId": str(notification.id),
        "notificationType": "follow",
        "refId": str(other_user.id),
    }


async def test_notification_reaches_only_its_recipient(socket, user, other_user):
    await call_sync(follow_user, user, other_user.id)

    assert await socket.has_no_event()


async def test_notification_removed_before_delivery_is_not_sent(socket, user, other_user):
    @transaction.atomic
    def follow_then_block():
        follow_user(other_user, user.id)
        block_user(user, other_user.id)

    await call_sync(follow_then_block)

    assert await socket.has_no_event()


async def test_subscriber_receives_comment_event(socket, post, other_user):
    await socket.subscribe_to_post(post.id)

    comment = await call_sync(create_comment, other_user, post.id, "Looks good")

    assert await socket.receive_event() == {
        "type": "comment.created",
        "postId": str(post.id),
        "commentId": str(comment.id),
    }


@pytest.mark.parametrize("is_subscribed", [False, True])
async def test_post_author_receives_comment_event_once(socket, user, other_user, is_subscribed):
    await call_sync(NotificationPrefs.objects.create, user=user, comment=False)
    own_post = await call_sync(PostFactory, author=user)
    if is_subscribed:
        await socket.subscribe_to_post(own_post.id)

    await call_sync(create_comment, other_user, own_post.id, "Looks good")

    assert (await socket.receive_event())["type"] == "comment.created"
    assert await socket.has_no_event()


async def test_viewer_without_subscription_receives_no_comment(socket, post, other_user):
    await call_sync(create_comment, other_user, post.id, "Looks good")

    assert await socket.has_no_event()


async def test_new_subscription_replaces_previous_one(socket, post, other_user):
    await socket.subscribe_to_post(post.id)
    await socket.subscribe_to_post(uuid4())

    await call_sync(create_comment, other_user, post.id, "Looks good")

    assert await socket.has_no_event()


async def test_null_post_id_ends_subscription(socket, post, other_user):
    await socket.subscribe_to_post(post.id)
    await socket.send_json_to({"type": "subscription.set", "postId": None})
    await socket.has_no_event()

    await call_sync(create_comment, other_user, post.id, "Looks good")

    assert await socket.has_no_event()


async def test_subscription_reply_does_not_reveal_whether_post_exists(socket):
    post_id = uuid4()

    reply = await socket.subscribe_to_post(post_id)

    assert reply == {"type": "subscription.ready", "postId": str(post_id)}


@pytest.mark.parametrize("is_viewer_blocker", [True, False])
@pytest.mark.parametrize("counterpart_role", ["commenter", "post_author"])
async def test_block_after_subscription_stops_comments(
    socket, post, user, other_user, counterpart_role, is_viewer_blocker
):
    await socket.subscribe_to_post(post.id)
    counterpart = other_user if counterpart_role == "commenter" else post.author
    blocker, blocked = (user, counterpart) if is_viewer_blocker else (counterpart, user)
    await call_sync(block_user, blocker, blocked.id)

    await call_sync(create_comment, other_user, post.id, "Looks good")

    assert await socket.has_no_event()


async def test_unfollow_after_subscription_stops_comments_on_followers_post(
    socket, user, other_user
):
    post = await call_sync(PostFactory, author=other_user, visibility=Visibility.FOLLOWERS)
    await call_sync(follow_user, user, other_user.id)
    await socket.subscribe_to_post(post.id)
    await call_sync(unfollow_user, user, other_user.id)

    await call_sync(create_comment, other_user, post.id, "Looks good")

    assert await socket.has_no_event()


async def test_comment_hidden_before_delivery_is_not_sent(socket, post, other_user):
    await socket.subscribe_to_post(post.id)

    @transaction.atomic
    def create_hidden_comment():
        hide_comment(create_comment(other_user, post.id, "Looks good").id)

    await call_sync(create_hidden_comment)

    assert await socket.has_no_event()
