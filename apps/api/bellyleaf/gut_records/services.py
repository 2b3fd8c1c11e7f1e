from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction

from bellyleaf.accounts.models import User
from bellyleaf.common.entries import delete_entry, get_or_build_entry
from bellyleaf.gut_records.models import GutRecord
from bellyleaf.gut_records.selectors import get_gut_record


@dataclass(frozen=True, repr=False)
class GutRecordInput:
    recorded_at: datetime
    timezone_offset: int
    meal_ids: Sequence[UUID]
    stool_form: int | None = None
    bloating: int | None = None
    comfort: int | None = None
    note: str | None = None


@transaction.atomic
def save_gut_record(user: User, record_id: UUID, record_input: GutRecordInput) -> GutRecord:
    """Create or replace the record."""
    record = get_or_build_entry(GutRecord, user.id, record_id)
    record.set_time(record_input.recorded_at, record_input.timezone_offset)
    record.stool_form = record_input.stool_form
    record.bloating = record_input.bloating
    record.comfort = record_input.comfort
    record.note = record_input.note or ""
    record.save()
    # A queued record can outlive a meal that it links, so an unknown id is dropped, not refused.
    record.meals.set(user.meals.filter(id__in=record_input.meal_ids))
    return get_gut_record(user, record_id)


def delete_gut_record(user: User, record_id: UUID) -> None:
    delete_entry(GutRecord, user.id, record_id)
