from collections import Counter
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.text import normalize_text
from bellyleaf.meals.errors import AnalysisNotFoundError
from bellyleaf.meals.models import Analysis, MealLog

FREQUENT_MEAL_PERIOD = timedelta(days=60)
MAX_FREQUENT_MEAL_COUNT = 8


def get_meals(user: User) -> QuerySet[MealLog]:
    return user.meals.select_related("photo__analysis").prefetch_related("ingredients")


def get_meal(user: User, meal_id: UUID) -> MealLog:
    return get_object_or_404(get_meals(user), id=meal_id)


def get_frequent_meals(user: User) -> list[MealLog]:
    """Return the latest meal of each recent dish name, by frequency and then by recency."""
    recent_meals = (
        user.meals.filter(local_date__gte=timezone.now().date() - FREQUENT_MEAL_PERIOD)
        .exclude(dish_name="")
        .order_by("-eaten_at")
    )
    meal_counts: Counter[str] = Counter()
    latest_meal_ids: dict[str, UUID] = {}
    for meal_id, dish_name in recent_meals.values_list("id", "dish_name"):
        dish_key = normalize_text(dish_name)
        meal_counts[dish_key] += 1
        latest_meal_ids.setdefault(dish_key, meal_id)

    # most_common keeps insertion order among equal counts.
    meal_ids = [latest_meal_ids[key] for key, _ in meal_counts.most_common(MAX_FREQUENT_MEAL_COUNT)]
    meals = get_meals(user).filter(id__in=meal_ids)
    return sorted(meals, key=lambda meal: meal_ids.index(meal.id))


def get_photo_analysis(user: User, analysis_id: UUID) -> Analysis:
    try:
        return user.analyses.get(id=analysis_id, parent=None, finished_at__isnull=False)
    except Analysis.DoesNotExist as error:
        raise AnalysisNotFoundError from error


def find_analysis_of_rows(photo_analysis: Analysis, ingredients_digest: str) -> Analysis | None:
    """Return `photo_analysis` or its finished reanalysis, whichever estimated the given rows."""
    if photo_analysis.ingredients_digest == ingredients_digest:
        return photo_analysis
    return photo_analysis.reanalyses.filter(
        ingredients_digest=ingredients_digest, finished_at__isnull=False
    ).first()
