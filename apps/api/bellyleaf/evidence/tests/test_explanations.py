import json
from datetime import timedelta

import httpx
import pytest
from django.apps import apps
from django.utils import timezone

from bellyleaf.evidence.registry import load_registry
from bellyleaf.evidence.selectors import get_evidence_entry
from tests.support import create_completion_response, get_used_count, run_in_parallel

MODEL_TEXT = "People in trials went a little more often."


@pytest.fixture(autouse=True)
def default_model_reply(model_endpoint):
    model_endpoint.return_value = create_completion_response({"text": MODEL_TEXT})


@pytest.fixture
def exhausted_quota(api_client):
    for ingredient_key in ("oats", "prunes", "yogurt"):
        request_explanation(api_client, ingredient_key)


@pytest.fixture(
    params=[
        pytest.param(httpx.ConnectError("Connection refused"), id="unreachable"),
        pytest.param(httpx.Response(403), id="refused"),
        pytest.param(create_completion_response({"text": " "}), id="empty"),
        pytest.param(create_completion_response({"text": "Kiwi cures IBS."}), id="medical-claim"),
    ]
)
def unusable_model_reply(request, model_endpoint):
    model_endpoint.side_effect = [request.param]


@pytest.fixture
def committed_registry(transactional_db):
    # A transactional test truncates every table, including those that a migration filled.
    load_registry(apps)


def request_explanation(client, ingredient_key):
    return client.post("/explanations", {"ingredientKey": ingredient_key})


def test_text_comes_from_the_model(api_client):
    explanation = request_explanation(api_client, "kiwi").json()

    assert (explanation["text"], explanation["textSource"]) == (MODEL_TEXT, "model")


def test_explanation_increments_usage(api_client):
    request_explanation(api_client, "kiwi")

    assert get_used_count(api_client, "explanations") == 1


def test_model_receives_only_the_registry_entry(api_client, model_endpoint):
    entry = get_evidence_entry("kiwi")

    request_explanation(api_client, "kiwi")

    _, user_message = json.loads(model_endpoint.calls.last.request.content)["messages"]
    assert [json.loads(part["text"]) for part in user_message["content"]] == [
        {
            "food": "Kiwi",
            "summary": entry.summary,
            "mechanisms": entry.mechanisms,
            "cautions": entry.cautions,
            "evidenceLevel": "strong",
        }
    ]


def test_evidence_is_never_taken_from_the_reply(api_client, model_endpoint):
    model_endpoint.return_value = create_completion_response(
        {"text": MODEL_TEXT, "evidenceLevel": "strong", "mechanisms": [], "citations": []}
    )

    evidence = request_explanation(api_client, "tomato").json()["evidence"]

    assert evidence["evidenceLevel"] == "limited"
    assert evidence["mechanisms"] == get_evidence_entry("tomato").mechanisms
    assert [citation["key"] for citation in evidence["citations"]] == ["goggans-2022"]


@pytest.mark.usefixtures("unusable_model_reply")
def test_unusable_reply_gives_the_registry_summary(api_client):
    explanation = request_explanation(api_client, "kiwi").json()

    assert explanation["text"] == get_evidence_entry("kiwi").summary
    assert explanation["textSource"] == "registry"


@pytest.mark.usefixtures("unusable_model_reply")
def test_unusable_reply_does_not_increment_usage(api_client):
    request_explanation(api_client, "kiwi")

    assert get_used_count(api_client, "explanations") == 0


@pytest.mark.parametrize("ingredient_key", ["white-rice", "not-in-the-catalog"])
def test_ingredient_without_an_entry_has_no_evidence(api_client, ingredient_key):
    response = request_explanation(api_client, ingredient_key)

    assert response.json() == {"text": None, "textSource": None, "evidence": None}


def test_ingredient_without_an_entry_uses_no_model_call_or_quota(api_client, model_endpoint):
    request_explanation(api_client, "white-rice")

    assert (model_endpoint.call_count, get_used_count(api_client, "explanations")) == (0, 0)


@pytest.mark.usefixtures("exhausted_quota")
def test_ingredient_without_an_entry_succeeds_at_the_limit(api_client):
    assert request_explanation(api_client, "white-rice").status_code == 200


@pytest.mark.usefixtures("exhausted_quota")
def test_new_explanation_is_rejected_at_the_limit(api_client):
    response = request_explanation(api_client, "kiwi")

    assert (response.status_code, response.json()["limitType"]) == (429, "explanations")


@pytest.mark.usefixtures("exhausted_quota")
def test_rejection_leaves_the_counter_at_the_limit(api_client):
    request_explanation(api_client, "kiwi")

    assert get_used_count(api_client, "explanations") == 3


@pytest.mark.usefixtures("exhausted_quota")
def test_explanation_of_today_reopens_at_the_limit(api_client):
    assert request_explanation(api_client, "oats").json()["text"] == MODEL_TEXT


@pytest.mark.parametrize("second_ingredient_key", ["oats", "oatmeal"])
def test_reopening_an_entry_uses_no_quota(api_client, model_endpoint, second_ingredient_key):
    request_explanation(api_client, "oats")

    request_explanation(api_client, second_ingredient_key)

    assert (model_endpoint.call_count, get_used_count(api_client, "explanations")) == (1, 1)


def test_explanation_of_yesterday_is_counted_again(api_client, time_machine):
    request_explanation(api_client, "oats")
    time_machine.move_to(timezone.now() + timedelta(days=1))

    request_explanation(api_client, "oats")

    assert get_used_count(api_client, "explanations") == 1


def test_explanation_of_another_user_is_not_reused(api_client, create_client, other_user):
    request_explanation(create_client(other_user), "oats")

    request_explanation(api_client, "oats")

    assert get_used_count(api_client, "explanations") == 1


@pytest.mark.usefixtures("committed_registry")
def test_parallel_requests_for_one_entry_are_counted_once(create_client, user):
    clients = [create_client(user) for _ in range(3)]

    run_in_parallel(lambda index: request_explanation(clients[index], "oats"), len(clients))

    assert get_used_count(clients[0], "explanations") == 1


@pytest.mark.usefixtures("committed_registry")
def test_parallel_requests_do_not_exceed_the_limit(create_client, user):
    ingredient_keys = ["oats", "kiwi", "prunes", "yogurt", "kefir"]
    clients = [create_client(user) for _ in ingredient_keys]

    responses = run_in_parallel(
        lambda index: request_explanation(clients[index], ingredient_keys[index]), len(clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 429, 429]


@pytest.mark.parametrize("ingredient_key", ["", None, "x" * 101])
def test_invalid_ingredient_key_is_rejected(api_client, ingredient_key):
    assert request_explanation(api_client, ingredient_key).status_code == 400
