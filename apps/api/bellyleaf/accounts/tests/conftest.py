import pytest
import respx
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm

from bellyleaf.accounts.tests.apple_support import (
    CLIENT_ID,
    CLIENT_SECRET_KEY,
    REFRESH_TOKEN,
    SIGNING_KEY,
    SIGNING_KEY_ID,
)


@pytest.fixture
def apple_settings(settings, tmp_path):
    key_path = tmp_path / "AuthKey.p8"
    key_path.write_bytes(
        CLIENT_SECRET_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    settings.APPLE_CLIENT_ID = CLIENT_ID
    settings.APPLE_TEAM_ID = "TEAM123456"
    settings.APPLE_KEY_ID = "KEY1234567"
    settings.APPLE_PRIVATE_KEY_PATH = str(key_path)
    return settings


@pytest.fixture
def apple_routes(apple_settings):
    """Mocks of Apple's endpoints, named `keys`, `token` and `revoke`."""
    public_key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    key_set = {"keys": [{**public_key, "kid": SIGNING_KEY_ID, "alg": "RS256"}]}
    with respx.mock(base_url="https://appleid.apple.com", assert_all_called=False) as router:
        router.get("/auth/keys", name="keys").respond(json=key_set)
        router.post("/auth/token", name="token").respond(json={"refresh_token": REFRESH_TOKEN})
        router.post("/auth/revoke", name="revoke").respond()
        yield router
