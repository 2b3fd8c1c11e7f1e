import pytest

from bellyleaf.posts.tests.factories import PostFactory, ReactionFactory
from bellyleaf.posts.tests.support import get_counts


@pytest.fixture
def post(db):
    return PostFactory()


def get_reaction_flags(client, post):
    body = client.get(f"/posts/{post.id}").json()
    return body["isSaved"], body["isWanted"]


@pytest.mark.parametrize(
    ("kind", "expected_flags"), [("save", (True, False)), ("want", (False, True))]
)
def test_reaction_sets_its_flag(api_client, post, kind, expected_flags):
    api_client.put(f"/posts/{post.id}/reactions/{kind}")

    assert get_reaction_flags(api_client, post) == expected_flags


def test_reaction_of_other_user_sets_no_flag(api_client, post):
    ReactionFactory(post=post)

    assert get_reaction_flags(api_client, post) == (False, False)


def test_repeated_reaction_counts_once(api_client, post):
    api_client.put(f"/posts/{post.id}/reactions/save")
    api_client.put(f"/posts/{post.id}/reactions/save")

    assert get_counts(api_client, post)["saves"] == 1


def test_removal_affects_only_own_reaction_of_that_kind(api_client, user, post):
    ReactionFactory(post=post, kind="save")
    ReactionFactory(post=post, user=user, kind="save")
    ReactionFactory(post=post, user=user, kind="want")

    api_client.delete(f"/posts/{post.id}/reactions/save")

    assert get_counts(api_client, post) == {"comments": 0, "saves": 1, "wants": 1}


def test_removing_absent_reaction_succeeds(api_client, post):
    response = api_client.delete(f"/posts/{post.id}/reactions/save")

    assert response.status_code == 204


def test_unknown_kind_is_not_found(api_client, post):
    response = api_client.put(f"/posts/{post.id}/reactions/like")

    assert response.status_code == 404
