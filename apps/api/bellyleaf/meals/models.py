from django.conf import settings
from django.db import models
from django.utils import timezone

from bellyleaf.common.models import BaseModel, EntryTombstone, JournalEntry
from bellyleaf.meals.ingredient_rows import IngredientRow
from bellyleaf.photo_storage.models import Photo

MAX_NAME_LENGTH = 100
MAX_INGREDIENT_COUNT = 50
MIN_AMOUNT = 0.01
MAX_AMOUNT = 10_000


class MealType(models.TextChoices):
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"
    SNACK = "snack"


class MealSource(models.TextChoices):
    AI = "ai"
    MANUAL = "manual"


class AiStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    DONE = "done"
    FAILED = "failed"


class Unit(models.TextChoices):
    GRAM = "g"
    MILLILITER = "ml"
    PIECE = "piece"
    SERVING = "serving"


class Analysis(BaseModel):
    """One estimate by the model: of `photo`, or of edited ingredients of the `parent` analysis."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="analyses")
    photo = models.OneToOneField(Photo, models.SET_NULL, null=True, related_name="analysis")
    parent = models.ForeignKey("self", models.CASCADE, null=True, related_name="reanalyses")

    lock_expires_at = models.DateTimeField(null=True)
    failure_code = models.CharField(max_length=40, blank=True)
    finished_at = models.DateTimeField(null=True)

    dish_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    ingredients = models.JSONField(default=list)
    ingredients_digest = models.CharField(max_length=64, blank=True)
    nutrition = models.JSONField(null=True)
    nutrition_coverage = models.JSONField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["parent", "ingredients_digest"], name="unique_reanalysis"
            ),
        ]

    @property
    def rows(self) -> list[IngredientRow]:
        return [IngredientRow(**values) for values in self.ingredients]

    @property
    def status(self) -> AiStatus:
        if self.finished_at:
            return AiStatus.DONE
        if self.lock_expires_at:
            # A lock expires only when the process that held it was killed.
            return AiStatus.PENDING if self.lock_expires_at > timezone.now() else AiStatus.FAILED
        return AiStatus.FAILED if self.failure_code else AiStatus.NONE


class MealTombstone(EntryTombstone):
    pass


class MealLog(JournalEntry):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="meals")
    photo = models.ForeignKey(Photo, models.SET_NULL, null=True, related_name="meals")
    analysis = models.ForeignKey(Analysis, models.SET_NULL, null=True, related_name="meals")

    eaten_at = models.DateTimeField()
    meal_type = models.CharField(max_length=10, choices=MealType)
    dish_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)

    source = models.CharField(max_length=10, choices=MealSource, default=MealSource.MANUAL)
    edited_after_ai = models.BooleanField(default=False)
    # The shapes are `Nutrition` and `NutritionCoverage` in nutrition.py.
    nutrition = models.JSONField(null=True)
    nutrition_coverage = models.JSONField()
    is_nutrition_outdated = models.BooleanField(default=False)
    ingredients_digest = models.CharField(max_length=64, blank=True)

    time_field = "eaten_at"
    tombstone_model = MealTombstone

    class Meta:
        indexes = [models.Index(fields=["user", "local_date"])]

    @property
    def ai_status(self) -> AiStatus:
        photo_analysis: Analysis | None = getattr(self.photo, "analysis", None)
        return photo_analysis.status if photo_analysis else AiStatus.NONE


class Ingredient(BaseModel):
    meal = models.ForeignKey(MealLog, models.CASCADE, related_name="ingredients")
    position = models.PositiveSmallIntegerField()
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    amount = models.FloatField(null=True)
    unit = models.CharField(max_length=10, choices=Unit)
    ingredient_key = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    ai_suggested = models.BooleanField(default=False)
    confidence = models.FloatField(null=True)

    class Meta:
        ordering = ("position",)
