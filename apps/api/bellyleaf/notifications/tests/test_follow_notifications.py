from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.notifications.models import Notification, NotificationPrefs
from bellyleaf.notifications.tests.factories import NotificationFactory
from bellyleaf.notifications.tests.support import get_inbox, get_unread_count


def test_follow_notifies_followee(api_client, other_client, user, other_user):
    other_client.put(f"/users/{user.id}/follow")

    [row] = get_inbox(api_client)
    assert (row["type"], row["refId"], row["read"]) == ("follow", str(other_user.id), False)


def test_repeated_follow_notifies_once(api_client, other_client, user):
    other_client.put(f"/users/{user.id}/follow")
    expected_inbox = get_inbox(api_client)
    other_client.delete(f"/users/{user.id}/follow")

    other_client.put(f"/users/{user.id}/follow")

    assert get_inbox(api_client) == expected_inbox


def test_disabled_preference_suppresses_follow_notification(api_client, other_client, user):
    NotificationPrefs.objects.create(user=user, follow=False)

    other_client.put(f"/users/{user.id}/follow")

    assert get_inbox(api_client) == []


def test_hidden_user_creates_no_notification(create_client, user):
    hidden_user = UserFactory(hidden_at=timezone.now())

    create_client(hidden_user).put(f"/users/{user.id}/follow")

    assert not Notification.objects.exists()


def test_block_removes_notifications_in_both_directions(api_client, other_client, user, other_user):
    NotificationFactory(recipient=user, actor=other_user)
    NotificationFactory(recipient=other_user, actor=user)

    api_client.put(f"/users/{other_user.id}/block")

    assert (get_inbox(api_client), get_inbox(other_client)) == ([], [])


def test_block_keeps_notifications_from_other_users(api_client, user, other_user):
    NotificationFactory(recipient=user, actor=other_user)
    NotificationFactory(recipient=user)

    api_client.put(f"/users/{other_user.id}/block")

    assert get_unread_count(api_client) == 1
