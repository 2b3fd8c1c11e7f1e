from bellyleaf.ingredients.catalog import load_catalog


def test_list_has_every_food(api_client):
    response = api_client.get("/ingredients")

    assert [food["key"] for food in response.json()] == list(load_catalog())


def test_food_has_the_fields_that_name_entry_needs(api_client):
    foods = api_client.get("/ingredients").json()

    assert {
        "key": "tempeh",
        "name": "Tempeh",
        "aliases": ["tempe"],
        "icon": "beans",
        "plant": "soybean",
        "gramsPerServing": 85,
    } in foods


def test_current_etag_gives_not_modified(api_client):
    etag = api_client.get("/ingredients").headers["ETag"]

    response = api_client.get("/ingredients", headers={"If-None-Match": etag})

    assert response.status_code == 304


def test_outdated_etag_gives_the_list(api_client):
    response = api_client.get("/ingredients", headers={"If-None-Match": '"outdated"'})

    assert response.status_code == 200


def test_list_is_compressed_on_request(api_client):
    response = api_client.get("/ingredients", headers={"Accept-Encoding": "gzip"})

    assert response.headers["Content-Encoding"] == "gzip"


def test_list_requires_a_session(anonymous_client):
    assert anonymous_client.get("/ingredients").status_code == 401
