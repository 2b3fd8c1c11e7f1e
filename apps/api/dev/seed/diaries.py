"""Three months of meals and gut records, with one ingredient for the Patterns report to find."""

from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4

from bellyleaf.accounts.models import User
from bellyleaf.gut_records.services import GutRecordInput, save_gut_record
from bellyleaf.meals.models import MealLog, MealType
from dev.samples.manual_meals import MANUAL_MEALS
from dev.samples.meals import SAMPLE_MEALS
from dev.seed.meals import get_offset_minutes, save_sample_meal

DAY_COUNT = 92
SKIPPED_DAY_PROBABILITY = 0.05
GUT_RECORD_PROBABILITY = 0.85
GUT_RECORD_HOUR = 21
LOW_COMFORT_INGREDIENT = "Onion"
HOUR_AND_PROBABILITY = {
    MealType.BREAKFAST: (7, 0.85),
    MealType.LUNCH: (12, 0.9),
    MealType.SNACK: (15, 0.35),
    MealType.DINNER: (19, 0.9),
}
NOTES = ["Long walk after dinner.", "Busy day, ate in a hurry.", "Slept badly.", *[None] * 12]


def seed_diary(user: User, now: datetime) -> None:
    random = Random(user.handle)
    for days_ago in range(DAY_COUNT):
        day = now.date() - timedelta(days=days_ago)
        if random.random() < SKIPPED_DAY_PROBABILITY:
            continue
        meals = _seed_meals(user, day, now, random)
        recorded_at = _choose_time(day, GUT_RECORD_HOUR, random)
        if recorded_at < now and random.random() < GUT_RECORD_PROBABILITY:
            save_gut_record(user, uuid4(), _build_gut_record(meals, recorded_at, random))


def _seed_meals(user: User, day: date, now: datetime, random: Random) -> list[MealLog]:
    meals = []
    for meal_type, (hour, probability) in HOUR_AND_PROBABILITY.items():
        eaten_at = _choose_time(day, hour, random)
        if eaten_at < now and random.random() < probability:
            slug = random.choice(_get_slugs(meal_type))
            meals.append(save_sample_meal(user, slug, meal_type, eaten_at))
    return meals


def _build_gut_record(
    meals: list[MealLog], recorded_at: datetime, random: Random
) -> GutRecordInput:
    names = {row.name for meal in meals for row in meal.ingredients.all()}
    comfort = _choose_score(2.6 if LOW_COMFORT_INGREDIENT in names else 4.0, 1, 5, random)
    return GutRecordInput(
        recorded_at=recorded_at,
        timezone_offset=get_offset_minutes(recorded_at),
        meal_ids=[meal.id for meal in meals[-1:]] if comfort <= 2 else [],
        comfort=comfort,
        bloating=_choose_score(3.4 - 0.7 * comfort, 0, 3, random),
        stool_form=_choose_score(4, 1, 7, random),
        note=random.choice(NOTES),
    )


def _get_slugs(meal_type: MealType) -> list[str]:
    meals = SAMPLE_MEALS | MANUAL_MEALS
    return [slug for slug, meal in meals.items() if meal_type in meal.meal_types]


def _choose_time(day: date, hour: int, random: Random) -> datetime:
    return datetime.combine(day, time(hour, random.randrange(0, 60, 5))).astimezone()


def _choose_score(mean: float, minimum: int, maximum: int, random: Random) -> int:
    return min(max(round(random.gauss(mean, 0.7)), minimum), maximum)
