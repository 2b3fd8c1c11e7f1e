from django.db import models

from bellyleaf.accounts.models import User


class LimitType(models.TextChoices):
    """Each value is the name of a `UsageCounter` field."""

    ANALYSES = "analyses"
    EXPLANATIONS = "explanations"
    AI_POSTS = "ai_posts"


class UsageCounter(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="usage_counters")
    local_date = models.DateField()
    timezone_offset = models.SmallIntegerField()
    analyses = models.PositiveIntegerField(default=0)
    explanations = models.PositiveIntegerField(default=0)
    ai_posts = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "local_date"], name="unique_usage_counter"),
        ]


class UsageReservation(models.Model):
    """One unit of quota held during a model call. It expires if the process is killed."""

    counter = models.ForeignKey(UsageCounter, models.CASCADE, related_name="reservations")
    limit_type = models.CharField(max_length=16, choices=LimitType)
    expires_at = models.DateTimeField()
