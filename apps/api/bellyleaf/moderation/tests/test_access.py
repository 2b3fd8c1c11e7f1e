import pytest

from bellyleaf.moderation.tests.support import close_report, create_open_report
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory
from bellyleaf.relationships.tests.factories import BlockFactory
from tests.support import get_photo_status


@pytest.fixture(autouse=True)
def blocks(user, other_user, moderator):
    """With these blocks, only a report can give access to the content of `user`."""
    BlockFactory(blocker=user, blocked=moderator)
    BlockFactory(blocker=user, blocked=other_user)


@pytest.fixture
def post(user, photo):
    return PostFactory(author=user, photo=photo)


def test_moderator_cannot_read_an_unreported_photo(moderator_client, post):
    assert get_photo_status(moderator_client, post.photo) == 404


def test_moderator_reads_the_photo_of_a_reported_post(moderator_client, post):
    create_open_report(post)

    assert get_photo_status(moderator_client, post.photo) == 200


def test_member_cannot_read_the_photo_of_a_reported_post(other_client, post):
    create_open_report(post)

    assert get_photo_status(other_client, post.photo) == 404


@pytest.mark.parametrize("action", ["hide", "dismiss"])
def test_closing_the_report_ends_access(moderator_client, post, action):
    close_report(moderator_client, create_open_report(post), action)

    assert get_photo_status(moderator_client, post.photo) == 404


def test_comment_report_gives_no_access_to_the_post_photo(moderator_client, user, post):
    create_open_report(CommentFactory(post=post, author=user))

    assert get_photo_status(moderator_client, post.photo) == 404


def test_user_report_gives_no_access_to_a_post_photo(moderator_client, user, post):
    create_open_report(user)

    assert get_photo_status(moderator_client, post.photo) == 404


def test_moderator_reads_the_avatar_of_a_reported_user(moderator_client, user, avatar):
    create_open_report(user)

    assert get_photo_status(moderator_client, avatar) == 200


def test_comment_report_gives_no_access_to_the_avatar(moderator_client, comment, avatar):
    create_open_report(comment)

    assert get_photo_status(moderator_client, avatar) == 404


def test_post_report_gives_no_access_to_the_comments(moderator_client, post):
    create_open_report(post)

    assert moderator_client.get(f"/posts/{post.id}/comments").status_code == 404


def test_post_report_gives_no_access_to_the_meal(moderator_client, post):
    create_open_report(post)

    assert moderator_client.get(f"/meals/{post.meal_id}").status_code == 404
