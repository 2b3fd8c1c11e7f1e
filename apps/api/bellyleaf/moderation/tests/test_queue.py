import pytest
from django.utils import timezone

from bellyleaf.account_data.deletion import deactivate_user, purge_user
from bellyleaf.moderation.models import ContentReport
from bellyleaf.moderation.tests.support import (
    QUEUE_PATH,
    close_report,
    create_open_report,
    get_queue,
    hide_target,
)
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory
from bellyleaf.posts.tests.support import get_all_result_ids, get_ids, get_result_ids


def test_member_cannot_read_the_queue(other_client):
    assert other_client.get(QUEUE_PATH).status_code == 403


def test_anonymous_caller_cannot_read_the_queue(anonymous_client):
    assert anonymous_client.get(QUEUE_PATH).status_code == 401


@pytest.mark.parametrize("action", ["hide", "dismiss"])
def test_member_cannot_close_a_report(other_client, post, action):
    assert close_report(other_client, create_open_report(post), action).status_code == 403


def test_queue_is_oldest_first_across_pages(moderator_client, post):
    reports = [create_open_report(post) for _ in range(25)]

    assert get_all_result_ids(moderator_client, QUEUE_PATH) == get_ids(*reports)


def test_post_target_has_its_texts_and_photo(moderator_client, user, photo):
    post = PostFactory(author=user, photo=photo, caption="Buy now", ingredients=[{"name": "Egg"}])
    create_open_report(post)

    target = get_queue(moderator_client)[0]["target"]

    assert (target["dishName"], target["text"]) == ("Shakshouka", "Buy now")
    assert (target["ingredientNames"], target["photoKey"]) == (["Egg"], str(photo.id))


def test_comment_target_has_its_body_and_nothing_of_the_post(moderator_client, user, photo):
    create_open_report(CommentFactory(post__author=user, post__photo=photo, body="Buy now"))

    target = get_queue(moderator_client)[0]["target"]

    assert (target["text"], target["dishName"], target["photoKey"]) == ("Buy now", "", None)


def test_user_target_has_the_handle_and_avatar(moderator_client, user, avatar):
    create_open_report(user)

    target = get_queue(moderator_client)[0]["target"]

    assert (target["user"]["handle"], target["photoKey"]) == (user.handle, str(avatar.id))


def test_queue_does_not_identify_the_reporter(moderator_client, other_user, post):
    create_open_report(post, reporter=other_user)

    assert str(other_user.id) not in moderator_client.get(QUEUE_PATH).text


def test_queue_page_takes_one_query_after_authentication(
    moderator_client, user, post, comment, django_assert_num_queries
):
    for target in (user, post, comment):
        create_open_report(target)

    with django_assert_num_queries(2):
        moderator_client.get(QUEUE_PATH)


@pytest.mark.parametrize("action", ["hide", "dismiss"])
def test_action_closes_every_report_on_that_target_only(moderator_client, target, action):
    report = create_open_report(target)
    create_open_report(target)
    unrelated_report = create_open_report(PostFactory())

    close_report(moderator_client, report, action)

    assert get_result_ids(moderator_client.get(QUEUE_PATH)) == get_ids(unrelated_report)


@pytest.mark.parametrize(("action", "status"), [("hide", "actioned"), ("dismiss", "dismissed")])
def test_action_records_the_moderator_and_time(moderator_client, moderator, post, action, status):
    report = create_open_report(post)

    close_report(moderator_client, report, action)

    report.refresh_from_db()
    assert (report.status, report.closed_by) == (status, moderator)
    assert report.created_at < report.closed_at <= timezone.now()


def test_hiding_a_user_closes_the_reports_on_their_content(moderator_client, user, post):
    create_open_report(post)

    hide_target(moderator_client, user)

    assert get_queue(moderator_client) == []


def test_dismissing_a_user_report_keeps_the_reports_on_their_content(moderator_client, user, post):
    post_report = create_open_report(post)

    close_report(moderator_client, create_open_report(user), "dismiss")

    assert get_result_ids(moderator_client.get(QUEUE_PATH)) == get_ids(post_report)


def test_closed_report_is_not_found(moderator_client, post):
    report = create_open_report(post)
    close_report(moderator_client, report, "dismiss")

    assert close_report(moderator_client, report, "hide").status_code == 404


def test_deleted_target_is_removed_from_the_queue(moderator_client, target):
    create_open_report(target)

    target.delete()

    assert get_queue(moderator_client) == []


def test_report_on_a_deleted_target_is_not_found(api_client, moderator_client, post):
    report = create_open_report(post)

    api_client.delete(f"/posts/{post.id}")

    assert close_report(moderator_client, report, "hide").status_code == 404


def test_deleted_account_is_removed_from_the_queue_before_its_purge(moderator_client, user, target):
    create_open_report(target)
    create_open_report(PostFactory(), reporter=user)

    deactivate_user(user)

    assert get_queue(moderator_client) == []


def test_purge_deletes_the_reports_by_and_on_the_user(user, target):
    create_open_report(target)
    create_open_report(PostFactory(), reporter=user)
    deactivate_user(user)

    purge_user(user.id)

    assert not ContentReport.objects.exists()


def test_purge_of_a_moderator_keeps_the_reports_that_they_closed(moderator_client, moderator, post):
    hide_target(moderator_client, post)
    deactivate_user(moderator)

    purge_user(moderator.id)

    assert ContentReport.objects.get().closed_by is None
