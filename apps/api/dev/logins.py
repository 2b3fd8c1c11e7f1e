"""Accounts behind the dev menu's test logins."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from bellyleaf.accounts.models import Plan, Role, User
from bellyleaf.accounts.services import update_profile

NEW_LOGIN = "new"
PREMIUM_DURATION = timedelta(days=365)


@dataclass(frozen=True)
class SampleAccount:
    email: str
    handle: str
    display_name: str
    plan: str = Plan.FREE
    role: str = Role.MEMBER


TEST_LOGINS = {
    "free": SampleAccount("free@example.com", "sam_eats", "Sam"),
    "premium": SampleAccount("premium@example.com", "mina_cooks", "Mina", plan=Plan.PREMIUM),
    "moderator": SampleAccount("moderator@example.com", "morgan", "Morgan", role=Role.MODERATOR),
}


def get_login_user(login: str) -> User:
    """Return the user of `login`. `NEW_LOGIN` is another account without a profile each time."""
    if login == NEW_LOGIN:
        return User.objects.create(email=f"{generate_handle()}@example.com")
    return get_or_create_user(TEST_LOGINS[login])


@transaction.atomic
def get_or_create_user(account: SampleAccount) -> User:
    premium_until = timezone.now() + PREMIUM_DURATION if account.plan == Plan.PREMIUM else None
    user, is_created = User.objects.get_or_create(
        email=account.email, defaults={"role": account.role, "premium_until": premium_until}
    )
    if is_created:
        update_profile(
            user, handle=account.handle, display_name=account.display_name, avatar_key=None
        )
    return user


def generate_handle() -> str:
    return f"user_{secrets.token_hex(4)}"
