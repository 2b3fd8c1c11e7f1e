"""Sign-in by a code sent to an e-mail address. Callers pass the address in lower case."""

import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPResponseException

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from bellyleaf.accounts.errors import EmailDeliveryError, ExpiredCodeError, InvalidCodeError
from bellyleaf.accounts.models import SignInCode, User
from bellyleaf.common.errors import RateLimitedError

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
MAX_CODES_PER_WINDOW = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def send_sign_in_code(email: str) -> None:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    sign_in_code = _store_code(email, code)
    message = (
        f"Your Bellyleaf code is {code}\n\n"
        f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    try:
        send_mail("Your Bellyleaf sign-in code", message, from_email=None, recipient_list=[email])
    except OSError as error:
        sign_in_code.delete()
        raise EmailDeliveryError(f"SMTP delivery failed with {_describe_error(error)}.") from None


def verify_sign_in_code(email: str, code: str) -> User:
    """Consume the latest code of `email` and return its user, created on first sign-in."""
    codes = SignInCode.objects.filter(email=email)
    latest_code = codes.order_by("created_at").last()
    if latest_code is None or not _register_attempt(latest_code):
        raise ExpiredCodeError
    if not constant_time_compare(latest_code.code_hash, _hash_code(email, code)):
        raise InvalidCodeError
    deleted_count, _ = codes.delete()
    if deleted_count == 0:
        # A parallel request consumed the code first.
        raise ExpiredCodeError
    user, _ = User.objects.get_or_create(email=email)
    return user


def delete_expired_codes() -> None:
    SignInCode.objects.filter(created_at__lte=timezone.now() - RATE_LIMIT_WINDOW).delete()


@transaction.atomic
def _store_code(email: str, code: str) -> SignInCode:
    window_start = timezone.now() - RATE_LIMIT_WINDOW
    recent_codes = SignInCode.objects.filter(email=email, created_at__gt=window_start)
    if recent_codes.count() >= MAX_CODES_PER_WINDOW:
        raise RateLimitedError(f"email may receive at most {MAX_CODES_PER_WINDOW} codes an hour.")
    return SignInCode.objects.create(email=email, code_hash=_hash_code(email, code))


def _register_attempt(sign_in_code: SignInCode) -> bool:
    """Count one attempt in a conditional UPDATE, and return whether the code allowed it."""
    updated_count = SignInCode.objects.filter(
        id=sign_in_code.id,
        created_at__gt=timezone.now() - timedelta(minutes=CODE_LIFETIME_MINUTES),
        attempt_count__lt=MAX_ATTEMPT_COUNT,
    ).update(attempt_count=F("attempt_count") + 1)
    return updated_count == 1


def _describe_error(error: OSError) -> str:
    """Omit the error's own text, which can contain the recipient's address."""
    type_name = type(error).__name__
    if isinstance(error, SMTPRecipientsRefused):
        [(smtp_status, _)] = error.recipients.values()
        return f"{type_name} (status {smtp_status})"
    if isinstance(error, SMTPResponseException):
        return f"{type_name} (status {error.smtp_code})"
    return type_name


def _hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
