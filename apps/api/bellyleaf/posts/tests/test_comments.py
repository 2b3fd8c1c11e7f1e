import pytest
from django.utils import timezone

from bellyleaf.posts.selectors import get_visible_comments
from bellyleaf.posts.services import hide_comment
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory
from bellyleaf.posts.tests.support import get_all_result_ids, get_ids, list_comments
from bellyleaf.relationships.models import Block


@pytest.fixture
def post(db):
    return PostFactory()


def test_created_comment_is_listed(api_client, post):
    response = api_client.post(f"/posts/{post.id}/comments", {"body": "Looks great"})

    assert response.json()["body"] == "Looks great"
    assert list_comments(api_client, post) == [response.json()]


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("🥦" * 300, 201), ("🥦" * 301, 400), (" \n", 400)],
    ids=["at limit", "over limit", "blank"],
)
def test_body_has_1_to_300_code_points(api_client, post, body, expected_status):
    response = api_client.post(f"/posts/{post.id}/comments", {"body": body})

    assert response.status_code == expected_status


def test_comments_are_paginated_newest_first(api_client, post):
    comments = CommentFactory.create_batch(25, post=post)

    result_ids = get_all_result_ids(api_client, f"/posts/{post.id}/comments")

    assert result_ids == get_ids(*reversed(comments))


def test_author_deletes_own_comment(api_client, user, post):
    comment = CommentFactory(post=post, author=user)

    api_client.delete(f"/comments/{comment.id}")

    assert list_comments(api_client, post) == []


def test_other_user_cannot_delete_comment(api_client, post):
    comment = CommentFactory(post=post)

    response = api_client.delete(f"/comments/{comment.id}")

    assert response.status_code == 404


def test_block_hides_comments_in_both_directions(api_client, create_client, user, other_user, post):
    CommentFactory(post=post, author=user, body="From blocker")
    CommentFactory(post=post, author=other_user, body="From blocked")

    Block.objects.create(blocker=user, blocked=other_user)

    [blocker_comment] = list_comments(api_client, post)
    [blocked_comment] = list_comments(create_client(other_user), post)
    assert (blocker_comment["body"], blocked_comment["body"]) == ("From blocker", "From blocked")


@pytest.mark.parametrize("field_name", ["author__hidden_at", "author__deleted_at"])
def test_comment_of_inactive_user_is_not_listed(api_client, post, field_name):
    CommentFactory(post=post, **{field_name: timezone.now()})

    assert list_comments(api_client, post) == []


def test_hidden_comment_is_not_listed_for_other_users(api_client, post):
    hide_comment(CommentFactory(post=post).id)

    assert list_comments(api_client, post) == []


def test_author_sees_status_of_hidden_comment(api_client, user, post):
    hide_comment(CommentFactory(post=post, author=user).id)

    assert list_comments(api_client, post)[0]["status"] == "hidden"


def test_visible_comments_exclude_comments_of_invisible_post(user, post):
    comment = CommentFactory(post=post)
    CommentFactory(post__visibility="followers")

    assert list(get_visible_comments(user)) == [comment]
