import pytest

from bellyleaf.notifications.models import NotificationPrefs
from bellyleaf.notifications.tests.support import get_inbox, get_unread_count
from bellyleaf.posts.tests.factories import PostFactory


@pytest.fixture
def post(user, photo):
    return PostFactory(author=user, dish_name="Shakshouka", photo=photo)


@pytest.fixture
def create_post_activity(create_client, other_user, post):
    def save_want_and_comment():
        client = create_client(other_user)
        client.put(f"/posts/{post.id}/reactions/save")
        client.put(f"/posts/{post.id}/reactions/want")
        client.post(f"/posts/{post.id}/comments", {"body": "Looks good"})

    return save_want_and_comment


def test_comment_notification_has_preview(api_client, post, create_post_activity):
    create_post_activity()

    row = get_inbox(api_client)[0]

    assert (row["dishName"], row["commentBody"]) == ("Shakshouka", "Looks good")
    assert (row["refId"], row["photoKey"]) == (str(post.id), str(post.photo_id))


@pytest.mark.parametrize(
    ("field_name", "expected_types"),
    [("comment", ["want", "save"]), ("save_and_want", ["comment"])],
)
def test_disabled_preference_suppresses_only_its_types(
    api_client, user, create_post_activity, field_name, expected_types
):
    NotificationPrefs.objects.create(user=user, **{field_name: False})

    create_post_activity()

    assert [row["type"] for row in get_inbox(api_client)] == expected_types


def test_only_comments_notify_repeatedly(api_client, create_post_activity):
    create_post_activity()

    create_post_activity()

    assert [row["type"] for row in get_inbox(api_client)] == ["comment", "comment", "want", "save"]


def test_block_removes_post_notifications(api_client, other_user, create_post_activity):
    create_post_activity()

    api_client.put(f"/users/{other_user.id}/block")

    assert (get_inbox(api_client), get_unread_count(api_client)) == ([], 0)


def test_blocked_user_creates_no_notifications(api_client, other_user, create_post_activity):
    api_client.put(f"/users/{other_user.id}/block")

    create_post_activity()

    assert (get_inbox(api_client), get_unread_count(api_client)) == ([], 0)


def test_meal_deletion_clears_unread_count(api_client, post, create_post_activity):
    create_post_activity()

    api_client.delete(f"/meals/{post.meal_id}")

    assert get_unread_count(api_client) == 0
