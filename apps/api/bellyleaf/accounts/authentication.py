from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError

from bellyleaf.accounts.models import Session, User
from bellyleaf.accounts.sessions import SESSION_ID_CLAIM, SessionToken


def authenticate_token(token: str) -> Session:
    """Return the live session of `token` with its user loaded, or raise `AuthenticationFailed`."""
    try:
        # simplejwt annotates the encoded string as `Token`.
        session_id = SessionToken(cast(SessionToken, token))[SESSION_ID_CLAIM]
        return Session.objects.select_related("user").get(id=session_id, user__deleted_at=None)
    except (TokenError, Session.DoesNotExist) as error:
        raise AuthenticationFailed("The session token is invalid, expired or revoked.") from error


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = authenticate_token(key)
        return session.user, session


def get_request_user(request: Request) -> User:
    return cast(User, request.user)


def get_request_session(request: Request) -> Session:
    return cast(Session, request.auth)
