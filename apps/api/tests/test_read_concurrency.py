import pytest
from django.db import transaction

from bellyleaf.posts.tests.factories import PostFactory
from tests.support import run_in_parallel


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/feed", "/meals", "/notifications", "/me/usage"])
def test_read_succeeds_while_another_connection_holds_the_write_lock(api_client, user, path):
    PostFactory(author=user)

    with transaction.atomic():
        [response] = run_in_parallel(lambda _: api_client.get(path), call_count=1)

    assert response.status_code == 200
