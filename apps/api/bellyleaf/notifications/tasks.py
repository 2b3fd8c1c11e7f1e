from datetime import datetime, timedelta

from celery import shared_task
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.notifications.models import Notification, NotificationPrefs, NotificationType
from bellyleaf.notifications.services import send_notification


@shared_task
def send_due_reminders() -> None:
    """Add today's reminder to the inbox of each user who has no meal by the reminder time."""
    enabled_prefs = NotificationPrefs.objects.filter(reminder=True)
    for timezone_offset in enabled_prefs.values_list("timezone_offset", flat=True).distinct():
        local_now = timezone.now() + timedelta(minutes=timezone_offset)
        for user in _get_due_users(timezone_offset, local_now):
            reminder = Notification(
                recipient=user, type=NotificationType.REMINDER, ref_id=local_now.date().isoformat()
            )
            send_notification(reminder)


def _get_due_users(timezone_offset: int, local_now: datetime) -> QuerySet[User]:
    sent_reminders = Notification.objects.filter(
        recipient=OuterRef("id"), ref_id=local_now.date().isoformat()
    )
    return User.objects.filter(
        ~Exists(sent_reminders),
        deleted_at=None,
        notification_prefs__reminder=True,
        notification_prefs__reminder_time__lte=local_now.time(),
        notification_prefs__timezone_offset=timezone_offset,
    ).exclude(meals__local_date=local_now.date())
