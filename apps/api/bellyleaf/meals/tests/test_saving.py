from uuid import uuid4

import pytest

from bellyleaf.meals.models import MealLog
from bellyleaf.meals.tests.factories import MealLogFactory
from bellyleaf.meals.tests.support import build_row, put_meal
from tests.support import get_error


def test_repeated_save_returns_the_same_meal(api_client):
    meal = put_meal(api_client).json()

    repeated_meal = put_meal(api_client, meal["id"]).json()

    assert (repeated_meal, MealLog.objects.count()) == (meal, 1)


def test_edit_replaces_the_rows_in_order(api_client):
    meal_id = put_meal(api_client).json()["id"]

    put_meal(api_client, meal_id, ingredients=[build_row("Rice"), build_row("Apple")])

    rows = api_client.get(f"/meals/{meal_id}").json()["ingredients"]
    assert [row["name"] for row in rows] == ["Rice", "Apple"]


def test_photo_alone_is_sufficient_to_save(api_client, photo):
    response = put_meal(api_client, dishName="", ingredients=[], photoKey=photo.id)

    assert (response.status_code, response.json()["photoKey"]) == (200, str(photo.id))


def test_amount_is_optional(api_client):
    meal = put_meal(api_client, ingredients=[{"name": "Apple", "unit": "g"}]).json()

    assert meal["ingredients"][0]["amount"] is None


def test_meal_lists_each_plant_once(api_client):
    rows = [build_row(name) for name in ("Tomatoes", "Tomato sauce", "Apple", "Butter")]

    meal = put_meal(api_client, ingredients=rows).json()

    assert meal["plants"] == ["apple", "tomato"]


def test_derived_fields_are_not_taken_from_the_request(api_client):
    meal = put_meal(api_client, source="ai", aiStatus="done", editedAfterAi=True).json()

    assert (meal["source"], meal["aiStatus"], meal["editedAfterAi"]) == ("manual", "none", False)


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"dishName": "", "ingredients": []}, "dishName"),
        ({"dishName": "a" * 101}, "dishName"),
        ({"mealType": "brunch"}, "mealType"),
        ({"timezoneOffset": 841}, "timezoneOffset"),
        ({"ingredients": [build_row()] * 51}, "ingredients.nonFieldErrors"),
        ({"ingredients": [build_row("a" * 101)]}, "ingredients.0.name"),
        ({"ingredients": [build_row(" ")]}, "ingredients.0.name"),
        ({"ingredients": [build_row(amount=0)]}, "ingredients.0.amount"),
        ({"ingredients": [build_row(amount=10_001)]}, "ingredients.0.amount"),
        ({"ingredients": [build_row(amount="NaN")]}, "ingredients.0.amount"),
        ({"ingredients": [build_row(unit="cup")]}, "ingredients.0.unit"),
    ],
)
def test_invalid_value_is_reported_under_its_field(api_client, overrides, expected_field):
    response = put_meal(api_client, **overrides)

    assert list(response.json()["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize(
    ("eaten_at", "timezone_offset"),
    [("2027-01-04T23:30:00Z", 60), ("2027-01-06T07:30:00Z", -480)],
    ids=["00:30 in Berlin", "23:30 in Los Angeles"],
)
def test_local_date_follows_the_offset_of_the_meal(api_client, eaten_at, timezone_offset):
    meal = put_meal(api_client, eatenAt=eaten_at, timezoneOffset=timezone_offset).json()

    assert meal["localDate"] == "2027-01-05"


def test_edit_from_another_time_zone_keeps_the_local_date(api_client):
    eaten_at = "2027-01-04T23:30:00Z"
    meal_id = put_meal(api_client, eatenAt=eaten_at, timezoneOffset=60).json()["id"]

    meal = put_meal(api_client, meal_id, eatenAt=eaten_at, timezoneOffset=-480).json()

    assert meal["localDate"] == "2027-01-05"


def test_deleted_meal_is_not_found(api_client, user):
    meal = MealLogFactory(user=user)

    response = api_client.delete(f"/meals/{meal.id}")

    assert (response.status_code, api_client.get(f"/meals/{meal.id}").status_code) == (204, 404)


def test_late_save_does_not_restore_a_deleted_meal(api_client, user):
    meal = MealLogFactory(user=user)
    api_client.delete(f"/meals/{meal.id}")

    response = put_meal(api_client, meal.id)

    assert get_error(response) == (410, "entry_deleted")


def test_deletion_that_arrives_before_the_first_save_still_applies(api_client):
    meal_id = uuid4()
    deletion_response = api_client.delete(f"/meals/{meal_id}")

    save_response = put_meal(api_client, meal_id)

    assert (deletion_response.status_code, save_response.status_code) == (404, 410)


def test_meal_of_another_user_cannot_be_replaced(api_client, other_user):
    meal = MealLogFactory(user=other_user)

    response = put_meal(api_client, meal.id)

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_meal_of_another_user_is_not_found(api_client, other_user, method):
    meal = MealLogFactory(user=other_user)

    response = api_client.generic(method, f"/meals/{meal.id}")

    assert (response.status_code, MealLog.objects.count()) == (404, 1)


def test_deletion_by_another_user_does_not_block_the_owner(api_client, create_client, other_user):
    meal_id = uuid4()
    create_client(other_user).delete(f"/meals/{meal_id}")

    response = put_meal(api_client, meal_id)

    assert response.status_code == 200


def test_photo_of_another_user_cannot_be_attached(create_client, other_user, photo):
    response = put_meal(create_client(other_user), photoKey=photo.id)

    assert get_error(response) == (404, "photo_not_found")


@pytest.mark.parametrize("row_count", [1, 50])
def test_query_count_of_a_save_is_constant(api_client, django_assert_num_queries, row_count):
    with django_assert_num_queries(10):
        put_meal(api_client, ingredients=[build_row("Apple")] * row_count)
