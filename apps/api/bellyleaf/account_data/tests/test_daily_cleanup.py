from datetime import timedelta

import pytest
from django.core.files.storage import FileSystemStorage
from django.utils import timezone

from bellyleaf.account_data.cleanup import UNUSED_PHOTO_LIFETIME, delete_delivered_messages
from bellyleaf.account_data.tasks import run_daily_cleanup
from bellyleaf.account_data.tests.support import read_stored_data
from bellyleaf.accounts.models import Session, SignInCode
from bellyleaf.accounts.sessions import SESSION_LIFETIME, start_session
from bellyleaf.accounts.sign_in_codes import send_sign_in_code
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.meals.models import MealLog
from bellyleaf.meals.tests.factories import MealLogFactory
from bellyleaf.photo_storage.models import Photo
from bellyleaf.photo_storage.selectors import read_photo
from bellyleaf.posts.tests.factories import PostFactory
from config import celery_app
from tests.support import create_photo


@pytest.fixture
def old_photo(photo, time_machine):
    time_machine.move_to(timezone.now() + UNUSED_PHOTO_LIFETIME)
    return photo


@pytest.mark.usefixtures("old_photo")
def test_old_unused_photo_is_deleted_with_its_files():
    run_daily_cleanup()

    assert not Photo.objects.exists()
    assert read_stored_data()["files"] == []


def test_recent_unused_photo_is_kept(photo, time_machine):
    time_machine.move_to(timezone.now() + UNUSED_PHOTO_LIFETIME - timedelta(minutes=1))

    run_daily_cleanup()

    assert read_photo(photo)


@pytest.mark.parametrize(
    ("factory", "field_name"),
    [(MealLogFactory, "photo"), (PostFactory, "photo"), (UserFactory, "avatar")],
)
def test_old_photo_in_use_is_kept(old_photo, factory, field_name):
    factory(**{field_name: old_photo})

    run_daily_cleanup()

    assert read_photo(old_photo)


def test_analysis_does_not_keep_its_photo(old_photo, user):
    user.analyses.create(photo=old_photo)

    run_daily_cleanup()

    assert user.analyses.get().photo is None


def test_photo_that_a_meal_starts_to_use_during_the_run_is_kept(user, time_machine, monkeypatch):
    photos = [create_photo(user), create_photo(user)]
    MealLogFactory(user=user)
    time_machine.move_to(timezone.now() + UNUSED_PHOTO_LIFETIME)

    def use_other_photo(storage, deleted_file_name):
        [other_photo] = [photo for photo in photos if str(photo.id) not in deleted_file_name]
        MealLog.objects.filter(photo=None).update(photo=other_photo)

    monkeypatch.setattr(FileSystemStorage, "delete", use_other_photo)

    run_daily_cleanup()

    assert Photo.objects.get() == user.meals.get().photo


@pytest.mark.django_db
def test_only_expired_codes_are_deleted(time_machine):
    send_sign_in_code("expired@example.com")
    time_machine.move_to(timezone.now() + timedelta(hours=2))
    send_sign_in_code("valid@example.com")

    run_daily_cleanup()

    assert SignInCode.objects.get().email == "valid@example.com"


def test_only_expired_sessions_are_deleted(user, other_user, time_machine):
    start_session(other_user)
    time_machine.move_to(timezone.now() + SESSION_LIFETIME)
    start_session(user)

    run_daily_cleanup()

    assert Session.objects.get().user == user


def test_only_delivered_broker_messages_are_deleted(broker_connection):
    channel = broker_connection.default_channel
    queue = broker_connection.SimpleQueue("tasks", no_ack=True)
    queue.put("delivered")
    queue.put("pending")
    queue.get_nowait()

    delete_delivered_messages(broker_connection)

    assert channel.session.query(channel.message_cls).count() == 1
    assert queue.get_nowait().payload == "pending"


def test_beat_schedule_names_registered_tasks():
    celery_app.autodiscover_tasks(force=True)

    task_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert task_names <= set(celery_app.tasks)
