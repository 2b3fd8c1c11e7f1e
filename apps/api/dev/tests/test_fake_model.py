from threading import Thread

import pytest

from dev.fake_model.modes import set_model_mode
from dev.fake_model.server import FakeModelServer
from dev.samples.meals import SAMPLE_MEALS


@pytest.fixture(autouse=True)
def fake_model_server(settings, tmp_path):
    settings.DATA_DIRECTORY = tmp_path
    with FakeModelServer(port=0) as server:
        settings.MODEL_ENDPOINT_URL = f"http://127.0.0.1:{server.server_port}/v1"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield
        server.shutdown()


def analyze_photo(client, photo):
    return client.post("/meals/analyze", {"photoKey": photo.id}).json()


def test_photo_analysis_returns_a_sample_meal(api_client, photo):
    dish_names = [meal.dish_name for meal in SAMPLE_MEALS.values()]

    assert analyze_photo(api_client, photo)["dishName"] in dish_names


@pytest.mark.parametrize(
    ("mode", "expected_code"),
    [
        ("unreachable", "model_unreachable"),
        ("refusing", "model_refused"),
        ("malformed", "model_reply_malformed"),
        ("noFood", "no_food"),
    ],
)
def test_failure_mode_gives_its_error(api_client, photo, mode, expected_code):
    set_model_mode(mode)

    assert analyze_photo(api_client, photo)["code"] == expected_code


def test_slow_mode_exceeds_the_timeout(api_client, photo, settings):
    settings.MODEL_TIMEOUT_SECONDS = 0.1
    set_model_mode("slow")

    assert analyze_photo(api_client, photo)["code"] == "model_timeout"
