import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from bellyleaf.journal_reports.tests.support import WEEK, create_meal, create_record, get_details
from tests.support import get_error


def list_low_comfort_meal_ids(client):
    return [meal["id"] for day in get_details(client)["lowComfortDays"] for meal in day["meals"]]


def create_low_comfort_day(user, day):
    meal = create_meal(user, f"2027-01-{day:02}T12:00Z", ["Apple", "Onion"], (2, 4))
    create_record(user, f"2027-01-{day:02}T20:00Z", comfort=1).meals.add(meal)


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        client.get(path, WEEK)
    return len(queries)


def test_free_plan_gets_the_summary(create_client, other_user):
    assert create_client(other_user).get("/reports/summary", WEEK).status_code == 200


def test_details_are_forbidden_on_the_free_plan(create_client, other_user):
    response = create_client(other_user).get("/reports/details", WEEK)

    assert get_error(response) == (403, "premium_required")


def test_details_are_rejected_after_premium_expires(api_client, user):
    user.premium_until = timezone.now()
    user.save()

    assert api_client.get("/reports/details", WEEK).status_code == 403


@pytest.mark.parametrize("path", ["/reports/summary", "/reports/details"])
def test_range_longer_than_a_year_is_rejected(api_client, path):
    response = api_client.get(path, {"startDate": "2025-01-01", "endDate": "2027-01-01"})

    assert response.status_code == 400


@pytest.mark.parametrize("path", ["/reports/summary", "/reports/details"])
def test_query_count_does_not_grow_with_the_diary(api_client, user, path):
    create_low_comfort_day(user, 4)
    expected_count = count_queries(api_client, path)

    for day in range(5, 11):
        create_low_comfort_day(user, day)

    assert count_queries(api_client, path) == expected_count


def test_lookback_covers_exactly_24_hours_before_the_record(api_client, user):
    create_record(user, "2027-01-04T10:00Z", comfort=2)
    create_meal(user, "2027-01-03T09:59Z")
    first_meal = create_meal(user, "2027-01-02T23:00-11:00")
    last_meal = create_meal(user, "2027-01-04T10:00Z")
    create_meal(user, "2027-01-04T10:01Z")

    assert list_low_comfort_meal_ids(api_client) == [str(first_meal.id), str(last_meal.id)]


def test_linked_meal_of_any_age_is_listed(api_client, user):
    meal = create_meal(user, "2025-06-01T12:00Z")
    create_record(user, "2027-01-04T10:00Z", comfort=2).meals.add(meal)

    assert list_low_comfort_meal_ids(api_client) == [str(meal.id)]


def test_meal_before_two_low_records_of_a_day_is_listed_once(api_client, user):
    meal = create_meal(user, "2027-01-04T08:00Z")
    create_record(user, "2027-01-04T10:00Z", comfort=2).meals.add(meal)
    create_record(user, "2027-01-04T15:00Z", comfort=1)

    assert list_low_comfort_meal_ids(api_client) == [str(meal.id)]
