"""Commits a change at each point where it can interrupt a request."""

import sqlite3
from contextlib import closing
from itertools import count

import pytest
from django.core.cache import cache
from django.db import connection

from bellyleaf.accounts.models import User
from bellyleaf.gut_records.models import GutRecord
from bellyleaf.meals.models import MealLog
from bellyleaf.photo_storage.models import Photo
from bellyleaf.posts.models import Post
from bellyleaf.posts.tests.factories import CommentFactory
from tests.operations import send_request
from tests.support import get_error

pytestmark = pytest.mark.django_db(transaction=True)

WRITE_METHODS = {"POST", "PUT", "DELETE"}


def delete_all_users(dataset):
    User.objects.all().delete()


def delete_caller(dataset):
    User.objects.filter(id=dataset.user.id).delete()


def delete_other_user(dataset):
    User.objects.filter(id=dataset.other_user.id).delete()


def delete_entries_and_posts(dataset):
    MealLog.objects.all().delete()
    GutRecord.objects.all().delete()


def delete_photos(dataset):
    Photo.objects.all().delete()


def add_comments(dataset):
    for post in Post.objects.all():
        CommentFactory(post=post, author=dataset.other_user)


class Interruption:
    """An execute wrapper. It calls `change` before the statement with `statement_index`.

    Statements inside a transaction are not counted, because the request then holds the write lock.
    """

    def __init__(self, change, statement_index):
        self.has_occurred = False
        self._change = change
        self._statement_index = statement_index
        self._indexes = count()

    def __call__(self, execute, *arguments):
        if not connection.in_atomic_block and next(self._indexes) == self._statement_index:
            self._change()
            self.has_occurred = True
        return execute(*arguments)


@pytest.fixture
def restore_dataset(valid_requests):
    connection.connection.execute("PRAGMA synchronous=OFF")
    with closing(sqlite3.connect(":memory:")) as snapshot:
        connection.connection.backup(snapshot)

        def restore_snapshot():
            snapshot.backup(connection.connection)
            cache.clear()

        yield restore_snapshot
    connection.close()


def send_interrupted_requests(request, change, restore_dataset):
    # Statement 0 starts the request, so a change before it is no race.
    for statement_index in count(1):
        interruption = Interruption(change, statement_index)
        with connection.execute_wrapper(interruption):
            response = send_request(request)
        restore_dataset()
        yield response
        if not interruption.has_occurred:
            return


@pytest.mark.parametrize(
    ("change", "methods"),
    [
        (delete_all_users, {"GET"}),
        (delete_caller, WRITE_METHODS),
        (delete_other_user, WRITE_METHODS),
        (delete_entries_and_posts, WRITE_METHODS),
        (delete_photos, WRITE_METHODS),
        (add_comments, {"DELETE"}),
    ],
)
def test_concurrent_change_causes_no_server_error(
    dataset, valid_requests, restore_dataset, change, methods
):
    failed_operation_ids = {
        operation_id
        for operation_id, request in valid_requests.items()
        if request.method in methods
        for response in send_interrupted_requests(request, lambda: change(dataset), restore_dataset)
        if response.status_code >= 500
    }

    assert failed_operation_ids == set()


def test_write_of_an_account_purged_meanwhile_is_unauthenticated(dataset, valid_requests):
    interruption = Interruption(lambda: delete_caller(dataset), statement_index=1)

    with connection.execute_wrapper(interruption):
        response = send_request(valid_requests["saveGutRecord"])

    assert get_error(response) == (401, "unauthenticated")
