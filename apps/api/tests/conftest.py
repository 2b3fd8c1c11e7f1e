import socket
from contextlib import ExitStack, closing

import pytest
from aiosmtpd.controller import Controller

from bellyleaf.accounts.tests.conftest import apple_routes, apple_settings
from bellyleaf.billing.tests.conftest import app_store, google_play
from bellyleaf.billing.tests.google_play_data import PURCHASES_URL
from bellyleaf.meals.tests.support import build_estimated_ingredient
from tests.dataset import create_dataset
from tests.operations import build_valid_requests
from tests.processes import HOST, TIMEOUT_SECONDS, ApiProcess, find_free_port, get_port
from tests.support import create_completion_response

__all__ = ["app_store", "apple_routes", "apple_settings", "google_play"]

# These tests need redis-server. `npm run test:multiprocess` names the directory explicitly.
collect_ignore = ["multiprocess"]

# Valid both as an estimate and as an explanation.
MODEL_REPLY = {
    "dishName": "Relish bowl",
    "ingredients": [build_estimated_ingredient()],
    "text": "Relish contains fiber.",
}


@pytest.fixture
def dataset(create_client, model_endpoint):
    model_endpoint.return_value = create_completion_response(MODEL_REPLY)
    return create_dataset(create_client)


@pytest.fixture
def valid_requests(dataset, apple_routes, app_store, google_play):
    google_play.set_purchase(dataset.user)
    google_play.router.get(url__startswith=PURCHASES_URL).respond(status_code=404)
    return build_valid_requests(dataset)


class SmtpRecorder:
    """Stores each message. As real servers do, it quotes the address in a refusal."""

    refused_address = "unknown.mailbox@example.com"

    def __init__(self):
        self.messages = []
        # aiosmtpd finds its hook by this attribute name.
        self.handle_DATA = self._receive_message

    async def _receive_message(self, server, session, envelope):
        if self.refused_address in envelope.rcpt_tos:
            return f"550 <{self.refused_address}> does not exist"
        self.messages.append(envelope.content.decode())
        return "250 OK"


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(
        SmtpRecorder(), hostname=HOST, port=find_free_port(), ready_timeout=TIMEOUT_SECONDS
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def process_variables(smtp_server):
    """The model endpoint is a port that refuses connections."""
    with socket.socket() as bound_socket:
        bound_socket.bind((HOST, 0))
        yield {
            "EMAIL_URL": f"smtp://{HOST}:{smtp_server.port}",
            "MODEL_ENDPOINT_URL": f"http://{HOST}:{get_port(bound_socket)}/v1",
        }


@pytest.fixture(scope="session")
def shared_api_process(django_db_setup, process_variables, tmp_path_factory):
    with closing(ApiProcess(tmp_path_factory.mktemp("api"), process_variables)) as process:
        yield process


@pytest.fixture
def api_process(transactional_db, shared_api_process):
    return shared_api_process


@pytest.fixture
def start_api_process(transactional_db, process_variables, tmp_path):
    with ExitStack() as stack:

        def start_process(**variables):
            return stack.enter_context(closing(ApiProcess(tmp_path, process_variables | variables)))

        yield start_process
