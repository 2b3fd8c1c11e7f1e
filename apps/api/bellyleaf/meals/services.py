from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction

from bellyleaf.accounts.models import User
from bellyleaf.common.entries import delete_entry, get_or_build_entry
from bellyleaf.meals.ingredient_rows import IngredientRow, compute_ingredients_digest
from bellyleaf.meals.models import Analysis, Ingredient, MealLog, MealSource
from bellyleaf.meals.nutrition import NutritionTotals, calculate_catalog_nutrition
from bellyleaf.meals.selectors import find_analysis_of_rows, get_meal, get_photo_analysis
from bellyleaf.photo_storage.selectors import get_owned_photo


@dataclass(frozen=True)
class MealInput:
    dish_name: str
    meal_type: str
    eaten_at: datetime
    timezone_offset: int
    ingredients: Sequence[IngredientRow]
    photo_key: UUID | None = None
    analysis_id: UUID | None = None


@transaction.atomic
def save_meal(user: User, meal_id: UUID, meal_input: MealInput) -> MealLog:
    """Create or replace the meal. An AI meal keeps its analysis when `analysis_id` is None."""
    meal = get_or_build_entry(MealLog, user.id, meal_id)
    meal.set_time(meal_input.eaten_at, meal_input.timezone_offset)
    meal.dish_name = meal_input.dish_name
    meal.meal_type = meal_input.meal_type
    meal.photo = get_owned_photo(user, meal_input.photo_key) if meal_input.photo_key else None
    meal.ingredients_digest = compute_ingredients_digest(meal_input.ingredients)
    if meal_input.analysis_id and meal_input.analysis_id != meal.analysis_id:
        _attach_analysis(meal, get_photo_analysis(user, meal_input.analysis_id))
    meal.edited_after_ai = _differs_from_analysis(meal)
    _update_nutrition(meal, meal_input.ingredients)

    meal.save()
    _replace_ingredients(meal, meal_input.ingredients)
    return get_meal(user, meal_id)


def delete_meal(user: User, meal_id: UUID) -> None:
    delete_entry(MealLog, user.id, meal_id)


def _attach_analysis(meal: MealLog, analysis: Analysis) -> None:
    meal.analysis = analysis
    meal.source = MealSource.AI
    # A copy made by "Log again" starts with the ranges of its original, even outdated ones.
    original = analysis.meals.filter(ingredients_digest=meal.ingredients_digest).first()
    _copy_nutrition(original or analysis, meal)


def _differs_from_analysis(meal: MealLog) -> bool:
    return meal.analysis is not None and (
        meal.ingredients_digest != meal.analysis.ingredients_digest
        or meal.dish_name != meal.analysis.dish_name
    )


def _update_nutrition(meal: MealLog, rows: Sequence[IngredientRow]) -> None:
    """Set the ranges of `rows`, or keep the previous ranges as outdated if AI must recompute."""
    totals: Analysis | NutritionTotals | None
    if meal.analysis and rows:
        totals = find_analysis_of_rows(meal.analysis, meal.ingredients_digest)
    else:
        totals = calculate_catalog_nutrition(rows)
    meal.is_nutrition_outdated = totals is None
    if totals:
        _copy_nutrition(totals, meal)


def _copy_nutrition(source: Analysis | MealLog | NutritionTotals, meal: MealLog) -> None:
    meal.nutrition = source.nutrition
    meal.nutrition_coverage = source.nutrition_coverage


def _replace_ingredients(meal: MealLog, rows: Sequence[IngredientRow]) -> None:
    suggested_rows = meal.analysis.rows if meal.analysis else []
    confidence_by_name = {row.normalized_name: row.confidence for row in suggested_rows}
    meal.ingredients.all().delete()
    Ingredient.objects.bulk_create(
        Ingredient(
            meal=meal,
            position=position,
            name=row.name,
            amount=row.amount,
            unit=row.unit,
            ingredient_key=row.ingredient_key,
            ai_suggested=row.normalized_name in confidence_by_name,
            confidence=confidence_by_name.get(row.normalized_name),
        )
        for position, row in enumerate(rows)
    )
