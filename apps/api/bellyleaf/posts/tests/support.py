def publish_meal(client, meal, **fields):
    return client.post("/posts", {"mealId": meal.id, "visibility": "public", **fields})


def get_result_ids(response):
    return [result["id"] for result in response.json()["results"]]


def get_ids(*instances):
    return [str(instance.id) for instance in instances]


def get_all_result_ids(client, path, **parameters):
    """Follow `nextCursor` to the last page."""
    response = client.get(path, parameters)
    result_ids = get_result_ids(response)
    while cursor := response.json()["nextCursor"]:
        response = client.get(path, {**parameters, "cursor": cursor})
        result_ids += get_result_ids(response)
    return result_ids


def get_counts(client, post):
    return client.get(f"/posts/{post.id}").json()["counts"]


def list_comments(client, post):
    return client.get(f"/posts/{post.id}/comments").json()["results"]
