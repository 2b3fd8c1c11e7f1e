from io import BytesIO

import pytest
from PIL import Image

from bellyleaf.ingredients.resolver import resolve_food
from dev.samples.manual_meals import MANUAL_MEALS
from dev.samples.meals import SAMPLE_MEALS
from dev.samples.photos import FOOD_ICON_DIRECTORY
from dev.samples.similarity import SIGNATURE_GRID_SIZE, find_most_similar_meal


def test_every_sample_ingredient_is_in_the_catalog():
    names = {row.name for meal in SAMPLE_MEALS.values() for row in meal.ingredients}
    names |= {name for meal in MANUAL_MEALS.values() for name in meal.grams}

    assert {name for name in names if resolve_food(name) is None} == set()


@pytest.mark.parametrize("slug", SAMPLE_MEALS)
def test_sample_has_the_100_g_row_that_acceptance_check_5_edits(slug):
    assert (100, "g") in {(row.amount, row.unit) for row in SAMPLE_MEALS[slug].ingredients}


def test_every_plate_icon_has_a_file():
    icon_names = {name for meal in SAMPLE_MEALS.values() for name in meal.plate_icons}

    assert icon_names <= {path.stem for path in FOOD_ICON_DIRECTORY.iterdir()}


@pytest.mark.parametrize("slug", ["chickpea-curry", "guacamole"])
def test_photo_with_the_colors_of_a_sample_matches_it(slug):
    signature = bytes.fromhex(SAMPLE_MEALS[slug].color_signature)
    grid = Image.frombytes("RGB", SIGNATURE_GRID_SIZE, signature)
    output = BytesIO()
    grid.resize((300, 300), Image.Resampling.NEAREST).save(output, "JPEG")

    assert find_most_similar_meal(output.getvalue()).slug == slug
