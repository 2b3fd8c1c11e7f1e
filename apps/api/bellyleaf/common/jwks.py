"""Verifies the tokens of an identity provider that publishes its keys."""

from typing import Any

import httpx
import jwt
from django.core.cache import cache

# Short, so that a rotated key is accepted soon, while an unknown `kid` never causes a request.
KEY_SET_CACHE_SECONDS = 300
REQUEST_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 30


class KeySetUnavailableError(Exception):
    pass


def verify_provider_token(
    token: str, *, jwks_url: str, issuer: str, audience: str, required_claims: list[str]
) -> dict[str, Any]:
    """Return the claims of `token`, or raise `jwt.PyJWTError` or `KeySetUnavailableError`."""
    return jwt.decode(
        token,
        _get_signing_key(jwks_url, token),
        algorithms=["RS256"],
        issuer=issuer,
        audience=audience,
        leeway=CLOCK_SKEW_SECONDS,
        options={"require": ["exp", *required_claims]},
    )


def _get_signing_key(jwks_url: str, token: str) -> jwt.PyJWK:
    key_id = jwt.get_unverified_header(token).get("kid")
    for key in _get_key_set(jwks_url).keys:
        if key.key_id == key_id:
            return key
    raise jwt.InvalidTokenError(f"{jwks_url} has no key with the token's kid.")


def _get_key_set(jwks_url: str) -> jwt.PyJWKSet:
    cache_key = f"jwks:{jwks_url}"
    if cached_json := cache.get(cache_key):
        return jwt.PyJWKSet.from_json(cached_json)
    try:
        response = httpx.get(jwks_url, timeout=REQUEST_TIMEOUT_SECONDS).raise_for_status()
        key_set = jwt.PyJWKSet.from_json(response.text)
    except (httpx.HTTPError, jwt.PyJWKSetError, ValueError) as error:
        raise KeySetUnavailableError(f"{jwks_url} returned no key set: {error}") from error
    cache.set(cache_key, response.text, KEY_SET_CACHE_SECONDS)
    return key_set
