from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.moderation.errors import SelfReportError
from bellyleaf.moderation.models import ContentReport, ReportStatus, ReportTargetType
from bellyleaf.moderation.selectors import get_open_reports
from bellyleaf.posts.models import Comment, Post
from bellyleaf.posts.selectors import get_visible_comments, get_visible_post
from bellyleaf.posts.services import hide_comment, hide_post
from bellyleaf.relationships.selectors import get_visible_user


@transaction.atomic
def create_report(
    reporter: User, *, target_type: str, target_id: UUID, reason: str, note: str | None = None
) -> ContentReport:
    """A repeat replaces the reason and note of the reporter's open report on that target."""
    relations = _get_target_relations(reporter, target_type, target_id)
    if relations["target_user"] == reporter:
        raise SelfReportError
    report, _ = ContentReport.objects.update_or_create(
        reporter=reporter,
        target_id=target_id,
        status=ReportStatus.OPEN,
        defaults={"target_type": target_type, "reason": reason, "note": note or "", **relations},
    )
    return report


@transaction.atomic
def hide_report_target(moderator: User, report_id: UUID) -> None:
    report = get_object_or_404(get_open_reports(), id=report_id)
    reports = get_open_reports().filter(target_id=report.target_id)
    if report.target_type == ReportTargetType.POST:
        hide_post(report.target_id)
    elif report.target_type == ReportTargetType.COMMENT:
        hide_comment(report.target_id)
    else:
        User.objects.filter(id=report.target_id).update(hidden_at=timezone.now())
        # This hides the user's posts and comments, so the reports on those are closed too.
        reports = get_open_reports().filter(target_user=report.target_user)
    _close_reports(reports, moderator, ReportStatus.ACTIONED)


@transaction.atomic
def dismiss_report(moderator: User, report_id: UUID) -> None:
    report = get_object_or_404(get_open_reports(), id=report_id)
    reports = get_open_reports().filter(target_id=report.target_id)
    _close_reports(reports, moderator, ReportStatus.DISMISSED)


def _get_target_relations(
    viewer: User, target_type: str, target_id: UUID
) -> dict[str, User | Post | Comment]:
    """Return the foreign keys of a report, or raise `Http404` unless `viewer` sees the target."""
    if target_type == ReportTargetType.POST:
        post = get_visible_post(viewer, target_id)
        return {"target_user": post.author, "target_post": post}
    if target_type == ReportTargetType.COMMENT:
        comment = get_object_or_404(get_visible_comments(viewer), id=target_id)
        return {"target_user": comment.author, "target_comment": comment}
    return {"target_user": get_visible_user(viewer, target_id)}


def _close_reports(reports: QuerySet[ContentReport], moderator: User, status: ReportStatus) -> None:
    reports.update(status=status, closed_by=moderator, closed_at=timezone.now())
