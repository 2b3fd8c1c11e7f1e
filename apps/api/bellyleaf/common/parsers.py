import re
from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from bellyleaf.common.errors import RequestTooLargeError

MAX_JSON_BYTES = 128 * 1024
MAX_JSON_DEPTH = 16
DEPTH_ERROR_MESSAGE = f"A JSON body must have at most {MAX_JSON_DEPTH} levels of nesting."
SURROGATE_PATTERN = re.compile(r"[\ud800-\udfff]")


class BoundedJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise RequestTooLargeError(f"A JSON body must be at most {MAX_JSON_BYTES} bytes.")
        try:
            data = super().parse(BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError(DEPTH_ERROR_MESSAGE) from error
        _validate_value(data, depth=0)
        return data


def _validate_value(value: Any, depth: int) -> None:
    """A validation message can quote its input, so each value must be printable as UTF-8."""
    if depth > MAX_JSON_DEPTH:
        raise ParseError(DEPTH_ERROR_MESSAGE)
    if isinstance(value, str) and SURROGATE_PATTERN.search(value):
        raise ParseError("A JSON string must not contain an unpaired surrogate.")
    if isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            _validate_value(child, depth + 1)
