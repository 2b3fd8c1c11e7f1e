"""A photo for each sample meal: a real one if there is one, else a plate drawn from food icons."""

import math
import os
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageDraw, ImageFilter

from dev.samples.meals import SAMPLE_MEALS

FOOD_ICON_DIRECTORY = Path(__file__).resolve().parents[3] / "mobile" / "assets" / "food-icons"

CANVAS_SIZE = 900
CENTER = CANVAS_SIZE // 2
STRIPE_WIDTH = 60
PLATE_RADIUS = 330
MAIN_ICON_SIZE = 320
SIDE_ICON_SIZE = 170
SIDE_ICON_DISTANCE = 208
TABLECLOTH_COLORS = ["#F6C9A8", "#BFE0C4", "#F7DE9E", "#BBD7EC", "#F3BDB4", "#D5CBEF", "#DDE5AE"]


@cache
def get_sample_jpeg(slug: str) -> bytes:
    if photo_directory := os.environ.get("SAMPLE_PHOTO_DIRECTORY"):
        photo_path = Path(photo_directory) / f"{slug}.jpg"
        if photo_path.exists():
            return photo_path.read_bytes()

    color_index = list(SAMPLE_MEALS).index(slug) % len(TABLECLOTH_COLORS)
    canvas = _draw_tablecloth(TABLECLOTH_COLORS[color_index])
    _draw_plate(canvas)
    _draw_icons(canvas, SAMPLE_MEALS[slug].plate_icons)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=95)
    return output.getvalue()


def _draw_tablecloth(color: str) -> Image.Image:
    canvas = Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), color)
    draw = ImageDraw.Draw(canvas, "RGBA")
    for offset in range(0, CANVAS_SIZE, 2 * STRIPE_WIDTH):
        draw.rectangle((offset, 0, offset + STRIPE_WIDTH, CANVAS_SIZE), fill="#FFFFFF44")
        draw.rectangle((0, offset, CANVAS_SIZE, offset + STRIPE_WIDTH), fill="#FFFFFF44")
    return canvas


def _draw_plate(canvas: Image.Image) -> None:
    shadow_mask = Image.new("L", canvas.size)
    ImageDraw.Draw(shadow_mask).circle((CENTER, CENTER + 16), PLATE_RADIUS, fill=70)
    canvas.paste("#3B2A1A", mask=shadow_mask.filter(ImageFilter.GaussianBlur(18)))
    draw = ImageDraw.Draw(canvas)
    draw.circle((CENTER, CENTER), PLATE_RADIUS, fill="#FFFFFF")
    draw.circle((CENTER, CENTER), PLATE_RADIUS - 34, fill="#FBF8F2", outline="#F0EADF", width=4)


def _draw_icons(canvas: Image.Image, icon_names: list[str]) -> None:
    main_icon_name, *side_icon_names = icon_names
    for index, icon_name in enumerate(side_icon_names):
        angle = math.tau * index / len(side_icon_names)
        x = CENTER + round(SIDE_ICON_DISTANCE * math.sin(angle))
        y = CENTER - round(SIDE_ICON_DISTANCE * math.cos(angle))
        _paste_icon(canvas, icon_name, SIDE_ICON_SIZE, (x, y))
    _paste_icon(canvas, main_icon_name, MAIN_ICON_SIZE, (CENTER, CENTER))


def _paste_icon(canvas: Image.Image, icon_name: str, size: int, center: tuple[int, int]) -> None:
    with Image.open(FOOD_ICON_DIRECTORY / f"{icon_name}.webp") as icon_file:
        icon = icon_file.convert("RGBA").resize((size, size), Image.Resampling.LANCZOS)
    canvas.paste(icon, (center[0] - size // 2, center[1] - size // 2), icon)
