from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound

from bellyleaf.accounts.models import User
from bellyleaf.common.errors import EntryDeletedError
from bellyleaf.common.timezones import to_local_date
from bellyleaf.gut_records.models import GutRecord, GutRecordTombstone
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
    record = _get_or_build_record(user, record_id)
    record.stool_form = record_input.stool_form
    record.bloating = record_input.bloating
    record.comfort = record_input.comfort
    record.note = record_input.note or ""
    # An unchanged time keeps its local date, also when the edit comes from another time zone.
    if record.recorded_at != record_input.recorded_at:
        record.recorded_at = record_input.recorded_at
        record.timezone_offset = record_input.timezone_offset
        record.local_date = to_local_date(record.recorded_at, record.timezone_offset)

    record.save()
    # A queued record can outlive a meal that it links, so an unknown id is dropped, not refused.
    record.meals.set(user.meals.filter(id__in=record_input.meal_ids))
    return get_gut_record(user, record_id)


def delete_gut_record(user: User, record_id: UUID) -> None:
    # An unknown id gets a tombstone too: the PUT that creates the record may still be in transit.
    with transaction.atomic():
        GutRecordTombstone.objects.get_or_create(user=user, entry_id=record_id)
        deleted_count, _ = GutRecord.objects.filter(user=user, id=record_id).delete()
    if deleted_count == 0:
        raise NotFound


def _get_or_build_record(user: User, record_id: UUID) -> GutRecord:
    if GutRecordTombstone.objects.filter(user=user, entry_id=record_id).exists():
        raise EntryDeletedError
    record = GutRecord.objects.filter(id=record_id).first()
    if record and record.user_id != user.id:
        raise NotFound
    return record or GutRecord(id=record_id, user=user)
