import json
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier

import httpx
from django.db import connection
from PIL import Image

from bellyleaf.photo_storage.services import store_photo


def create_jpeg(size=(64, 48), color="green", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, "JPEG", **save_options)
    return output.getvalue()


def create_photo(owner):
    return store_photo(owner.id, BytesIO(create_jpeg()))


def get_photo_status(client, photo):
    return client.get(f"/media/{photo.id}").status_code


def get_error(response):
    return response.status_code, response.json().get("code")


def get_used_count(client, limit_type):
    return client.get("/me/usage").json()[limit_type]["usedCount"]


def create_completion_response(reply, finish_reason="stop"):
    """Return a chat completion whose content is `reply`, encoded as JSON unless it is a string."""
    content = reply if isinstance(reply, str) else json.dumps(reply)
    choice = {"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}
    return httpx.Response(200, json={"choices": [choice]})


def run_in_parallel(function, call_count):
    """Call `function(index)` from `call_count` threads at once and return the results.

    The test needs `pytest.mark.django_db(transaction=True)`.
    """
    barrier = Barrier(call_count)

    def call_function(index):
        barrier.wait()
        try:
            return function(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_function, range(call_count)))


def get_table_scans(query_plan):
    """Ignore `user_inactive_index`, which holds only the hidden and deleted users."""
    steps = query_plan.splitlines()
    return [step for step in steps if "SCAN" in step and "user_inactive_index" not in step]
