"""Production settings pointed at the fake model server and the SMTP sink, plus `/dev/*`."""

import os
from pathlib import Path

import environ

from dev.ports import API_PORT, FAKE_MODEL_PORT, SMTP_SINK_PORT

# Read first, so that a value in .env takes precedence over the defaults below.
environ.Env.read_env(Path(__file__).resolve().parent.parent / ".env")

os.environ.setdefault("SECRET_KEY", "insecure-key-for-development-on-one-machine")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("EMAIL_URL", f"smtp://127.0.0.1:{SMTP_SINK_PORT}")
os.environ.setdefault("EMAIL_SENDER", "Bellyleaf <no-reply@example.com>")
os.environ.setdefault("MODEL_ENDPOINT_URL", f"http://127.0.0.1:{FAKE_MODEL_PORT}/v1")
os.environ.setdefault("MODEL_NAME", "fake-model")

from corsheaders.defaults import default_headers

from config.settings import *

ROOT_URLCONF = "dev.urls"
INSTALLED_APPS += ["corsheaders", "dev"]
SECURE_SSL_REDIRECT = False
THROTTLE_RATES["sign_in"] = None

if not os.environ.get("APPLE_CLIENT_ID"):
    APPLE_CLIENT_ID = "app.bellyleaf.dev"
    APPLE_KEYS_URL = f"http://127.0.0.1:{API_PORT}/dev/apple/keys"

# The browser preview has another origin than the API.
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "x-timezone-offset", "if-none-match"]
CORS_EXPOSE_HEADERS = ["etag"]
