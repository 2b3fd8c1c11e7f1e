import hashlib
import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property

from bellyleaf.common.text import normalize_text
from bellyleaf.ingredients.catalog import Food, get_food
from bellyleaf.ingredients.resolver import resolve_food


@dataclass(frozen=True)
class IngredientRow:
    """An ingredient as the user or the model stated it. Only the model states a `confidence`."""

    name: str
    amount: float | None
    unit: str
    confidence: float | None = None

    @cached_property
    def normalized_name(self) -> str:
        return normalize_text(self.name)

    @cached_property
    def food(self) -> Food | None:
        return resolve_food(self.name)

    @property
    def ingredient_key(self) -> str | None:
        return self.food.key if self.food else None

    @property
    def ai_suggested(self) -> bool:
        return self.confidence is not None


def compute_ingredients_digest(rows: Sequence[IngredientRow]) -> str:
    """Hash what nutrition depends on, which excludes row order and letter case."""
    values = sorted((row.normalized_name, row.unit, float(row.amount or 0)) for row in rows)
    return hashlib.sha256(json.dumps(values).encode()).hexdigest()


def get_distinct_plants(ingredient_keys: Iterable[str | None]) -> list[str]:
    foods = (get_food(key) for key in ingredient_keys if key)
    return sorted({food.plant for food in foods if food and food.plant})
