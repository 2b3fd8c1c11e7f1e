"""Saves sample meals through the same services as the API."""

from datetime import datetime, timedelta
from io import BytesIO
from uuid import uuid4

from bellyleaf.accounts.models import User
from bellyleaf.meals.analyses import store_result
from bellyleaf.meals.estimates import build_photo_result
from bellyleaf.meals.ingredient_rows import IngredientRow
from bellyleaf.meals.model_replies import MealEstimate
from bellyleaf.meals.models import Analysis, MealLog, Unit
from bellyleaf.meals.services import MealInput, save_meal
from bellyleaf.photo_storage.services import store_photo
from dev.fake_model.replies import build_sample_estimate
from dev.samples.manual_meals import MANUAL_MEALS
from dev.samples.meals import SAMPLE_MEALS, SampleMeal
from dev.samples.photos import get_sample_jpeg


def save_sample_meal(user: User, slug: str, meal_type: str, eaten_at: datetime) -> MealLog:
    """Save the analyzed photo meal or the manual meal that `slug` names."""
    entry_time = (eaten_at, get_offset_minutes(eaten_at))
    if manual_meal := MANUAL_MEALS.get(slug):
        rows = [IngredientRow(name, grams, Unit.GRAM) for name, grams in manual_meal.grams.items()]
        meal_input = MealInput(manual_meal.dish_name, meal_type, *entry_time, rows)
    else:
        analysis = _get_or_create_analysis(user, SAMPLE_MEALS[slug])
        meal_input = MealInput(
            analysis.dish_name,
            meal_type,
            *entry_time,
            ingredients=analysis.rows,
            photo_key=analysis.photo_id,
            analysis_id=analysis.id,
        )
    return save_meal(user, uuid4(), meal_input)


def get_offset_minutes(instant: datetime) -> int:
    return (instant.utcoffset() or timedelta()) // timedelta(minutes=1)


def _get_or_create_analysis(user: User, meal: SampleMeal) -> Analysis:
    if analysis := user.analyses.filter(dish_name=meal.dish_name).first():
        return analysis
    photo = store_photo(user.id, BytesIO(get_sample_jpeg(meal.slug)))
    analysis = Analysis.objects.create(user=user, photo=photo)
    estimate = MealEstimate.model_validate(build_sample_estimate(meal))
    store_result(analysis, build_photo_result(estimate))
    return analysis
