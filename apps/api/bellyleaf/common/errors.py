from rest_framework import status
from rest_framework.exceptions import APIException


class ApiError(APIException):
    """Base of the errors that the app distinguishes. `default_code` is the response's `code`."""

    status_code: int = status.HTTP_400_BAD_REQUEST
    limit_type: str | None = None


class EntryDeletedError(ApiError):
    status_code = status.HTTP_410_GONE
    default_code = "entry_deleted"
    default_detail = "The entry with this id has been deleted."


class RequestTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"


class RateLimitedError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "rate_limited"
    limit_type = "rate"
