import pytest
import respx
from django.core.cache import cache
from rest_framework.test import APIClient

from bellyleaf.accounts.sessions import start_session
from bellyleaf.accounts.tests.factories import UserFactory
from tests.support import create_photo


class JsonClient(APIClient):
    default_format = "json"


@pytest.fixture(autouse=True)
def isolated_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "photos"
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return JsonClient()


@pytest.fixture
def create_client(db):
    def create_signed_in_client(user):
        return JsonClient(headers={"Authorization": f"Bearer {start_session(user)}"})

    return create_signed_in_client


@pytest.fixture
def api_client(create_client, user):
    return create_client(user)


@pytest.fixture
def other_client(create_client, other_user):
    return create_client(other_user)


@pytest.fixture
def photo(user):
    return create_photo(user)


@pytest.fixture
def avatar(user, photo):
    user.avatar = photo
    user.save()
    return photo


@pytest.fixture
def http_router():
    """Intercepts every httpx request, and fails on one that has no mock."""
    with respx.mock(assert_all_called=False) as router:
        yield router


@pytest.fixture
def model_endpoint(settings, http_router):
    return http_router.post(f"{settings.MODEL_ENDPOINT_URL}/chat/completions")
