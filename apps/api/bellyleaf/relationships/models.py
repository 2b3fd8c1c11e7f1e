from django.db import models
from django.db.models import F, Q

from bellyleaf.accounts.models import User
from bellyleaf.common.models import BaseModel


class Follow(BaseModel):
    follower = models.ForeignKey(
        User, models.CASCADE, related_name="outgoing_follows", db_index=False
    )
    followee = models.ForeignKey(
        User, models.CASCADE, related_name="incoming_follows", db_index=False
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["follower", "followee"], name="follow_unique"),
            models.CheckConstraint(condition=~Q(follower=F("followee")), name="follow_not_self"),
        ]
        indexes = [
            models.Index(fields=["follower", "-created_at", "-id"], name="follow_by_follower"),
            models.Index(
                fields=["followee", "-created_at", "-id", "follower"], name="follow_by_followee"
            ),
        ]


class Block(BaseModel):
    blocker = models.ForeignKey(
        User, models.CASCADE, related_name="outgoing_blocks", db_index=False
    )
    blocked = models.ForeignKey(User, models.CASCADE, related_name="incoming_blocks")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        ]
