"""Calls the Google Play Developer API. Error messages omit URLs, which contain purchase tokens."""

import json
import time
from pathlib import Path
from typing import Any
from urllib.parse import quote

import httpx
import jwt
from django.conf import settings
from django.core.cache import cache

from bellyleaf.billing.errors import InvalidStoreDataError, StoreUnreachableError
from bellyleaf.billing.google_play.payloads import SubscriptionPurchase
from bellyleaf.billing.validation import require_settings

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
OAUTH_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ACCESS_TOKEN_CACHE_KEY = "google_play_access_token"
ASSERTION_LIFETIME_SECONDS = 600
EXPIRY_MARGIN_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 5
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}


def fetch_purchase(purchase_token: str) -> SubscriptionPurchase:
    response = _call_api("GET", f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}")
    if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
        raise InvalidStoreDataError(
            f"Google Play rejected the purchase token with status {response.status_code}."
        )
    _require_success(response)
    return SubscriptionPurchase.parse_data(response.json())


def acknowledge_purchase(purchase_token: str) -> None:
    path = f"subscriptions/{settings.PREMIUM_PRODUCT_ID}/tokens/{quote(purchase_token, safe='')}"
    _require_success(_call_api("POST", f"{path}:acknowledge", json={}))


def _call_api(method: str, path: str, **options: Any) -> httpx.Response:
    url = f"{API_URL}/applications/{settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases/{path}"
    headers = {"Authorization": f"Bearer {_get_access_token()}"}
    return _send_request(method, url, headers=headers, **options)


def _get_access_token() -> str:
    if cached_token := cache.get(ACCESS_TOKEN_CACHE_KEY):
        return str(cached_token)
    form = {"grant_type": OAUTH_GRANT_TYPE, "assertion": _create_assertion()}
    response = _send_request("POST", OAUTH_TOKEN_URL, data=form)
    _require_success(response)
    grant = response.json()
    access_token: str = grant["access_token"]
    cache.set(ACCESS_TOKEN_CACHE_KEY, access_token, grant["expires_in"] - EXPIRY_MARGIN_SECONDS)
    return access_token


def _create_assertion() -> str:
    require_settings("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH")
    service_account = json.loads(Path(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH).read_text())
    issued_at = int(time.time())
    claims = {
        "iss": service_account["client_email"],
        "scope": OAUTH_SCOPE,
        "aud": OAUTH_TOKEN_URL,
        "iat": issued_at,
        "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
    }
    return jwt.encode(claims, jwt.Key.load(service_account["private_key"], "RS256"))


def _send_request(method: str, url: str, **options: Any) -> httpx.Response:
    try:
        return httpx.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
    except httpx.RequestError as error:
        message = f"The request to Google raised {type(error).__name__}."
        raise StoreUnreachableError(message) from error


def _require_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnreachableError(f"{response.url.host} returned status {response.status_code}.")
