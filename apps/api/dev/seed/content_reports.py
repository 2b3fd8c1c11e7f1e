"""Open reports for the moderator login. Their targets are comments on the oldest sample posts."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import time_machine

from bellyleaf.moderation.models import ReportReason, ReportTargetType
from bellyleaf.moderation.services import create_report
from bellyleaf.posts.models import Post
from dev.logins import SampleAccount, get_or_create_user

REPORT_INTERVAL = timedelta(hours=7)


@dataclass(frozen=True)
class SampleReport:
    commenter: SampleAccount
    comment_body: str
    reason: ReportReason
    note: str = ""


SAMPLE_REPORTS = [
    SampleReport(
        SampleAccount("rex_k@example.com", "rex_k", "Rex"),
        "Nobody wants to see your sad cooking. Just stop posting.",
        ReportReason.HARASSMENT,
        note="I don't know this person and would like it gone.",
    ),
    SampleReport(
        SampleAccount("slimtea_deals@example.com", "slimtea_deals", "SlimTea Deals"),
        "Yum! Get 70% off our flat belly tea today only. Use code FLAT70 at checkout.",
        ReportReason.SPAM,
    ),
    SampleReport(
        SampleAccount("detox_dale@example.com", "detox_dale", "Dale"),
        "Skip this and drink only celery juice for two weeks. You can throw your medication away.",
        ReportReason.HARMFUL_HEALTH_CLAIM,
        note="Tells people to stop their medication.",
    ),
]


def seed_content_reports(now: datetime) -> None:
    posts = Post.objects.order_by("created_at")
    for index, sample in enumerate(SAMPLE_REPORTS):
        post = posts[index]
        with time_machine.travel(now - (index + 1) * REPORT_INTERVAL):
            commenter = get_or_create_user(sample.commenter)
            comment = post.comments.create(author=commenter, body=sample.comment_body)
            create_report(
                post.author,
                target_type=ReportTargetType.COMMENT,
                target_id=comment.id,
                reason=sample.reason,
                note=sample.note,
            )
