from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Q, QuerySet

from bellyleaf.accounts.models import User
from bellyleaf.moderation.models import ContentReport, ReportStatus, ReportTargetType
from bellyleaf.photo_storage.models import Photo


@dataclass(frozen=True)
class ReportTarget:
    """The only fields that a report discloses to a moderator."""

    user: User
    photo_key: UUID | None = None
    text: str = ""
    dish_name: str = ""
    ingredient_names: list[str] = field(default_factory=list)


def get_open_reports() -> QuerySet[ContentReport]:
    return ContentReport.objects.filter(
        status=ReportStatus.OPEN, reporter__deleted_at=None, target_user__deleted_at=None
    ).select_related("target_user", "target_post", "target_comment")


def get_report_target(report: ContentReport) -> ReportTarget:
    user = report.target_user
    if post := report.target_post:
        return ReportTarget(
            user,
            photo_key=post.photo_id,
            text=post.caption,
            dish_name=post.dish_name,
            ingredient_names=[ingredient["name"] for ingredient in post.ingredients],
        )
    if comment := report.target_comment:
        return ReportTarget(user, text=comment.body)
    return ReportTarget(user, photo_key=user.avatar_id)


def has_open_report(photo: Photo) -> bool:
    """Return whether `photo` is that of a reported post or the avatar of a reported user."""
    is_post_photo = Q(target_post__photo=photo)
    is_avatar = Q(target_type=ReportTargetType.USER, target_user__avatar=photo)
    return get_open_reports().filter(is_post_photo | is_avatar, target_user=photo.owner_id).exists()
