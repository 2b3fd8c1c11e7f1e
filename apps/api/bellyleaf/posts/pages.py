"""The posts and comments of each list, one page at a time. `request` supplies the cursor."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound
from rest_framework.request import Request

from bellyleaf.accounts.models import User
from bellyleaf.common.expressions import bind_viewer
from bellyleaf.common.pagination import Page, get_page
from bellyleaf.posts.models import Comment, Post, Reaction
from bellyleaf.posts.rows import get_post_rows, serialize_post_row
from bellyleaf.posts.search import search_posts
from bellyleaf.posts.selectors import get_viewer_scope
from bellyleaf.relationships.selectors import get_visible_user


def get_serialized_post(viewer: User, post_id: UUID) -> dict[str, Any]:
    with bind_viewer(viewer.id):
        row = get_post_rows().filter(id=post_id).first()
    if row is None:
        raise NotFound
    return serialize_post_row(row)


def get_feed_page(viewer: User, request: Request) -> dict[str, Any]:
    return _get_post_page(viewer, request, get_post_rows())


def get_search_page(viewer: User, request: Request, text: str) -> dict[str, Any]:
    return _get_post_page(viewer, request, search_posts(get_post_rows(), text))


def get_user_post_page(
    viewer: User, request: Request, user_id: UUID, reaction_kind: str | None
) -> dict[str, Any]:
    """Return the user's own posts or, with `reaction_kind`, the posts that they reacted to."""
    user = get_visible_user(viewer, user_id)
    if reaction_kind:
        return _get_reacted_post_page(viewer, request, user.reactions.filter(kind=reaction_kind))
    return _get_post_page(viewer, request, get_post_rows().filter(author=user))


def get_comment_page(viewer: User, request: Request, post_id: UUID) -> Page[Comment]:
    scope = get_viewer_scope(viewer)
    post = get_object_or_404(scope.get_posts().only("id"), id=post_id)
    return get_page(scope.get_comments().filter(post=post).select_related("author"), request)


def _get_post_page(viewer: User, request: Request, rows: QuerySet[Post, Any]) -> dict[str, Any]:
    with bind_viewer(viewer.id):
        return _serialize_page(get_page(rows, request))


def _get_reacted_post_page(
    viewer: User, request: Request, reactions: QuerySet[Reaction]
) -> dict[str, Any]:
    """Paginate by the time of the reaction, so that the latest saved post comes first."""
    visible_reactions = reactions.filter(get_viewer_scope(viewer).build_post_filter())
    reaction_page = get_page(visible_reactions, request)
    post_ids = [reaction.post_id for reaction in reaction_page.results]
    with bind_viewer(viewer.id):
        rows = list(get_post_rows().filter(id__in=post_ids))
    rows.sort(key=lambda row: post_ids.index(row["id"]))
    return _serialize_page(Page(rows, reaction_page.next_cursor))


def _serialize_page(page: Page[dict[str, Any]]) -> dict[str, Any]:
    results = [serialize_post_row(row) for row in page.results]
    return {"results": results, "nextCursor": page.next_cursor}
