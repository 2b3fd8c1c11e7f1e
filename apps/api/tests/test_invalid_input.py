"""Puts values that a schema-based fuzzer does not generate into every field of every operation."""

import base64
import json
from dataclasses import replace

import pytest
from PIL import ExifTags, Image

from bellyleaf.common.parsers import MAX_JSON_BYTES, MAX_JSON_DEPTH
from bellyleaf.photo_storage.images import MAX_PHOTO_BYTES
from tests.operations import encode_upload, send_isolated_request
from tests.support import create_jpeg

PLACEHOLDER = "<placeholder>"
NESTED_JWT = base64.urlsafe_b64encode(b"[" * 3000).decode() + ".e30.AAAA"

JSON_LITERALS = {
    "null": "null",
    "boolean": "true",
    "object": '{"a": []}',
    "array": "[[], null]",
    "nan": "NaN",
    "nan string": '"NaN"',
    "infinity string": '"-Infinity"',
    "overflowing float": "1e999",
    "huge integer": "9" * 400,
    "nul": r'"a\u0000b"',
    "lone surrogate": r'"\ud800"',
    "first instant": '"0001-01-01T00:00:00+14:00"',
    "last instant": '"9999-12-31T23:59:59-12:00"',
    "nested jwt": json.dumps(NESTED_JWT),
    "nested array": "[" * 900 + "]" * 900,
}
QUERY_VALUES = {
    "nul": b"a\x00b",
    "invalid utf-8": b"\xff",
    "encoded surrogate": b"\xed\xa0\x80",
    "huge integer": "9" * 5000,
    "first date": "0001-01-01",
    "last date": "9999-12-31",
    "overflowing cursor": f"{10**30}.{'0' * 32}",
}


def generate_mutations(value):
    """Yield a copy of `value` for each of its nodes, with that node replaced by `PLACEHOLDER`."""
    yield PLACEHOLDER
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list):
        yield from ([mutation] for mutation in generate_mutations(value[0]))


def encode_mutation(mutation, literal):
    return json.dumps(mutation, default=str).replace(json.dumps(PLACEHOLDER), literal).encode()


def find_server_errors(requests):
    return [request for request in requests if send_isolated_request(request).status_code >= 500]


def get_error_codes(requests):
    return {send_isolated_request(request).json().get("code") for request in requests}


@pytest.fixture
def json_requests(valid_requests):
    return [request for request in valid_requests.values() if isinstance(request.body, dict)]


@pytest.mark.parametrize("literal", JSON_LITERALS.values(), ids=JSON_LITERALS)
def test_json_value_causes_no_server_error(json_requests, literal):
    requests = [
        replace(request, body=encode_mutation(mutation, literal))
        for request in json_requests
        for mutation in generate_mutations(request.body)
    ]

    assert find_server_errors(requests) == []


@pytest.mark.parametrize("value", QUERY_VALUES.values(), ids=QUERY_VALUES)
def test_query_value_causes_no_server_error(valid_requests, value):
    requests = [
        replace(request, query=request.query | {name: value})
        for request in valid_requests.values()
        for name in request.query
    ]

    assert find_server_errors(requests) == []


@pytest.mark.parametrize(
    "headers",
    [
        {"Authorization": f"Bearer {NESTED_JWT}"},
        {"Authorization": "Bearer \xff"},
        {"X-Timezone-Offset": "9" * 400},
        {"Accept": "application/json; a*=unknown''%41"},
    ],
)
def test_header_causes_no_server_error(valid_requests, headers):
    requests = [
        replace(request, headers=request.headers | headers) for request in valid_requests.values()
    ]

    assert find_server_errors(requests) == []


@pytest.mark.parametrize("charset", ["utf-16", "zlib"])
def test_charset_causes_no_server_error(valid_requests, charset):
    requests = [
        replace(request, content_type=f"{request.content_type}; charset={charset}")
        for request in valid_requests.values()
        if request.body
    ]

    assert find_server_errors(requests) == []


def test_malformed_content_type_is_rejected(api_process):
    headers = {"Content-Type": "application/json; name*=unknown''%41"}

    assert api_process.client.post("/auth/email/request", headers=headers).status_code == 400


def test_deeply_nested_json_is_rejected(json_requests):
    body = b"[" * 2 * MAX_JSON_DEPTH + b"]" * 2 * MAX_JSON_DEPTH

    assert get_error_codes(replace(request, body=body) for request in json_requests) == {
        "bad_request"
    }


@pytest.mark.parametrize(
    "email",
    [
        '""@example.com',
        '"\x01"@example.com',
        "=?utf-8?q?=0a?=@example.com",
        "a@\u05d0a.example.com",
    ],
)
def test_address_that_smtp_cannot_encode_is_rejected(anonymous_client, email):
    response = anonymous_client.post("/auth/email/request", {"email": email})

    assert response.status_code == 400


def test_oversized_json_is_rejected(json_requests):
    requests = [replace(request, body=b" " * (MAX_JSON_BYTES + 1)) for request in json_requests]

    assert get_error_codes(requests) == {"request_too_large"}


def test_valid_photo_in_an_oversized_upload_is_rejected(valid_requests):
    request = valid_requests["uploadPhoto"]
    body = request.body + b" " * 2 * MAX_PHOTO_BYTES

    assert get_error_codes([replace(request, body=body)]) == {"photo_too_large"}


def test_truncated_upload_is_rejected(valid_requests):
    request = replace(valid_requests["uploadPhoto"], body=encode_upload(b"\xff\xd8")[:-20])

    assert send_isolated_request(request).status_code == 400


def test_photo_with_damaged_exif_is_rejected(valid_requests):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Camera"})
    # The text of Make (0x010F) moves to XResolution (0x011A), which must hold a number.
    damaged_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")
    body = encode_upload(create_jpeg(exif=damaged_exif, dpi=(72, 72)))

    assert get_error_codes([replace(valid_requests["uploadPhoto"], body=body)]) == {"photo_invalid"}


def test_range_of_a_century_is_rejected(valid_requests):
    requests = [
        replace(request, query={"startDate": "2000-01-01", "endDate": "2099-12-31"})
        for request in valid_requests.values()
        if "startDate" in request.query
    ]

    assert get_error_codes(requests) == {"validation_error"}


def test_malformed_cursor_is_rejected(valid_requests):
    requests = [
        replace(request, query=request.query | {"cursor": "1.2.3"})
        for request in valid_requests.values()
        if "cursor" in request.query
    ]

    assert get_error_codes(requests) == {"validation_error"}
