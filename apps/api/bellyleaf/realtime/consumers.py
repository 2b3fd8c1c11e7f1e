import asyncio
import json
from collections.abc import Callable
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from bellyleaf.accounts.authentication import authenticate_token
from bellyleaf.accounts.models import Session, User
from bellyleaf.common.events import get_post_group_name, get_session_group_name, get_user_group_name
from bellyleaf.realtime.protocol import (
    AuthenticationMessage,
    CloseCode,
    ProtocolError,
    SubscriptionMessage,
    parse_message,
)
from bellyleaf.realtime.selectors import (
    Event,
    get_comment_event,
    get_notification_event,
    is_post_author,
)

SOCKET_PATH = "/ws"
AUTHENTICATION_TIMEOUT_SECONDS = 5.0
SESSION_CHECK_INTERVAL_SECONDS = 300.0


class EventConsumer(AsyncWebsocketConsumer):
    """Serves /ws. Channels calls the method named after each message's `type`, one at a time."""

    def __init__(self) -> None:
        super().__init__()
        self._token = ""
        self._is_closed = False
        self._group_names: set[str] = set()

    async def connect(self) -> None:
        self._timer = self._create_timer(AUTHENTICATION_TIMEOUT_SECONDS)
        if self.scope["path"] == SOCKET_PATH:
            await self.accept()
        else:
            await self.close()

    async def disconnect(self, code: int) -> None:
        self._timer.cancel()
        await self._set_groups(set())

    async def dispatch(self, message: dict[str, Any]) -> None:
        if self._is_closed and message["type"] != "websocket.disconnect":
            return
        try:
            await super().dispatch(message)
        except ProtocolError as error:
            self._is_closed = True
            await self.close(error.close_code.value)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self._token:
            post_id = parse_message(text_data, SubscriptionMessage).post_id
            await self._set_subscription(post_id)
            if post_id:
                await self._send_event({"type": "subscription.ready", "postId": str(post_id)})
        else:
            self._token = parse_message(text_data, AuthenticationMessage).token
            await self._set_subscription(post_id=None)
            self._schedule_session_check()
            await self._send_event({"type": "connection.ready"})

    async def comment_created(self, message: Event) -> None:
        await self._deliver_event(get_comment_event, message["comment_id"])

    async def notification_created(self, message: Event) -> None:
        await self._deliver_event(get_notification_event, message["notification_id"])

    async def session_ended(self, message: Event) -> None:
        raise ProtocolError(CloseCode.UNAUTHENTICATED)

    async def timer_elapsed(self, message: Event) -> None:
        if not self._token:
            raise ProtocolError(CloseCode.AUTHENTICATION_TIMEOUT)
        # The expiry of a token publishes no event.
        await self._get_session()
        # The channel layer drops a group membership that is not renewed within a day.
        await self._set_groups(self._group_names)
        self._schedule_session_check()

    async def _get_session(self) -> Session:
        try:
            session = await database_sync_to_async(authenticate_token)(self._token)
        except AuthenticationFailed as error:
            raise ProtocolError(CloseCode.UNAUTHENTICATED) from error
        if not session.user.is_setup_complete:
            raise ProtocolError(CloseCode.SETUP_REQUIRED)
        return session

    async def _set_subscription(self, post_id: UUID | None) -> None:
        session = await self._get_session()
        group_names = {get_session_group_name(session.id), get_user_group_name(session.user_id)}
        # The user group already receives the comments on the user's own posts.
        if post_id and not await database_sync_to_async(is_post_author)(session.user, post_id):
            group_names.add(get_post_group_name(post_id))
        await self._set_groups(group_names)

    async def _set_groups(self, group_names: set[str]) -> None:
        for group_name in self._group_names - group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)
        for group_name in group_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        self._group_names = group_names

    async def _deliver_event(
        self, get_event: Callable[[User, str], Event | None], object_id: str
    ) -> None:
        session = await self._get_session()
        if event := await database_sync_to_async(get_event)(session.user, object_id):
            await self._send_event(event)

    async def _send_event(self, event: Event) -> None:
        await self.send(json.dumps(event))

    def _schedule_session_check(self) -> None:
        self._timer.cancel()
        self._timer = self._create_timer(SESSION_CHECK_INTERVAL_SECONDS)

    def _create_timer(self, delay_seconds: float) -> asyncio.Task[None]:
        """The timer sends a message, so that its handler never overlaps with another one."""

        async def send_timer_message() -> None:
            await asyncio.sleep(delay_seconds)
            await self.channel_layer.send(self.channel_name, {"type": "timer.elapsed"})

        return asyncio.create_task(send_timer_message())
