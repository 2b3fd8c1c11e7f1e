import pytest
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.notifications.tests.factories import NotificationFactory
from bellyleaf.notifications.tests.support import get_inbox, get_unread_count


def test_inbox_lists_newest_first(api_client, user):
    older, newer = NotificationFactory.create_batch(2, recipient=user)

    inbox = get_inbox(api_client)

    assert [row["id"] for row in inbox] == [str(newer.id), str(older.id)]


def test_inbox_omits_notifications_of_other_users(api_client, other_user):
    NotificationFactory(recipient=other_user)

    assert (get_inbox(api_client), get_unread_count(api_client)) == ([], 0)


def test_actor_has_only_public_fields(api_client, user):
    NotificationFactory(recipient=user)

    [row] = get_inbox(api_client)

    assert set(row["actor"]) == {"id", "handle", "displayName", "avatarKey"}


def test_reminder_has_no_actor(api_client, user):
    NotificationFactory(recipient=user, is_reminder=True)

    [row] = get_inbox(api_client)

    assert (row["type"], row["actor"]) == ("reminder", None)


@pytest.mark.parametrize("field_name", ["hidden_at", "deleted_at"])
def test_inbox_omits_notifications_from_removed_accounts(api_client, user, field_name):
    NotificationFactory(recipient=user, actor=UserFactory(**{field_name: timezone.now()}))

    assert (get_inbox(api_client), get_unread_count(api_client)) == ([], 0)


def test_unread_count_omits_read_notifications(api_client, user):
    NotificationFactory.create_batch(2, recipient=user)
    NotificationFactory(recipient=user, read=True)

    assert get_unread_count(api_client) == 2


def test_mark_read_keeps_later_notifications_unread(api_client, user):
    NotificationFactory.create_batch(2, recipient=user)
    created_until = get_inbox(api_client)[0]["createdAt"]
    NotificationFactory(recipient=user)

    api_client.post("/notifications/read", {"createdUntil": created_until})

    assert [row["read"] for row in get_inbox(api_client)] == [False, True, True]


def test_mark_read_does_not_affect_other_users(api_client, create_client, other_user):
    NotificationFactory(recipient=other_user)

    api_client.post("/notifications/read", {"createdUntil": timezone.now()})

    assert get_unread_count(create_client(other_user)) == 1


def test_inbox_query_count_is_constant(api_client, user, django_assert_num_queries):
    NotificationFactory.create_batch(10, recipient=user)

    with django_assert_num_queries(2):
        api_client.get("/notifications")
