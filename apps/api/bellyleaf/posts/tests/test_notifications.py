import pytest

from bellyleaf.notifications.models import Notification
from bellyleaf.posts.services import hide_comment, hide_post
from bellyleaf.posts.tests.factories import PostFactory


@pytest.fixture
def post(other_user):
    return PostFactory(author=other_user)


@pytest.fixture
def comment_id(api_client, post):
    return api_client.post(f"/posts/{post.id}/comments", {"body": "Yum"}).json()["id"]


def list_notification_types(recipient):
    return list(Notification.objects.filter(recipient=recipient).values_list("type", flat=True))


def test_comment_notifies_post_author(post, comment_id):
    assert list_notification_types(post.author) == ["comment"]


@pytest.mark.parametrize("kind", ["save", "want"])
def test_repeated_toggle_notifies_once(api_client, post, kind):
    path = f"/posts/{post.id}/reactions/{kind}"

    api_client.put(path)
    api_client.delete(path)
    api_client.put(path)

    assert list_notification_types(post.author) == [kind]


def test_own_actions_create_no_notification(create_client, post):
    author_client = create_client(post.author)

    author_client.post(f"/posts/{post.id}/comments", {"body": "Thanks"})
    author_client.put(f"/posts/{post.id}/reactions/save")

    assert list_notification_types(post.author) == []


def test_deleting_comment_removes_only_its_notification(api_client, post, comment_id):
    api_client.put(f"/posts/{post.id}/reactions/save")

    api_client.delete(f"/comments/{comment_id}")

    assert list_notification_types(post.author) == ["save"]


def test_hiding_comment_removes_its_notification(post, comment_id):
    hide_comment(comment_id)

    assert list_notification_types(post.author) == []


def test_hiding_post_removes_its_notifications(post, comment_id):
    hide_post(post.id)

    assert list_notification_types(post.author) == []


def test_deleting_post_removes_its_notifications(create_client, post, comment_id):
    create_client(post.author).delete(f"/posts/{post.id}")

    assert list_notification_types(post.author) == []


def test_deleting_meal_removes_notifications_of_its_post(create_client, post, comment_id):
    create_client(post.author).delete(f"/meals/{post.meal_id}")

    assert list_notification_types(post.author) == []
