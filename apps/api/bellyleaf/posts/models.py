from django.conf import settings
from django.db import models

from bellyleaf.common.models import BaseModel
from bellyleaf.meals.models import MealLog
from bellyleaf.notifications.models import Notification
from bellyleaf.photo_storage.models import Photo

MAX_CAPTION_LENGTH = 500
MAX_COMMENT_LENGTH = 300


class Visibility(models.TextChoices):
    PUBLIC = "public"
    FOLLOWERS = "followers"


class ContentStatus(models.TextChoices):
    """Moderation status. Deleted content has no status, because its row is removed."""

    VISIBLE = "visible"
    HIDDEN = "hidden"


class ReactionKind(models.TextChoices):
    SAVE = "save"
    WANT = "want"


class Post(BaseModel):
    """A copy of a meal's photo, dish name and ingredients at the time of publication."""

    author = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="posts", db_index=False
    )
    meal = models.OneToOneField(MealLog, models.CASCADE, related_name="post")
    photo = models.ForeignKey(Photo, models.SET_NULL, null=True, related_name="posts")
    dish_name = models.TextField()
    # Stored in the response format of PostIngredientSerializer, so a feed page converts nothing.
    ingredients = models.JSONField(default=list)
    caption = models.CharField(max_length=MAX_CAPTION_LENGTH, blank=True)
    visibility = models.CharField(max_length=16, choices=Visibility)
    ai_assisted = models.BooleanField(default=False)
    status = models.CharField(max_length=16, choices=ContentStatus, default=ContentStatus.VISIBLE)
    search_text = models.TextField(blank=True)

    class Meta:
        # The fields after `id` let a search or a count read the index alone.
        indexes = [
            models.Index(fields=["-created_at", "-id", "search_text"], name="post_feed_index"),
            models.Index(
                fields=["author", "-created_at", "-id", "status", "visibility"],
                name="post_author_index",
            ),
        ]


class PostSearchWord(models.Model):
    """One normalized word of a post's dish name or ingredient names."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="search_words")
    word = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["word", "post"], name="post_search_word_index")]


class Publication(BaseModel):
    """Counts a post toward the hourly limit, also after the post or its meal is deleted."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="publications")


class Comment(BaseModel):
    post = models.ForeignKey(Post, models.CASCADE, related_name="comments", db_index=False)
    author = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="comments")
    body = models.CharField(max_length=MAX_COMMENT_LENGTH)
    status = models.CharField(max_length=16, choices=ContentStatus, default=ContentStatus.VISIBLE)

    class Meta:
        indexes = [
            models.Index(
                fields=["post", "-created_at", "-id", "author", "status"], name="comment_post_index"
            )
        ]


class Reaction(BaseModel):
    post = models.ForeignKey(Post, models.CASCADE, related_name="reactions", db_index=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="reactions", db_index=False
    )
    kind = models.CharField(max_length=8, choices=ReactionKind)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["post", "kind", "user"], name="unique_reaction"),
        ]
        indexes = [
            models.Index(fields=["user", "kind", "-created_at", "-id"], name="reaction_user_index"),
        ]


class PostNotification(Notification):
    """An inbox row that is deleted by cascade with the post or comment that caused it."""

    post = models.ForeignKey(Post, models.CASCADE, related_name="notifications")
    comment = models.ForeignKey(Comment, models.CASCADE, null=True, related_name="notifications")
