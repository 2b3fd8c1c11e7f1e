from bellyleaf.notifications.models import NotificationPrefs
from bellyleaf.notifications.services import send_notification
from bellyleaf.notifications.tests.factories import NotificationFactory
from bellyleaf.notifications.tests.support import get_inbox


def send_reminder(user, local_date):
    send_notification(
        NotificationFactory.build(recipient=user, is_reminder=True, ref_id=local_date)
    )


def test_reminders_are_disabled_by_default(api_client, user):
    send_reminder(user, "2027-01-09")

    assert get_inbox(api_client) == []


def test_reminder_is_sent_once_per_date(api_client, user):
    NotificationPrefs.objects.create(user=user, reminder=True)

    for local_date in ["2027-01-08", "2027-01-09", "2027-01-09"]:
        send_reminder(user, local_date)

    assert [row["refId"] for row in get_inbox(api_client)] == ["2027-01-09", "2027-01-08"]
