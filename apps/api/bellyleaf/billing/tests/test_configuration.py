import pytest

from tests.support import get_error


@pytest.mark.parametrize(
    ("path", "body", "setting_name"),
    [
        ("purchases", {"store": "appStore", "token": "a"}, "APP_STORE_ROOT_CERTIFICATE_PATH"),
        ("purchases", {"store": "googlePlay", "token": "a"}, "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"),
        ("app-store/notifications", {"signedPayload": "a"}, "APP_STORE_ROOT_CERTIFICATE_PATH"),
        ("google-play/notifications", {}, "GOOGLE_PLAY_PUSH_AUDIENCE"),
    ],
)
def test_unconfigured_route_names_the_missing_setting(api_client, path, body, setting_name):
    response = api_client.post(f"/billing/{path}", body)

    assert get_error(response) == (503, "store_not_configured")
    assert setting_name in response.json()["message"]
