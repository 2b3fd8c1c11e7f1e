import asyncio
import json

import httpx
import pytest
from pydantic import BaseModel

from bellyleaf.inference.client import request_completion
from bellyleaf.inference.errors import (
    MalformedReplyError,
    ModelRefusedError,
    ModelTimeoutError,
    ModelUnreachableError,
)
from tests.support import create_completion_response


class Row(BaseModel):
    grams: int


class Reply(BaseModel):
    rows: list[Row]


REPLY_JSON = '{"rows": [{"grams": 5}]}'


def request_reply(jpeg=None):
    return request_completion(system_prompt="Task", user_text="Input", reply_model=Reply, jpeg=jpeg)


def get_request_body(model_endpoint):
    return json.loads(model_endpoint.calls.last.request.content)


@pytest.fixture
def model_endpoint(model_endpoint):
    return model_endpoint.mock(create_completion_response(REPLY_JSON))


def test_image_is_sent_as_a_data_url(model_endpoint):
    request_reply(jpeg=b"jpeg")

    assert get_request_body(model_endpoint)["messages"][1]["content"] == [
        {"type": "text", "text": "Input"},
        {"type": "image_url", "image_url": {"url": "data:image/jpeg;base64,anBlZw=="}},
    ]


def test_schema_is_sent_with_references_inlined(model_endpoint):
    request_reply()

    schema = get_request_body(model_endpoint)["response_format"]["json_schema"]["schema"]
    assert schema["properties"]["rows"]["items"]["required"] == ["grams"]


def test_api_key_is_sent_as_a_bearer_token(model_endpoint, settings):
    settings.MODEL_API_KEY = "key"

    request_reply()

    assert model_endpoint.calls.last.request.headers["Authorization"] == "Bearer key"


@pytest.mark.parametrize("suffix", ["/", "/chat/completions"])
def test_endpoint_url_may_have_a_suffix(model_endpoint, settings, suffix):
    settings.MODEL_ENDPOINT_URL += suffix

    request_reply()

    assert model_endpoint.call_count == 1


@pytest.mark.parametrize(
    "content",
    [
        REPLY_JSON,
        f"```json\n{REPLY_JSON}\n```",
        f"<think>It is {{small}}.</think>\n```\n{REPLY_JSON}```\n",
    ],
)
def test_reply_is_read_without_reasoning_and_code_fences(model_endpoint, content):
    model_endpoint.mock(create_completion_response(content))

    assert request_reply() == Reply(rows=[Row(grams=5)])


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(503), ModelUnreachableError),
        (httpx.Response(429), ModelUnreachableError),
        (httpx.Response(401), ModelRefusedError),
        (
            httpx.Response(200, json={"choices": [{"message": {"refusal": "No"}}]}),
            ModelRefusedError,
        ),
        (create_completion_response("", finish_reason="content_filter"), ModelRefusedError),
        (create_completion_response(REPLY_JSON, finish_reason="length"), MalformedReplyError),
        (create_completion_response("A salad."), MalformedReplyError),
        (create_completion_response({"rows": [{"grams": "many"}]}), MalformedReplyError),
        (httpx.Response(200, json={"choices": []}), MalformedReplyError),
        (httpx.Response(200, text="<html>"), MalformedReplyError),
    ],
)
def test_failed_response_is_classified(model_endpoint, response, expected_error):
    model_endpoint.mock(response)

    with pytest.raises(expected_error):
        request_reply()


def test_connection_failure_is_unreachable(model_endpoint):
    model_endpoint.mock(side_effect=httpx.ConnectError)

    with pytest.raises(ModelUnreachableError):
        request_reply()


def test_timeout_covers_a_reply_that_keeps_streaming(model_endpoint, settings):
    async def stream_whitespace():
        for _ in range(500):
            await asyncio.sleep(0.01)
            yield b" "

    settings.MODEL_TIMEOUT_SECONDS = 0.05
    model_endpoint.mock(httpx.Response(200, content=stream_whitespace()))

    with pytest.raises(ModelTimeoutError):
        request_reply()
