from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from django.db.models import Q

from bellyleaf.accounts.models import User
from bellyleaf.gut_records.models import GutRecord
from bellyleaf.ingredients.catalog import get_food
from bellyleaf.ingredients.names import normalize_name
from bellyleaf.journal_reports.periods import Period
from bellyleaf.journal_reports.rows import GutRecordRow, MealRow, ReportIngredient
from bellyleaf.meals.models import Ingredient, MealLog


def get_meal_rows(user: User, period: Period, extra_ids: Collection[UUID] = ()) -> list[MealRow]:
    """Return the meals that are in `period` or in `extra_ids`, oldest first."""
    in_period = Q(user=user, local_date__range=(period.start_date, period.end_date))
    meals = MealLog.objects.filter(in_period | Q(user=user, id__in=extra_ids))

    ingredients_by_meal: dict[UUID, dict[str, ReportIngredient]] = defaultdict(dict)
    ingredient_rows = Ingredient.objects.filter(meal__in=meals)
    for meal_id, name, key in ingredient_rows.values_list("meal_id", "name", "ingredient_key"):
        ingredient = _identify_ingredient(name, key)
        ingredients_by_meal[meal_id][ingredient.key] = ingredient

    rows = meals.order_by("eaten_at", "id").values(
        "id",
        "eaten_at",
        "timezone_offset",
        "local_date",
        "meal_type",
        "dish_name",
        "photo_id",
        "nutrition",
    )
    return [MealRow(**row, ingredients=ingredients_by_meal[row["id"]]) for row in rows]


def get_gut_record_rows(user: User, period: Period) -> list[GutRecordRow]:
    """Return the records in `period`, oldest first."""
    rows = (
        GutRecord.objects.filter(user=user, local_date__range=(period.start_date, period.end_date))
        .order_by("local_date", "recorded_at")
        .values("id", "recorded_at", "local_date", "comfort", "bloating", "stool_form")
    )
    return [GutRecordRow(**row) for row in rows]


def get_linked_meal_ids(records: list[GutRecordRow]) -> dict[UUID, set[UUID]]:
    """Return the ids of the linked meals by record id."""
    meal_ids: dict[UUID, set[UUID]] = {record.id: set() for record in records}
    linked_records = GutRecord.objects.filter(id__in=list(meal_ids), meals__isnull=False)
    for record_id, meal_id in linked_records.values_list("id", "meals"):
        meal_ids[record_id].add(meal_id)
    return meal_ids


def _identify_ingredient(name: str, ingredient_key: str | None) -> ReportIngredient:
    if ingredient_key and (food := get_food(ingredient_key)):
        return ReportIngredient(food.key, food.name, food.icon, food.plant)
    # A name without letters or digits, such as an emoji, normalizes to an empty string.
    return ReportIngredient(normalize_name(name) or name, name)
