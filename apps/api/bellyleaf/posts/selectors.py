"""The visibility rules for posts, comments and reactions. Every read goes through this module."""

from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.posts.models import Comment, ContentStatus, Post, Reaction, Visibility
from bellyleaf.relationships.selectors import UserScope, get_blocked_user_ids, get_followed_user_ids

IS_VISIBLE = Q(status=ContentStatus.VISIBLE)


class ViewerScope(UserScope):
    """Builds the querysets of one viewer from a single read of that viewer's blocks."""

    def get_posts(self) -> QuerySet[Post]:
        is_in_audience = Q(visibility=Visibility.PUBLIC) | Q(
            author__in=get_followed_user_ids(self.viewer_id)
        )
        return Post.objects.filter(self.build_user_filter("author", IS_VISIBLE, is_in_audience))

    def get_comments(self) -> QuerySet[Comment]:
        """The caller must restrict the result to posts from `get_posts`."""
        return Comment.objects.filter(self.build_user_filter("author", IS_VISIBLE))

    def get_reactions(self) -> QuerySet[Reaction]:
        """The caller must restrict the result to posts from `get_posts`."""
        return Reaction.objects.filter(self.build_user_filter("user"))

    def build_post_filter(self) -> Exists:
        """Match the comments or reactions whose post is visible."""
        return Exists(self.get_posts().filter(id=OuterRef("post_id")))


def get_viewer_scope(viewer: User) -> ViewerScope:
    return ViewerScope(viewer.id, get_blocked_user_ids(viewer))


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
