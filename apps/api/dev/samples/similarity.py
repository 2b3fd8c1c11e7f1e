"""Matches a photo to a sample meal by its colors alone."""

import math
from io import BytesIO

from PIL import Image

from dev.samples.meals import SAMPLE_MEALS, SampleMeal

SIGNATURE_GRID_SIZE = (3, 3)


def compute_color_signature(jpeg: bytes) -> bytes:
    """Return the mean red, green and blue of each grid cell."""
    image = Image.open(BytesIO(jpeg)).convert("RGB")
    return image.resize(SIGNATURE_GRID_SIZE, Image.Resampling.BOX).tobytes()


def find_most_similar_meal(jpeg: bytes) -> SampleMeal:
    signature = compute_color_signature(jpeg)
    return min(
        SAMPLE_MEALS.values(),
        key=lambda meal: math.dist(signature, bytes.fromhex(meal.color_signature)),
    )
