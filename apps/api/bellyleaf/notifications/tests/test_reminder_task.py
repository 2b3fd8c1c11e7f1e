from datetime import UTC, datetime, time, timedelta

import pytest

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.meals.tests.factories import MealLogFactory
from bellyleaf.notifications.models import NotificationPrefs
from bellyleaf.notifications.tasks import send_due_reminders
from bellyleaf.notifications.tests.support import get_inbox

NOW = datetime(2027, 1, 9, 19, 0, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


def enable_reminder(user, reminder_time=time(19, 0), timezone_offset=0):
    NotificationPrefs.objects.create(
        user=user, reminder=True, reminder_time=reminder_time, timezone_offset=timezone_offset
    )


def get_reminder_dates(user):
    return list(user.notifications.order_by("ref_id").values_list("ref_id", flat=True))


def test_reminder_reaches_the_inbox_at_its_time(api_client, user):
    enable_reminder(user)

    send_due_reminders()

    [reminder] = get_inbox(api_client)
    assert (reminder["type"], reminder["refId"]) == ("reminder", "2027-01-09")


def test_no_reminder_before_its_time(user):
    enable_reminder(user, reminder_time=time(19, 1))

    send_due_reminders()

    assert get_reminder_dates(user) == []


@pytest.mark.parametrize(
    ("timezone_offset", "expected_dates"),
    [(-720, []), (-480, ["2027-01-09"]), (345, []), (840, ["2027-01-10"])],
)
def test_time_and_date_are_local(user, timezone_offset, expected_dates):
    enable_reminder(user, reminder_time=time(8, 0), timezone_offset=timezone_offset)

    send_due_reminders()

    assert get_reminder_dates(user) == expected_dates


def test_no_reminder_after_a_meal_on_that_day(user):
    enable_reminder(user)
    MealLogFactory(user=user, eaten_at=NOW)

    send_due_reminders()

    assert get_reminder_dates(user) == []


def test_meals_of_other_days_and_users_do_not_count(user, other_user):
    enable_reminder(user)
    MealLogFactory(user=user, eaten_at=NOW - timedelta(days=1))
    MealLogFactory(user=other_user, eaten_at=NOW)

    send_due_reminders()

    assert get_reminder_dates(user) == ["2027-01-09"]


def test_repeated_runs_send_one_reminder_a_day(user, time_machine):
    enable_reminder(user)

    for delay in [timedelta(0), timedelta(minutes=1), timedelta(days=1)]:
        time_machine.move_to(NOW + delay)
        send_due_reminders()

    assert get_reminder_dates(user) == ["2027-01-09", "2027-01-10"]


def test_disabled_reminder_is_not_sent(user, other_user):
    enable_reminder(other_user)
    NotificationPrefs.objects.create(user=user, reminder=False)

    send_due_reminders()

    assert get_reminder_dates(user) == []


@pytest.mark.django_db
def test_deleted_user_gets_no_reminder():
    user = UserFactory(deleted_at=NOW)
    enable_reminder(user)

    send_due_reminders()

    assert get_reminder_dates(user) == []
