import os
import re

_api_port_match = re.search(r"\b\d{4,5}\b", os.environ.get("RUNSERVER_ARGS", ""))

API_PORT = int(_api_port_match[0]) if _api_port_match else 8000
FAKE_MODEL_PORT = int(os.environ.get("FAKE_MODEL_PORT", 8001))
SMTP_SINK_PORT = int(os.environ.get("SMTP_SINK_PORT", 8025))
