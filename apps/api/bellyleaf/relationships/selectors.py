from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.relationships.models import Block, Follow


def get_followed_user_ids(user: User) -> QuerySet[Follow, UUID]:
    return Follow.objects.filter(follower=user).values_list("followee_id", flat=True)


def get_blocked_user_ids(user: User) -> set[UUID]:
    """Return the users that `user` blocks and the users that block `user`."""
    blocks = Block.objects.filter(Q(blocker=user) | Q(blocked=user))
    return {
        blocked_id if blocker_id == user.id else blocker_id
        for blocker_id, blocked_id in blocks.values_list("blocker_id", "blocked_id")
    }


def get_registered_users() -> QuerySet[User]:
    """Return the accounts that have completed setup and are not deleted."""
    return User.objects.filter(disclaimer_accepted_at__isnull=False, deleted_at=None)


def get_visible_users(viewer: User) -> QuerySet[User]:
    return (
        get_registered_users()
        .filter(Q(hidden_at=None) | Q(id=viewer.id))
        .exclude(id__in=get_blocked_user_ids(viewer))
    )


def get_visible_user(viewer: User, user_id: UUID) -> User:
    return get_object_or_404(get_visible_users(viewer), id=user_id)


def get_outgoing_blocks(blocker: User) -> QuerySet[Block]:
    return Block.objects.filter(
        blocker=blocker, blocked__deleted_at=None, blocked__hidden_at=None
    ).select_related("blocked")
