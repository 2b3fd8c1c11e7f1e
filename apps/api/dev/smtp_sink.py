"""An SMTP server that delivers nothing. It prints each sign-in code and stores the latest."""

import hashlib
import os
import re
import threading
from contextlib import suppress
from email.message import Message
from pathlib import Path

from aiosmtpd import handlers
from aiosmtpd.controller import Controller
from django.conf import settings

from dev.ports import SMTP_SINK_PORT

CODE_PATTERN = re.compile(r"\b\d{6}\b")


class SignInCodeHandler(handlers.Message):
    def handle_message(self, message: Message) -> None:
        email = message["To"]
        code = CODE_PATTERN.findall(str(message.get_payload()))[0]
        code_path = get_code_path(email)
        code_path.parent.mkdir(exist_ok=True)
        code_path.write_text(code)
        print(f"Sign-in code for {email}: {code}", flush=True)


def get_code_path(email: str) -> Path:
    return settings.DATA_DIRECTORY / "sign-in-codes" / hashlib.sha256(email.encode()).hexdigest()


def main() -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
    controller = Controller(SignInCodeHandler(), hostname="127.0.0.1", port=SMTP_SINK_PORT)
    controller.start()
    with suppress(KeyboardInterrupt):
        threading.Event().wait()
    controller.stop()


if __name__ == "__main__":
    main()
