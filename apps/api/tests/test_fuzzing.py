"""Runs schemathesis against openapi.yaml. `FUZZ_EXAMPLE_COUNT` and `FUZZ_SEED` extend the run."""

import os
from dataclasses import replace
from urllib.parse import parse_qs, urlsplit

import hypothesis
import requests
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.operations import OPENAPI_DOCUMENT, send_isolated_request

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 5))
SEED = int(os.environ.get("FUZZ_SEED", 1))

CHECKS = [
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
]
IDENTIFIER_SUFFIXES = ("Id", "Ids", "Key")

schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT, config=schemathesis.Config(seed=SEED))


def insert_real_identifiers(body, valid_body):
    """A generated identifier matches no row, so each response would be a 404."""
    names = [name for name in valid_body if name.endswith(IDENTIFIER_SUFFIXES) and body.get(name)]
    return body | {name: valid_body[name] for name in names}


def build_request(case, valid_request):
    """Return `valid_request` with the query and body of `case`."""
    prepared_request = prepare_request(case)
    is_json_object = case.media_type == "application/json" and isinstance(case.body, dict)
    return replace(
        valid_request,
        query=parse_qs(urlsplit(prepared_request.url).query, keep_blank_values=True),
        body=insert_real_identifiers(case.body, valid_request.body)
        if is_json_object
        else prepared_request.body,
        content_type=prepared_request.headers.get("Content-Type", ""),
    )


def prepare_request(case):
    return requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()


def validate_response(case, response):
    converted_response = schemathesis.Response(
        status_code=response.status_code,
        headers={name: [value] for name, value in response.items()},
        content=response.content,
        request=prepare_request(case),
        elapsed=0,
        verify=False,
    )
    case.validate_response(converted_response, checks=CHECKS)


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_response_to_generated_request_matches_the_schema(case, valid_requests):
    request = build_request(case, valid_requests[case.operation.definition.raw["operationId"]])

    response = send_isolated_request(request)

    validate_response(case, response)


def test_response_to_valid_request_matches_the_schema(valid_requests):
    for operation_id, request in valid_requests.items():
        operation = schema.find_operation_by_id(operation_id)
        path_values = {parameter.name: "1" for parameter in operation.path_parameters}
        case = operation.Case(path_parameters=path_values)

        validate_response(case, send_isolated_request(request))
