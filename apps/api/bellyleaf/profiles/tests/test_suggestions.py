from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.posts.models import Visibility
from bellyleaf.posts.tests.factories import PostFactory
from bellyleaf.profiles.selectors import MAX_SUGGESTION_COUNT
from bellyleaf.profiles.tests.support import get_handles, parametrize_invisibility
from bellyleaf.relationships.tests.factories import FollowFactory


def get_suggested_handles(client):
    return get_handles(client.get("/me/suggested-users"))


def test_suggestions_rank_by_post_count_then_latest_post(api_client):
    PostFactory.create_batch(2, author=UserFactory(handle="frequent"))
    PostFactory(author__handle="earlier")
    PostFactory(author__handle="later")

    assert get_suggested_handles(api_client) == ["frequent", "later", "earlier"]


def test_suggestions_omit_viewer(api_client, user):
    PostFactory(author=user)

    assert get_suggested_handles(api_client) == []


def test_suggestions_omit_followed_users(api_client, user):
    FollowFactory(follower=user, followee=PostFactory().author)

    assert get_suggested_handles(api_client) == []


def test_suggestions_omit_users_without_public_posts(api_client):
    PostFactory(visibility=Visibility.FOLLOWERS)

    assert get_suggested_handles(api_client) == []


@parametrize_invisibility
def test_suggestions_omit_invisible_users(api_client, user, make_invisible):
    make_invisible(user, PostFactory().author)

    assert get_suggested_handles(api_client) == []


def test_suggestion_count_is_limited(api_client):
    PostFactory.create_batch(MAX_SUGGESTION_COUNT + 1)

    assert len(get_suggested_handles(api_client)) == MAX_SUGGESTION_COUNT


def test_query_count_is_constant(api_client, django_assert_num_queries):
    PostFactory.create_batch(MAX_SUGGESTION_COUNT)

    with django_assert_num_queries(5):
        get_suggested_handles(api_client)
