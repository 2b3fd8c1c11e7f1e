"""Runs the API as in production, under daphne with `config.settings`, on the test database."""

import json
import os
import secrets
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

import httpx
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from bellyleaf.accounts.sessions import start_session

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.01


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)


def get_port(bound_socket):
    return bound_socket.getsockname()[1]


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return get_port(listener)


def create_auth_headers(user):
    return {"Authorization": f"Bearer {start_session(user)}"}


class ApiProcess:
    def __init__(self, data_directory, variables):
        self._log_path = data_directory / f"api-{secrets.token_hex(4)}.log"
        environment = os.environ | {
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": f"sqlite:///{connection.settings_dict['NAME']}",
            "DATA_DIRECTORY": str(data_directory),
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "PYTHONUNBUFFERED": "1",
            **variables,
        }
        # Requests wait in the backlog of the inherited socket until daphne has started.
        with socket.create_server((HOST, 0)) as listener, self._log_path.open("w") as log_file:
            self._address = f"{HOST}:{get_port(listener)}"
            arguments = ["--fd", str(listener.fileno()), "config.asgi:application"]
            self._process = subprocess.Popen(
                [sys.executable, "-m", "daphne", *arguments],
                cwd=settings.BASE_DIRECTORY,
                env=environment,
                pass_fds=[listener.fileno()],
                stdout=log_file,
                stderr=log_file,
            )
        self.client = httpx.Client(
            base_url=f"http://{self._address}",
            headers={"X-Forwarded-Proto": "https"},
            limits=httpx.Limits(max_keepalive_connections=None),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    def kill(self):
        self._process.kill()
        self._process.wait()

    def close(self):
        self.kill()
        self.client.close()

    def read_log(self):
        return self._log_path.read_text()

    @contextmanager
    def open_socket(self, token=None):
        with connect(
            f"ws://{self._address}/ws", open_timeout=TIMEOUT_SECONDS, proxy=None
        ) as websocket:
            if token:
                websocket.send(json.dumps({"token": token}))
                assert receive_event(websocket)["type"] == "connection.ready"
            yield websocket


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))
