def test_health_queries_the_database(anonymous_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        response = anonymous_client.get("/health")

    assert response.status_code == 200
