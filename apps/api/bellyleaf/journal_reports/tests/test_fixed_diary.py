"""Every expected value is a literal, worked out from the diary below without the report code."""

import pytest

from bellyleaf.journal_reports.tests.support import (
    create_meal,
    create_record,
    get_details,
    get_summary,
)

# The report covers January 4 to 10. "Zorbleberry" is not in the catalog.
MEALS = [
    ("2026-12-29T12:00Z", "lunch", "Rice bowl", ["Brown rice", "Broccoli", "Beef"], (4, 6)),
    ("2027-01-03T20:00Z", "dinner", "Soup", ["Onion", "Broccoli"], (2, 4)),
    ("2027-01-04T08:00Z", "breakfast", "Porridge", ["Rolled oats", "Apple", "Milk"], (6, 10)),
    ("2027-01-04T13:00Z", "lunch", "Salad", ["apples", "Carrot", "zorbleberries"], (4, 7)),
    ("2027-01-06T19:00Z", "dinner", "Stew", ["Beef", "Carrot", "carrots", "Onion"], (5, 9)),
    ("2027-01-06T21:00Z", "snack", "Dessert", ["Applesauce", "Zorbleberry"], None),
    ("2027-01-09T12:00Z", "lunch", "Takeout", [], None),
    ("2027-01-11T08:00Z", "breakfast", "Toast", ["Rye bread"], (2, 3)),
]


@pytest.fixture(autouse=True)
def diary(user, other_user):
    meals = [
        create_meal(user, time, names, fiber, meal_type=meal_type, dish_name=dish_name)
        for time, meal_type, dish_name, names, fiber in MEALS
    ]
    create_record(user, "2027-01-03T21:00Z", comfort=1)
    create_record(user, "2027-01-04T09:00Z", comfort=2, bloating=2, stool_form=6)
    create_record(user, "2027-01-04T21:00Z", comfort=5, bloating=1)
    create_record(user, "2027-01-07T20:00Z", comfort=1).meals.add(meals[0])
    create_record(user, "2027-01-09T13:00Z", comfort=3, bloating=0)
    create_record(user, "2027-01-10T08:00Z", comfort=None, stool_form=3)
    create_meal(other_user, "2027-01-04T08:30Z", ["Kiwi"], (3, 4))
    create_record(other_user, "2027-01-05T09:00Z", comfort=1)


def test_counts_include_only_the_period(api_client):
    summary = get_summary(api_client)

    assert (summary["mealCount"], summary["loggedDayCount"]) == (5, 3)


def test_spellings_of_an_ingredient_count_once(api_client):
    # Oats, apple, milk, carrot, zorbleberry, beef, onion and applesauce.
    assert get_summary(api_client)["distinctIngredientCount"] == 8


def test_ingredients_from_one_plant_count_once(api_client):
    summary = get_summary(api_client)

    assert {plant["name"] for plant in summary["plants"]} == {"apple", "carrot", "oat", "onion"}
    assert (summary["plantCount"], summary["weeklyPlantCount"]) == (4, 4)


def test_day_without_an_estimate_has_no_fiber_range(api_client):
    assert get_summary(api_client)["dailySummaries"] == [
        {"date": "2027-01-04", "mealCount": 2, "fiber": {"min": 10, "max": 17}},
        {"date": "2027-01-05", "mealCount": 0, "fiber": None},
        {"date": "2027-01-06", "mealCount": 2, "fiber": {"min": 5, "max": 9}},
        {"date": "2027-01-07", "mealCount": 0, "fiber": None},
        {"date": "2027-01-08", "mealCount": 0, "fiber": None},
        {"date": "2027-01-09", "mealCount": 1, "fiber": None},
        {"date": "2027-01-10", "mealCount": 0, "fiber": None},
    ]


def test_average_fiber_uses_only_days_with_an_estimate(api_client):
    summary = get_summary(api_client)

    assert summary["averageFiber"] == {"min": 7.5, "max": 13}
    assert (summary["fiberDayCount"], summary["unestimatedMealCount"]) == (2, 2)


def test_previous_totals_cover_the_week_before(api_client):
    assert get_summary(api_client)["previous"] == {
        "startDate": "2026-12-28",
        "endDate": "2027-01-03",
        "mealCount": 2,
        "loggedDayCount": 2,
        "distinctIngredientCount": 4,
        "plantCount": 3,
        "weeklyPlantCount": 3,
        "averageFiber": {"min": 3, "max": 5},
        "fiberDayCount": 2,
        "unestimatedMealCount": 0,
    }


def test_meals_are_counted_by_type(api_client):
    assert get_details(api_client)["mealTypes"] == [
        {"mealType": "breakfast", "mealCount": 1},
        {"mealType": "lunch", "mealCount": 2},
        {"mealType": "dinner", "mealCount": 1},
        {"mealType": "snack", "mealCount": 1},
    ]


def test_top_ingredients_count_meals(api_client):
    rows = get_details(api_client)["topIngredients"]

    assert [(row["ingredient"]["name"], row["mealCount"]) for row in rows] == [
        ("Apple", 2),
        ("Carrot", 2),
        ("Zorbleberry", 2),
        ("Applesauce", 1),
        ("Beef", 1),
        ("Milk", 1),
    ]


def test_gut_scores_average_each_day_and_then_the_days(api_client):
    assert get_details(api_client)["gutScores"] == {
        "comfort": {
            "average": 2.5,
            "days": [
                {"date": "2027-01-04", "average": 3.5, "min": 2, "max": 5},
                {"date": "2027-01-07", "average": 1, "min": 1, "max": 1},
                {"date": "2027-01-09", "average": 3, "min": 3, "max": 3},
            ],
        },
        "bloating": {
            "average": 0.75,
            "days": [
                {"date": "2027-01-04", "average": 1.5, "min": 1, "max": 2},
                {"date": "2027-01-09", "average": 0, "min": 0, "max": 0},
            ],
        },
        "stoolForm": {
            "average": 4.5,
            "days": [
                {"date": "2027-01-04", "average": 6, "min": 6, "max": 6},
                {"date": "2027-01-10", "average": 3, "min": 3, "max": 3},
            ],
        },
    }


def test_low_comfort_days_list_linked_and_preceding_meals(api_client):
    days = get_details(api_client)["lowComfortDays"]

    assert [
        (day["date"], day["comfort"], [meal["dishName"] for meal in day["meals"]]) for day in days
    ] == [
        ("2027-01-07", 1, ["Rice bowl", "Dessert"]),
        ("2027-01-04", 2, ["Soup", "Porridge"]),
    ]


def test_pattern_report_counts_the_available_days(api_client):
    # January 3, 4, 7 and 9 have a comfort score, and no ingredient precedes that of January 9.
    assert get_details(api_client)["patternReport"] == {
        "endDate": "2027-01-10",
        "dayCount": 90,
        "ratedDayCount": 4,
        "observedDayCount": 3,
        "minGroupDayCount": 5,
        "testedIngredientCount": 0,
        "patterns": [],
    }
