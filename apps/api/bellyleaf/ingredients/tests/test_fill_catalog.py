from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from bellyleaf.ingredients.catalog import read_catalog_rows

CATALOG_HEADER = (
    "key,usda_id,usda_piece,grams_per_piece,grams_per_ml,"
    "kcal,protein,fat,carbs,fiber,usda_description"
)


@pytest.fixture
def fill_row(tmp_path):
    (tmp_path / "FOOD_DES.txt").write_text("~00001~^~0900~^~Test fruit, raw~\n")
    (tmp_path / "ABBREV.txt").write_text("~00001~^~TEST FRUIT~^80^50^1^2^0.5^10^\n")
    (tmp_path / "WEIGHT.txt").write_text(
        "~00001~^1^1^~cup, in shell~^40^^\n"
        "~00001~^2^1^~serving 1/2 cup~^59.15^^\n"
        "~00001~^3^10^~fruits~^120^^\n"
    )

    def fill_single_row(cells):
        catalog_path = tmp_path / "foods.csv"
        catalog_path.write_text(f"{CATALOG_HEADER}\n{cells}\n")
        call_command("fill_catalog", tmp_path, catalog_path=catalog_path, stdout=StringIO())
        return read_catalog_rows(catalog_path)[0]

    return fill_single_row


def test_nutrients_are_copied_from_usda(fill_row):
    row = fill_row("fruit,00001")

    nutrients = [row[name] for name in ("kcal", "protein", "fat", "carbs", "fiber")]
    assert nutrients == ["50", "1", "2", "10", ""]


def test_density_comes_from_the_first_edible_volume(fill_row):
    assert fill_row("fruit,00001")["grams_per_ml"] == "0.50"


def test_piece_weight_comes_from_the_named_measure(fill_row):
    assert fill_row("fruit,00001,fruits")["grams_per_piece"] == "12"


def test_estimated_piece_weight_is_kept(fill_row):
    assert fill_row("fruit,00001,,15")["grams_per_piece"] == "15"


def test_estimated_density_is_kept_without_a_usda_volume(fill_row, tmp_path):
    (tmp_path / "WEIGHT.txt").write_text("")

    assert fill_row("fruit,00001,,,1.03")["grams_per_ml"] == "1.03"


def test_food_without_a_usda_id_gets_no_nutrients(fill_row):
    assert fill_row("kombucha")["kcal"] == ""


def test_unknown_usda_id_is_an_error(fill_row):
    with pytest.raises(CommandError, match="99999"):
        fill_row("fruit,99999")
