from uuid import uuid4

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.posts.tests.factories import PostFactory
from tests.processes import create_auth_headers
from tests.request_bodies import GUT_RECORD_BODY, MEAL_BODY
from tests.support import create_jpeg, run_in_parallel

WRITER_COUNT = 50


def run_writers(write):
    """Call `write(headers)` for `WRITER_COUNT` accounts at once and return all status codes."""
    headers = [create_auth_headers(user) for user in UserFactory.create_batch(WRITER_COUNT)]
    response_lists = run_in_parallel(lambda index: write(headers[index]), WRITER_COUNT)
    return {response.status_code for responses in response_lists for response in responses}


def test_parallel_writers_get_no_lock_error(api_process):
    client = api_process.client

    def write_journal(headers):
        meal_id = str(uuid4())
        return [
            client.post("/media", files={"file": create_jpeg()}, headers=headers),
            client.put(f"/meals/{meal_id}", json=MEAL_BODY, headers=headers),
            client.put(f"/gut-records/{uuid4()}", json=GUT_RECORD_BODY, headers=headers),
            client.post(
                "/posts", json={"mealId": meal_id, "visibility": "public"}, headers=headers
            ),
        ]

    assert run_writers(write_journal) == {200, 201}


def test_counts_include_every_parallel_write(api_process, api_client, user):
    client = api_process.client
    post = PostFactory(author=user)

    run_writers(
        lambda headers: [
            client.post(f"/posts/{post.id}/comments", json={"body": "Yum"}, headers=headers),
            client.put(f"/posts/{post.id}/reactions/save", headers=headers),
            client.put(f"/users/{user.id}/follow", headers=headers),
        ]
    )

    expected_counts = {"comments": WRITER_COUNT, "saves": WRITER_COUNT, "wants": 0}
    assert api_client.get(f"/posts/{post.id}").json()["counts"] == expected_counts
    assert api_client.get(f"/users/{user.id}").json()["followerCount"] == WRITER_COUNT
    assert api_client.get("/notifications/unread-count").json()["unreadCount"] == 3 * WRITER_COUNT
