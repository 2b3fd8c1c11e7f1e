from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.posts.selectors import get_viewer_scope, get_visible_posts
from bellyleaf.relationships.models import Follow
from bellyleaf.relationships.selectors import UserScope, get_followed_user_ids

MAX_SUGGESTION_COUNT = 10
SUGGESTION_POST_COUNT = 200


@dataclass(frozen=True)
class ProfileSummary:
    id: UUID
    handle: str | None
    display_name: str
    avatar_id: UUID | None
    is_following: bool


@dataclass(frozen=True)
class Profile(ProfileSummary):
    is_follower: bool
    is_hidden: bool
    post_count: int
    follower_count: int
    following_count: int


def get_profile(viewer: User, user_id: UUID) -> Profile:
    scope = get_viewer_scope(viewer)
    user = get_object_or_404(scope.get_users(), id=user_id)
    [summary] = get_profile_summaries(viewer, [user])
    return Profile(
        **asdict(summary),
        is_follower=user.outgoing_follows.filter(followee=viewer).exists(),
        is_hidden=user.hidden_at is not None,
        post_count=scope.get_posts().filter(author=user).count(),
        follower_count=_filter_incoming_follows(user, scope).count(),
        following_count=_filter_outgoing_follows(user, scope).count(),
    )


def get_profile_summaries(viewer: User, users: Sequence[User]) -> list[ProfileSummary]:
    followed_ids = set(get_followed_user_ids(viewer.id).filter(followee__in=users))
    return [
        ProfileSummary(
            id=user.id,
            handle=user.handle,
            display_name=user.display_name,
            avatar_id=user.avatar_id,
            is_following=user.id in followed_ids,
        )
        for user in users
    ]


def get_incoming_follows(viewer: User, user_id: UUID) -> QuerySet[Follow]:
    scope = get_viewer_scope(viewer)
    user = get_object_or_404(scope.get_users(), id=user_id)
    return _filter_incoming_follows(user, scope).select_related("follower")


def get_outgoing_follows(viewer: User, user_id: UUID) -> QuerySet[Follow]:
    scope = get_viewer_scope(viewer)
    user = get_object_or_404(scope.get_users(), id=user_id)
    return _filter_outgoing_follows(user, scope).select_related("followee")


def get_suggested_users(viewer: User) -> list[User]:
    """Return the most frequent authors of the latest posts by users that are not followed."""
    author_ids = (
        get_visible_posts(viewer)
        .exclude(author=viewer)
        .exclude(author__in=get_followed_user_ids(viewer.id))
        .order_by("-created_at", "-id")
        .values_list("author_id", flat=True)
    )
    post_counts = Counter(author_ids[:SUGGESTION_POST_COUNT]).most_common(MAX_SUGGESTION_COUNT)
    ranked_ids = [author_id for author_id, _ in post_counts]
    users = User.objects.filter(id__in=ranked_ids)
    return sorted(users, key=lambda user: ranked_ids.index(user.id))


def _filter_incoming_follows(user: User, scope: UserScope) -> QuerySet[Follow]:
    return user.incoming_follows.filter(scope.build_user_filter("follower"))


def _filter_outgoing_follows(user: User, scope: UserScope) -> QuerySet[Follow]:
    return user.outgoing_follows.filter(scope.build_user_filter("followee"))
