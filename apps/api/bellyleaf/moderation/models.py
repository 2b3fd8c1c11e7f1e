from django.db import models
from django.db.models import Q

from bellyleaf.accounts.models import User
from bellyleaf.common.models import BaseModel
from bellyleaf.posts.models import Comment, Post

MAX_NOTE_LENGTH = 300


class ReportTargetType(models.TextChoices):
    POST = "post"
    COMMENT = "comment"
    USER = "user"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    HARASSMENT = "harassment"
    HARMFUL_HEALTH_CLAIM = "harmful_health_claim"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ContentReport(BaseModel):
    """A report on a post, comment or user. It is deleted by cascade with its target."""

    reporter = models.ForeignKey(User, models.CASCADE, related_name="+")
    target_type = models.CharField(max_length=16, choices=ReportTargetType)
    target_id = models.UUIDField()
    # The reported user, or the author of the reported post or comment.
    target_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    target_post = models.ForeignKey(Post, models.CASCADE, null=True, related_name="+")
    target_comment = models.ForeignKey(Comment, models.CASCADE, null=True, related_name="+")
    reason = models.CharField(max_length=32, choices=ReportReason)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    status = models.CharField(max_length=16, choices=ReportStatus, default=ReportStatus.OPEN)
    closed_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_id", "reporter"],
                condition=Q(status=ReportStatus.OPEN),
                name="unique_open_report",
            ),
        ]
        indexes = [models.Index(fields=["status", "created_at", "id"], name="report_queue_index")]
