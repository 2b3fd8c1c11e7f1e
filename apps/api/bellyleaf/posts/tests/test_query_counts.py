import pytest

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.photo_storage.models import Photo
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory, ReactionFactory
from bellyleaf.relationships.models import Block


@pytest.fixture(params=[1, 5], ids=["one row", "five rows"])
def post(request, user, other_user, photo):
    """The newest of `request.param` saved posts, with as many comments and reactions."""
    Block.objects.create(blocker=user, blocked=UserFactory())
    Photo.objects.filter(id=photo.id).update(owner=other_user)
    posts = PostFactory.create_batch(request.param, author=other_user, photo=photo)
    for post in posts:
        ReactionFactory(post=post, user=other_user)
        ReactionFactory(post=posts[-1])
        CommentFactory(post=posts[-1])
    return posts[-1]


@pytest.mark.parametrize(
    ("path_template", "expected_count"),
    [
        ("/feed", 2),
        ("/posts?search=shakshouka", 4),
        ("/posts/{post.id}", 2),
        ("/posts/{post.id}/comments", 4),
        ("/users/{post.author_id}/posts", 4),
        ("/users/{post.author_id}/posts?reaction=save", 6),
        ("/media/{post.photo_id}?size=thumbnail", 4),
    ],
)
def test_query_count_is_constant(
    api_client, post, django_assert_num_queries, path_template, expected_count
):
    with django_assert_num_queries(expected_count):
        response = api_client.get(path_template.format(post=post))

    assert response.status_code == 200
