import pytest
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.posts.services import hide_comment
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory, ReactionFactory
from bellyleaf.posts.tests.support import get_counts
from bellyleaf.relationships.models import Block

ZERO_COUNTS = {"comments": 0, "saves": 0, "wants": 0}
FULL_COUNTS = {"comments": 2, "saves": 1, "wants": 1}


@pytest.fixture
def post(other_user):
    """A third user's post with two comments and both reactions from `other_user`."""
    post = PostFactory()
    CommentFactory.create_batch(2, post=post, author=other_user)
    ReactionFactory(post=post, user=other_user, kind="save")
    ReactionFactory(post=post, user=other_user, kind="want")
    return post


def test_counts_equal_rows(api_client, post):
    ReactionFactory.create_batch(2, post=post, kind="want")

    assert get_counts(api_client, post) == {"comments": 2, "saves": 1, "wants": 3}


def test_counts_exclude_blocked_user(api_client, user, other_user, post):
    Block.objects.create(blocker=user, blocked=other_user)

    assert get_counts(api_client, post) == ZERO_COUNTS


def test_counts_exclude_blocking_user(api_client, user, other_user, post):
    Block.objects.create(blocker=other_user, blocked=user)

    assert get_counts(api_client, post) == ZERO_COUNTS


def test_block_between_other_users_leaves_counts_unchanged(api_client, other_user, post):
    Block.objects.create(blocker=UserFactory(), blocked=other_user)

    assert get_counts(api_client, post) == FULL_COUNTS


@pytest.mark.parametrize("field_name", ["hidden_at", "deleted_at"])
def test_counts_exclude_inactive_user(api_client, other_user, post, field_name):
    User.objects.filter(id=other_user.id).update(**{field_name: timezone.now()})

    assert get_counts(api_client, post) == ZERO_COUNTS


def test_hidden_comment_counts_only_for_its_author(api_client, create_client, other_user, post):
    hide_comment(post.comments.first().id)

    assert get_counts(api_client, post)["comments"] == 1
    assert get_counts(create_client(other_user), post)["comments"] == 2
