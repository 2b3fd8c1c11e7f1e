import pytest
from django.utils import timezone

from bellyleaf.posts.tests.factories import PostFactory, ReactionFactory
from bellyleaf.posts.tests.support import get_all_result_ids, get_ids, get_result_ids
from bellyleaf.relationships.models import Block, Follow


def test_feed_merges_followed_and_public_posts_newest_first(api_client, user, other_user):
    Follow.objects.create(follower=user, followee=other_user)
    posts = [PostFactory(), PostFactory(author=other_user, visibility="followers"), PostFactory()]

    response = api_client.get("/feed")

    assert get_result_ids(response) == get_ids(*reversed(posts))


def test_feed_pages_cover_posts_with_equal_timestamps_once(api_client):
    posts = PostFactory.create_batch(45, created_at=timezone.now())

    result_ids = get_all_result_ids(api_client, "/feed")

    assert sorted(result_ids) == sorted(get_ids(*posts))


def test_next_feed_page_is_unaffected_by_new_and_deleted_posts(api_client):
    posts = PostFactory.create_batch(22)
    cursor = api_client.get("/feed").json()["nextCursor"]
    PostFactory.create_batch(3)
    posts[2].delete()

    response = api_client.get("/feed", {"cursor": cursor})

    assert get_result_ids(response) == get_ids(posts[1], posts[0])


def test_profile_lists_only_posts_of_that_user(api_client, other_user):
    post = PostFactory(author=other_user)
    PostFactory()

    response = api_client.get(f"/users/{other_user.id}/posts")

    assert get_result_ids(response) == get_ids(post)


@pytest.mark.parametrize("kind", ["save", "want"])
def test_reaction_list_has_only_that_kind(api_client, other_user, kind):
    posts = {name: ReactionFactory(user=other_user, kind=name).post for name in ("save", "want")}

    response = api_client.get(f"/users/{other_user.id}/posts", {"reaction": kind})

    assert get_result_ids(response) == get_ids(posts[kind])


def test_reaction_list_is_ordered_by_reaction_time(api_client, user):
    posts = PostFactory.create_batch(23)
    for post in reversed(posts):
        ReactionFactory(post=post, user=user, kind="save")

    result_ids = get_all_result_ids(api_client, f"/users/{user.id}/posts", reaction="save")

    assert result_ids == get_ids(*posts)


def test_reaction_list_of_blocking_user_is_not_found(api_client, user, other_user):
    Block.objects.create(blocker=other_user, blocked=user)

    response = api_client.get(f"/users/{other_user.id}/posts", {"reaction": "save"})

    assert response.status_code == 404


def test_repeated_feed_request_applies_new_block(api_client, user):
    post = PostFactory()
    api_client.get("/feed")

    Block.objects.create(blocker=post.author, blocked=user)

    assert get_result_ids(api_client.get("/feed")) == []


def test_repeated_feed_request_applies_new_follow(api_client, user):
    post = PostFactory(visibility="followers")
    api_client.get("/feed")

    Follow.objects.create(follower=user, followee=post.author)

    assert get_result_ids(api_client.get("/feed")) == get_ids(post)
