"""The JSON schema that the model endpoint receives, and against which its reply is validated."""

from typing import Any, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, field_validator, model_validator
from pydantic.alias_generators import to_camel

from bellyleaf.meals.models import MAX_AMOUNT, MAX_INGREDIENT_COUNT, MAX_NAME_LENGTH, MIN_AMOUNT

# Pure fat, the densest food, has 902 kcal per 100 g.
MAX_KCAL_PER_100G = 910


class ReplyModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, allow_inf_nan=False, str_strip_whitespace=True
    )


class EstimatedNutrients(ReplyModel):
    kcal: float = Field(ge=0, le=MAX_KCAL_PER_100G)
    protein: float = Field(ge=0, le=100)
    fat: float = Field(ge=0, le=100)
    carbs: float = Field(ge=0, le=100)
    fiber: float | None = Field(ge=0, le=100)


class EstimatedIngredient(ReplyModel):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    amount: float = Field(ge=MIN_AMOUNT, le=MAX_AMOUNT)
    unit: Literal["g", "ml", "piece", "serving"]
    grams_min: float = Field(ge=0, le=MAX_AMOUNT)
    grams_max: float = Field(gt=0, le=MAX_AMOUNT)
    confidence: float = Field(ge=0, le=1)
    per_100g: EstimatedNutrients = Field(alias="per100g")

    @model_validator(mode="after")
    def validate_gram_range(self) -> Self:
        if self.grams_min > self.grams_max:
            raise ValueError(f"gramsMin {self.grams_min} exceeds gramsMax {self.grams_max}")
        return self


class MealEstimate(ReplyModel):
    dish_name: str = Field(max_length=MAX_NAME_LENGTH)
    ingredients: list[EstimatedIngredient] = Field(max_length=MAX_INGREDIENT_COUNT)

    @field_validator("ingredients", mode="before")
    @classmethod
    def remove_zero_amounts(cls, rows: Any) -> Any:
        """Not every endpoint enforces `minimum`, and 0 g of salt must not fail the analysis."""
        if not isinstance(rows, list):
            return rows
        return [row for row in rows if not (isinstance(row, dict) and row.get("amount") == 0)]
