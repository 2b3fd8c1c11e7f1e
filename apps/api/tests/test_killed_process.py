"""Sends SIGKILL to the API. `account_data/tests/test_worker.py` does the same to the worker."""

import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest
from django.db import connection
from django.utils import timezone

from bellyleaf.meals.analyses import LOCK_DURATION
from bellyleaf.meals.tests.support import create_estimate_response, post_analysis, put_meal
from bellyleaf.quotas.limits import DAILY_LIMITS
from bellyleaf.quotas.models import LimitType
from bellyleaf.quotas.services import RESERVATION_LIFETIME, increment_usage
from tests.processes import HOST, TIMEOUT_SECONDS, create_auth_headers, get_port, wait_until
from tests.request_bodies import MEAL_BODY
from tests.support import create_jpeg

WRITER_COUNT = 8
MEAL_COUNT_BEFORE_KILL = 20


def save_meals_until_killed(process, headers):
    """Kill `process` while writers save meals with photos. Return the acknowledged meals."""
    meals = []

    def save_meals():
        with suppress(httpx.TransportError):
            while True:
                photo = process.client.post(
                    "/media", files={"file": create_jpeg()}, headers=headers
                )
                body = MEAL_BODY | photo.json()
                meal = process.client.put(f"/meals/{uuid4()}", json=body, headers=headers)
                meals.append(meal.json())

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        for _ in range(WRITER_COUNT):
            executor.submit(save_meals)
        wait_until(lambda: len(meals) >= MEAL_COUNT_BEFORE_KILL)
        process.kill()
    return meals


def test_acknowledged_writes_survive_a_kill(start_api_process, api_client, user):
    headers = create_auth_headers(user)
    # With no other connection open, the next one must recover the write-ahead log.
    connection.close()

    meals = save_meals_until_killed(start_api_process(), headers)

    for meal in meals:
        assert api_client.get(f"/meals/{meal['id']}").json() == meal
        assert api_client.get(f"/media/{meal['photoKey']}").status_code == 200


@pytest.fixture
def killed_analysis(start_api_process, user, photo):
    """The API was killed during the model call that reserved the day's last analysis."""
    for _ in range(DAILY_LIMITS[user.plan][LimitType.ANALYSES] - 1):
        increment_usage(user, LimitType.ANALYSES, timezone_offset=0)

    with socket.create_server((HOST, 0)) as model_listener, ThreadPoolExecutor() as executor:
        process = start_api_process(MODEL_ENDPOINT_URL=f"http://{HOST}:{get_port(model_listener)}")
        executor.submit(
            process.client.post,
            "/meals/analyze",
            json={"photoKey": str(photo.id)},
            headers=create_auth_headers(user),
        )
        model_listener.settimeout(TIMEOUT_SECONDS)
        model_connection, _ = model_listener.accept()
        with model_connection:
            process.kill()


def test_killed_analysis_does_not_stay_pending(killed_analysis, api_client, photo, time_machine):
    meal = put_meal(api_client, photoKey=photo.id).json()
    assert meal["aiStatus"] == "pending"

    time_machine.move_to(timezone.now() + LOCK_DURATION)

    assert api_client.get(f"/meals/{meal['id']}").json()["aiStatus"] == "failed"


def test_killed_analysis_does_not_keep_its_quota_reserved(
    killed_analysis, api_client, photo, model_endpoint, time_machine
):
    model_endpoint.return_value = create_estimate_response()

    time_machine.move_to(timezone.now() + RESERVATION_LIFETIME)

    assert post_analysis(api_client, photo).status_code == 200
