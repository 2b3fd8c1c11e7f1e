from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import Token

from bellyleaf.accounts.models import Session, User
from bellyleaf.common.events import get_session_group_name, publish_event

SESSION_LIFETIME = timedelta(days=30)
SESSION_ID_CLAIM = "sid"


class SessionToken(Token):
    token_type = "session"
    lifetime = SESSION_LIFETIME


def start_session(user: User) -> str:
    """Create a session for `user` and return its token."""
    session = Session.objects.create(user=user, expires_at=timezone.now() + SESSION_LIFETIME)
    return _issue_token(session)


def renew_session(session: Session) -> str:
    """Return a new token. Earlier ones stay valid, so a lost response signs nobody out."""
    Session.objects.filter(id=session.id).update(expires_at=timezone.now() + SESSION_LIFETIME)
    return _issue_token(session)


@transaction.atomic
def revoke_sessions(sessions: QuerySet[Session]) -> None:
    """Delete `sessions` and close their sockets."""
    for session in sessions:
        publish_event(get_session_group_name(session.id), {"type": "session.ended"})
    sessions.delete()


def delete_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()


def _issue_token(session: Session) -> str:
    token = SessionToken()
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)
