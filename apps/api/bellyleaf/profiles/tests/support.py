import pytest
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.relationships.tests.factories import BlockFactory


def block_subject(viewer, subject):
    BlockFactory(blocker=viewer, blocked=subject)


def block_viewer(viewer, subject):
    BlockFactory(blocker=subject, blocked=viewer)


def hide_subject(viewer, subject):
    User.objects.filter(id=subject.id).update(hidden_at=timezone.now())


def delete_subject(viewer, subject):
    User.objects.filter(id=subject.id).update(deleted_at=timezone.now())


parametrize_invisibility = pytest.mark.parametrize(
    "make_invisible", [block_subject, block_viewer, hide_subject, delete_subject]
)


def get_handles(response):
    return [row["handle"] for row in response.json()["results"]]
