import pytest
from kombu import Connection

from bellyleaf.account_data.tests.support import (
    create_interactions,
    create_user_with_data,
    read_stored_data,
    request_deletion,
)
from config import celery_app


@pytest.fixture
def eager_tasks(monkeypatch):
    monkeypatch.setitem(celery_app.conf, "task_always_eager", True)


@pytest.fixture
def followed_user(db):
    return create_user_with_data()


@pytest.fixture
def initial_data(followed_user, other_user):
    """The database and the photo files before `deleted_user` signs up."""
    return read_stored_data()


@pytest.fixture
def deleted_user(initial_data, followed_user, other_user, create_client):
    """A user with rows in every table, whose account is deleted but not purged."""
    user = create_user_with_data()
    create_interactions(user, followed_user, blocked_user=other_user)
    request_deletion(create_client(user), user)
    return user


@pytest.fixture
def broker_connection(tmp_path):
    with Connection(f"sqla+sqlite:///{tmp_path / 'broker.sqlite3'}") as connection:
        yield connection
