"""Calls Apple's token endpoints. No error message contains a code or a token."""

from datetime import timedelta
from pathlib import Path

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

APPLE_URL = "https://appleid.apple.com"
TOKEN_URL = f"{APPLE_URL}/auth/token"
REVOCATION_URL = f"{APPLE_URL}/auth/revoke"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 5


class AppleRequestError(Exception):
    pass


def exchange_authorization_code(authorization_code: str) -> str:
    """Return a refresh token."""
    response = _post_form(TOKEN_URL, grant_type="authorization_code", code=authorization_code)
    try:
        return str(response.json()["refresh_token"])
    except (ValueError, KeyError, TypeError) as error:
        raise AppleRequestError(f"{TOKEN_URL} returned no refresh_token.") from error


def revoke_refresh_token(refresh_token: str) -> None:
    _post_form(REVOCATION_URL, token=refresh_token, token_type_hint="refresh_token")


def _post_form(url: str, **fields: str) -> httpx.Response:
    credentials = {"client_id": settings.APPLE_CLIENT_ID, "client_secret": _create_client_secret()}
    try:
        response = httpx.post(url, data=credentials | fields, timeout=REQUEST_TIMEOUT_SECONDS)
    except httpx.RequestError as error:
        raise AppleRequestError(f"The request to {url} raised {type(error).__name__}.") from error
    if not response.is_success:
        raise AppleRequestError(f"{url} returned status {response.status_code}.")
    return response


def _create_client_secret() -> str:
    try:
        private_key = jwt.Key.load(Path(settings.APPLE_PRIVATE_KEY_PATH).read_bytes(), "ES256")
    except (OSError, ValueError, jwt.PyJWTError) as error:
        raise AppleRequestError("APPLE_PRIVATE_KEY_PATH is not a readable ES256 key.") from error
    issued_at = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": APPLE_URL,
        "iat": issued_at,
        "exp": issued_at + CLIENT_SECRET_LIFETIME,
    }
    return jwt.encode(claims, private_key, headers={"kid": settings.APPLE_KEY_ID})
