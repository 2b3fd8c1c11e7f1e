"""The report of every plan: meal counts, ingredients, fiber and plant variety."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from statistics import fmean

from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.timezones import to_local_date
from bellyleaf.journal_reports.meal_lists import count_meals_by_ingredient
from bellyleaf.journal_reports.periods import Period, get_previous_period
from bellyleaf.journal_reports.rows import MealRow
from bellyleaf.journal_reports.selectors import get_meal_rows
from bellyleaf.meals.nutrition import NutrientRange

DAYS_PER_WEEK = 7


@dataclass(frozen=True)
class DailySummary:
    date: date
    meal_count: int
    fiber: NutrientRange | None


@dataclass(frozen=True)
class Plant:
    name: str
    icon: str | None


@dataclass(frozen=True)
class AverageRange:
    min: float
    max: float


@dataclass(frozen=True)
class ReportTotals:
    start_date: date
    end_date: date
    meal_count: int
    logged_day_count: int
    distinct_ingredient_count: int
    plant_count: int
    weekly_plant_count: float
    average_fiber: AverageRange | None
    fiber_day_count: int
    unestimated_meal_count: int


@dataclass(frozen=True)
class ReportSummary(ReportTotals):
    is_in_progress: bool
    daily_summaries: list[DailySummary]
    plants: list[Plant]
    previous: ReportTotals


def build_summary(user: User, period: Period, timezone_offset: int) -> ReportSummary:
    previous_period = get_previous_period(period)
    all_meals = get_meal_rows(user, Period(previous_period.start_date, period.end_date))
    meals = [meal for meal in all_meals if meal.local_date in period]
    previous_meals = [meal for meal in all_meals if meal.local_date in previous_period]

    now = timezone.now()
    is_in_progress = to_local_date(now, timezone_offset) in period
    if is_in_progress:
        # Both totals then cover the same elapsed time.
        cutoff = now - (period.start_date - previous_period.start_date)
        previous_meals = [meal for meal in previous_meals if meal.eaten_at <= cutoff]

    return ReportSummary(
        **vars(_calculate_totals(meals, period)),
        is_in_progress=is_in_progress,
        daily_summaries=_summarize_days(meals, period),
        plants=_list_plants(meals),
        previous=_calculate_totals(previous_meals, previous_period),
    )


def _calculate_totals(meals: list[MealRow], period: Period) -> ReportTotals:
    daily_fiber = [day.fiber for day in _summarize_days(meals, period) if day.fiber]
    return ReportTotals(
        start_date=period.start_date,
        end_date=period.end_date,
        meal_count=len(meals),
        logged_day_count=len({meal.local_date for meal in meals}),
        distinct_ingredient_count=len({key for meal in meals for key in meal.ingredients}),
        plant_count=len(_list_plants(meals)),
        weekly_plant_count=_calculate_weekly_plant_count(meals),
        average_fiber=_average_ranges(daily_fiber),
        fiber_day_count=len(daily_fiber),
        unestimated_meal_count=sum(meal.fiber is None for meal in meals),
    )


def _summarize_days(meals: list[MealRow], period: Period) -> list[DailySummary]:
    meals_by_date: dict[date, list[MealRow]] = {local_date: [] for local_date in period.dates}
    for meal in meals:
        meals_by_date[meal.local_date].append(meal)
    return [
        DailySummary(local_date, len(day_meals), _sum_fiber(day_meals))
        for local_date, day_meals in meals_by_date.items()
    ]


def _sum_fiber(meals: list[MealRow]) -> NutrientRange | None:
    ranges = [meal.fiber for meal in meals if meal.fiber]
    if not ranges:
        return None
    return NutrientRange(
        min=sum(bounds["min"] for bounds in ranges), max=sum(bounds["max"] for bounds in ranges)
    )


def _average_ranges(ranges: list[NutrientRange]) -> AverageRange | None:
    if not ranges:
        return None
    return AverageRange(
        min=fmean(bounds["min"] for bounds in ranges), max=fmean(bounds["max"] for bounds in ranges)
    )


def _list_plants(meals: list[MealRow]) -> list[Plant]:
    """Return each plant once, with the icon and the rank of its most frequent ingredient."""
    icons: dict[str, str | None] = {}
    for ingredient, _ in count_meals_by_ingredient(meals).most_common():
        if ingredient.plant:
            icons.setdefault(ingredient.plant, ingredient.icon)
    return [Plant(name, icon) for name, icon in icons.items()]


def _calculate_weekly_plant_count(meals: list[MealRow]) -> float:
    """Average the distinct plants of every 7-day window from the first to the last logged day."""
    if not meals:
        return 0
    plants_by_date: dict[date, set[str]] = defaultdict(set)
    for meal in meals:
        plants = (ingredient.plant for ingredient in meal.ingredients.values() if ingredient.plant)
        plants_by_date[meal.local_date].update(plants)

    dates = Period(min(plants_by_date), max(plants_by_date)).dates
    window_count = max(len(dates) - DAYS_PER_WEEK + 1, 1)
    plant_counts = []
    for start_index in range(window_count):
        logged_dates = plants_by_date.keys() & dates[start_index : start_index + DAYS_PER_WEEK]
        if logged_dates:
            window_plants = {plant for day in logged_dates for plant in plants_by_date[day]}
            plant_counts.append(len(window_plants))
    return fmean(plant_counts)
