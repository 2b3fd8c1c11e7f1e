import time
from collections import Counter
from uuid import uuid4

import httpx
import pytest

from bellyleaf.meals.models import Ingredient, MealLog
from bellyleaf.meals.tests.support import (
    build_row,
    create_estimate_response,
    post_analysis,
    put_meal,
)
from tests.support import create_photo, get_used_count, run_in_parallel

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 20


@pytest.fixture
def clients(create_client, user):
    return [create_client(user) for _ in range(REQUEST_COUNT)]


def respond_after_delay(create_response):
    def handle_request(request):
        time.sleep(1)
        return create_response()

    return handle_request


def test_twenty_parallel_analyses_on_the_free_plan_give_five_successes(
    clients, user, model_endpoint
):
    photos = [create_photo(user) for _ in clients]
    model_endpoint.side_effect = respond_after_delay(create_estimate_response)

    responses = run_in_parallel(
        lambda index: post_analysis(clients[index], photos[index]), REQUEST_COUNT
    )

    assert Counter(response.status_code for response in responses) == {200: 5, 429: 15}
    assert (model_endpoint.call_count, get_used_count(clients[0], "analyses")) == (5, 5)


def test_parallel_analyses_of_one_photo_share_one_model_call(clients, photo, model_endpoint):
    model_endpoint.side_effect = respond_after_delay(create_estimate_response)

    responses = run_in_parallel(lambda index: post_analysis(clients[index], photo), REQUEST_COUNT)

    assert len({response.json()["analysisId"] for response in responses}) == 1
    assert (model_endpoint.call_count, get_used_count(clients[0], "analyses")) == (1, 1)


def test_parallel_analyses_of_one_photo_report_the_same_failure(clients, photo, model_endpoint):
    model_endpoint.side_effect = respond_after_delay(lambda: httpx.Response(503))

    responses = run_in_parallel(lambda index: post_analysis(clients[index], photo), 3)

    assert {response.json()["code"] for response in responses} == {"model_unreachable"}


def test_parallel_reanalyses_share_one_model_call(clients, analysis_fields, model_endpoint):
    meal = put_meal(clients[0], ingredients=[build_row(amount=150)], **analysis_fields).json()
    model_endpoint.side_effect = respond_after_delay(create_estimate_response)

    run_in_parallel(lambda index: clients[index].post(f"/meals/{meal['id']}/reanalyze"), 5)

    assert (model_endpoint.call_count, get_used_count(clients[0], "analyses")) == (1, 2)


def test_parallel_saves_of_one_meal_create_one_row(clients):
    meal_id = uuid4()

    responses = run_in_parallel(lambda index: put_meal(clients[index], meal_id), REQUEST_COUNT)

    assert {response.status_code for response in responses} == {200}
    assert (MealLog.objects.count(), Ingredient.objects.count()) == (1, 1)
