"""The ingredient catalog, read from `data/foods.csv` once per process."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

CATALOG_PATH = Path(__file__).parent / "data" / "foods.csv"
LIST_SEPARATOR = ";"


@dataclass(frozen=True)
class Nutrients:
    """Amounts in 100 g of a food. `fiber` is None when USDA has no value."""

    kcal: float
    protein: float
    fat: float
    carbs: float
    fiber: float | None


@dataclass(frozen=True)
class Food:
    key: str
    name: str
    aliases: tuple[str, ...]
    icon: str
    plant: str | None
    # The preparation states, such as "raw" or "cooked", for which `nutrients` is valid.
    states: frozenset[str]
    usda_id: str | None
    nutrients: Nutrients | None
    grams_per_ml: float | None
    grams_per_piece: float | None
    # True when `grams_per_piece` is the weight of a slice or cube, not of a whole item.
    is_piece_cut: bool
    grams_per_serving: float


def get_food(key: str) -> Food | None:
    return load_catalog().get(key)


def get_food_icon(key: str | None) -> str | None:
    food = get_food(key) if key else None
    return food.icon if food else None


@cache
def load_catalog() -> dict[str, Food]:
    return {row["key"]: _parse_food(row) for row in read_catalog_rows(CATALOG_PATH)}


def read_catalog_rows(catalog_path: Path) -> list[dict[str, str]]:
    with catalog_path.open(encoding="utf-8", newline="") as catalog_file:
        return list(csv.DictReader(catalog_file))


def _parse_food(row: dict[str, str]) -> Food:
    return Food(
        key=row["key"],
        name=row["name"],
        aliases=_parse_list(row["aliases"]),
        icon=row["icon"],
        plant=row["plant"] or None,
        states=frozenset(_parse_list(row["states"])),
        usda_id=row["usda_id"] or None,
        nutrients=_parse_nutrients(row) if row["usda_id"] else None,
        grams_per_ml=_parse_optional_number(row["grams_per_ml"]),
        grams_per_piece=_parse_optional_number(row["grams_per_piece"]),
        is_piece_cut=row["is_piece_cut"] == "yes",
        grams_per_serving=float(row["grams_per_serving"]),
    )


def _parse_nutrients(row: dict[str, str]) -> Nutrients:
    return Nutrients(
        kcal=float(row["kcal"]),
        protein=float(row["protein"]),
        fat=float(row["fat"]),
        carbs=float(row["carbs"]),
        fiber=_parse_optional_number(row["fiber"]),
    )


def _parse_list(cell: str) -> tuple[str, ...]:
    return tuple(cell.split(LIST_SEPARATOR)) if cell else ()


def _parse_optional_number(cell: str) -> float | None:
    return float(cell) if cell else None
