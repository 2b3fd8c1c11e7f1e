"""Client for an OpenAI-compatible chat completions endpoint."""

import asyncio
import base64
import json
from typing import Any

import httpx
from django.conf import settings

from bellyleaf.inference.errors import ModelRefusedError, ModelTimeoutError, ModelUnreachableError
from bellyleaf.inference.json_schema import build_inline_schema
from bellyleaf.inference.replies import ReplyT, parse_reply

COMPLETIONS_PATH = "/chat/completions"
MAX_REPLY_TOKENS = 6000
TEMPERATURE = 0.2

# Loading the CA bundle takes tens of milliseconds, so every client shares one context.
SSL_CONTEXT = httpx.create_ssl_context()


def request_completion(
    *, system_prompt: str, user_text: str, reply_model: type[ReplyT], jpeg: bytes | None = None
) -> ReplyT:
    """Return the model's validated reply, or raise `InferenceError`. Call outside transactions."""
    schema = build_inline_schema(reply_model)
    # `response_format` only constrains decoding; the model reads the schema from the prompt.
    schema_instruction = f"Reply with one JSON object of this schema:\n{json.dumps(schema)}"
    request_body = {
        "model": settings.MODEL_NAME,
        "messages": [
            {"role": "system", "content": f"{system_prompt}\n\n{schema_instruction}"},
            {"role": "user", "content": _build_user_content(user_text, jpeg)},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": reply_model.__name__, "schema": schema},
        },
        "max_tokens": MAX_REPLY_TOKENS,
        "temperature": TEMPERATURE,
    }
    # Unlike async_to_sync, asyncio.run is not canceled when the app disconnects.
    response = asyncio.run(_post_completion(request_body))

    status_message = f"The model endpoint returned HTTP {response.status_code}."
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise ModelUnreachableError(status_message)
    if not response.is_success:
        raise ModelRefusedError(status_message)
    return parse_reply(response.content, reply_model)


def _build_user_content(user_text: str, jpeg: bytes | None) -> list[dict[str, Any]]:
    parts: list[dict[str, Any]] = [{"type": "text", "text": user_text}]
    if jpeg is not None:
        data_url = f"data:image/jpeg;base64,{base64.b64encode(jpeg).decode()}"
        parts.append({"type": "image_url", "image_url": {"url": data_url}})
    return parts


async def _post_completion(request_body: dict[str, Any]) -> httpx.Response:
    base_url = settings.MODEL_ENDPOINT_URL.rstrip("/").removesuffix(COMPLETIONS_PATH)
    api_key = settings.MODEL_API_KEY
    headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
    try:
        # httpx timeouts apply to each read, so a slowly streamed reply would outlast them.
        async with (
            asyncio.timeout(settings.MODEL_TIMEOUT_SECONDS),
            httpx.AsyncClient(timeout=None, verify=SSL_CONTEXT, headers=headers) as client,
        ):
            return await client.post(base_url + COMPLETIONS_PATH, json=request_body)
    except TimeoutError as error:
        message = f"The model endpoint did not reply within {settings.MODEL_TIMEOUT_SECONDS:g} s."
        raise ModelTimeoutError(message) from error
    except httpx.HTTPError as error:
        message = f"The request to the model endpoint failed with {type(error).__name__}."
        raise ModelUnreachableError(message) from error
