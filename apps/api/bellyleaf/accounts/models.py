from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from bellyleaf.common.models import BaseModel

MIN_HANDLE_LENGTH = 3
MAX_HANDLE_LENGTH = 20
MAX_DISPLAY_NAME_LENGTH = 50

INACTIVE_USER_FILTER = models.Q(hidden_at__isnull=False) | models.Q(deleted_at__isnull=False)


class Role(models.TextChoices):
    MEMBER = "member"
    MODERATOR = "moderator"


class Plan(models.TextChoices):
    FREE = "free"
    PREMIUM = "premium"


class User(BaseModel, AbstractBaseUser):
    # The three identifiers are null when absent, and again after deletion, which frees them.
    email = models.EmailField(null=True, unique=True)
    apple_subject = models.CharField(max_length=255, null=True, unique=True)
    handle = models.CharField(max_length=MAX_HANDLE_LENGTH, null=True)

    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, default="")
    avatar = models.ForeignKey("photo_storage.Photo", models.SET_NULL, null=True, related_name="+")
    role = models.CharField(max_length=16, choices=Role, default=Role.MEMBER)
    premium_until = models.DateTimeField(null=True)
    disclaimer_accepted_at = models.DateTimeField(null=True)
    hidden_at = models.DateTimeField(null=True)
    deleted_at = models.DateTimeField(null=True)

    objects: ClassVar[models.Manager["User"]] = models.Manager()

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [models.UniqueConstraint(Lower("handle"), name="unique_lowercase_handle")]
        indexes = [
            models.Index(
                fields=["id", "hidden_at", "deleted_at"],
                condition=INACTIVE_USER_FILTER,
                name="user_inactive_index",
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def plan(self) -> Plan:
        is_premium = self.premium_until is not None and self.premium_until > timezone.now()
        return Plan.PREMIUM if is_premium else Plan.FREE

    @property
    def is_setup_complete(self) -> bool:
        return self.disclaimer_accepted_at is not None


class UserSearchWord(models.Model):
    """One normalized word of a user's handle or display name."""

    user = models.ForeignKey(User, models.CASCADE, related_name="search_words", db_index=False)
    word = models.TextField()
    is_handle = models.BooleanField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "word"], name="unique_user_word")]
        indexes = [models.Index(fields=["word", "-is_handle"], name="user_search_word_index")]


class Session(BaseModel):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField()


class SignInCode(BaseModel):
    email = models.EmailField(db_index=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)


class AppleNonce(models.Model):
    """The nonce claim of an accepted identity token, kept until that token expires."""

    nonce_hash = models.CharField(max_length=64, primary_key=True)
    expires_at = models.DateTimeField()


class AppleRefreshToken(models.Model):
    """The purge of `user` sets it to null, which marks the token for revocation."""

    user = models.OneToOneField(User, models.SET_NULL, null=True, related_name="+")
    value = models.TextField()
    failure_count = models.PositiveSmallIntegerField(default=0)
