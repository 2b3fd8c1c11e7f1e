import csv
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from bellyleaf.ingredients.catalog import CATALOG_PATH, read_catalog_rows
from bellyleaf.ingredients.usda import UsdaFood, build_usda_cells, read_usda_foods


class Command(BaseCommand):
    help = "Rewrites the USDA columns of the ingredient catalog from the SR28 tables."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "source_directory", type=Path, help="holds ABBREV.txt, FOOD_DES.txt and WEIGHT.txt"
        )
        parser.add_argument("--catalog-path", type=Path, default=CATALOG_PATH)

    def handle(self, *args: Any, **options: Any) -> None:
        catalog_path: Path = options["catalog_path"]
        usda_foods = read_usda_foods(options["source_directory"])
        rows = [_fill_row(row, usda_foods) for row in read_catalog_rows(catalog_path)]

        with catalog_path.open("w", encoding="utf-8", newline="") as catalog_file:
            writer = csv.DictWriter(catalog_file, fieldnames=list(rows[0]), lineterminator="\n")
            writer.writeheader()
            writer.writerows(rows)
        self.stdout.write(f"Wrote {len(rows)} foods to {catalog_path}.")


def _fill_row(row: dict[str, str], usda_foods: dict[str, UsdaFood]) -> dict[str, str]:
    if not row["usda_id"]:
        return row
    try:
        return row | build_usda_cells(usda_foods[row["usda_id"]], row["usda_piece"])
    except KeyError as error:
        raise CommandError(f"{row['key']}: SR28 has no usda_id or usda_piece {error}.") from error
