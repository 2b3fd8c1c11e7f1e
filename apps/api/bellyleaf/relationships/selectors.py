from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Case, Q, QuerySet, When
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import INACTIVE_USER_FILTER, User
from bellyleaf.common.expressions import ViewerId, bind_viewer
from bellyleaf.relationships.models import Block, Follow

INACTIVE_USER_IDS = User.objects.filter(INACTIVE_USER_FILTER).values("id")
# The users that the viewer blocks and the users that block the viewer.
BLOCKED_USER_IDS = Block.objects.filter(Q(blocker=ViewerId()) | Q(blocked=ViewerId())).values_list(
    Case(When(blocker=ViewerId(), then="blocked"), default="blocker"), flat=True
)


@dataclass(frozen=True)
class UserScope:
    """Decides whose rows a viewer may see."""

    viewer_id: UUID | ViewerId
    blocked_user_ids: set[UUID] | QuerySet[Block, Any]

    def get_users(self) -> QuerySet[User]:
        return get_registered_users().filter(self.build_user_filter("id"))

    def build_user_filter(self, user_field: str, *conditions: Q) -> Q:
        """Match the viewer's own rows, and active, unblocked users' rows that meet `conditions`."""
        # With a subquery in place of a join, a count reads no user row for each counted row.
        is_active = ~Q((f"{user_field}__in", INACTIVE_USER_IDS))
        is_unblocked = ~Q((f"{user_field}__in", self.blocked_user_ids))
        return Q((user_field, self.viewer_id)) | Q(is_active, is_unblocked, *conditions)


def get_followed_user_ids(user_id: UUID | ViewerId) -> QuerySet[Follow, UUID]:
    return Follow.objects.filter(follower=user_id).values_list("followee_id", flat=True)


def get_blocked_user_ids(user: User) -> set[UUID]:
    with bind_viewer(user.id):
        return set(BLOCKED_USER_IDS.all())


def get_registered_users() -> QuerySet[User]:
    """Return the accounts that have completed setup and are not deleted."""
    return User.objects.filter(disclaimer_accepted_at__isnull=False, deleted_at=None)


def get_visible_users(viewer: User) -> QuerySet[User]:
    return UserScope(viewer.id, get_blocked_user_ids(viewer)).get_users()


def get_visible_user(viewer: User, user_id: UUID) -> User:
    return get_object_or_404(get_visible_users(viewer), id=user_id)


def get_outgoing_blocks(blocker: User) -> QuerySet[Block]:
    return Block.objects.filter(
        blocker=blocker, blocked__deleted_at=None, blocked__hidden_at=None
    ).select_related("blocked")
