import pytest
from rest_framework.exceptions import ValidationError

from bellyleaf.common.error_handlers import handle_api_exception
from tests.support import get_error


def post_body(client, body):
    return client.post("/auth/email/request", body, content_type="application/json")


def test_unknown_route_has_the_error_format(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("body", ["{", "[]", "null", '"text"', "[" * 50_000, b"\xff"], ids=range(6))
def test_body_that_is_not_a_json_object_is_a_bad_request(anonymous_client, body):
    assert post_body(anonymous_client, body).status_code == 400


def test_oversized_body_is_rejected(anonymous_client):
    response = post_body(anonymous_client, " " * 200_000)

    assert get_error(response) == (413, "request_too_large")


def test_nested_field_errors_have_dotted_paths():
    error = ValidationError({"ingredients": [{}, {"name": ["Too long."]}]})

    response = handle_api_exception(error, {})

    assert response.data["fieldErrors"] == {"ingredients.1.name": ["Too long."]}
