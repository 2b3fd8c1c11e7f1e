from bellyleaf.gut_records.tests.support import RECORD_PATH, list_record_ids, put_record
from tests.support import get_error


def test_deleted_record_is_removed_from_the_list(api_client):
    put_record(api_client, comfort=3)

    api_client.delete(RECORD_PATH)

    assert list_record_ids(api_client) == []


def test_deleting_an_unknown_record_is_not_found(api_client):
    assert api_client.delete(RECORD_PATH).status_code == 404


def test_late_retry_does_not_restore_a_deleted_record(api_client):
    put_record(api_client, comfort=3)
    api_client.delete(RECORD_PATH)

    response = put_record(api_client, comfort=3)

    assert get_error(response) == (410, "entry_deleted")


def test_first_put_that_arrives_after_the_delete_creates_nothing(api_client):
    api_client.delete(RECORD_PATH)

    put_record(api_client, comfort=3)

    assert list_record_ids(api_client) == []
