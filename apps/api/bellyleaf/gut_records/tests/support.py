RECORD_PATH = "/gut-records/7d3c1b9e-52a4-4c0f-9a65-0f6f1c2d8e11"


def put_record(client, **fields):
    body = {"recordedAt": "2027-01-09T09:15:00Z", "timezoneOffset": 0, "mealIds": [], **fields}
    return client.put(RECORD_PATH, body)


def list_record_ids(client, **query):
    return [record["id"] for record in client.get("/gut-records", query).json()["results"]]
