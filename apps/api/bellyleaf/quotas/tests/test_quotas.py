from contextlib import suppress
from datetime import UTC, datetime

import pytest
from django.db import transaction
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.quotas.errors import QuotaExceededError
from bellyleaf.quotas.models import LimitType
from bellyleaf.quotas.selectors import get_usage
from bellyleaf.quotas.services import (
    RESERVATION_LIFETIME,
    commit_reservation,
    increment_usage,
    reserve_usage,
)
from tests.support import run_in_parallel


def increment_analyses(user, analysis_count, timezone_offset=0):
    for _ in range(analysis_count):
        increment_usage(user, LimitType.ANALYSES, timezone_offset)


def get_analysis_count(user, timezone_offset=0):
    return get_usage(user, timezone_offset)[LimitType.ANALYSES].used_count


def test_plans_list_the_daily_limits(api_client):
    assert api_client.get("/plans").json() == {
        "free": {"analyses": 5, "explanations": 3, "aiPosts": 5},
        "premium": {"analyses": 100, "explanations": 100, "aiPosts": 20},
    }


def test_usage_reports_counts_against_the_limits_of_the_plan(create_client):
    user = UserFactory(is_premium=True)

    increment_usage(user, LimitType.AI_POSTS, 0)

    assert create_client(user).get("/me/usage").json() == {
        "analyses": {"usedCount": 0, "dailyLimit": 100},
        "explanations": {"usedCount": 0, "dailyLimit": 100},
        "aiPosts": {"usedCount": 1, "dailyLimit": 20},
    }


def test_use_beyond_the_limit_is_rejected(user):
    increment_analyses(user, 5)

    with pytest.raises(QuotaExceededError, match="5 analyses"):
        increment_analyses(user, 1)


def test_quota_resets_at_local_midnight(user, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 22, 59, tzinfo=UTC))
    increment_analyses(user, 5, timezone_offset=60)

    time_machine.move_to(datetime(2027, 3, 1, 23, 1, tzinfo=UTC))

    assert get_analysis_count(user, timezone_offset=60) == 0


def test_quota_does_not_reset_at_utc_midnight(user, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 23, 59, tzinfo=UTC))
    increment_analyses(user, 5, timezone_offset=-480)

    time_machine.move_to(datetime(2027, 3, 2, 0, 1, tzinfo=UTC))

    assert get_analysis_count(user, timezone_offset=-480) == 5


@pytest.mark.parametrize("header_value", ["-721", "841", "Europe/Berlin"])
def test_invalid_timezone_offset_is_named(api_client, header_value):
    response = api_client.get("/me/usage", headers={"X-Timezone-Offset": header_value})

    assert list(response.json()["fieldErrors"]) == ["X-Timezone-Offset"]


def test_reservation_holds_the_last_use(user):
    increment_analyses(user, 4)

    with reserve_usage(user, LimitType.ANALYSES, 0), pytest.raises(QuotaExceededError):
        increment_analyses(user, 1)


def test_committed_reservation_counts_once(user):
    with reserve_usage(user, LimitType.ANALYSES, 0) as reservation:
        commit_reservation(reservation)

    assert get_analysis_count(user) == 1


def test_reservation_is_released_after_an_error(user):
    with suppress(TimeoutError), reserve_usage(user, LimitType.ANALYSES, 0):
        raise TimeoutError

    increment_analyses(user, 5)

    assert get_analysis_count(user) == 5


def test_reservation_that_is_never_released_expires(user, time_machine):
    with reserve_usage(user, LimitType.ANALYSES, 0):
        time_machine.move_to(timezone.now() + RESERVATION_LIFETIME)

        increment_analyses(user, 5)

    assert get_analysis_count(user) == 5


def test_increment_rolls_back_with_the_enclosing_transaction(user):
    with suppress(RuntimeError), transaction.atomic():
        increment_analyses(user, 1)
        raise RuntimeError

    assert get_analysis_count(user) == 0


@pytest.mark.django_db(transaction=True)
def test_parallel_increments_stop_at_the_limit(user):
    def increment_unless_exceeded(_):
        with suppress(QuotaExceededError):
            increment_analyses(user, 1)

    run_in_parallel(increment_unless_exceeded, 20)

    assert get_analysis_count(user) == 5
