from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from bellyleaf.meals.tests.factories import IngredientFactory, MealLogFactory


def get_dish_names(response):
    return [meal["dishName"] for meal in response.json()["results"]]


def create_past_meal(user, dish_name, age_days):
    eaten_at = timezone.now() - timedelta(days=age_days)
    return MealLogFactory(user=user, dish_name=dish_name, eaten_at=eaten_at)


def test_date_range_includes_both_ends(api_client, user):
    for day in (3, 4, 5, 6):
        eaten_at = datetime(2027, 1, day, 12, tzinfo=UTC)
        MealLogFactory(user=user, dish_name=f"Day {day}", eaten_at=eaten_at)

    response = api_client.get("/meals", {"startDate": "2027-01-04", "endDate": "2027-01-05"})

    assert sorted(get_dish_names(response)) == ["Day 4", "Day 5"]


def test_list_is_ordered_by_meal_time_not_creation_time(api_client, user):
    create_past_meal(user, "Later", age_days=1)
    create_past_meal(user, "Earlier", age_days=2)

    response = api_client.get("/meals")

    assert get_dish_names(response) == ["Later", "Earlier"]


def test_list_without_dates_includes_old_meals(api_client, user):
    create_past_meal(user, "Soup", age_days=900)

    response = api_client.get("/meals")

    assert get_dish_names(response) == ["Soup"]


@pytest.mark.parametrize("path", ["/meals", "/meals/frequent"])
def test_list_excludes_meals_of_other_users(api_client, other_user, path):
    MealLogFactory(user=other_user)

    response = api_client.get(path)

    assert get_dish_names(response) == []


@pytest.mark.parametrize("meal_count", [1, 8])
@pytest.mark.parametrize(("path", "expected_count"), [("/meals", 3), ("/meals/frequent", 4)])
def test_query_count_of_a_list_is_constant(
    api_client, user, photo, django_assert_num_queries, path, expected_count, meal_count
):
    for index in range(meal_count):
        meal = MealLogFactory(user=user, photo=photo, dish_name=f"Dish {index}")
        IngredientFactory.create_batch(2, meal=meal)

    with django_assert_num_queries(expected_count):
        api_client.get(path)


def test_frequent_meals_are_ordered_by_count_and_then_recency(api_client, user):
    for dish_name, age_days in [("Oats", 9), ("Oats", 8), ("Soup", 2), ("Salad", 1)]:
        create_past_meal(user, dish_name, age_days)

    response = api_client.get("/meals/frequent")

    assert get_dish_names(response) == ["Oats", "Salad", "Soup"]


def test_frequent_meals_offer_the_latest_meal_of_a_dish(api_client, user):
    create_past_meal(user, "overnight  oats", age_days=2)
    latest_meal = create_past_meal(user, "Overnight oats", age_days=1)

    meals = api_client.get("/meals/frequent").json()["results"]

    assert [meal["id"] for meal in meals] == [str(latest_meal.id)]


@pytest.mark.parametrize(("dish_name", "age_days"), [("Soup", 62), ("", 0)])
def test_frequent_meals_exclude_old_and_unnamed_meals(api_client, user, dish_name, age_days):
    create_past_meal(user, dish_name, age_days)

    response = api_client.get("/meals/frequent")

    assert get_dish_names(response) == []
