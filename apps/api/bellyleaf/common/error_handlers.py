"""Renders every error as `{code, message, fieldErrors?, limitType?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.contrib.auth import get_user_model
from django.core.exceptions import ObjectDoesNotExist
from django.db import DatabaseError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import exception_handler

from bellyleaf.common.errors import ApiError, RateLimitedError

logger = logging.getLogger(__name__)

# A missing object and one that the caller may not see must give identical bodies.
NOT_FOUND_BODY = {"code": "not_found", "message": "The resource does not exist."}

ERROR_CODE_BY_STATUS: dict[int, str] = {
    status.HTTP_401_UNAUTHORIZED: "unauthenticated",
    status.HTTP_403_FORBIDDEN: "forbidden",
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    is_orm_error = isinstance(exception, DatabaseError | ObjectDoesNotExist)
    if is_orm_error and _is_caller_deleted(context["request"]):
        exception = exceptions.NotAuthenticated("The account was deleted during the request.")
    if isinstance(exception, ApiError) and status.is_server_error(exception.status_code):
        # Django logs only the status and path of a handled error.
        logger.error("%s: %s", exception.default_code, exception)

    response = exception_handler(exception, context)
    if response is not None:
        response.data = _build_error_body(exception, response.status_code)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    body = {"code": "bad_request", "message": "The request is malformed."}
    return JsonResponse(body, status=status.HTTP_400_BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NOT_FOUND_BODY, status=status.HTTP_404_NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "message": "The server raised an unhandled exception."}
    return JsonResponse(body, status=status.HTTP_500_INTERNAL_SERVER_ERROR)


def _is_caller_deleted(request: Request) -> bool:
    """The purge can remove the caller's rows after authentication, between any two queries."""
    active_users = get_user_model().objects.filter(deleted_at=None)
    return request.user.is_authenticated and not active_users.contains(request.user)


def _build_error_body(exception: Exception, status_code: int) -> dict[str, Any]:
    if isinstance(exception, exceptions.Throttled):
        exception = RateLimitedError(str(exception))

    if isinstance(exception, ApiError):
        body = {"code": exception.default_code, "message": str(exception)}
        if exception.limit_type:
            body["limitType"] = exception.limit_type
        return body
    if isinstance(exception, exceptions.ValidationError):
        field_errors = dict(_flatten_field_errors(exception.detail))
        message = f"Invalid value for {', '.join(field_errors)}."
        return {"code": "validation_error", "message": message, "fieldErrors": field_errors}
    if status_code == status.HTTP_404_NOT_FOUND:
        return NOT_FOUND_BODY
    return {"code": ERROR_CODE_BY_STATUS.get(status_code, "bad_request"), "message": str(exception)}


def _flatten_field_errors(
    detail: Any, path: tuple[str, ...] = ()
) -> Iterator[tuple[str, list[str]]]:
    """Yield each field's messages under a dotted path, such as `ingredients.0.name`."""
    if isinstance(detail, list) and all(isinstance(item, str) for item in detail):
        yield ".".join(path) or "nonFieldErrors", detail
        return
    children = detail.items() if isinstance(detail, dict) else enumerate(detail)
    for key, child in children:
        yield from _flatten_field_errors(child, (*path, str(key)))
