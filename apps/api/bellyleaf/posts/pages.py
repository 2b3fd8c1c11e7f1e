"""The posts and comments of each list, one page at a time. `request` supplies the cursor."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import NotFound
from rest_framework.request import Request

from bellyleaf.accounts.models import User
from bellyleaf.common.pagination import Page, get_page
from bellyleaf.posts.models import Comment, Reaction
from bellyleaf.posts.rows import get_post_rows, serialize_post_row
from bellyleaf.posts.search import search_posts
from bellyleaf.posts.selectors import ViewerScope, get_viewer_scope
from bellyleaf.relationships.selectors import get_visible_user


def get_serialized_post(viewer: User, post_id: UUID) -> dict[str, Any]:
    row = get_post_rows(get_viewer_scope(viewer)).filter(id=post_id).first()
    if row is None:
        raise NotFound
    return serialize_post_row(row)


def get_feed_page(viewer: User, request: Request) -> dict[str, Any]:
    rows = get_post_rows(get_viewer_scope(viewer))
    return _serialize_page(get_page(rows, request))


def get_search_page(viewer: User, request: Request, text: str) -> dict[str, Any]:
    rows = search_posts(get_post_rows(get_viewer_scope(viewer)), text)
    return _serialize_page(get_page(rows, request))


def get_user_post_page(
    viewer: User, request: Request, user_id: UUID, reaction_kind: str | None
) -> dict[str, Any]:
    """Return the user's own posts or, with `reaction_kind`, the posts that they reacted to."""
    user = get_visible_user(viewer, user_id)
    scope = get_viewer_scope(viewer)
    if reaction_kind:
        page = _get_reacted_post_page(scope, request, user.reactions.filter(kind=reaction_kind))
    else:
        page = get_page(get_post_rows(scope).filter(author=user), request)
    return _serialize_page(page)


def get_comment_page(viewer: User, request: Request, post_id: UUID) -> Page[Comment]:
    scope = get_viewer_scope(viewer)
    post = get_object_or_404(scope.get_posts().only("id"), id=post_id)
    return get_page(scope.get_comments().filter(post=post).select_related("author"), request)


def _get_reacted_post_page(
    scope: ViewerScope, request: Request, reactions: QuerySet[Reaction]
) -> Page[dict[str, Any]]:
    """Paginate by the time of the reaction, so that the latest saved post comes first."""
    reaction_page = get_page(reactions.filter(scope.build_post_filter()), request)
    post_ids = [reaction.post_id for reaction in reaction_page.results]
    rows = get_post_rows(scope).filter(id__in=post_ids)
    return Page(sorted(rows, key=lambda row: post_ids.index(row["id"])), reaction_page.next_cursor)


def _serialize_page(page: Page[dict[str, Any]]) -> dict[str, Any]:
    results = [serialize_post_row(row) for row in page.results]
    return {"results": results, "nextCursor": page.next_cursor}
