import logging
from unittest.mock import Mock
from uuid import uuid4

import pytest
from django.db import OperationalError
from django.utils.module_loading import import_string

from bellyleaf.account_data.tasks import purge_account
from bellyleaf.accounts.tests.factories import UserFactory
from tests.operations import send_request
from tests.processes import create_auth_headers
from tests.request_bodies import GUT_RECORD_BODY, find_sign_in_code
from tests.support import create_jpeg

EMAIL = "robin.private@example.com"
NOTE = GUT_RECORD_BODY["note"]


@pytest.fixture
def formatted_log(caplog, settings):
    """`caplog` with the production formatter."""
    formatter_class = import_string(settings.LOGGING["formatters"]["default"]["class"])
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(formatter_class())
    yield caplog
    caplog.handler.setFormatter(default_formatter)


def test_process_log_of_a_session_holds_no_private_value(api_process, smtp_server):
    UserFactory(email=EMAIL)
    client = api_process.client

    client.post("/auth/email/request", json={"email": EMAIL})
    code = find_sign_in_code(smtp_server.handler.messages[-1])
    token = client.post("/auth/email/verify", json={"email": EMAIL, "code": code}).json()["token"]
    client.post("/auth/email/verify", json={"email": EMAIL, "code": code})
    with api_process.open_socket(token):
        for body in (GUT_RECORD_BODY, GUT_RECORD_BODY | {"comfort": NOTE}):
            client.put(
                f"/gut-records/{uuid4()}", json=body, headers={"Authorization": f"Bearer {token}"}
            )

    log = api_process.read_log()
    assert "/gut-records/" in log
    assert [value for value in (EMAIL, code, token, NOTE) if value in log] == []


def test_smtp_refusal_is_logged_with_its_status_and_no_address(api_process, smtp_server):
    address = smtp_server.handler.refused_address

    api_process.client.post("/auth/email/request", json={"email": address})

    assert "SMTP delivery failed with SMTPDataError (status 550)" in api_process.read_log()
    assert address not in api_process.read_log()


def test_model_failure_is_logged_with_its_cause(api_process, user):
    headers = create_auth_headers(user)
    photo = api_process.client.post("/media", files={"file": create_jpeg()}, headers=headers).json()

    api_process.client.post("/meals/analyze", json=photo, headers=headers)

    assert "The request to the model endpoint failed with ConnectError" in api_process.read_log()


def test_traceback_of_a_view_omits_exception_messages(valid_requests, formatted_log, monkeypatch):
    error = RuntimeError(NOTE)
    error.__cause__ = ValueError(NOTE)
    monkeypatch.setattr("bellyleaf.gut_records.views.save_gut_record", Mock(side_effect=error))

    send_request(valid_requests["saveGutRecord"])

    assert "gut_records/views.py" in formatted_log.text
    assert "ValueError" in formatted_log.text
    assert NOTE not in formatted_log.text


def test_failure_of_a_task_omits_the_exception_message(db, formatted_log, monkeypatch):
    monkeypatch.setattr(
        "bellyleaf.account_data.tasks.purge_user", Mock(side_effect=ValueError(NOTE))
    )

    purge_account.apply([str(uuid4())])

    assert "ValueError" in formatted_log.text
    assert NOTE not in formatted_log.text


def test_traceback_keeps_the_message_of_an_operational_error(formatted_log):
    logging.error("Request failed", exc_info=OperationalError("database is locked"))

    assert "database is locked" in formatted_log.text


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        (f"Not Found: /users/{EMAIL}", "Not Found: /users/[redacted]"),
        ("Not Found: /eyJhbGciOiJIUzI1NiJ9.e30.c2ln", "Not Found: /[redacted]"),
        ("uri=/users?search=robin took too long", "uri=/users?[redacted] took too long"),
    ],
    ids=["e-mail address", "token", "query string"],
)
def test_private_value_in_a_message_is_redacted(formatted_log, message, expected_text):
    logging.warning(message)

    assert formatted_log.text.strip() == expected_text
