import math
from typing import Any

from rest_framework import serializers

from bellyleaf.common.pagination import PageSerializer
from bellyleaf.common.serializers import CamelCaseSerializer, EntryTimeField, TimezoneOffsetField
from bellyleaf.ingredients.catalog import get_food_icon
from bellyleaf.meals.ingredient_rows import IngredientRow, get_distinct_plants
from bellyleaf.meals.models import (
    MAX_AMOUNT,
    MAX_INGREDIENT_COUNT,
    MAX_NAME_LENGTH,
    MIN_AMOUNT,
    AiStatus,
    Ingredient,
    MealLog,
    MealSource,
    MealType,
    Unit,
)


def validate_finite(amount: float) -> None:
    # The string "NaN" converts to a float that passes the range validators.
    if not math.isfinite(amount):
        raise serializers.ValidationError(f"amount must be finite, got {amount}.")


class IngredientInputSerializer(CamelCaseSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    amount = serializers.FloatField(
        min_value=MIN_AMOUNT,
        max_value=MAX_AMOUNT,
        allow_null=True,
        default=None,
        validators=[validate_finite],
    )
    unit = serializers.ChoiceField(Unit.choices)

    def validate(self, attrs: dict[str, Any]) -> IngredientRow:
        return IngredientRow(**attrs)


class IngredientsInputSerializer(CamelCaseSerializer):
    ingredients = serializers.ListSerializer[IngredientRow](
        child=IngredientInputSerializer(), max_length=MAX_INGREDIENT_COUNT
    )


class MealInputSerializer(IngredientsInputSerializer):
    dish_name = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True)
    meal_type = serializers.ChoiceField(MealType.choices)
    eaten_at = EntryTimeField()
    timezone_offset = TimezoneOffsetField()
    photo_key = serializers.UUIDField(allow_null=True, default=None)
    analysis_id = serializers.UUIDField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not (attrs["dish_name"] or attrs["ingredients"] or attrs["photo_key"]):
            message = "dishName is required when ingredients is empty and photoKey is null."
            raise serializers.ValidationError({"dishName": message})
        return attrs


class AnalysisInputSerializer(CamelCaseSerializer):
    photo_key = serializers.UUIDField()


class NutrientRangeSerializer(CamelCaseSerializer):
    min = serializers.IntegerField()
    max = serializers.IntegerField()


class NutritionSerializer(CamelCaseSerializer):
    kcal = NutrientRangeSerializer()
    protein = NutrientRangeSerializer()
    fat = NutrientRangeSerializer()
    carbs = NutrientRangeSerializer()
    fiber = NutrientRangeSerializer(allow_null=True)


class NutritionCoverageSerializer(CamelCaseSerializer):
    ingredient_count = serializers.IntegerField(help_text="Rows when the ranges were computed.")
    covered_count = serializers.IntegerField(help_text="Rows that the ranges include.")
    fiber_covered_count = serializers.IntegerField(help_text="Rows that the fiber range includes.")


class MealIngredientSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    amount = serializers.FloatField(allow_null=True)
    unit = serializers.ChoiceField(Unit.choices)
    ingredient_key = serializers.CharField(allow_null=True)
    icon = serializers.SerializerMethodField()
    ai_suggested = serializers.BooleanField()
    confidence = serializers.FloatField(allow_null=True)

    def get_icon(self, row: Ingredient | IngredientRow) -> str | None:
        return get_food_icon(row.ingredient_key)


class NutritionEstimateSerializer(CamelCaseSerializer):
    ingredients = MealIngredientSerializer(many=True)
    nutrition = NutritionSerializer(allow_null=True)
    nutrition_coverage = NutritionCoverageSerializer()


class AnalysisSerializer(NutritionEstimateSerializer):
    analysis_id = serializers.UUIDField(source="id")
    dish_name = serializers.CharField()
    ingredients = MealIngredientSerializer(many=True, source="rows")


class MealSerializer(NutritionEstimateSerializer):
    id = serializers.UUIDField()
    dish_name = serializers.CharField(help_text="Empty when the user entered none.")
    meal_type = serializers.ChoiceField(MealType.choices)
    eaten_at = serializers.DateTimeField()
    timezone_offset = TimezoneOffsetField()
    local_date = serializers.DateField()
    photo_key = serializers.UUIDField(source="photo_id", allow_null=True)
    analysis_id = serializers.UUIDField(allow_null=True)
    ai_status = serializers.ChoiceField(AiStatus.choices)
    edited_after_ai = serializers.BooleanField()
    is_nutrition_outdated = serializers.BooleanField()
    plants = serializers.SerializerMethodField()
    created_at = serializers.DateTimeField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # As a class attribute, `source` would conflict with the type of `Field.source`.
        return super().get_fields() | {"source": serializers.ChoiceField(MealSource.choices)}

    def get_plants(self, meal: MealLog) -> list[str]:
        return get_distinct_plants(row.ingredient_key for row in meal.ingredients.all())


class MealPageSerializer(PageSerializer):
    results = MealSerializer(many=True)
