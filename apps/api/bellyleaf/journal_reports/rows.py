"""The journal data that reports read, without the cost of model instances."""

from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from bellyleaf.meals.nutrition import NutrientRange, Nutrition


class ReportIngredient(NamedTuple):
    # Equal for every spelling of one ingredient: the catalog key, or else the normalized name.
    key: str
    name: str
    icon: str | None = None
    plant: str | None = None


class MealRow(NamedTuple):
    id: UUID
    eaten_at: datetime
    timezone_offset: int
    local_date: date
    meal_type: str
    dish_name: str
    photo_id: UUID | None
    nutrition: Nutrition | None
    ingredients: dict[str, ReportIngredient]

    @property
    def fiber(self) -> NutrientRange | None:
        return self.nutrition["fiber"] if self.nutrition else None

    @property
    def icons(self) -> list[str]:
        return [ingredient.icon for ingredient in self.ingredients.values() if ingredient.icon]


class GutRecordRow(NamedTuple):
    id: UUID
    recorded_at: datetime
    local_date: date
    comfort: int | None
    bloating: int | None
    stool_form: int | None
