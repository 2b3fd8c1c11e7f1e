"""Events for open sockets. Publish from the API process: a worker has no in-memory layer."""

from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_session_group_name(session_id: UUID) -> str:
    return f"session.{session_id}"


def get_post_group_name(post_id: UUID) -> str:
    return f"post.{post_id}"


def publish_event(group_name: str, event: dict[str, Any]) -> None:
    """Send `event` after the current transaction commits. A delivery failure is only logged."""

    def send_event() -> None:
        async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)(group_name, event)

    transaction.on_commit(send_event, robust=True)
