from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.notifications.models import Notification, NotificationType
from bellyleaf.notifications.services import delete_notifications_between, send_notification
from bellyleaf.relationships.errors import SelfRelationshipError
from bellyleaf.relationships.models import Block, Follow
from bellyleaf.relationships.selectors import get_registered_users, get_visible_user


@transaction.atomic
def follow_user(follower: User, followee_id: UUID) -> None:
    if followee_id == follower.id:
        raise SelfRelationshipError
    followee = get_visible_user(follower, followee_id)
    _, is_created = Follow.objects.get_or_create(follower=follower, followee=followee)
    if is_created:
        send_notification(
            Notification(
                recipient=followee,
                actor=follower,
                type=NotificationType.FOLLOW,
                ref_id=str(follower.id),
            )
        )


def unfollow_user(follower: User, followee_id: UUID) -> None:
    Follow.objects.filter(follower=follower, followee_id=followee_id).delete()


@transaction.atomic
def block_user(blocker: User, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise SelfRelationshipError
    # Existing blocks are ignored: blocking first must not protect a user from being blocked.
    blocked = get_object_or_404(get_registered_users(), id=blocked_id, hidden_at=None)
    Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    users = [blocker, blocked]
    Follow.objects.filter(follower__in=users, followee__in=users).delete()
    delete_notifications_between(blocker, blocked)


def unblock_user(blocker: User, blocked_id: UUID) -> None:
    Block.objects.filter(blocker=blocker, blocked_id=blocked_id).delete()
