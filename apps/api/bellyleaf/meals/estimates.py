"""Asks the model for an estimate and converts its reply to ingredient rows and ranges."""

import json
from collections.abc import Sequence
from dataclasses import dataclass

from bellyleaf.common.text import normalize_text
from bellyleaf.inference.client import request_completion
from bellyleaf.meals import prompts
from bellyleaf.meals.errors import NoFoodError
from bellyleaf.meals.ingredient_rows import IngredientRow
from bellyleaf.meals.model_replies import EstimatedIngredient, MealEstimate
from bellyleaf.meals.nutrition import NutritionTotals, sum_portions
from bellyleaf.meals.portions import (
    Portion,
    build_catalog_portion,
    build_corrected_portion,
    build_estimated_portion,
)


@dataclass(frozen=True)
class AnalysisResult:
    dish_name: str
    rows: Sequence[IngredientRow]
    totals: NutritionTotals


def estimate_photo(jpeg: bytes) -> AnalysisResult:
    reply = _request_estimate(prompts.PHOTO_SYSTEM_PROMPT, prompts.PHOTO_USER_TEXT, jpeg)
    return build_photo_result(reply)


def build_photo_result(reply: MealEstimate) -> AnalysisResult:
    rows = [
        IngredientRow(estimate.name, round(estimate.amount, 2), estimate.unit, estimate.confidence)
        for estimate in reply.ingredients
    ]
    portions = [
        build_estimated_portion(row, estimate)
        for row, estimate in zip(rows, reply.ingredients, strict=True)
    ]
    return AnalysisResult(reply.dish_name, rows, sum_portions(portions))


def estimate_edited_rows(
    dish_name: str, rows: Sequence[IngredientRow], photo_rows: Sequence[IngredientRow]
) -> AnalysisResult:
    """Estimate the ranges of `rows`, the user's edit of `photo_rows`. `rows` stay unchanged."""
    ingredients = [{"name": row.name, "amount": row.amount, "unit": row.unit} for row in rows]
    user_text = json.dumps({"dishName": dish_name, "ingredients": ingredients}, ensure_ascii=False)
    reply = _request_estimate(prompts.INGREDIENTS_SYSTEM_PROMPT, user_text)
    portions = [
        _build_edited_portion(row, estimate, _has_photo_amount(row, rows, photo_rows))
        for row, estimate in zip(rows, _match_estimates(rows, reply.ingredients), strict=True)
    ]
    return AnalysisResult(dish_name, rows, sum_portions(portions))


def _request_estimate(
    system_prompt: str, user_text: str, jpeg: bytes | None = None
) -> MealEstimate:
    reply = request_completion(
        system_prompt=system_prompt, user_text=user_text, reply_model=MealEstimate, jpeg=jpeg
    )
    if not reply.ingredients:
        raise NoFoodError
    return reply


def _match_estimates(
    rows: Sequence[IngredientRow], estimates: Sequence[EstimatedIngredient]
) -> list[EstimatedIngredient | None]:
    """Pair by name, because a model may reorder, add or omit rows despite the prompt."""
    unused_estimates = list(estimates)
    matches: list[EstimatedIngredient | None] = []
    for row in rows:
        names = [normalize_text(estimate.name) for estimate in unused_estimates]
        is_named = row.normalized_name in names
        matches.append(unused_estimates.pop(names.index(row.normalized_name)) if is_named else None)

    # Equal counts mean that the model reworded or translated the remaining names.
    if len(estimates) == len(rows):
        return [match or unused_estimates.pop(0) for match in matches]
    return matches


def _has_photo_amount(
    row: IngredientRow, rows: Sequence[IngredientRow], photo_rows: Sequence[IngredientRow]
) -> bool:
    """Return whether `row`, one of `rows`, is a photo row that is unchanged or only renamed."""
    other_names = {other.normalized_name for other in rows} - {row.normalized_name}
    return any(
        (photo_row.amount, photo_row.unit) == (row.amount, row.unit)
        for photo_row in photo_rows
        if photo_row.normalized_name not in other_names
    )


def _build_edited_portion(
    row: IngredientRow, estimate: EstimatedIngredient | None, has_photo_amount: bool
) -> Portion | None:
    if estimate is None:
        return build_catalog_portion(row)
    if has_photo_amount:
        return build_estimated_portion(row, estimate)
    return build_corrected_portion(row, estimate)
