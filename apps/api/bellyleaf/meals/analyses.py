"""Runs each analysis at most once, and increments usage only when its result is stored."""

import time
from collections.abc import Callable
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.inference.errors import InferenceError
from bellyleaf.meals.errors import ConcurrentAnalysisError, NoFoodError
from bellyleaf.meals.estimates import AnalysisResult, estimate_edited_rows, estimate_photo
from bellyleaf.meals.ingredient_rows import IngredientRow, compute_ingredients_digest
from bellyleaf.meals.models import AiStatus, Analysis, MealLog
from bellyleaf.meals.selectors import get_meal
from bellyleaf.photo_storage.selectors import get_owned_photo, read_photo
from bellyleaf.quotas.models import LimitType
from bellyleaf.quotas.services import commit_reservation, reserve_usage

LOCK_DURATION = timedelta(seconds=settings.MODEL_TIMEOUT_SECONDS + 10)
POLL_INTERVAL_SECONDS = 0.2
RESULT_FIELDS = [
    "dish_name",
    "ingredients",
    "ingredients_digest",
    "nutrition",
    "nutrition_coverage",
    "finished_at",
]


def analyze_photo(user: User, photo_key: UUID, timezone_offset: int) -> Analysis:
    with transaction.atomic():
        photo = get_owned_photo(user, photo_key)
        analysis, _ = user.analyses.get_or_create(photo=photo)
    _complete_analysis(analysis, lambda: estimate_photo(read_photo(photo)), timezone_offset)
    return analysis


def reanalyze_meal(user: User, meal_id: UUID, timezone_offset: int) -> MealLog:
    meal = get_meal(user, meal_id)
    if meal.analysis is None or not meal.is_nutrition_outdated:
        return meal

    rows = [IngredientRow(row.name, row.amount, row.unit) for row in meal.ingredients.all()]
    photo_rows = meal.analysis.rows
    digest = compute_ingredients_digest(rows)
    reanalysis, _ = user.analyses.get_or_create(parent=meal.analysis, ingredients_digest=digest)
    _complete_analysis(
        reanalysis, lambda: estimate_edited_rows(meal.dish_name, rows, photo_rows), timezone_offset
    )

    # The filter matches nothing when the meal was edited during the model call.
    MealLog.objects.filter(id=meal_id, analysis=meal.analysis, ingredients_digest=digest).update(
        nutrition=reanalysis.nutrition,
        nutrition_coverage=reanalysis.nutrition_coverage,
        is_nutrition_outdated=False,
    )
    return get_meal(user, meal_id)


def store_result(analysis: Analysis, result: AnalysisResult) -> None:
    analysis.dish_name = result.dish_name
    analysis.ingredients = [asdict(row) for row in result.rows]
    analysis.ingredients_digest = compute_ingredients_digest(result.rows)
    analysis.nutrition = result.totals.nutrition
    analysis.nutrition_coverage = result.totals.nutrition_coverage
    analysis.finished_at = timezone.now()
    # A full save would restore the reference to a photo that was deleted during the model call.
    analysis.save(update_fields=RESULT_FIELDS)


def _complete_analysis(
    analysis: Analysis, request_estimate: Callable[[], AnalysisResult], timezone_offset: int
) -> None:
    """Finish `analysis` in place. Parallel callers share one model call and its outcome."""
    while analysis.status != AiStatus.DONE:
        if _acquire_lock(analysis):
            _run_and_release_lock(analysis, request_estimate, timezone_offset)
        else:
            _wait_for_lock_holder(analysis)


def _acquire_lock(analysis: Analysis) -> bool:
    now = timezone.now()
    updated_count = (
        Analysis.objects.filter(id=analysis.id, finished_at=None)
        .exclude(lock_expires_at__gt=now)
        .update(lock_expires_at=now + LOCK_DURATION, failure_code="")
    )
    return updated_count == 1


def _run_and_release_lock(
    analysis: Analysis, request_estimate: Callable[[], AnalysisResult], timezone_offset: int
) -> None:
    failure_code = ""
    try:
        with reserve_usage(analysis.user, LimitType.ANALYSES, timezone_offset) as reservation:
            result = request_estimate()
            with transaction.atomic():
                store_result(analysis, result)
                commit_reservation(reservation)
    except (InferenceError, NoFoodError) as error:
        failure_code = error.default_code
        raise
    finally:
        Analysis.objects.filter(id=analysis.id).update(
            lock_expires_at=None, failure_code=failure_code
        )


def _wait_for_lock_holder(analysis: Analysis) -> None:
    analysis.refresh_from_db()
    while analysis.status == AiStatus.PENDING:
        time.sleep(POLL_INTERVAL_SECONDS)
        analysis.refresh_from_db()
    if analysis.status == AiStatus.FAILED and analysis.failure_code:
        raise ConcurrentAnalysisError(analysis.failure_code)
