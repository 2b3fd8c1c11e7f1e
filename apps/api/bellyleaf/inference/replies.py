"""Validates the body of a chat completion."""

import re
from typing import TypeVar

from pydantic import BaseModel, Field, ValidationError

from bellyleaf.inference.errors import MalformedReplyError, ModelRefusedError

ReplyT = TypeVar("ReplyT", bound=BaseModel)

REASONING_BLOCK_PATTERN = re.compile(r"\A\s*<think>.*?</think>", re.DOTALL)
CODE_FENCE_PATTERN = re.compile(r"\A```(?:json)?|```\Z", re.IGNORECASE)


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def parse_reply(response_body: bytes, reply_model: type[ReplyT]) -> ReplyT:
    choice = _parse_json(response_body, Completion).choices[0]
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ModelRefusedError("The model refused the request.")
    if choice.finish_reason != "stop":
        raise MalformedReplyError(f"finish_reason must be 'stop', got {choice.finish_reason!r}.")
    content = REASONING_BLOCK_PATTERN.sub("", choice.message.content or "").strip()
    return _parse_json(CODE_FENCE_PATTERN.sub("", content), reply_model)


def _parse_json(text: str | bytes, model: type[ReplyT]) -> ReplyT:
    try:
        return model.model_validate_json(text)
    except ValidationError as error:
        first_error = error.errors()[0]
        location = ".".join(map(str, (model.__name__, *first_error["loc"])))
        raise MalformedReplyError(f"{location} is invalid: {first_error['msg']}.") from error
