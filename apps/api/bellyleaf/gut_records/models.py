from uuid import UUID

from django.db import models

from bellyleaf.common.models import EntryTombstone, JournalEntry
from bellyleaf.meals.models import MealLog

MAX_NOTE_LENGTH = 300


class GutRecordTombstone(EntryTombstone):
    pass


class GutRecord(JournalEntry):
    """Private to `user`. Only `journal_reports` and `account_data` may import this app."""

    recorded_at = models.DateTimeField()
    stool_form = models.PositiveSmallIntegerField(null=True)
    bloating = models.PositiveSmallIntegerField(null=True)
    comfort = models.PositiveSmallIntegerField(null=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    # Without reverse relations, no other app can reach a record through a user or a meal.
    meals = models.ManyToManyField(MealLog, related_name="+")

    time_field = "recorded_at"
    tombstone_model = GutRecordTombstone

    class Meta:
        indexes = [
            models.Index(fields=["user", "local_date"]),
            models.Index(fields=["user", "-recorded_at", "-id"]),
        ]

    @property
    def meal_ids(self) -> list[UUID]:
        return [meal.id for meal in self.meals.all()]
