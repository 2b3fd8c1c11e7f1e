from django.db.models import QuerySet

from bellyleaf.accounts.models import User
from bellyleaf.notifications.models import Notification, NotificationPrefs


def get_visible_notifications(recipient: User) -> QuerySet[Notification]:
    """Return the inbox. Blocks and removed content need no filter: they delete their rows."""
    return Notification.objects.filter(
        recipient=recipient, actor__hidden_at=None, actor__deleted_at=None
    ).select_related("actor")


def count_unread_notifications(recipient: User) -> int:
    return get_visible_notifications(recipient).filter(read=False).count()


def get_notification_prefs(user: User) -> NotificationPrefs:
    return NotificationPrefs.objects.filter(user=user).first() or NotificationPrefs(user=user)
