"""Builds the response format of `PostSerializer` from `.values()` rows.

Model instances and nested serializers would double the time of a feed page.
"""

from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from bellyleaf.posts.models import Post, ReactionKind
from bellyleaf.posts.selectors import ViewerScope, get_content_status

PostRow = dict[str, Any]

POST_ROW_FIELDS = (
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
)
NO_REACTIONS = {"row_count": 0, "viewer_count": 0}


def select_post_rows(posts: QuerySet[Post]) -> QuerySet[Post, Any]:
    return posts.values(*POST_ROW_FIELDS)


def serialize_post_rows(scope: ViewerScope, rows: list[PostRow]) -> list[dict[str, Any]]:
    """Return `rows` with the counts of the comments and reactions that the viewer may see."""
    post_ids = [row["id"] for row in rows]
    comment_counts = _count_comments(scope, post_ids)
    reaction_counts = _count_reactions(scope, post_ids)

    def serialize_row(row: PostRow) -> dict[str, Any]:
        saves = reaction_counts.get((row["id"], ReactionKind.SAVE), NO_REACTIONS)
        wants = reaction_counts.get((row["id"], ReactionKind.WANT), NO_REACTIONS)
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
                "comments": comment_counts.get(row["id"], 0),
                "saves": saves["row_count"],
                "wants": wants["row_count"],
            },
            "isSaved": saves["viewer_count"] > 0,
            "isWanted": wants["viewer_count"] > 0,
            "createdAt": row["created_at"],
        }

    return [serialize_row(row) for row in rows]


def _count_comments(scope: ViewerScope, post_ids: list[UUID]) -> dict[UUID, int]:
    comments = scope.get_comments().filter(post_id__in=post_ids)
    return dict(comments.values_list("post_id").annotate(row_count=Count("*")))


def _count_reactions(scope: ViewerScope, post_ids: list[UUID]) -> dict[tuple[UUID, str], Any]:
    groups = (
        scope.get_reactions()
        .filter(post_id__in=post_ids)
        .values("post_id", "kind")
        .annotate(row_count=Count("*"), viewer_count=Count("user", filter=Q(user=scope.viewer)))
    )
    return {(group["post_id"], group["kind"]): group for group in groups}
