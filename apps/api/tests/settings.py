"""Production settings with test values for the required variables."""

import atexit
import os
import shutil
import tempfile

_data_directory = tempfile.mkdtemp(prefix="bellyleaf-test-")
atexit.register(shutil.rmtree, _data_directory, ignore_errors=True)

os.environ.update(
    SECRET_KEY="test-secret-key-with-enough-bytes-for-hmac-sha256",
    ALLOWED_HOSTS="testserver,localhost",
    EMAIL_URL="memorymail://",
    MODEL_ENDPOINT_URL="http://model.test/v1",
    MODEL_NAME="test-model",
    MODEL_API_KEY="",
    DATA_DIRECTORY=_data_directory,
    DATABASE_URL="",
    REDIS_URL="",
    TRUSTED_PROXY_COUNT="0",
    APPLE_CLIENT_ID="",
    APPLE_PRIVATE_KEY_PATH="",
    APP_STORE_ROOT_CERTIFICATE_PATH="",
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH="",
    GOOGLE_PLAY_PUSH_AUDIENCE="",
)

from config.settings import *

SECURE_SSL_REDIRECT = False
CELERY_BROKER_URL = "memory://"
# Parallel tests need the locking of a database file; Django's default is in memory.
DATABASES["default"]["TEST"] = {"NAME": str(DATA_DIRECTORY / "test.sqlite3")}
