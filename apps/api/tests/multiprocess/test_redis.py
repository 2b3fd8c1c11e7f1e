"""Two API processes that share the database and a Redis server, which these tests start."""

import json
import subprocess
import time
from collections import Counter
from contextlib import suppress
from threading import Thread

import pytest
import redis

from bellyleaf.accounts.sessions import start_session
from bellyleaf.common.throttling import WINDOW_SECONDS
from bellyleaf.posts.tests.factories import PostFactory
from dev.fake_model.server import FakeModelServer
from tests.processes import HOST, create_auth_headers, find_free_port, receive_event, wait_until
from tests.support import create_photo, run_in_parallel


def is_redis_ready(url):
    with suppress(redis.ConnectionError), redis.Redis.from_url(url) as client:
        return client.ping()
    return False


@pytest.fixture
def redis_url(tmp_path):
    port = find_free_port()
    url = f"redis://{HOST}:{port}/0"
    command = ["redis-server", "--bind", HOST, "--port", str(port), "--save", ""]
    with subprocess.Popen(command, cwd=tmp_path) as server:
        try:
            wait_until(lambda: is_redis_ready(url))
            yield url
        finally:
            server.terminate()


@pytest.fixture
def model_url():
    with FakeModelServer(port=0) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://{HOST}:{server.server_port}/v1"
        server.shutdown()


@pytest.fixture
def processes(redis_url, model_url, start_api_process):
    return [start_api_process(REDIS_URL=redis_url, MODEL_ENDPOINT_URL=model_url) for _ in range(2)]


def post_to_both(processes, path, bodies, user):
    """Post all `bodies` at once, alternating between `processes`, and count the status codes."""
    headers = create_auth_headers(user)
    for process in processes:
        process.client.get("/health")

    def post_body(index):
        return processes[index % 2].client.post(path, json=bodies[index], headers=headers)

    return Counter(response.status_code for response in run_in_parallel(post_body, len(bodies)))


def test_comment_reaches_a_socket_on_the_other_process(processes, user, other_user):
    post_id = str(PostFactory().id)
    with processes[0].open_socket(start_session(user)) as websocket:
        websocket.send(json.dumps({"type": "subscription.set", "postId": post_id}))
        receive_event(websocket)

        response = processes[1].client.post(
            f"/posts/{post_id}/comments",
            json={"body": "Yum"},
            headers=create_auth_headers(other_user),
        )

        assert receive_event(websocket) == {
            "type": "comment.created",
            "postId": post_id,
            "commentId": response.json()["id"],
        }


def test_daily_quota_holds_across_processes(processes, user):
    bodies = [{"photoKey": str(create_photo(user).id)} for _ in range(20)]

    status_counts = post_to_both(processes, "/meals/analyze", bodies, user)

    assert status_counts == {200: 5, 429: 15}


def test_rate_limit_holds_across_processes(processes, user, other_user):
    body = {"targetType": "user", "targetId": str(other_user.id), "reason": "spam"}
    # All requests must fall into one window.
    wait_until(lambda: time.time() % WINDOW_SECONDS < WINDOW_SECONDS - 45)

    status_counts = post_to_both(processes, "/content-reports", [body] * 80, user)

    assert status_counts == {204: 60, 429: 20}
