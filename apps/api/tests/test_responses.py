from tests.operations import send_isolated_request


def send_all_requests(requests):
    return {
        operation_id: send_isolated_request(request) for operation_id, request in requests.items()
    }


def test_every_operation_has_a_request_that_succeeds(valid_requests):
    responses = send_all_requests(valid_requests)

    errors = {
        operation_id: response.json()
        for operation_id, response in responses.items()
        if response.status_code >= 300
    }
    assert errors == {}


def test_caches_may_store_only_photos_and_the_catalog(valid_requests):
    responses = send_all_requests(valid_requests)

    storable_responses = {
        operation_id: response.get("Cache-Control")
        for operation_id, response in responses.items()
        if response.get("Cache-Control") != "no-store"
    }
    assert storable_responses == {
        "getPhoto": "private, max-age=2592000, immutable",
        "listIngredients": "private, no-cache",
    }
