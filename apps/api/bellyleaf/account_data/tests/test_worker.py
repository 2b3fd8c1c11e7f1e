"""Runs the tasks in a real Celery worker, with production settings and the SQLite broker."""

import os
import subprocess
import sys
from contextlib import contextmanager

import pytest
from django.db import connection

from bellyleaf.account_data.deletion import get_deleted_users
from bellyleaf.account_data.tasks import purge_account, run_daily_cleanup
from bellyleaf.account_data.tests.support import read_stored_data
from tests.processes import wait_until
from tests.support import create_photo

pytestmark = pytest.mark.django_db(transaction=True)

PHOTO_COUNT = 300


def is_purge_complete():
    return not get_deleted_users().exists()


@pytest.fixture
def run_worker(settings, tmp_path):
    (tmp_path / "bellyleaf.sqlite3").symlink_to(connection.settings_dict["NAME"])
    variables = {"DJANGO_SETTINGS_MODULE": "config.settings", "DATA_DIRECTORY": str(tmp_path)}

    @contextmanager
    def run_worker_process():
        command = [sys.executable, "-m", "celery", "-A", "config", "worker", "--pool", "solo"]
        process = subprocess.Popen(command, cwd=settings.BASE_DIRECTORY, env=os.environ | variables)
        try:
            yield
        finally:
            process.kill()
            process.wait()

    return run_worker_process


def test_worker_leaves_no_row_or_file(run_worker, broker_connection, deleted_user, initial_data):
    purge_account.apply_async((str(deleted_user.id),), connection=broker_connection)

    with run_worker():
        wait_until(is_purge_complete)

    assert read_stored_data() == initial_data


def test_daily_cleanup_completes_the_purge_of_a_killed_worker(
    run_worker, broker_connection, deleted_user, initial_data
):
    for _ in range(PHOTO_COUNT):
        create_photo(deleted_user)
    purge_account.apply_async((str(deleted_user.id),), connection=broker_connection)
    with run_worker():
        wait_until(lambda: deleted_user.photos.count() < PHOTO_COUNT)
    assert not is_purge_complete()

    run_daily_cleanup.apply_async(connection=broker_connection)
    with run_worker():
        wait_until(is_purge_complete)

    assert read_stored_data() == initial_data
