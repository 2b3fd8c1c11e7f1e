"""Ownership, deletion and listing of journal entries, which are meals and gut records."""

from typing import TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404
from rest_framework.request import Request

from bellyleaf.common.errors import EntryDeletedError
from bellyleaf.common.models import JournalEntry
from bellyleaf.common.pagination import Page, get_page
from bellyleaf.common.serializers import OptionalDateRangeQuerySerializer, validate_input

# A month of entries fits in one page.
DATE_RANGE_PAGE_SIZE = 200

EntryT = TypeVar("EntryT", bound=JournalEntry)


def get_or_build_entry(model: type[EntryT], user_id: UUID, entry_id: UUID) -> EntryT:
    """Return the stored entry or an unsaved one. Call it in the transaction that saves it."""
    if model.tombstone_model.objects.filter(user_id=user_id, entry_id=entry_id).exists():
        raise EntryDeletedError
    entry = model.objects.filter(id=entry_id).first()
    if entry and entry.user_id != user_id:
        raise Http404
    return entry or model(id=entry_id, user_id=user_id)


def delete_entry(model: type[JournalEntry], user_id: UUID, entry_id: UUID) -> None:
    # An unknown id gets a tombstone too: the PUT that creates the entry may still be in transit.
    with transaction.atomic():
        model.tombstone_model.objects.get_or_create(user_id=user_id, entry_id=entry_id)
        deleted_count, _ = model.objects.filter(user_id=user_id, id=entry_id).delete()
    if deleted_count == 0:
        raise Http404


def get_entry_page(entries: QuerySet[EntryT], request: Request) -> Page[EntryT]:
    """Return `entries` latest first, limited to the request's date range if it has one."""
    time_field = entries.model.time_field
    query = validate_input(OptionalDateRangeQuerySerializer, request.query_params)
    if not query:
        return get_page(entries, request, time_field=time_field)
    entries = entries.filter(local_date__range=(query["start_date"], query["end_date"]))
    return get_page(entries, request, time_field=time_field, page_size=DATE_RANGE_PAGE_SIZE)
