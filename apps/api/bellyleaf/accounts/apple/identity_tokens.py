from dataclasses import dataclass
from datetime import UTC, datetime
from hashlib import sha256
from typing import Any

import jwt
from django.conf import settings

from bellyleaf.accounts.errors import AppleUnavailableError, InvalidAppleTokenError
from bellyleaf.common.jwks import CLOCK_SKEW_SECONDS, KeySetUnavailableError, verify_provider_token


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None
    nonce_hash: str
    expires_at: datetime


def verify_identity_token(identity_token: str, nonce: str) -> AppleIdentity:
    """The app gives Apple only the SHA-256 of `nonce`, so the token alone is no credential."""
    claims = _decode_claims(identity_token)
    if claims["nonce"] != sha256(nonce.encode()).hexdigest():
        raise InvalidAppleTokenError("The nonce claim of identityToken is not the hash of nonce.")
    return AppleIdentity(
        subject=claims["sub"],
        verified_email=_get_verified_email(claims),
        nonce_hash=claims["nonce"],
        expires_at=datetime.fromtimestamp(claims["exp"] + CLOCK_SKEW_SECONDS, UTC),
    )


def _decode_claims(identity_token: str) -> dict[str, Any]:
    if not settings.APPLE_CLIENT_ID:
        raise AppleUnavailableError("APPLE_CLIENT_ID is not set.")
    try:
        return verify_provider_token(
            identity_token,
            jwks_url=settings.APPLE_KEYS_URL,
            issuer=settings.APPLE_ISSUER,
            audience=settings.APPLE_CLIENT_ID,
            required_claims=["sub", "nonce"],
        )
    except jwt.PyJWTError as error:
        raise InvalidAppleTokenError(f"identityToken failed verification: {error}") from error
    except KeySetUnavailableError as error:
        raise AppleUnavailableError(str(error)) from error


def _get_verified_email(claims: dict[str, Any]) -> str | None:
    email: str | None = claims.get("email")
    # Apple sends `email_verified` as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    return email.lower() if email and is_verified else None
