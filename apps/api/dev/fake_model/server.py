"""Speaks the OpenAI-compatible chat completions protocol and runs no model."""

import json
import time
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

from django.conf import settings

from dev.fake_model.modes import ModelMode, get_model_mode
from dev.fake_model.replies import NO_FOOD_REPLY, build_reply


class FakeModelServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), CompletionHandler)


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self) -> None:
        request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        match get_model_mode():
            case ModelMode.NORMAL:
                self.send_completion({"content": json.dumps(build_reply(request_body))})
            case ModelMode.SLOW:
                time.sleep(settings.MODEL_TIMEOUT_SECONDS + 1)
            case ModelMode.UNREACHABLE:
                self.close_connection = True
            case ModelMode.REFUSING:
                self.send_completion({"content": None, "refusal": "I can't help with that."})
            case ModelMode.MALFORMED:
                self.send_completion({"content": "Sure! This looks like a tasty meal."})
            case ModelMode.NO_FOOD:
                self.send_completion({"content": json.dumps(NO_FOOD_REPLY)})

    def send_completion(self, message: dict[str, Any]) -> None:
        choice = {"index": 0, "message": {"role": "assistant", **message}, "finish_reason": "stop"}
        self.send_response(HTTPStatus.OK)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps({"object": "chat.completion", "choices": [choice]}).encode())

    def log_message(self, format: str, *args: Any) -> None:
        """Write no access log, so that sign-in codes stay visible in the terminal."""
