"""Stores Apple's refresh token for one purpose: to revoke it when the account is deleted."""

import logging

from django.conf import settings
from django.db.models import QuerySet

from bellyleaf.accounts.apple.client import (
    AppleRequestError,
    exchange_authorization_code,
    revoke_refresh_token,
)
from bellyleaf.accounts.models import AppleRefreshToken, User

MAX_REVOCATION_ATTEMPTS = 7

logger = logging.getLogger(__name__)


def store_refresh_token(user: User, authorization_code: str) -> None:
    """A failure is only logged, because the identity token has already authenticated `user`."""
    if not settings.APPLE_PRIVATE_KEY_PATH:
        return
    try:
        refresh_token = exchange_authorization_code(authorization_code)
    except AppleRequestError as error:
        logger.warning("The exchange of an Apple authorization code failed: %s", error)
        return
    AppleRefreshToken.objects.update_or_create(user=user, defaults={"value": refresh_token})


def revoke_orphaned_apple_tokens(*, include_failed: bool) -> None:
    """Revoke and delete the tokens of purged users. A failure is counted and logged."""
    tokens = AppleRefreshToken.objects.filter(user=None)
    _revoke_tokens(tokens if include_failed else tokens.filter(failure_count=0))
    tokens.filter(failure_count__gte=MAX_REVOCATION_ATTEMPTS).delete()


def _revoke_tokens(tokens: QuerySet[AppleRefreshToken]) -> None:
    for token in tokens:
        try:
            revoke_refresh_token(token.value)
        except AppleRequestError as error:
            logger.warning("The revocation of an Apple refresh token failed: %s", error)
            tokens.filter(id=token.id).update(failure_count=token.failure_count + 1)
        else:
            token.delete()
