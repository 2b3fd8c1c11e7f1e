import os

FAKE_MODEL_PORT = int(os.environ.get("FAKE_MODEL_PORT", 8001))
SMTP_SINK_PORT = int(os.environ.get("SMTP_SINK_PORT", 8025))
