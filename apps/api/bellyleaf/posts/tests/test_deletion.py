import pytest

from bellyleaf.posts.models import Comment, Reaction
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory, ReactionFactory
from bellyleaf.posts.tests.support import publish_meal


@pytest.fixture
def post(user, photo):
    return PostFactory(author=user, photo=photo, meal__photo=photo)


def test_deleted_post_is_not_found(api_client, post):
    response = api_client.delete(f"/posts/{post.id}")

    assert response.status_code == 204
    assert api_client.get(f"/posts/{post.id}").status_code == 404


def test_deleting_post_removes_comments_and_reactions(api_client, post):
    CommentFactory(post=post)
    ReactionFactory(post=post)

    api_client.delete(f"/posts/{post.id}")

    assert (Comment.objects.count(), Reaction.objects.count()) == (0, 0)


def test_deleting_post_keeps_meal(api_client, post):
    api_client.delete(f"/posts/{post.id}")

    assert api_client.get(f"/meals/{post.meal_id}").status_code == 200


def test_deleting_post_ends_photo_access(api_client, create_client, other_user, post):
    api_client.delete(f"/posts/{post.id}")

    assert create_client(other_user).get(f"/media/{post.photo_id}").status_code == 404


def test_meal_can_be_posted_again_after_deletion(api_client, post):
    api_client.delete(f"/posts/{post.id}")

    response = publish_meal(api_client, post.meal)

    assert response.status_code == 201


def test_deleting_meal_deletes_post(api_client, post):
    api_client.delete(f"/meals/{post.meal_id}")

    assert api_client.get(f"/posts/{post.id}").status_code == 404


def test_other_user_cannot_delete_post(create_client, other_user, post):
    response = create_client(other_user).delete(f"/posts/{post.id}")

    assert response.status_code == 404
