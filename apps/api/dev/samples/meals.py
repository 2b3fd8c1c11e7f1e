import tomllib
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel


class SampleIngredient(NamedTuple):
    name: str
    amount: float
    unit: str
    confidence: float


class SampleMeal(BaseModel):
    slug: str
    dish_name: str
    meal_types: list[str]
    ingredients: list[SampleIngredient]
    plate_icons: list[str]
    color_signature: str


def _load_sample_meals() -> dict[str, SampleMeal]:
    tables = tomllib.loads(Path(__file__).with_name("meals.toml").read_text(encoding="utf-8"))
    return {slug: SampleMeal(slug=slug, **table) for slug, table in tables.items()}


SAMPLE_MEALS = _load_sample_meals()
