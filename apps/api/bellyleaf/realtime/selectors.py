from uuid import UUID

from bellyleaf.accounts.models import User
from bellyleaf.notifications.selectors import get_visible_notifications
from bellyleaf.posts.selectors import get_visible_comments

Event = dict[str, str]


def get_comment_event(viewer: User, comment_id: str) -> Event | None:
    """Return None when `viewer` may not see the comment at this moment."""
    comment = get_visible_comments(viewer).filter(id=comment_id).first()
    if comment is None:
        return None
    return {"type": "comment.created", "postId": str(comment.post_id), "commentId": comment_id}


def get_notification_event(viewer: User, notification_id: str) -> Event | None:
    """Return None when the notification is no longer in the inbox of `viewer`."""
    notification = get_visible_notifications(viewer).filter(id=notification_id).first()
    if notification is None:
        return None
    return {
        "type": "notification.created",
        "notificationId": notification_id,
        "notificationType": notification.type,
        "refId": notification.ref_id,
    }


def is_post_author(user: User, post_id: UUID) -> bool:
    return user.posts.filter(id=post_id).exists()
