"""The messages that a client may send to /ws, and the reasons for closing a socket."""

from enum import IntEnum
from typing import Literal, TypeVar
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError

MAX_MESSAGE_LENGTH = 1024


class CloseCode(IntEnum):
    INVALID_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    SETUP_REQUIRED = 4403
    AUTHENTICATION_TIMEOUT = 4408
    MESSAGE_TOO_LARGE = 4413


class ProtocolError(Exception):
    def __init__(self, close_code: CloseCode) -> None:
        super().__init__(close_code.name)
        self.close_code = close_code


class AuthenticationMessage(BaseModel):
    token: str


class SubscriptionMessage(BaseModel):
    """Replaces the socket's subscription. A `post_id` of None only ends the current one."""

    type: Literal["subscription.set"]
    post_id: UUID | None = Field(alias="postId")


MessageT = TypeVar("MessageT", bound=BaseModel)


def parse_message(text: str | None, message_class: type[MessageT]) -> MessageT:
    """`text` is None for a binary frame."""
    if text is None:
        raise ProtocolError(CloseCode.INVALID_MESSAGE)
    if len(text) > MAX_MESSAGE_LENGTH:
        raise ProtocolError(CloseCode.MESSAGE_TOO_LARGE)
    try:
        return message_class.model_validate_json(text)
    except ValidationError:
        # The text of a ValidationError quotes the input, which may hold a token.
        raise ProtocolError(CloseCode.INVALID_MESSAGE) from None
