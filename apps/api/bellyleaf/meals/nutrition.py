"""Sums portions to the nutrition ranges of a meal."""

import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from operator import attrgetter
from typing import TypedDict

from bellyleaf.meals.ingredient_rows import IngredientRow
from bellyleaf.meals.portions import Portion, build_catalog_portion

SIGNIFICANT_DIGIT_COUNT = 2


class NutrientRange(TypedDict):
    min: int
    max: int


class Nutrition(TypedDict):
    kcal: NutrientRange
    protein: NutrientRange
    fat: NutrientRange
    carbs: NutrientRange
    fiber: NutrientRange | None


class NutritionCoverage(TypedDict):
    ingredient_count: int
    covered_count: int
    fiber_covered_count: int


@dataclass(frozen=True)
class NutritionTotals:
    nutrition: Nutrition | None
    nutrition_coverage: NutritionCoverage


def calculate_catalog_nutrition(rows: Sequence[IngredientRow]) -> NutritionTotals:
    return sum_portions([build_catalog_portion(row) for row in rows])


def sum_portions(portions: Sequence[Portion | None]) -> NutritionTotals:
    """Sum the known figures. None stands for a row without figures, which lowers the coverage."""
    known_portions = _select_known_portions(portions, "kcal")
    fiber_portions = _select_known_portions(portions, "fiber")
    coverage = NutritionCoverage(
        ingredient_count=len(portions),
        covered_count=len(known_portions),
        fiber_covered_count=len(fiber_portions),
    )
    if not known_portions:
        return NutritionTotals(None, coverage)

    nutrition = Nutrition(
        kcal=_sum_nutrient(known_portions, "kcal"),
        protein=_sum_nutrient(known_portions, "protein"),
        fat=_sum_nutrient(known_portions, "fat"),
        carbs=_sum_nutrient(known_portions, "carbs"),
        fiber=_sum_nutrient(fiber_portions, "fiber") if fiber_portions else None,
    )
    return NutritionTotals(nutrition, coverage)


def round_range(minimum: float, maximum: float) -> NutrientRange:
    """Round outward to whole numbers of two significant digits, so that no range narrows."""
    return NutrientRange(
        min=_round_bound(minimum, math.floor), max=_round_bound(maximum, math.ceil)
    )


def _select_known_portions(portions: Sequence[Portion | None], nutrient_name: str) -> list[Portion]:
    get_amount = attrgetter(f"nutrients_per_100g.{nutrient_name}")
    known_portions = [
        portion for portion in portions if portion and get_amount(portion) is not None
    ]
    # A partial sum of zero would report an unknown amount as zero.
    if len(known_portions) < len(portions) and not any(map(get_amount, known_portions)):
        return []
    return known_portions


def _sum_nutrient(portions: Sequence[Portion], nutrient_name: str) -> NutrientRange:
    minimum = maximum = 0.0
    for portion in portions:
        amount_per_gram = getattr(portion.nutrients_per_100g, nutrient_name) / 100
        minimum += portion.grams_min * amount_per_gram
        maximum += portion.grams_max * amount_per_gram
    return round_range(minimum, maximum)


def _round_bound(value: float, round_to_integer: Callable[[float], int]) -> int:
    digit_count = len(str(int(value)))
    step: int = 10 ** max(digit_count - SIGNIFICANT_DIGIT_COUNT, 0)
    # Without the inner rounding, 100 * 1.1 = 110.00000000000001 would round up to 120.
    return round_to_integer(round(value / step, 6)) * step
