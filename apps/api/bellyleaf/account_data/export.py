from collections.abc import Iterator
from typing import Any

from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework.renderers import JSONRenderer
from rest_framework.serializers import Field, ListSerializer

from bellyleaf.account_data.serializers import AccountExportSerializer
from bellyleaf.accounts.models import User
from bellyleaf.gut_records.selectors import get_gut_records
from bellyleaf.meals.selectors import get_meals
from bellyleaf.notifications.selectors import get_notification_prefs
from bellyleaf.relationships.models import Follow
from bellyleaf.relationships.selectors import get_outgoing_blocks, get_visible_users

# Increment when a field is removed, renamed or changes its meaning, and update docs/privacy.md.
EXPORT_FORMAT_VERSION = 1
EXPORT_CHUNK_SIZE = 100


def encode_export(user: User) -> Iterator[bytes]:
    """Yield the JSON of `AccountExportSerializer` without loading a whole table into memory."""
    sources = _get_sources(user)
    yield b"{"
    for index, (key, field) in enumerate(AccountExportSerializer().fields.items()):
        if index > 0:
            yield b","
        yield _encode_json(key) + b":"
        source = field.get_attribute(sources)
        if isinstance(field, ListSerializer) and field.child and isinstance(source, QuerySet):
            yield from _encode_rows(source, field.child)
        else:
            yield _encode_json(field.to_representation(source))
    yield b"}"


def _get_sources(user: User) -> dict[str, Any]:
    return {
        "format_version": EXPORT_FORMAT_VERSION,
        "exported_at": timezone.now(),
        "profile": user,
        "preferences": get_notification_prefs(user),
        "meals": get_meals(user).order_by("eaten_at"),
        "gut_records": get_gut_records(user).order_by("recorded_at"),
        "posts": user.posts.order_by("created_at"),
        "comments": user.comments.order_by("created_at"),
        "reactions": user.reactions.order_by("created_at"),
        "follows": _get_follows(user).order_by("created_at"),
        "blocks": get_outgoing_blocks(user).order_by("created_at"),
    }


def _get_follows(user: User) -> QuerySet[Follow]:
    visible_users = get_visible_users(user)
    return Follow.objects.filter(
        Q(follower=user, followee__in=visible_users) | Q(followee=user, follower__in=visible_users)
    ).select_related("follower", "followee")


def _encode_rows(rows: QuerySet[Any], serializer: Field[Any, Any, Any, Any]) -> Iterator[bytes]:
    yield b"["
    for index, row in enumerate(rows.iterator(EXPORT_CHUNK_SIZE)):
        if index > 0:
            yield b","
        yield _encode_json(serializer.to_representation(row))
    yield b"]"


def _encode_json(value: Any) -> bytes:
    encoded_value: bytes = JSONRenderer().render(value)
    return encoded_value
