"""Converts ingredient rows to weight ranges with nutrients."""

from dataclasses import dataclass, replace

from bellyleaf.ingredients.catalog import Nutrients
from bellyleaf.ingredients.names import has_cut_word
from bellyleaf.meals.ingredient_rows import IngredientRow
from bellyleaf.meals.model_replies import EstimatedIngredient
from bellyleaf.meals.models import Unit

# Published energy estimates from a photo alone are off by 26 to 36%.
PHOTO_TOLERANCE = 0.30
UNIT_TOLERANCES: dict[str, float] = {
    Unit.GRAM: 0.10,
    Unit.MILLILITER: 0.10,
    Unit.PIECE: 0.25,
    Unit.SERVING: 0.35,
}


@dataclass(frozen=True)
class Portion:
    grams_min: float
    grams_max: float
    nutrients_per_100g: Nutrients


def build_catalog_portion(row: IngredientRow) -> Portion | None:
    """Return None when `row` has no amount, or the catalog has no figures for its food or unit."""
    grams = _convert_to_grams(row)
    if grams is None or row.food is None or row.food.nutrients is None:
        return None
    margin = grams * UNIT_TOLERANCES[row.unit]
    return Portion(grams - margin, grams + margin, row.food.nutrients)


def build_estimated_portion(row: IngredientRow, estimate: EstimatedIngredient) -> Portion:
    """Use the model's weight range, widened to at least `PHOTO_TOLERANCE` on each side."""
    is_weight = row.unit == Unit.GRAM
    grams = (
        row.amount if row.amount and is_weight else (estimate.grams_min + estimate.grams_max) / 2
    )
    margin = grams * PHOTO_TOLERANCE
    return Portion(
        grams_min=min(estimate.grams_min, grams - margin),
        grams_max=max(estimate.grams_max, grams + margin),
        nutrients_per_100g=_select_nutrients(row, estimate),
    )


def build_corrected_portion(row: IngredientRow, estimate: EstimatedIngredient) -> Portion:
    """Use the amount that the user entered, unless only the model can convert it to grams."""
    grams = _convert_to_grams(row)
    if grams is None:
        return build_estimated_portion(row, estimate)
    margin = grams * UNIT_TOLERANCES[row.unit]
    return Portion(grams - margin, grams + margin, _select_nutrients(row, estimate))


def _select_nutrients(row: IngredientRow, estimate: EstimatedIngredient) -> Nutrients:
    catalog_nutrients = row.food.nutrients if row.food else None
    if catalog_nutrients is None:
        return Nutrients(**estimate.per_100g.model_dump())
    if catalog_nutrients.fiber is None:
        return replace(catalog_nutrients, fiber=estimate.per_100g.fiber)
    return catalog_nutrients


def _convert_to_grams(row: IngredientRow) -> float | None:
    grams_per_unit = _get_grams_per_unit(row)
    return row.amount * grams_per_unit if row.amount and grams_per_unit else None


def _get_grams_per_unit(row: IngredientRow) -> float | None:
    if row.unit == Unit.GRAM:
        return 1
    if row.food is None:
        return None
    if row.unit == Unit.MILLILITER:
        return row.food.grams_per_ml
    if row.unit == Unit.PIECE:
        # One piece of "apple slices" is not a whole apple.
        is_part_of_piece = has_cut_word(row.name) and not row.food.is_piece_cut
        return None if is_part_of_piece else row.food.grams_per_piece
    return row.food.grams_per_serving
