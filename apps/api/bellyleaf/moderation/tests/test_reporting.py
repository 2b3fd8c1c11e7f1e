import pytest
from django.utils import timezone

from bellyleaf.moderation.models import ContentReport
from bellyleaf.moderation.tests.support import (
    close_report,
    create_open_report,
    get_queue,
    send_report,
)
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory
from bellyleaf.relationships.tests.factories import BlockFactory
from tests.support import get_error, run_in_parallel


def test_report_enters_the_queue(other_client, moderator_client, target):
    send_report(other_client, target, note="Posted everywhere")

    [report] = get_queue(moderator_client)
    assert (report["targetId"], report["note"]) == (str(target.id), "Posted everywhere")


@pytest.mark.parametrize("reason", ["spam", "harassment", "harmful_health_claim", "other"])
def test_reason_is_stored(other_client, moderator_client, post, reason):
    send_report(other_client, post, reason=reason)

    assert get_queue(moderator_client)[0]["reason"] == reason


@pytest.mark.parametrize("note", [None, "", "x" * 300])
def test_note_has_0_to_300_characters(other_client, post, note):
    assert send_report(other_client, post, note=note).status_code == 204


@pytest.mark.parametrize(
    ("field_name", "value"), [("reason", "boring"), ("targetType", "meal"), ("note", "x" * 301)]
)
def test_invalid_field_is_rejected(other_client, post, field_name, value):
    response = send_report(other_client, post, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_repeat_updates_the_open_report(other_client, moderator_client, target):
    send_report(other_client, target, reason="spam")

    send_report(other_client, target, reason="harassment")

    assert [report["reason"] for report in get_queue(moderator_client)] == ["harassment"]


@pytest.mark.django_db(transaction=True)
def test_parallel_repeats_are_one_report(other_user, post):
    run_in_parallel(lambda _: create_open_report(post, reporter=other_user), call_count=5)

    assert ContentReport.objects.count() == 1


def test_target_can_be_reported_again_after_a_dismissal(
    other_client, moderator_client, user, other_user
):
    close_report(moderator_client, create_open_report(user, reporter=other_user), "dismiss")

    send_report(other_client, user)

    assert len(get_queue(moderator_client)) == 1


def test_own_target_is_rejected(api_client, target):
    response = send_report(api_client, target)

    assert get_error(response) == (400, "self_report")


def test_target_behind_a_block_is_not_found(other_client, user, other_user, target):
    BlockFactory(blocker=user, blocked=other_user)

    assert send_report(other_client, target).status_code == 404


def test_followers_post_is_not_found_for_a_non_follower(other_client):
    post = PostFactory(visibility="followers")

    assert send_report(other_client, post).status_code == 404


def test_comment_on_an_invisible_post_is_not_found(other_client):
    comment = CommentFactory(post__visibility="followers")

    assert send_report(other_client, comment).status_code == 404


def test_id_of_another_target_type_is_not_found(other_client, post):
    assert send_report(other_client, post, targetType="comment").status_code == 404


def test_61st_report_in_an_hour_is_rate_limited(other_client, post, time_machine):
    time_machine.move_to(timezone.now(), tick=False)

    responses = [send_report(other_client, post) for _ in range(61)]

    assert [response.status_code for response in responses[-2:]] == [204, 429]
