from typing import Any

from rest_framework import serializers

from bellyleaf.accounts.models import (
    MAX_DISPLAY_NAME_LENGTH,
    MAX_HANDLE_LENGTH,
    MIN_HANDLE_LENGTH,
    Plan,
    Role,
)
from bellyleaf.accounts.sign_in_codes import CODE_LENGTH
from bellyleaf.common.serializers import CamelCaseSerializer

MAX_EMAIL_LENGTH = 254
MAX_APPLE_FIELD_LENGTH = 4096


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class CodeField(serializers.RegexField):
    def to_internal_value(self, data: Any) -> str:
        return "".join(super().to_internal_value(data).split())


def require_plain_address(email: str) -> None:
    """Django's validator accepts forms that its SMTP backend rewrites or fails to encode."""
    local_part, _, domain = email.rpartition("@")
    if not local_part.isascii() or '"' in local_part or "=?" in local_part:
        raise serializers.ValidationError("The local part must be unquoted, unencoded ASCII.")
    try:
        domain.encode("idna")
    except UnicodeError as error:
        raise serializers.ValidationError("The domain must be valid in IDNA.") from error


def require_acceptance(is_accepted: bool) -> None:
    if not is_accepted:
        raise serializers.ValidationError("disclaimerAccepted must be true.")


class EmailCodeRequestSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=MAX_EMAIL_LENGTH, validators=[require_plain_address])


class EmailCodeVerificationSerializer(EmailCodeRequestSerializer):
    code = CodeField(rf"^[0-9]{{{CODE_LENGTH}}}$")


class AppleSignInInputSerializer(CamelCaseSerializer):
    identity_token = serializers.CharField(max_length=MAX_APPLE_FIELD_LENGTH)
    authorization_code = serializers.CharField(max_length=MAX_APPLE_FIELD_LENGTH)
    nonce = serializers.CharField(
        max_length=MAX_APPLE_FIELD_LENGTH, help_text="The value whose SHA-256 was given to Apple."
    )
    full_name = serializers.CharField(
        max_length=MAX_APPLE_FIELD_LENGTH, allow_blank=True, default=""
    )


class ProfileInputSerializer(CamelCaseSerializer):
    handle = serializers.RegexField(
        r"^[A-Za-z0-9_]+$", min_length=MIN_HANDLE_LENGTH, max_length=MAX_HANDLE_LENGTH
    )
    display_name = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    avatar_key = serializers.UUIDField(allow_null=True, default=None)
    disclaimer_accepted = serializers.BooleanField(validators=[require_acceptance])


class UserSummarySerializer(CamelCaseSerializer):
    """The fields of a user that other users may see."""

    id = serializers.UUIDField()
    handle = serializers.CharField()
    display_name = serializers.CharField()
    avatar_key = serializers.UUIDField(source="avatar_id", allow_null=True)


class CurrentUserSerializer(UserSummarySerializer):
    """The caller's own account."""

    handle = serializers.CharField(allow_null=True)
    email = serializers.CharField(allow_null=True)
    role = serializers.ChoiceField(Role.choices)
    plan = serializers.ChoiceField(Plan.choices)
    premium_until = serializers.DateTimeField(allow_null=True)
    disclaimer_accepted_at = serializers.DateTimeField(allow_null=True)
    is_setup_complete = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class SessionTokenSerializer(CamelCaseSerializer):
    token = serializers.CharField()


class SignInResponseSerializer(SessionTokenSerializer):
    user = CurrentUserSerializer()
