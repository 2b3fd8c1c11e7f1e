"""Builds the response format of `PostSerializer` from `.values()` rows.

Model instances and nested serializers would take longer than the rest of a feed request.
"""

from functools import lru_cache
from typing import Any

from django.db.models import Count, Exists, OuterRef, QuerySet, Subquery

from bellyleaf.posts.models import Post, Reaction, ReactionKind
from bellyleaf.posts.selectors import ViewerScope, get_content_status

# One cached queryset takes about 70 kB.
QUERYSET_CACHE_SIZE = 256


def get_post_rows(scope: ViewerScope) -> QuerySet[Post, Any]:
    """Return the visible posts, with counts of the comments and reactions that are visible."""
    return _build_post_rows(scope).all()


def serialize_post_row(row: dict[str, Any]) -> dict[str, Any]:
    return {
        "id": row["id"],
        "userId": row["author_id"],
        "author": {
            "id": row["author_id"],
            "handle": row["author__handle"],
            "displayName": row["author__display_name"],
            "avatarKey": row["author__avatar_id"],
        },
        "photoKey": row["photo_id"],
        "dishName": row["dish_name"],
        "ingredients": row["ingredients"],
        "caption": row["caption"],
        "visibility": row["visibility"],
        "aiAssisted": row["ai_assisted"],
        "status": get_content_status(row["status"], row["author__hidden_at"]),
        "counts": {
            "comments": row["comment_count"] or 0,
            "saves": row["save_count"] or 0,
            "wants": row["want_count"] or 0,
        },
        "isSaved": row["is_saved"],
        "isWanted": row["is_wanted"],
        "createdAt": row["created_at"],
    }


@lru_cache(maxsize=QUERYSET_CACHE_SIZE)
def _build_post_rows(scope: ViewerScope) -> QuerySet[Post, Any]:
    """The ORM takes as long to build this queryset as to run it.

    The cache holds no rows: the queryset is never evaluated, and callers receive a copy.
    """
    reactions = scope.get_reactions()
    viewer_reactions = Reaction.objects.filter(post=OuterRef("id"), user=scope.viewer)
    return scope.get_posts().values(
        "id",
        "created_at",
        "author_id",
        "author__handle",
        "author__display_name",
        "author__avatar_id",
        "author__hidden_at",
        "photo_id",
        "dish_name",
        "ingredients",
        "caption",
        "visibility",
        "ai_assisted",
        "status",
        comment_count=_build_count(scope.get_comments()),
        save_count=_build_count(reactions.filter(kind=ReactionKind.SAVE)),
        want_count=_build_count(reactions.filter(kind=ReactionKind.WANT)),
        is_saved=Exists(viewer_reactions.filter(kind=ReactionKind.SAVE)),
        is_wanted=Exists(viewer_reactions.filter(kind=ReactionKind.WANT)),
    )


def _build_count(rows: QuerySet[Any]) -> Subquery:
    """Count the `rows` of the outer post. The result is null when there are none."""
    post_group = rows.filter(post=OuterRef("id")).values("post")
    return Subquery(post_group.annotate(row_count=Count("*")).values("row_count"))
