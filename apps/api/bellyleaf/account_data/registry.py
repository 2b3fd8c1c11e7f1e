"""Classifies every model for export and purge. A test fails on a model that is not listed."""

from dataclasses import dataclass

from django.db.models import Model

from bellyleaf.accounts.models import (
    AppleNonce,
    AppleRefreshToken,
    Session,
    SignInCode,
    User,
    UserSearchWord,
)
from bellyleaf.billing.models import ProcessedNotification, StoreTransaction
from bellyleaf.evidence.models import Citation, EvidenceEntry, EvidenceIngredient, Explanation
from bellyleaf.gut_records.models import GutRecord, GutRecordTombstone
from bellyleaf.meals.models import Analysis, Ingredient, MealLog, MealTombstone
from bellyleaf.moderation.models import ContentReport
from bellyleaf.notifications.models import Notification, NotificationPrefs
from bellyleaf.photo_storage.models import Photo
from bellyleaf.posts.models import (
    Comment,
    Post,
    PostNotification,
    PostSearchWord,
    Publication,
    Reaction,
)
from bellyleaf.quotas.models import UsageCounter, UsageReservation
from bellyleaf.relationships.models import Block, Follow


@dataclass(frozen=True)
class UserTable:
    """A model that holds user data.

    The purge deletes each row where one of `user_lookups` equals the user's id. `export_key` is the
    key of the export document that contains the rows, or None when they are not exported.
    """

    model: type[Model]
    user_lookups: list[str]
    export_key: str | None


# In purge order. A table comes before those that it refers to, which keeps each cascade small.
USER_TABLES = [
    UserTable(ContentReport, ["reporter", "target_user"], export_key=None),
    UserTable(PostNotification, ["post__author"], export_key=None),
    UserTable(Notification, ["recipient", "actor"], export_key=None),
    UserTable(NotificationPrefs, ["user"], export_key="preferences"),
    UserTable(Reaction, ["user", "post__author"], export_key="reactions"),
    UserTable(Comment, ["author", "post__author"], export_key="comments"),
    UserTable(PostSearchWord, ["post__author"], export_key=None),
    UserTable(Post, ["author"], export_key="posts"),
    UserTable(Publication, ["user"], export_key=None),
    UserTable(Follow, ["follower", "followee"], export_key="follows"),
    UserTable(Block, ["blocker", "blocked"], export_key="blocks"),
    UserTable(GutRecord, ["user"], export_key="gutRecords"),
    UserTable(GutRecordTombstone, ["user"], export_key=None),
    UserTable(Ingredient, ["meal__user"], export_key="meals"),
    UserTable(MealLog, ["user"], export_key="meals"),
    UserTable(MealTombstone, ["user"], export_key=None),
    UserTable(Analysis, ["user"], export_key=None),
    UserTable(Explanation, ["user"], export_key=None),
    UserTable(UsageReservation, ["counter__user"], export_key=None),
    UserTable(UsageCounter, ["user"], export_key=None),
    # These rows stay. Deleting the user sets their foreign key to null.
    UserTable(StoreTransaction, [], export_key=None),
    # Its foreign key is set to null too. The purge task revokes the token and deletes the row.
    UserTable(AppleRefreshToken, [], export_key=None),
    UserTable(Session, ["user"], export_key=None),
    UserTable(UserSearchWord, ["user"], export_key=None),
]

# deletion.py has a step of its own for each of these.
EXPLICITLY_DELETED_MODELS = [Photo, SignInCode, User]

MODELS_WITHOUT_USER_DATA = [
    AppleNonce,
    Citation,
    EvidenceEntry,
    EvidenceIngredient,
    ProcessedNotification,
]
