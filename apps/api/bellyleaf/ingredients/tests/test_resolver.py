import pytest

from bellyleaf.ingredients.resolver import resolve_food


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("APPLE", "apple"),
        ("creme fraiche", "creme-fraiche"),
        ("Jalapeño", "jalapeno"),
        ("  chick   peas ", "chickpeas"),
        ("soy beans", "soybeans"),
        ("soymilk", "soy-milk"),
        ("sundried tomatoes", "sun-dried-tomatoes"),
        ("mac & cheese", "macaroni-and-cheese"),
    ],
)
def test_case_accents_and_spacing_are_ignored(name, expected_key):
    assert resolve_food(name).key == expected_key


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("Apples", "apple"),
        ("strawberry", "strawberries"),
        ("tomatoes", "tomato"),
        ("peaches", "peach"),
        ("cookies", "chocolate-chip-cookie"),
        ("chilies", "chili-pepper"),
        ("bay leaves", "bay-leaf"),
    ],
)
def test_singular_and_plural_are_one_food(name, expected_key):
    assert resolve_food(name).key == expected_key


def test_pepper_and_peppers_are_different_foods():
    keys = [resolve_food(name).key for name in ("pepper", "peppers")]

    assert keys == ["black-pepper", "bell-pepper"]


def test_synonym_may_follow_in_parentheses():
    assert resolve_food("chickpeas (garbanzo beans)").key == "chickpeas"


def test_list_of_different_foods_is_unresolved():
    assert resolve_food("carrot, celery") is None


def test_alias_resolves_to_its_food():
    assert resolve_food("aubergine").key == "eggplant"


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("fresh basil", "basil"),
        ("finely chopped red onion", "red-onion"),
        ("broccoli florets", "broccoli"),
        ("chicken breast, boneless, grilled", "chicken-breast"),
        ("freshly ground black pepper", "black-pepper"),
        ("spinach (raw)", "spinach"),
        ("steamed rice", "white-rice"),
        ("pan-fried salmon", "salmon"),
        ("red onion rings", "red-onion"),
        ("baked apple", "apple"),
    ],
)
def test_words_that_keep_the_nutrients_are_ignored(name, expected_key):
    assert resolve_food(name).key == expected_key


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("dry rice", "uncooked-white-rice"),
        ("lentils, uncooked", "dried-lentils"),
        ("stir-fried rice", "fried-rice"),
        ("eggs, fried", "fried-egg"),
        ("chopped dried apricots", "dried-apricots"),
        ("steamed kale", "cooked-kale"),
        ("boiled oats", "oatmeal"),
        ("cooked minced beef", "ground-beef"),
        ("canned baked beans", "baked-beans"),
        ("roasted soybeans", "roasted-soybeans"),
        ("boiled peanuts", "boiled-peanuts"),
        ("grilled calamari", "squid"),
        ("grilled chicken cutlet", "chicken-breast"),
    ],
)
def test_words_that_change_the_nutrients_select_another_food(name, expected_key):
    assert resolve_food(name).key == expected_key


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("pepper strips", "bell-pepper"),
        ("tortilla strips", "tortilla-chips"),
        ("plain chocolate", "dark-chocolate"),
        ("fresh cheese", "queso-fresco"),
        ("salted fish", "salt-cod"),
        ("steamed bun", "steamed-bun"),
        ("baked oats", "baked-oatmeal"),
    ],
)
def test_modifier_that_is_part_of_a_name_is_not_ignored(name, expected_key):
    assert resolve_food(name).key == expected_key


@pytest.mark.parametrize("name", ["fried zucchini", "dried strawberries", "raw lamb"])
def test_preparation_without_a_catalog_food_is_unresolved(name):
    assert resolve_food(name) is None


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [("rice, brown", "brown-rice"), ("milk (chocolate)", "chocolate-milk")],
)
def test_qualifier_may_follow_the_name(name, expected_key):
    assert resolve_food(name).key == expected_key


@pytest.mark.parametrize(
    ("name", "expected_key"),
    [
        ("eggplant", "eggplant"),
        ("ginger beer", "ginger-beer"),
        ("peanut butter", "peanut-butter"),
        ("milk chocolate", "milk-chocolate"),
    ],
)
def test_compound_name_is_not_one_of_its_parts(name, expected_key):
    assert resolve_food(name).key == expected_key


@pytest.mark.parametrize(
    "name",
    ["apple butter", "plum crumble", "lime leaves", "brocoli", "rice 蛋糕", "fresh", "", " , "],
)
def test_unknown_name_is_unresolved(name):
    assert resolve_food(name) is None
