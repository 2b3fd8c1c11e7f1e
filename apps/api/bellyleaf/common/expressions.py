from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import Expression, Func, UUIDField
from django.db.models.functions import JSONArray
from django.db.models.sql.compiler import SQLCompiler

_bound_viewer_id: ContextVar[UUID] = ContextVar("bound_viewer_id")


class LockFreeJSONArray(JSONArray):
    """`JSONArray` tests each new SQLite connection for JSON support, under the write lock."""

    def as_sqlite(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper, **extra_context: Any
    ) -> tuple[str, Any]:
        return Func.as_sql(self, compiler, connection, **extra_context)


class ViewerId(Expression):
    """A query parameter for the viewer's id, so that one queryset serves every viewer.

    Evaluating the queryset outside `bind_viewer` raises `LookupError`.
    """

    def __init__(self) -> None:
        super().__init__(output_field=UUIDField())

    def as_sql(self, compiler: SQLCompiler, connection: BaseDatabaseWrapper) -> tuple[str, Any]:
        return "%s", [self.output_field.get_db_prep_value(_bound_viewer_id.get(), connection)]


@contextmanager
def bind_viewer(viewer_id: UUID) -> Iterator[None]:
    token = _bound_viewer_id.set(viewer_id)
    try:
        yield
    finally:
        _bound_viewer_id.reset(token)
