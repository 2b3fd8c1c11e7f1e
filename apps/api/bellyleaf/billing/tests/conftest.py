import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from bellyleaf.billing.tests.app_store_data import APP_APPLE_ID
from bellyleaf.billing.tests.certificates import TRUSTED_ROOT
from bellyleaf.billing.tests.google_play_data import (
    PUSH_AUDIENCE,
    PUSH_EMAIL,
    SERVICE_ACCOUNT_EMAIL,
    SERVICE_ACCOUNT_KEY,
    MockGoogleApi,
)


@pytest.fixture(autouse=True)
def mocked_network(http_router):
    """No billing test may send a request to a store."""


@pytest.fixture
def app_store(settings, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(TRUSTED_ROOT.der_bytes)
    settings.APP_STORE_ROOT_CERTIFICATE_PATH = str(certificate_path)
    settings.APP_STORE_APP_ID = APP_APPLE_ID


@pytest.fixture
def google_play(settings, tmp_path, http_router):
    pem = SERVICE_ACCOUNT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {"client_email": SERVICE_ACCOUNT_EMAIL, "private_key": pem.decode()}
    service_account_path = tmp_path / "service-account.json"
    service_account_path.write_text(json.dumps(service_account))
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH = str(service_account_path)
    settings.GOOGLE_PLAY_PUSH_AUDIENCE = PUSH_AUDIENCE
    settings.GOOGLE_PLAY_PUSH_EMAIL = PUSH_EMAIL
    return MockGoogleApi(http_router)
