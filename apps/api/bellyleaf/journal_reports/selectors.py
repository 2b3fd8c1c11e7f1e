from collections import defaultdict
from functools import cache
from uuid import UUID

from django.db.models import QuerySet, TextField
from django.db.models.functions import Cast

from bellyleaf.accounts.models import User
from bellyleaf.gut_records.models import GutRecord
from bellyleaf.ingredients.catalog import load_catalog
from bellyleaf.ingredients.names import normalize_name
from bellyleaf.journal_reports.periods import Period
from bellyleaf.journal_reports.rows import GutRecordRow, MealRow, ReportIngredient
from bellyleaf.meals.models import Ingredient, MealLog


def get_meal_rows(user: User, period: Period) -> list[MealRow]:
    """Return the meals in `period`, oldest first."""
    return _load_meal_rows(
        user.meals.filter(local_date__range=(period.start_date, period.end_date))
    )


def get_meal_rows_by_id(user: User, meal_ids: set[UUID]) -> list[MealRow]:
    return _load_meal_rows(user.meals.filter(id__in=meal_ids)) if meal_ids else []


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


def _load_meal_rows(meals: QuerySet[MealLog]) -> list[MealRow]:
    ingredients = _load_ingredients(meals)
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
    return [MealRow(**row, ingredients=ingredients.get(row["id"], {})) for row in rows]


def _load_ingredients(meals: QuerySet[MealLog]) -> dict[UUID, dict[str, ReportIngredient]]:
    # Parsing a UUID costs more than the rest of a row, so meal ids are parsed after grouping.
    rows = Ingredient.objects.filter(meal__in=meals).values_list(
        Cast("meal_id", TextField()), "name", "ingredient_key"
    )
    catalog = _index_catalog()
    ingredients: dict[str, dict[str, ReportIngredient]] = defaultdict(dict)
    for meal_id, name, key in rows:
        # A name without letters or digits, such as an emoji, normalizes to an empty string.
        ingredient = catalog.get(key) or ReportIngredient(normalize_name(name) or name, name)
        ingredients[meal_id][ingredient.key] = ingredient
    return {UUID(meal_id): values for meal_id, values in ingredients.items()}


@cache
def _index_catalog() -> dict[str | None, ReportIngredient]:
    return {
        key: ReportIngredient(key, food.name, food.icon, food.plant)
        for key, food in load_catalog().items()
    }
