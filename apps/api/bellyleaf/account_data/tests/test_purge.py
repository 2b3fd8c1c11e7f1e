from unittest.mock import Mock, patch

import pytest
from django.core.files.storage import FileSystemStorage

from bellyleaf.account_data import deletion
from bellyleaf.account_data.tasks import purge_account, run_daily_cleanup
from bellyleaf.account_data.tests.support import read_stored_data
from bellyleaf.photo_storage.errors import PhotoNotFoundError
from tests.support import create_photo


def test_purge_deletes_exactly_the_rows_and_files_of_the_user(deleted_user, initial_data):
    purge_account(str(deleted_user.id))

    assert read_stored_data() == initial_data


def test_purge_continues_past_the_first_batch(deleted_user, initial_data, monkeypatch):
    monkeypatch.setattr(deletion, "PURGE_BATCH_SIZE", 1)

    purge_account(str(deleted_user.id))

    assert read_stored_data() == initial_data


def test_repeated_purge_does_nothing(deleted_user, initial_data):
    purge_account(str(deleted_user.id))

    purge_account(str(deleted_user.id))

    assert read_stored_data() == initial_data


def test_purge_ignores_an_active_user(followed_user, initial_data):
    purge_account(str(followed_user.id))

    assert read_stored_data() == initial_data


@pytest.mark.usefixtures("eager_tasks")
def test_daily_cleanup_resumes_a_purge_after_a_storage_error(deleted_user, initial_data):
    failing_delete = Mock(side_effect=PermissionError)
    with patch.object(FileSystemStorage, "delete", failing_delete), pytest.raises(PermissionError):
        purge_account(str(deleted_user.id))

    run_daily_cleanup()

    assert read_stored_data() == initial_data


def test_upload_that_overlaps_the_purge_leaves_no_file(deleted_user, initial_data, monkeypatch):
    save_file = FileSystemStorage.save

    def purge_and_save_file(*args):
        purge_account(str(deleted_user.id))
        return save_file(*args)

    monkeypatch.setattr(FileSystemStorage, "save", purge_and_save_file)

    with pytest.raises(PhotoNotFoundError):
        create_photo(deleted_user)

    assert read_stored_data() == initial_data
