"""Keyset pagination on a time field, by default `created_at`, and `id`.

DRF's `CursorPagination` breaks ties by offset, which skips a row when a tied one is deleted.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db.models import Q, QuerySet
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.request import Request

from bellyleaf.common.serializers import CamelCaseSerializer

PAGE_SIZE = 20
CURSOR_PARAMETER = OpenApiParameter("cursor", str, description="`nextCursor` of the previous page.")

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)

RowT = TypeVar("RowT")


@dataclass(frozen=True)
class Page(Generic[RowT]):
    results: list[RowT]
    next_cursor: str | None


class PageSerializer(CamelCaseSerializer):
    # A subclass adds `results`.
    next_cursor = serializers.CharField(allow_null=True)


def get_page(
    queryset: QuerySet[Any, RowT],
    request: Request,
    *,
    oldest_first: bool = False,
    page_size: int = PAGE_SIZE,
    time_field: str = "created_at",
) -> Page[RowT]:
    """Return the rows after the request's `cursor`. Rows are models or `.values()` dictionaries."""
    if cursor := request.query_params.get("cursor"):
        queryset = queryset.filter(_build_cursor_filter(cursor, time_field, oldest_first))
    ordering = (time_field, "id") if oldest_first else (f"-{time_field}", "-id")
    rows = list(queryset.order_by(*ordering)[: page_size + 1])
    results = rows[:page_size]
    return Page(results, _encode_cursor(results[-1], time_field) if len(rows) > page_size else None)


def _build_cursor_filter(cursor: str, time_field: str, oldest_first: bool) -> Q:
    row_time, row_id = _decode_cursor(cursor)
    lookup, inclusive_lookup = ("gt", "gte") if oldest_first else ("lt", "lte")
    # The leading range condition lets the database seek in the index.
    return Q((f"{time_field}__{inclusive_lookup}", row_time)) & (
        Q((f"{time_field}__{lookup}", row_time)) | Q((f"id__{lookup}", row_id))
    )


def _encode_cursor(row: Any, time_field: str) -> str:
    values = row if isinstance(row, dict) else vars(row)
    return f"{(values[time_field] - EPOCH) // MICROSECOND}.{values['id'].hex}"


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        microseconds, row_id = cursor.split(".")
        return EPOCH + int(microseconds) * MICROSECOND, UUID(row_id)
    except (ValueError, OverflowError) as error:
        message = "cursor must be the nextCursor of a previous page."
        raise serializers.ValidationError({"cursor": [message]}) from error
