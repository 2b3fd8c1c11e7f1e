from rest_framework import serializers

from bellyleaf.common.serializers import CamelCaseSerializer, TimezoneOffsetField
from bellyleaf.meals.models import MealType
from bellyleaf.meals.serializers import NutrientRangeSerializer


class AverageRangeSerializer(CamelCaseSerializer):
    min = serializers.FloatField()
    max = serializers.FloatField()


class DailySummarySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    meal_count = serializers.IntegerField()
    fiber = NutrientRangeSerializer(allow_null=True)


class PlantSerializer(CamelCaseSerializer):
    name = serializers.CharField()
    icon = serializers.CharField(allow_null=True)


class ReportTotalsSerializer(CamelCaseSerializer):
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    meal_count = serializers.IntegerField()
    logged_day_count = serializers.IntegerField()
    distinct_ingredient_count = serializers.IntegerField()
    plant_count = serializers.IntegerField()
    weekly_plant_count = serializers.FloatField(help_text="Average distinct plants in 7 days.")
    average_fiber = AverageRangeSerializer(allow_null=True, help_text="Grams a day.")
    fiber_day_count = serializers.IntegerField(help_text="Days that averageFiber includes.")
    unestimated_meal_count = serializers.IntegerField(help_text="Meals without a fiber range.")


class ReportSummarySerializer(ReportTotalsSerializer):
    is_in_progress = serializers.BooleanField(
        help_text="The period includes today, and `previous` covers the same elapsed time."
    )
    daily_summaries = DailySummarySerializer(many=True, help_text="Every date of the period.")
    plants = PlantSerializer(many=True)
    previous = ReportTotalsSerializer()


class ReportIngredientSerializer(CamelCaseSerializer):
    key = serializers.CharField(help_text="The catalog key, or else the normalized name.")
    name = serializers.CharField()
    icon = serializers.CharField(allow_null=True)


class ReportMealSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    photo_key = serializers.UUIDField(source="photo_id", allow_null=True)
    icons = serializers.ListField(child=serializers.CharField())
    dish_name = serializers.CharField()
    meal_type = serializers.ChoiceField(MealType.choices)
    eaten_at = serializers.DateTimeField()
    timezone_offset = TimezoneOffsetField()


class MealTypeCountSerializer(CamelCaseSerializer):
    meal_type = serializers.ChoiceField(MealType.choices)
    meal_count = serializers.IntegerField()


class IngredientCountSerializer(CamelCaseSerializer):
    ingredient = ReportIngredientSerializer()
    meal_count = serializers.IntegerField()


class DailyScoreSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    average = serializers.FloatField()
    min = serializers.IntegerField()
    max = serializers.IntegerField()


class ScoreTrendSerializer(CamelCaseSerializer):
    average = serializers.FloatField(allow_null=True, help_text="Average of the daily averages.")
    days = DailyScoreSerializer(many=True, help_text="Only the dates that have this score.")


class GutScoresSerializer(CamelCaseSerializer):
    comfort = ScoreTrendSerializer()
    bloating = ScoreTrendSerializer()
    stool_form = ScoreTrendSerializer()


class LowComfortDaySerializer(CamelCaseSerializer):
    date = serializers.DateField()
    comfort = serializers.IntegerField(help_text="The lowest score of the day.")
    meals = ReportMealSerializer(many=True)


class ComfortGroupSerializer(CamelCaseSerializer):
    day_count = serializers.IntegerField()
    average_comfort = serializers.FloatField()


class PatternMealSerializer(CamelCaseSerializer):
    meal = ReportMealSerializer()
    comfort = serializers.IntegerField(help_text="The score that followed the meal.")


class PatternSerializer(CamelCaseSerializer):
    ingredient = ReportIngredientSerializer()
    companions = ReportIngredientSerializer(many=True, help_text="Eaten on nearly the same days.")
    with_ingredient = ComfortGroupSerializer()
    without_ingredient = ComfortGroupSerializer()
    meals = PatternMealSerializer(many=True)


class PatternReportSerializer(CamelCaseSerializer):
    end_date = serializers.DateField(source="period.end_date")
    day_count = serializers.IntegerField(source="period.day_count")
    rated_day_count = serializers.IntegerField(help_text="Days with a comfort score.")
    observed_day_count = serializers.IntegerField(
        help_text="Rated days with an ingredient logged in the 24 hours before the score."
    )
    min_group_day_count = serializers.IntegerField(
        help_text="Days that a test needs with the ingredient, and also without it."
    )
    tested_ingredient_count = serializers.IntegerField()
    patterns = PatternSerializer(many=True)


class ReportDetailsSerializer(CamelCaseSerializer):
    meal_types = MealTypeCountSerializer(many=True)
    top_ingredients = IngredientCountSerializer(many=True)
    gut_scores = GutScoresSerializer()
    low_comfort_days = LowComfortDaySerializer(many=True)
    pattern_report = PatternReportSerializer()
