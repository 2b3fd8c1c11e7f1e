from django.db import transaction
from django.utils import timezone

from bellyleaf.accounts.apple.identity_tokens import AppleIdentity, verify_identity_token
from bellyleaf.accounts.apple.refresh_tokens import store_refresh_token
from bellyleaf.accounts.errors import InvalidAppleTokenError
from bellyleaf.accounts.models import MAX_DISPLAY_NAME_LENGTH, AppleNonce, User


def sign_in_with_apple(
    *, identity_token: str, authorization_code: str, nonce: str, full_name: str
) -> User:
    """Return the user that `identity_token` identifies, created on first sign-in."""
    identity = verify_identity_token(identity_token, nonce)
    with transaction.atomic():
        _consume_nonce(identity)
        user = _find_or_build_user(identity)
        user.apple_subject = identity.subject
        # Apple sends the name only once, so it is stored as the default for profile setup.
        user.display_name = user.display_name or full_name[:MAX_DISPLAY_NAME_LENGTH]
        user.save()
    store_refresh_token(user, authorization_code)
    return user


def delete_expired_nonces() -> None:
    AppleNonce.objects.filter(expires_at__lt=timezone.now()).delete()


def _consume_nonce(identity: AppleIdentity) -> None:
    _, is_created = AppleNonce.objects.get_or_create(
        nonce_hash=identity.nonce_hash, defaults={"expires_at": identity.expires_at}
    )
    if not is_created:
        raise InvalidAppleTokenError("nonce has already been used.")


def _find_or_build_user(identity: AppleIdentity) -> User:
    if user := User.objects.filter(apple_subject=identity.subject).first():
        return user
    if identity.verified_email is None:
        return User()
    email_owner = User.objects.filter(email=identity.verified_email).first()
    if email_owner is None:
        return User(email=identity.verified_email)
    # An address can pass to another Apple Account, which must not replace the linked one.
    return User() if email_owner.apple_subject else email_owner
