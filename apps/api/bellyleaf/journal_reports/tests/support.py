from datetime import datetime, timedelta

from bellyleaf.gut_records.tests.factories import GutRecordFactory
from bellyleaf.meals.tests.factories import IngredientFactory, MealLogFactory

WEEK = {"startDate": "2027-01-04", "endDate": "2027-01-10"}


def create_meal(user, time, ingredient_names=(), fiber=None, **fields):
    """`time` is in ISO 8601 with an offset, and `fiber` is a (min, max) pair."""
    eaten_at = datetime.fromisoformat(time)
    meal = MealLogFactory(
        user=user,
        eaten_at=eaten_at,
        timezone_offset=eaten_at.utcoffset() // timedelta(minutes=1),
        nutrition=fiber and {"fiber": {"min": fiber[0], "max": fiber[1]}},
        **fields,
    )
    for name in ingredient_names:
        IngredientFactory(meal=meal, name=name)
    return meal


def create_record(user, time, **scores):
    return GutRecordFactory(user=user, recorded_at=datetime.fromisoformat(time), **scores)


def get_summary(client, date_range=WEEK):
    return client.get("/reports/summary", date_range).json()


def get_details(client, date_range=WEEK):
    return client.get("/reports/details", date_range).json()
