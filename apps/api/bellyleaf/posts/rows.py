"""Builds the response format of `PostSerializer` from `.values()` rows.

Model instances and nested serializers would take longer than the rest of a feed request.
"""

from functools import cache
from typing import Any

from django.db.models import Count, Expression, OuterRef, Q, QuerySet, Subquery

from bellyleaf.common.expressions import LockFreeJSONArray, ViewerId
from bellyleaf.posts.models import Post, ReactionKind
from bellyleaf.posts.selectors import ViewerScope, get_content_status
from bellyleaf.relationships.selectors import BLOCKED_USER_IDS


def get_post_rows() -> QuerySet[Post, Any]:
    """Return the visible posts with their counts. Evaluate the result inside `bind_viewer`."""
    return _build_post_rows().all()


def serialize_post_row(row: dict[str, Any]) -> dict[str, Any]:
    save_count, want_count, own_save_count, own_want_count = row["reaction_counts"] or (0, 0, 0, 0)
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
            "saves": save_count,
            "wants": want_count,
        },
        "isSaved": own_save_count > 0,
        "isWanted": own_want_count > 0,
        "createdAt": row["created_at"],
    }


@cache
def _build_post_rows() -> QuerySet[Post, Any]:
    """The ORM takes longer to build this queryset than to run it, so it is built once.

    The cache holds no rows and no viewer: the queryset is never evaluated, only copied.
    """
    scope = ViewerScope(ViewerId(), BLOCKED_USER_IDS)
    reaction_counts = LockFreeJSONArray(
        Count("user", filter=Q(kind=ReactionKind.SAVE)),
        Count("user", filter=Q(kind=ReactionKind.WANT)),
        Count("user", filter=Q(kind=ReactionKind.SAVE, user=scope.viewer_id)),
        Count("user", filter=Q(kind=ReactionKind.WANT, user=scope.viewer_id)),
    )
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
        comment_count=_aggregate_by_post(scope.get_comments(), Count("*")),
        reaction_counts=_aggregate_by_post(scope.get_reactions(), reaction_counts),
    )


def _aggregate_by_post(rows: QuerySet[Any], aggregate: Expression) -> Subquery:
    """Apply `aggregate` to the `rows` of the outer post. The result is null when there are none."""
    post_group = rows.filter(post=OuterRef("id")).values("post")
    return Subquery(post_group.annotate(result=aggregate).values("result"))
