"""Keeps private values out of the logs of Django, daphne and Celery."""

import logging
import re
import traceback
from collections.abc import Iterator
from copy import copy

from django.core.exceptions import ImproperlyConfigured, SuspiciousOperation
from django.db import OperationalError

# The messages of these types describe the environment or the code. That of any other exception
# may quote its input, as a validation error or a constraint violation does.
SAFE_EXCEPTION_TYPES = (
    AttributeError,
    ImportError,
    ImproperlyConfigured,
    NameError,
    OperationalError,
    OSError,
    SuspiciousOperation,
)

# The lookbehind keeps matching linear in the length of a path that a client chooses.
EMAIL_PATTERN = r"(?<![\w.+-])[\w.+-]+@[\w-]+\.[\w.-]+"
TOKEN_PATTERN = r"eyJ[\w.-]+"
QUERY_STRING_PATTERN = r"(?<=\?)\S+"
PRIVATE_VALUE_PATTERN = re.compile(f"{EMAIL_PATTERN}|{TOKEN_PATTERN}|{QUERY_STRING_PATTERN}")
REDACTED_TEXT = "[redacted]"


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and (error := record.exc_info[1]):
            record = copy(record)
            record.msg, record.args = _redact_exception(record.getMessage(), error), None
            record.exc_text = "\nCaused by:\n".join(map(_format_exception, _walk_causes(error)))
        return PRIVATE_VALUE_PATTERN.sub(REDACTED_TEXT, super().format(record))


def _redact_exception(message: str, error: BaseException) -> str:
    """daphne and Celery repeat the exception in the log message."""
    if isinstance(error, SAFE_EXCEPTION_TYPES) or not str(error):
        return message
    return message.replace(repr(error), REDACTED_TEXT).replace(str(error), REDACTED_TEXT)


def _walk_causes(error: BaseException | None) -> Iterator[BaseException]:
    visited_ids = set()
    while error is not None and id(error) not in visited_ids:
        visited_ids.add(id(error))
        yield error
        error = error.__cause__ if error.__suppress_context__ else error.__context__


def _format_exception(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    message = str(error) if isinstance(error, SAFE_EXCEPTION_TYPES) else REDACTED_TEXT
    return f"{frames}{type(error).__module__}.{type(error).__qualname__}: {message}"
