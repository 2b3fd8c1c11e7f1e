"""Turns a diary into one observation a day, and describes the associations found in it."""

from dataclasses import dataclass
from datetime import date
from statistics import fmean

import numpy as np

from bellyleaf.journal_reports.associations import (
    MIN_GROUP_DAY_COUNT,
    Exposures,
    find_associated_columns,
    find_companion_columns,
    find_testable_columns,
)
from bellyleaf.journal_reports.meal_lists import count_meals_by_ingredient, get_preceding_meals
from bellyleaf.journal_reports.periods import Period
from bellyleaf.journal_reports.rows import GutRecordRow, MealRow, ReportIngredient


@dataclass(frozen=True)
class Observation:
    """The lowest comfort score of a day, and what was eaten in the 24 hours before it."""

    local_date: date
    comfort: int
    meals: list[MealRow]
    ingredient_keys: set[str]


@dataclass(frozen=True)
class ComfortGroup:
    day_count: int
    average_comfort: float


@dataclass(frozen=True)
class PatternMeal:
    meal: MealRow
    comfort: int


@dataclass(frozen=True)
class Pattern:
    ingredient: ReportIngredient
    companions: list[ReportIngredient]
    with_ingredient: ComfortGroup
    without_ingredient: ComfortGroup
    meals: list[PatternMeal]


@dataclass(frozen=True)
class PatternReport:
    period: Period
    rated_day_count: int
    observed_day_count: int
    tested_ingredient_count: int
    patterns: list[Pattern]
    min_group_day_count: int = MIN_GROUP_DAY_COUNT


def build_pattern_report(
    meals: list[MealRow], records: list[GutRecordRow], period: Period
) -> PatternReport:
    rated_days = _build_observations(meals, [row for row in records if row.local_date in period])
    # Without a logged ingredient, what was eaten is unknown: the day is not a day "without".
    observations = [observation for observation in rated_days if observation.ingredient_keys]
    ingredients = list(count_meals_by_ingredient(meals))

    day_numbers = np.array([observation.local_date.toordinal() for observation in observations])
    comfort_scores = np.array([observation.comfort for observation in observations], dtype=float)
    exposures = _build_exposures(observations, ingredients)

    patterns = []
    for column in find_associated_columns(day_numbers, comfort_scores, exposures):
        companions = [ingredients[index] for index in find_companion_columns(exposures, column)]
        patterns.append(_build_pattern(ingredients[column], companions, observations))

    return PatternReport(
        period=period,
        rated_day_count=len(rated_days),
        observed_day_count=len(observations),
        tested_ingredient_count=len(find_testable_columns(exposures)),
        patterns=patterns,
    )


def _build_observations(meals: list[MealRow], records: list[GutRecordRow]) -> list[Observation]:
    # One record stands for a day. Merging the records would give a day with many of them,
    # typically a bad day, a longer window and therefore more ingredients.
    observations: dict[date, Observation] = {}
    for record in records:
        lowest = observations.get(record.local_date)
        if record.comfort is None or (lowest and lowest.comfort <= record.comfort):
            continue
        preceding_meals = get_preceding_meals(meals, record.recorded_at)
        ingredient_keys = {key for meal in preceding_meals for key in meal.ingredients}
        observations[record.local_date] = Observation(
            record.local_date, record.comfort, preceding_meals, ingredient_keys
        )
    return list(observations.values())


def _build_exposures(
    observations: list[Observation], ingredients: list[ReportIngredient]
) -> Exposures:
    columns_by_key = {ingredient.key: column for column, ingredient in enumerate(ingredients)}
    exposures = np.zeros((len(observations), len(ingredients)), dtype=np.bool_)
    for row, observation in enumerate(observations):
        exposures[row, [columns_by_key[key] for key in observation.ingredient_keys]] = True
    return exposures


def _build_pattern(
    ingredient: ReportIngredient,
    companions: list[ReportIngredient],
    observations: list[Observation],
) -> Pattern:
    days_with = [day for day in observations if ingredient.key in day.ingredient_keys]
    days_without = [day for day in observations if ingredient.key not in day.ingredient_keys]
    # A meal in the windows of two days is listed once, with the score of the earlier day.
    meals_by_id = {
        meal.id: PatternMeal(meal, day.comfort)
        for day in reversed(days_with)
        for meal in reversed(day.meals)
        if ingredient.key in meal.ingredients
    }
    return Pattern(
        ingredient=ingredient,
        companions=companions,
        with_ingredient=_summarize_group(days_with),
        without_ingredient=_summarize_group(days_without),
        meals=list(meals_by_id.values()),
    )


def _summarize_group(observations: list[Observation]) -> ComfortGroup:
    return ComfortGroup(len(observations), fmean(day.comfort for day in observations))
