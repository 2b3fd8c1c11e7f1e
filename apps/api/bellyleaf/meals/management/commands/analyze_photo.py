import time
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from bellyleaf.common.errors import ApiError
from bellyleaf.meals.estimates import AnalysisResult, estimate_photo
from bellyleaf.meals.serializers import NutritionSerializer
from bellyleaf.photo_storage.images import render_photo_sizes
from bellyleaf.photo_storage.models import PhotoSize


class Command(BaseCommand):
    help = "Send one JPEG to MODEL_ENDPOINT_URL and print the estimate. Stores nothing."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("photo_path", type=Path)

    def handle(self, *args: Any, photo_path: Path, **options: Any) -> None:
        start_time = time.monotonic()
        try:
            with photo_path.open("rb") as file:
                result = estimate_photo(render_photo_sizes(file)[PhotoSize.FULL])
        except OSError as error:
            raise CommandError(f"Cannot read photo_path {photo_path}: {error.strerror}") from error
        except ApiError as error:
            raise CommandError(f"{error.default_code}: {error}") from error

        elapsed_seconds = time.monotonic() - start_time
        self.stdout.write(f"{result.dish_name} ({settings.MODEL_NAME}, {elapsed_seconds:.1f} s)")
        self.write_result(result)

    def write_result(self, result: AnalysisResult) -> None:
        for row in result.rows:
            self.stdout.write(
                f"  {row.name}: {row.amount:g} {row.unit}, confidence {row.confidence:g}, "
                f"catalog key {row.ingredient_key}"
            )
        for nutrient_name, bounds in NutritionSerializer(result.totals.nutrition).data.items():
            range_text = f"{bounds['min']} to {bounds['max']}" if bounds else "unknown"
            self.stdout.write(f"{nutrient_name}: {range_text}")
