"""Reads the USDA National Nutrient Database for Standard Reference, Release 28 (SR28)."""

import csv
import re
from collections import defaultdict
from dataclasses import dataclass
from fractions import Fraction
from pathlib import Path

# Zero-based column indexes of ABBREV.txt.
NUTRIENT_COLUMN_INDEXES = {"kcal": 3, "protein": 4, "fat": 5, "carbs": 7, "fiber": 8}
MILLILITERS_BY_UNIT = {"cup": 236.6, "fl oz": 29.57, "tbsp": 14.79, "tsp": 4.93}
# Matches "cup, chopped", "serving 1/2 cup" and "can 8.4 fl oz".
VOLUME_MEASURE_PATTERN = re.compile(r"(?:\w+ \(?([\d./]+) )?(cup|fl oz|tbsp|tsp)")
# These volumes describe another form of the food, or include inedible parts.
EXCLUDED_MEASURE_PATTERN = re.compile(r", whipped|crumbs|with ice|in shell|with hulls|dry, yields")
# Syrups reach 1.44; a higher value is an error in WEIGHT.txt.
MAX_GRAMS_PER_ML = 1.5


@dataclass(frozen=True)
class UsdaFood:
    description: str
    nutrients: dict[str, str]
    grams_by_measure: dict[str, float]


def read_usda_foods(source_directory: Path) -> dict[str, UsdaFood]:
    descriptions = {row[0]: row[2] for row in _read_table(source_directory / "FOOD_DES.txt")}
    measures: dict[str, dict[str, float]] = defaultdict(dict)
    for usda_id, _, amount, measure, grams, *_ in _read_table(source_directory / "WEIGHT.txt"):
        if float(amount) > 0:
            measures[usda_id][measure] = float(grams) / float(amount)
    return {
        row[0]: UsdaFood(
            description=descriptions[row[0]],
            nutrients={name: row[index] for name, index in NUTRIENT_COLUMN_INDEXES.items()},
            grams_by_measure=measures[row[0]],
        )
        for row in _read_table(source_directory / "ABBREV.txt")
    }


def build_usda_cells(usda_food: UsdaFood, piece_measure: str) -> dict[str, str]:
    """Return the catalog cells that come from `usda_food`, keyed by column name."""
    cells = {**usda_food.nutrients, "usda_description": usda_food.description}
    if density := _calculate_density(usda_food.grams_by_measure):
        cells["grams_per_ml"] = f"{density:.2f}"
    if piece_measure:
        cells["grams_per_piece"] = f"{usda_food.grams_by_measure[piece_measure]:.3g}"
    return cells


def _calculate_density(grams_by_measure: dict[str, float]) -> float | None:
    for measure, grams in grams_by_measure.items():
        match = VOLUME_MEASURE_PATTERN.match(measure.lower().replace("tablespoon", "tbsp"))
        if match and not EXCLUDED_MEASURE_PATTERN.search(measure):
            amount, unit = match.groups()
            density = grams / (float(Fraction(amount or 1)) * MILLILITERS_BY_UNIT[unit])
            return density if density <= MAX_GRAMS_PER_ML else None
    return None


def _read_table(table_path: Path) -> list[list[str]]:
    with table_path.open(encoding="cp1252", newline="") as table_file:
        return list(csv.reader(table_file, delimiter="^", quotechar="~"))
