"""The posts and comments of each list, one page at a time. `request` supplies the cursor."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.request import Request

from bellyleaf.accounts.models import User
from bellyleaf.common.pagination import Page, get_page
from bellyleaf.posts.models import Comment, Post, Reaction
from bellyleaf.posts.rows import select_post_rows, serialize_post_rows
from bellyleaf.posts.search import search_posts
from bellyleaf.posts.selectors import ViewerScope
from bellyleaf.relationships.selectors import get_visible_user


def get_serialized_post(viewer: User, post_id: UUID) -> dict[str, Any]:
    scope = ViewerScope(viewer)
    row = get_object_or_404(select_post_rows(scope.get_posts()), id=post_id)
    return serialize_post_rows(scope, [row])[0]


def get_feed_page(viewer: User, request: Request) -> dict[str, Any]:
    scope = ViewerScope(viewer)
    return _get_post_page(scope, request, scope.get_posts())


def get_search_page(viewer: User, request: Request, text: str) -> dict[str, Any]:
    scope = ViewerScope(viewer)
    return _get_post_page(scope, request, search_posts(scope.get_posts(), text))


def get_user_post_page(
    viewer: User, request: Request, user_id: UUID, reaction_kind: str | None
) -> dict[str, Any]:
    """Return the user's own posts or, with `reaction_kind`, the posts that they reacted to."""
    user = get_visible_user(viewer, user_id)
    scope = ViewerScope(viewer)
    if reaction_kind:
        return _get_reacted_post_page(scope, request, user.reactions.filter(kind=reaction_kind))
    return _get_post_page(scope, request, scope.get_posts().filter(author=user))


def get_comment_page(viewer: User, request: Request, post_id: UUID) -> Page[Comment]:
    scope = ViewerScope(viewer)
    post = get_object_or_404(scope.get_posts().only("id"), id=post_id)
    return get_page(scope.get_comments().filter(post=post).select_related("author"), request)


def _get_post_page(scope: ViewerScope, request: Request, posts: QuerySet[Post]) -> dict[str, Any]:
    page = get_page(select_post_rows(posts), request)
    return {"results": serialize_post_rows(scope, page.results), "nextCursor": page.next_cursor}


def _get_reacted_post_page(
    scope: ViewerScope, request: Request, reactions: QuerySet[Reaction]
) -> dict[str, Any]:
    """Paginate by the time of the reaction, so that the latest saved post comes first."""
    page = get_page(reactions.filter(scope.build_post_filter()), request)
    post_ids = [reaction.post_id for reaction in page.results]
    rows = sorted(
        select_post_rows(Post.objects.filter(id__in=post_ids)),
        key=lambda row: post_ids.index(row["id"]),
    )
    return {"results": serialize_post_rows(scope, rows), "nextCursor": page.next_cursor}
