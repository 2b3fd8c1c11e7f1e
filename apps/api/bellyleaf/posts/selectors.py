"""The visibility rules for posts, comments and reactions. Every read goes through this module."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.posts.models import Comment, ContentStatus, Post, Reaction, Visibility
from bellyleaf.relationships.selectors import get_blocked_user_ids, get_followed_user_ids


@dataclass(frozen=True)
class ViewerScope:
    """Builds the querysets of one viewer from a single read of that viewer's blocks."""

    viewer: User
    blocked_user_ids: frozenset[UUID]

    def get_posts(self) -> QuerySet[Post]:
        is_in_audience = Q(visibility=Visibility.PUBLIC) | Q(
            author__in=get_followed_user_ids(self.viewer)
        )
        return Post.objects.filter(
            self._build_filter("author", Q(is_in_audience, status=ContentStatus.VISIBLE))
        )

    def get_comments(self) -> QuerySet[Comment]:
        """The caller must restrict the result to posts from `get_posts`."""
        return Comment.objects.filter(self._build_filter("author", Q(status=ContentStatus.VISIBLE)))

    def get_reactions(self) -> QuerySet[Reaction]:
        """The caller must restrict the result to posts from `get_posts`."""
        return Reaction.objects.filter(self._build_filter("user", Q()))

    def build_post_filter(self) -> Exists:
        """Match the comments or reactions whose post is visible."""
        return Exists(self.get_posts().filter(id=OuterRef("post_id")))

    def _build_filter(self, user_field: str, condition: Q) -> Q:
        """Match the viewer's own rows, and active, unblocked users' rows that meet `condition`."""
        condition &= Q((f"{user_field}__hidden_at", None), (f"{user_field}__deleted_at", None))
        if self.blocked_user_ids:
            condition &= ~Q((f"{user_field}__in", self.blocked_user_ids))
        return Q((user_field, self.viewer.id)) | condition


def get_viewer_scope(viewer: User) -> ViewerScope:
    return ViewerScope(viewer, frozenset(get_blocked_user_ids(viewer)))


def get_visible_posts(viewer: User) -> QuerySet[Post]:
    return get_viewer_scope(viewer).get_posts()


def get_visible_post(viewer: User, post_id: UUID) -> Post:
    return get_object_or_404(get_visible_posts(viewer), id=post_id)


def get_visible_comments(viewer: User) -> QuerySet[Comment]:
    scope = get_viewer_scope(viewer)
    return scope.get_comments().filter(scope.build_post_filter())


def get_meal_post_id(owner: User, meal_id: UUID) -> UUID | None:
    return owner.posts.filter(meal_id=meal_id).values_list("id", flat=True).first()


def get_content_status(stored_status: str, author_hidden_at: datetime | None) -> str:
    """Return the status to report. Hiding a user hides all of their content."""
    return ContentStatus.HIDDEN if author_hidden_at else stored_status
