"""The Premium report."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import fmean
from uuid import UUID

from django.utils import timezone

from bellyleaf.accounts.models import Plan, User
from bellyleaf.common.timezones import to_local_date
from bellyleaf.journal_reports.errors import PremiumRequiredError
from bellyleaf.journal_reports.meal_lists import count_meals_by_ingredient, get_preceding_meals
from bellyleaf.journal_reports.patterns import PatternReport, build_pattern_report
from bellyleaf.journal_reports.periods import Period, get_period_ending
from bellyleaf.journal_reports.rows import GutRecordRow, MealRow, ReportIngredient
from bellyleaf.journal_reports.selectors import (
    get_gut_record_rows,
    get_linked_meal_ids,
    get_meal_rows,
    get_meal_rows_by_id,
)
from bellyleaf.meals.models import MealType

LOW_COMFORT_SCORES = (1, 2)
TOP_INGREDIENT_COUNT = 6
PATTERN_DAY_COUNT = 90
# Covers the 24 hours before a record, plus the 26 hours by which two time zones can differ.
MEAL_DATE_MARGIN = timedelta(days=3)


@dataclass(frozen=True)
class MealTypeCount:
    meal_type: str
    meal_count: int


@dataclass(frozen=True)
class IngredientCount:
    ingredient: ReportIngredient
    meal_count: int


@dataclass(frozen=True)
class DailyScore:
    date: date
    average: float
    min: int
    max: int


@dataclass(frozen=True)
class ScoreTrend:
    average: float | None
    days: list[DailyScore]


@dataclass(frozen=True)
class LowComfortDay:
    date: date
    comfort: int
    meals: list[MealRow]


@dataclass(frozen=True)
class ReportDetails:
    meal_types: list[MealTypeCount]
    top_ingredients: list[IngredientCount]
    gut_scores: dict[str, ScoreTrend]
    low_comfort_days: list[LowComfortDay]
    pattern_report: PatternReport


def build_details(user: User, period: Period, timezone_offset: int) -> ReportDetails:
    if user.plan != Plan.PREMIUM:
        raise PremiumRequiredError

    today = to_local_date(timezone.now(), timezone_offset)
    pattern_period = get_period_ending(min(period.end_date, today), PATTERN_DAY_COUNT)
    first_date = min(period.start_date, pattern_period.start_date)

    all_records = get_gut_record_rows(user, Period(first_date, period.end_date))
    records = [record for record in all_records if record.local_date in period]

    meal_period = Period(first_date - MEAL_DATE_MARGIN, period.end_date + MEAL_DATE_MARGIN)
    all_meals = get_meal_rows(user, meal_period)
    meals = [meal for meal in all_meals if meal.local_date in period]

    return ReportDetails(
        meal_types=_count_meal_types(meals),
        top_ingredients=_list_top_ingredients(meals),
        gut_scores={
            field_name: _build_trend(records, field_name)
            for field_name in ("comfort", "bloating", "stool_form")
        },
        low_comfort_days=_list_low_comfort_days(user, records, all_meals),
        pattern_report=build_pattern_report(all_meals, all_records, pattern_period),
    )


def _count_meal_types(meals: list[MealRow]) -> list[MealTypeCount]:
    meal_counts = Counter(meal.meal_type for meal in meals)
    return [MealTypeCount(meal_type, meal_counts[meal_type]) for meal_type in MealType.values]


def _list_top_ingredients(meals: list[MealRow]) -> list[IngredientCount]:
    top_counts = count_meals_by_ingredient(meals).most_common(TOP_INGREDIENT_COUNT)
    return [IngredientCount(ingredient, meal_count) for ingredient, meal_count in top_counts]


def _build_trend(records: list[GutRecordRow], field_name: str) -> ScoreTrend:
    scores_by_date: dict[date, list[int]] = defaultdict(list)
    for record in records:
        if (score := getattr(record, field_name)) is not None:
            scores_by_date[record.local_date].append(score)
    days = [
        DailyScore(local_date, fmean(scores), min(scores), max(scores))
        for local_date, scores in scores_by_date.items()
    ]
    return ScoreTrend(fmean(day.average for day in days) if days else None, days)


def _list_low_comfort_days(
    user: User, records: list[GutRecordRow], meals: list[MealRow]
) -> list[LowComfortDay]:
    low_records = [record for record in records if record.comfort in LOW_COMFORT_SCORES]
    linked_meal_ids = get_linked_meal_ids(low_records)
    meal_ids_by_date: dict[date, set[UUID]] = defaultdict(set)
    for record in low_records:
        preceding_ids = {meal.id for meal in get_preceding_meals(meals, record.recorded_at)}
        meal_ids_by_date[record.local_date] |= preceding_ids | linked_meal_ids[record.id]

    meals_by_id = {meal.id: meal for meal in meals}
    # A record can link a meal of any date.
    missing_ids = set().union(*linked_meal_ids.values()) - meals_by_id.keys()
    meals_by_id |= {meal.id: meal for meal in get_meal_rows_by_id(user, missing_ids)}

    low_comfort_days = []
    for day in reversed(_build_trend(low_records, "comfort").days):
        # The intersection omits a linked meal that was deleted between the two queries.
        meal_ids = meals_by_id.keys() & meal_ids_by_date[day.date]
        day_meals = [meals_by_id[meal_id] for meal_id in meal_ids]
        day_meals.sort(key=lambda meal: meal.eaten_at)
        low_comfort_days.append(LowComfortDay(day.date, day.min, day_meals))
    return low_comfort_days
