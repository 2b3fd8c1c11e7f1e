import pytest


@pytest.mark.parametrize("path", ["/evidence/citations", "/evidence/ingredient-keys"])
def test_list_takes_two_queries(api_client, django_assert_num_queries, path):
    with django_assert_num_queries(2):
        response = api_client.get(path)

    assert response.status_code == 200
