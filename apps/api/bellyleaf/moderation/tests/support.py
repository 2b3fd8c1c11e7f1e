from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.moderation.services import create_report

QUEUE_PATH = "/moderation/content-reports"


def send_report(client, target, **fields):
    body = {"targetType": target._meta.model_name, "targetId": target.id, "reason": "spam"}
    return client.post("/content-reports", body | fields)


def create_open_report(target, reporter=None):
    return create_report(
        reporter or UserFactory(),
        target_type=target._meta.model_name,
        target_id=target.id,
        reason="spam",
    )


def close_report(client, report, action):
    return client.post(f"{QUEUE_PATH}/{report.id}/{action}")


def hide_target(client, target):
    return close_report(client, create_open_report(target), "hide")


def get_queue(client):
    return client.get(QUEUE_PATH).json()["results"]
