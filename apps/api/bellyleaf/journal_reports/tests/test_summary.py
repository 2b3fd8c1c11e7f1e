import pytest

from bellyleaf.journal_reports.tests.support import create_meal, get_summary

NOVEMBER = {"startDate": "2026-11-01", "endDate": "2026-11-30"}


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_range"),
    [
        ("2026-03-01", "2026-03-31", ("2026-02-01", "2026-02-28")),
        ("2024-02-01", "2024-02-29", ("2024-01-01", "2024-01-31")),
        ("2026-01-01", "2026-01-31", ("2025-12-01", "2025-12-31")),
    ],
)
def test_month_is_compared_with_the_month_before(api_client, start_date, end_date, expected_range):
    previous = get_summary(api_client, {"startDate": start_date, "endDate": end_date})["previous"]

    assert (previous["startDate"], previous["endDate"]) == expected_range


@pytest.mark.parametrize(
    ("date_range", "matching_date"),
    [
        ({"startDate": "2027-01-18", "endDate": "2027-01-24"}, "2027-01-13"),
        ({"startDate": "2027-01-01", "endDate": "2027-01-31"}, "2026-12-20"),
    ],
)
def test_current_period_is_compared_with_the_same_elapsed_time(
    api_client, user, date_range, matching_date
):
    create_meal(user, f"{matching_date}T11:00Z")
    create_meal(user, f"{matching_date}T13:00Z")

    summary = get_summary(api_client, date_range)

    assert (summary["isInProgress"], summary["previous"]["mealCount"]) == (True, 1)


def test_period_ends_at_the_callers_midnight(api_client):
    date_range = {"startDate": "2027-01-14", "endDate": "2027-01-20"}

    response = api_client.get("/reports/summary", date_range, headers={"X-Timezone-Offset": "780"})

    assert response.json()["isInProgress"] is False


def test_month_across_a_clock_change_has_all_its_days(api_client, user):
    create_meal(user, "2026-11-01T00:10-04:00")
    create_meal(user, "2026-11-30T23:50-05:00")

    days = get_summary(api_client, NOVEMBER)["dailySummaries"]

    assert [day["mealCount"] for day in days] == [1, *[0] * 28, 1]


def test_weekly_plant_count_of_a_month_averages_its_logged_windows(api_client, user):
    create_meal(user, "2026-11-02T12:00Z", ["Apple", "Kiwi"])
    create_meal(user, "2026-11-03T12:00Z", ["Carrot"])
    create_meal(user, "2026-11-25T12:00Z", ["Apple", "Onion"])

    summary = get_summary(api_client, NOVEMBER)

    # November 2 to 8 has 3 plants, 3 to 9 has 1, and 19 to 25 has 2.
    assert summary["weeklyPlantCount"] == 2


def test_empty_period_has_no_average(api_client):
    summary = get_summary(api_client)

    assert (summary["mealCount"], summary["averageFiber"]) == (0, None)


def test_names_without_letters_stay_distinct(api_client, user):
    create_meal(user, "2027-01-05T12:00Z", ["🍜", "🥟"])

    assert get_summary(api_client)["distinctIngredientCount"] == 2
