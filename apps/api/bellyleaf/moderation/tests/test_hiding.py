import pytest

from bellyleaf.moderation.tests.support import close_report, create_open_report, hide_target
from bellyleaf.posts.tests.factories import PostFactory, ReactionFactory
from bellyleaf.posts.tests.support import get_counts, list_comments


def test_dismissal_keeps_the_post_visible(moderator_client, other_client, post):
    close_report(moderator_client, create_open_report(post), "dismiss")

    assert other_client.get(f"/posts/{post.id}").status_code == 200


@pytest.mark.parametrize("target", ["post", "user"], indirect=True)
def test_hidden_post_is_not_found_for_others(moderator_client, other_client, post, target):
    hide_target(moderator_client, target)

    assert other_client.get(f"/posts/{post.id}").status_code == 404


@pytest.mark.parametrize("target", ["post", "user"], indirect=True)
def test_author_sees_the_post_as_hidden(moderator_client, api_client, post, target):
    hide_target(moderator_client, target)

    assert api_client.get(f"/posts/{post.id}").json()["status"] == "hidden"


@pytest.mark.parametrize("target", ["comment", "user"], indirect=True)
def test_hidden_comment_is_removed_from_the_list_and_count(
    moderator_client, other_client, comment, target
):
    hide_target(moderator_client, target)

    assert list_comments(other_client, comment.post) == []
    assert get_counts(other_client, comment.post)["comments"] == 0


@pytest.mark.parametrize("target", ["comment", "user"], indirect=True)
def test_author_sees_the_comment_as_hidden(moderator_client, api_client, comment, target):
    hide_target(moderator_client, target)

    assert list_comments(api_client, comment.post)[0]["status"] == "hidden"


def test_hidden_comment_is_removed_from_the_inbox(moderator_client, api_client, other_client, post):
    other_client.post(f"/posts/{post.id}/comments", {"body": "Buy now"})

    hide_target(moderator_client, post.comments.get())

    assert api_client.get("/notifications").json()["results"] == []


def test_hidden_user_is_removed_from_the_inbox(
    moderator_client, api_client, other_client, user, other_user
):
    api_client.put(f"/users/{other_user.id}/follow")

    hide_target(moderator_client, user)

    assert other_client.get("/notifications").json()["results"] == []


def test_hidden_user_is_removed_from_the_reaction_count(moderator_client, other_client, user):
    post = PostFactory()
    ReactionFactory(post=post, user=user)

    hide_target(moderator_client, user)

    assert get_counts(other_client, post)["saves"] == 0


def test_hidden_profile_is_not_found_for_others(moderator_client, other_client, user):
    hide_target(moderator_client, user)

    assert other_client.get(f"/users/{user.id}").status_code == 404


def test_user_sees_their_profile_as_hidden(moderator_client, api_client, user):
    hide_target(moderator_client, user)

    assert api_client.get(f"/users/{user.id}").json()["isHidden"] is True
