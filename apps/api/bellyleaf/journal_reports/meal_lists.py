"""Computations on a list of meals that several parts of a report share."""

from bisect import bisect_left, bisect_right
from collections import Counter
from datetime import datetime, timedelta

from bellyleaf.journal_reports.rows import MealRow, ReportIngredient

LOOKBACK_DURATION = timedelta(hours=24)


def get_preceding_meals(meals: list[MealRow], instant: datetime) -> list[MealRow]:
    """Return the meals of the 24 hours up to `instant`. `meals` must be sorted by `eaten_at`."""
    start_index = bisect_left(meals, instant - LOOKBACK_DURATION, key=lambda meal: meal.eaten_at)
    end_index = bisect_right(meals, instant, key=lambda meal: meal.eaten_at)
    return meals[start_index:end_index]


def count_meals_by_ingredient(meals: list[MealRow]) -> Counter[ReportIngredient]:
    """Count each ingredient under its latest spelling. Equal counts are in alphabetical order."""
    ingredients = {key: item for meal in meals for key, item in meal.ingredients.items()}
    meal_counts = Counter(key for meal in meals for key in meal.ingredients)
    return Counter({ingredients[key]: meal_counts[key] for key in sorted(ingredients)})
