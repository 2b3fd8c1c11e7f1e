import uuid
from datetime import datetime
from typing import ClassVar, Self

from django.conf import settings
from django.db import models
from django.utils import timezone

from bellyleaf.common.timezones import to_local_date


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class EntryTombstone(models.Model):
    """Identifier of a deleted journal entry. It stops a late PUT from creating the entry again."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    entry_id = models.UUIDField()

    objects: ClassVar[models.Manager[Self]]

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(fields=["user", "entry_id"], name="unique_%(class)s"),
        ]


class JournalEntry(BaseModel):
    """A private row whose `id` the phone creates. `time_field` names the subclass's instant."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    timezone_offset = models.SmallIntegerField()
    local_date = models.DateField()

    objects: ClassVar[models.Manager[Self]]
    time_field: ClassVar[str]
    tombstone_model: ClassVar[type[EntryTombstone]]

    class Meta:
        abstract = True

    def set_time(self, instant: datetime, timezone_offset: int) -> None:
        """An unchanged `instant` keeps its local date, also in an edit from another time zone."""
        if getattr(self, self.time_field) != instant:
            setattr(self, self.time_field, instant)
            self.timezone_offset = timezone_offset
            self.local_date = to_local_date(instant, timezone_offset)
