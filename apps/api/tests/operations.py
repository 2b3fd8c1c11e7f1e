"""Builds one valid request for each operation of openapi.yaml. The fault tests vary these."""

import json
from dataclasses import dataclass
from urllib.parse import urlencode

import yaml
from django.conf import settings
from django.core.cache import cache
from django.core.files.base import ContentFile
from django.db import transaction
from django.test import Client
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
from django.utils import timezone

from bellyleaf.accounts.sessions import start_session
from bellyleaf.billing.tests.google_play_data import create_push_token
from tests.request_bodies import build_json_bodies
from tests.support import create_jpeg

OPENAPI_DOCUMENT = yaml.safe_load((settings.BASE_DIRECTORY / "openapi.yaml").read_bytes())


@dataclass(frozen=True)
class ApiRequest:
    method: str
    path: str
    query: dict
    headers: dict
    body: dict | bytes | None
    content_type: str = "application/json"


def build_valid_requests(dataset):
    """Return the requests by operation id."""
    token = start_session(dataset.user)
    tokens = {"receiveGooglePlayNotification": create_push_token()}
    bodies = build_json_bodies(dataset) | {"uploadPhoto": encode_upload(create_jpeg())}
    query_values = _get_query_values()

    requests = {}
    for path, path_item in OPENAPI_DOCUMENT["paths"].items():
        for method, operation in path_item.items():
            operation_id = operation["operationId"]
            requests[operation_id] = ApiRequest(
                method=method.upper(),
                path=path.format(**_get_path_values(dataset, operation_id)),
                query={name: query_values[name] for name in _get_query_names(operation)},
                headers={"Authorization": f"Bearer {tokens.get(operation_id, token)}"},
                body=bodies.get(operation_id),
                content_type=MULTIPART_CONTENT
                if operation_id == "uploadPhoto"
                else "application/json",
            )
    return requests


def encode_upload(content):
    return encode_multipart(BOUNDARY, {"file": ContentFile(content, name="meal.jpg")})


def send_request(request):
    """Return the response, which has status 500 when the view raises an exception."""
    body = json.dumps(request.body, default=str) if isinstance(request.body, dict) else request.body
    return Client(raise_request_exception=False).generic(
        request.method,
        f"{request.path}?{urlencode(request.query, doseq=True)}",
        data=body or b"",
        content_type=request.content_type,
        headers=request.headers,
    )


@transaction.atomic
def send_isolated_request(request):
    """Send `request`, then undo its writes and reset the rate limits."""
    response = send_request(request)
    transaction.set_rollback(True)
    cache.clear()
    return response


def _get_query_names(operation):
    parameters = operation.get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter["in"] == "query"]


def _get_query_values():
    today = timezone.now().date()
    return {
        "cursor": "",
        "endDate": today,
        "reaction": "save",
        "search": "s",
        "size": "thumbnail",
        "startDate": today,
    }


def _get_path_values(dataset, operation_id):
    return {
        "comment_id": dataset.comment_id,
        "key": dataset.unanalyzed_photo_key,
        "kind": "save",
        "meal_id": dataset.outdated_meal_id,
        "post_id": dataset.own_post_id if operation_id == "deletePost" else dataset.other_post_id,
        "record_id": dataset.gut_record_id,
        "report_id": dataset.report_id,
        "user_id": dataset.other_user.id,
    }
