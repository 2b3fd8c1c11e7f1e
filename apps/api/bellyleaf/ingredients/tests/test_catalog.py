from collections import defaultdict

import pytest

from bellyleaf.ingredients.catalog import CATALOG_PATH, get_food, load_catalog, read_catalog_rows
from bellyleaf.ingredients.names import STATE_WORDS, normalize_name
from bellyleaf.ingredients.resolver import resolve_food

FOODS = load_catalog().values()


def test_catalog_has_at_least_600_foods_with_nutrients():
    assert sum(food.nutrients is not None for food in FOODS) >= 600


def test_keys_are_unique():
    assert len(read_catalog_rows(CATALOG_PATH)) == len(FOODS)


def test_no_alias_belongs_to_two_foods():
    keys_by_name = defaultdict(set)
    for food in FOODS:
        for name in (food.name, *food.aliases):
            keys_by_name[normalize_name(name)].add(food.key)

    assert {name: keys for name, keys in keys_by_name.items() if len(keys) > 1} == {}


def test_every_name_and_alias_resolves_to_its_food():
    unresolved_names = [
        name for food in FOODS for name in (food.name, *food.aliases) if resolve_food(name) != food
    ]

    assert unresolved_names == []


def test_every_state_is_known_to_the_resolver():
    assert {state for food in FOODS for state in food.states} <= set(STATE_WORDS)


def test_every_portion_weight_is_positive():
    weights = [
        weight
        for food in FOODS
        for weight in (food.grams_per_ml, food.grams_per_piece, food.grams_per_serving)
        if weight is not None
    ]

    assert min(weights) > 0


@pytest.mark.parametrize(
    ("name", "expected_kcal"),
    [("rice", 130), ("pasta", 158), ("lentils", 116), ("oatmeal", 71), ("chicken breast", 165)],
)
def test_bare_name_has_the_energy_of_the_cooked_food(name, expected_kcal):
    assert resolve_food(name).nutrients.kcal == expected_kcal


def test_food_missing_from_usda_has_no_nutrients():
    assert get_food("oat-milk").nutrients is None


def test_fiber_missing_from_usda_is_unknown_instead_of_zero():
    assert get_food("tempeh").nutrients.fiber is None


def test_forms_of_one_plant_share_a_plant_identity():
    assert get_food("tomato").plant == get_food("tomato-sauce").plant == "tomato"


def test_animal_and_refined_foods_have_no_plant_identity():
    keys = ["salmon", "yogurt", "sugar", "white-bread", "olive-oil"]

    assert {get_food(key).plant for key in keys} == {None}


def test_unknown_key_has_no_food():
    assert get_food("unknown-key") is None
