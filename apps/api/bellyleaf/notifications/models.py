import datetime

from django.db import models
from django.db.models import Q

from bellyleaf.accounts.models import User
from bellyleaf.common.models import BaseModel

DEFAULT_REMINDER_TIME = datetime.time(hour=19)


class NotificationType(models.TextChoices):
    COMMENT = "comment"
    FOLLOW = "follow"
    SAVE = "save"
    WANT = "want"
    REMINDER = "reminder"


class Notification(BaseModel):
    """An inbox row.

    `ref_id` identifies the target: a post, the follower, or the local date of a reminder.

    This app cannot import `posts`. A notification about a post is therefore a `PostNotification`,
    whose foreign keys delete this row by cascade, and the row holds its own copy of the preview.
    """

    recipient = models.ForeignKey(
        User, models.CASCADE, related_name="notifications", db_index=False
    )
    actor = models.ForeignKey(User, models.CASCADE, null=True, related_name="+")
    type = models.CharField(max_length=8, choices=NotificationType)
    ref_id = models.CharField(max_length=36)
    read = models.BooleanField(default=False)
    dish_name = models.TextField(blank=True)
    photo_key = models.UUIDField(null=True)
    comment_body = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["recipient", "-created_at", "-id"], name="notification_inbox"),
            models.Index(fields=["recipient", "ref_id", "actor"], name="notification_by_target"),
            models.Index(fields=["recipient"], condition=Q(read=False), name="notification_unread"),
        ]


class NotificationPrefs(models.Model):
    """A user without a row has the default values."""

    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="notification_prefs"
    )
    comment = models.BooleanField(default=True)
    follow = models.BooleanField(default=True)
    # The API calls this field `save`, a name that would replace `Model.save`.
    save_and_want = models.BooleanField(default=True)
    reminder = models.BooleanField(default=False)
    reminder_time = models.TimeField(default=DEFAULT_REMINDER_TIME)
    timezone_offset = models.SmallIntegerField(default=0)

    def is_enabled(self, notification_type: NotificationType) -> bool:
        return {
            NotificationType.COMMENT: self.comment,
            NotificationType.FOLLOW: self.follow,
            NotificationType.SAVE: self.save_and_want,
            NotificationType.WANT: self.save_and_want,
            NotificationType.REMINDER: self.reminder,
        }[notification_type]
