import pytest
from hypothesis import given
from hypothesis import strategies as st

from bellyleaf.meals.nutrition import round_range
from bellyleaf.meals.tests.support import (
    build_estimated_ingredient,
    build_row,
    create_estimate_response,
    post_analysis,
    put_meal,
)
from tests.support import get_used_count

FOOD_WITHOUT_FIBER_FIGURE = "Tempeh"
NUTRIENTS_WITHOUT_FIBER = {"kcal": 200, "protein": 10, "fat": 10, "carbs": 20, "fiber": None}


@pytest.fixture
def analyze_ingredients(api_client, photo, model_endpoint):
    def get_analysis(*ingredients):
        model_endpoint.return_value = create_estimate_response(*ingredients)
        return post_analysis(api_client, photo).json()

    return get_analysis


def calculate_nutrition(client, *rows):
    return client.post("/meals/nutrition", {"ingredients": rows}).json()


def get_tolerance(nutrient_range):
    minimum, maximum = nutrient_range["min"], nutrient_range["max"]
    return (maximum - minimum) / (maximum + minimum)


def test_weight_gives_a_range_of_ten_percent_around_the_catalog_figure(api_client):
    # 100 g of apple have 52 kcal.
    estimate = calculate_nutrition(api_client, build_row("Apple", 100))

    assert estimate["nutrition"]["kcal"] == {"min": 46, "max": 58}


@pytest.mark.parametrize(
    ("row", "expected_tolerance"),
    [
        (build_row("Milk", 1000, "ml"), 0.10),
        (build_row("Kefir", 1000, "ml"), 0.10),
        (build_row("Apple", 5, "piece"), 0.25),
        (build_row("Rice", 3, "serving"), 0.35),
    ],
)
def test_range_width_follows_the_unit(api_client, row, expected_tolerance):
    estimate = calculate_nutrition(api_client, row)

    tolerance = get_tolerance(estimate["nutrition"]["kcal"])
    assert tolerance == pytest.approx(expected_tolerance, abs=0.025)


def test_coverage_excludes_rows_without_figures_or_amount(api_client):
    rows = [build_row("Apple"), build_row("Rice"), build_row("Lentils", amount=None), build_row()]

    coverage = calculate_nutrition(api_client, *rows)["nutritionCoverage"]

    assert coverage == {"ingredientCount": 4, "coveredCount": 2, "fiberCoveredCount": 2}


@pytest.mark.parametrize("name", ["Apple slices", "Avocado half", "Chicken breast strips"])
def test_cut_part_is_not_weighed_as_a_whole_item(api_client, name):
    estimate = calculate_nutrition(api_client, build_row(name, 6, "piece"))

    assert estimate["nutrition"] is None


@pytest.mark.parametrize("name", ["Slice of bread", "Pizza slice", "Bacon strips"])
def test_cut_part_is_weighed_when_it_is_the_catalog_piece(api_client, name):
    estimate = calculate_nutrition(api_client, build_row(name, 2, "piece"))

    assert estimate["nutritionCoverage"]["coveredCount"] == 1


def test_nutrition_is_null_when_no_row_has_figures(api_client):
    estimate = calculate_nutrition(api_client, build_row())

    assert estimate["nutrition"] is None


def test_manual_meal_gets_catalog_ranges_without_ai_or_quota(api_client, model_endpoint):
    row = build_row("Apple")

    meal = put_meal(api_client, ingredients=[row]).json()

    assert meal["nutrition"] == calculate_nutrition(api_client, row)["nutrition"]
    assert (model_endpoint.call_count, get_used_count(api_client, "analyses")) == (0, 0)


def test_narrow_photo_range_is_widened_to_thirty_percent(analyze_ingredients):
    analysis = analyze_ingredients(build_estimated_ingredient(gramsMin=95, gramsMax=105))

    assert analysis["nutrition"]["kcal"] == {"min": 140, "max": 260}


def test_wide_photo_range_is_kept(analyze_ingredients):
    analysis = analyze_ingredients(build_estimated_ingredient(gramsMin=50, gramsMax=200))

    assert analysis["nutrition"]["kcal"] == {"min": 100, "max": 400}


def test_analysis_prefers_catalog_figures_to_those_of_the_model(analyze_ingredients):
    analysis = analyze_ingredients(build_estimated_ingredient("Apple", 100))

    assert analysis["nutrition"]["kcal"] == {"min": 36, "max": 68}


def test_manual_row_without_a_catalog_fiber_figure_has_unknown_fiber(api_client):
    estimate = calculate_nutrition(api_client, build_row(FOOD_WITHOUT_FIBER_FIGURE))

    assert estimate["nutrition"]["fiber"] is None


def test_rows_without_fiber_do_not_turn_unknown_fiber_into_zero(api_client):
    rows = [build_row(FOOD_WITHOUT_FIBER_FIGURE), build_row("Olive oil")]

    assert calculate_nutrition(api_client, *rows)["nutrition"]["fiber"] is None


def test_rows_without_energy_do_not_turn_unknown_nutrition_into_zero(api_client):
    assert calculate_nutrition(api_client, build_row(), build_row("Water"))["nutrition"] is None


def test_zero_is_reported_when_every_row_has_a_figure(api_client):
    estimate = calculate_nutrition(api_client, build_row("Olive oil"))

    assert estimate["nutrition"]["fiber"] == {"min": 0, "max": 0}


def test_analysis_takes_fiber_from_the_model_when_the_catalog_has_none(analyze_ingredients):
    analysis = analyze_ingredients(build_estimated_ingredient(FOOD_WITHOUT_FIBER_FIGURE))

    assert analysis["nutrition"]["fiber"] == {"min": 7, "max": 13}


def test_unknown_fiber_is_null_and_not_zero(analyze_ingredients):
    analysis = analyze_ingredients(build_estimated_ingredient(per100g=NUTRIENTS_WITHOUT_FIBER))

    assert analysis["nutrition"]["fiber"] is None


def test_partly_known_fiber_has_its_own_coverage(analyze_ingredients):
    analysis = analyze_ingredients(
        build_estimated_ingredient("Apple"),
        build_estimated_ingredient(per100g=NUTRIENTS_WITHOUT_FIBER),
    )

    coverage = analysis["nutritionCoverage"]
    assert (coverage["coveredCount"], coverage["fiberCoveredCount"]) == (2, 1)


@pytest.mark.parametrize(
    ("bounds", "expected_bounds"),
    [
        ((0, 0), (0, 0)),
        ((0.2, 0.4), (0, 1)),
        ((66.8, 112.1), (66, 120)),
        ((90, 100 * 1.1), (90, 110)),
        ((1149, 2101), (1100, 2200)),
    ],
)
def test_range_is_rounded_to_two_significant_digits(bounds, expected_bounds):
    rounded_range = round_range(*bounds)

    assert (rounded_range["min"], rounded_range["max"]) == expected_bounds


@given(st.integers(0, 1_000_000))
def test_rounded_range_contains_the_exact_value(hundredths):
    value = hundredths / 100

    rounded_range = round_range(value, value)

    assert rounded_range["min"] <= value <= rounded_range["max"]
