"""Finds the public key of an identity provider's token."""

import httpx
import jwt
from django.core.cache import cache

# Short, so that a rotated key is accepted soon, while an unknown `kid` never causes a request.
KEY_SET_CACHE_SECONDS = 300
REQUEST_TIMEOUT_SECONDS = 5


class KeySetUnavailableError(Exception):
    pass


def get_signing_key(jwks_url: str, token: str) -> jwt.PyJWK:
    """Return the key that the `kid` of `token` names, or raise `jwt.InvalidTokenError`."""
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
