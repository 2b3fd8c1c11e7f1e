import pytest

from bellyleaf.accounts.models import Role
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory


@pytest.fixture
def moderator(db):
    return UserFactory(role=Role.MODERATOR)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
def post(user):
    return PostFactory(author=user)


@pytest.fixture
def comment(user):
    return CommentFactory(author=user)


@pytest.fixture(params=["post", "comment", "user"])
def target(request, db):
    """Each type of target. `user` is the target or its author."""
    return request.getfixturevalue(request.param)
