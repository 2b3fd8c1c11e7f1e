from datetime import datetime
from typing import Any

from django.db import transaction

from bellyleaf.accounts.models import User
from bellyleaf.common.events import get_user_group_name, publish_event
from bellyleaf.notifications.models import Notification, NotificationPrefs, NotificationType
from bellyleaf.notifications.selectors import get_notification_prefs


@transaction.atomic
def send_notification(notification: Notification) -> None:
    """Save and publish the unsaved `notification`, unless a rule suppresses it."""
    if _is_suppressed(notification) or _is_duplicate(notification):
        return
    notification.save()
    publish_event(
        get_user_group_name(notification.recipient_id),
        {"type": "notification.created", "notification_id": str(notification.id)},
    )


def _is_suppressed(notification: Notification) -> bool:
    actor = notification.actor
    if actor is not None and (actor == notification.recipient or actor.hidden_at is not None):
        return True
    prefs = get_notification_prefs(notification.recipient)
    return not prefs.is_enabled(NotificationType(notification.type))


def _is_duplicate(notification: Notification) -> bool:
    if notification.type == NotificationType.COMMENT:
        return False
    return Notification.objects.filter(
        recipient=notification.recipient,
        actor=notification.actor,
        type=notification.type,
        ref_id=notification.ref_id,
    ).exists()


def delete_notifications_between(first_user: User, second_user: User) -> None:
    users = [first_user, second_user]
    Notification.objects.filter(recipient__in=users, actor__in=users).delete()


def mark_notifications_read(recipient: User, created_until: datetime) -> None:
    """`created_until` keeps a row unread when it arrived after the client loaded the inbox."""
    Notification.objects.filter(
        recipient=recipient, read=False, created_at__lte=created_until
    ).update(read=True)


def update_notification_prefs(user: User, values: dict[str, Any]) -> NotificationPrefs:
    prefs, _ = NotificationPrefs.objects.update_or_create(user=user, defaults=values)
    return prefs
