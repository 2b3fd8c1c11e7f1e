import pytest

from bellyleaf.gut_records.tests.support import RECORD_PATH, list_record_ids, put_record
from bellyleaf.meals.tests.factories import MealLogFactory


def test_saved_record_returns_its_values(api_client):
    values = {"stoolForm": 4, "bloating": 1, "comfort": 5, "note": "After a walk"}

    put_record(api_client, **values)

    assert values.items() <= api_client.get(RECORD_PATH).json().items()


def test_repeated_put_creates_one_record(api_client):
    put_record(api_client, comfort=3)

    put_record(api_client, comfort=3)

    assert len(list_record_ids(api_client)) == 1


@pytest.mark.parametrize(
    "values", [{"stoolForm": 7}, {"bloating": 0}, {"comfort": 1}, {"note": "🙂" * 300}]
)
def test_one_value_is_sufficient(api_client, values):
    assert put_record(api_client, **values).status_code == 200


@pytest.mark.parametrize("values", [{}, {"comfort": None}, {"note": "  "}])
def test_record_without_a_value_is_rejected(api_client, values):
    assert put_record(api_client, **values).json()["code"] == "validation_error"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("stoolForm", 0),
        ("stoolForm", 8),
        ("bloating", -1),
        ("bloating", 4),
        ("comfort", 0),
        ("comfort", 6),
        ("note", "x" * 301),
    ],
)
def test_value_out_of_range_is_rejected(api_client, field_name, value):
    response = put_record(api_client, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_edit_clears_the_values_that_it_omits(api_client):
    put_record(api_client, comfort=3, stoolForm=4, note="Morning")

    record = put_record(api_client, comfort=3).json()

    assert (record["stoolForm"], record["note"]) == (None, None)


@pytest.mark.parametrize(
    ("recorded_at", "timezone_offset"),
    [
        pytest.param("2027-01-08T23:30:00Z", 60, id="00:30 in Berlin"),
        pytest.param("2027-01-10T07:30:00Z", -480, id="23:30 in Los Angeles"),
    ],
)
def test_record_belongs_to_its_local_date(api_client, recorded_at, timezone_offset):
    response = put_record(
        api_client, comfort=3, recordedAt=recorded_at, timezoneOffset=timezone_offset
    )

    assert response.json()["localDate"] == "2027-01-09"


def test_edit_from_another_time_zone_keeps_the_local_date(api_client):
    recorded_at = "2027-01-08T23:30:00Z"
    put_record(api_client, comfort=3, recordedAt=recorded_at, timezoneOffset=60)

    response = put_record(api_client, comfort=4, recordedAt=recorded_at, timezoneOffset=-480)

    assert response.json()["localDate"] == "2027-01-09"


def test_record_links_meals(api_client, user):
    meal_ids = [str(meal.id) for meal in MealLogFactory.create_batch(2, user=user)]

    response = put_record(api_client, comfort=3, mealIds=meal_ids)

    assert response.json()["mealIds"] == meal_ids


def test_link_to_a_deleted_meal_is_dropped(api_client, user):
    meal = MealLogFactory(user=user)
    api_client.delete(f"/meals/{meal.id}")

    response = put_record(api_client, comfort=3, mealIds=[meal.id])

    assert response.json()["mealIds"] == []


def test_deleting_a_linked_meal_keeps_the_record(api_client, user):
    meal = MealLogFactory(user=user)
    put_record(api_client, comfort=3, mealIds=[meal.id])

    api_client.delete(f"/meals/{meal.id}")

    assert api_client.get(RECORD_PATH).json()["mealIds"] == []
