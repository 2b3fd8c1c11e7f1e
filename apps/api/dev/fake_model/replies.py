"""Builds a reply for each of the API's three prompts: photo, edited rows and explanation."""

import base64
import json
from typing import Any

from dev.samples.meals import SampleMeal
from dev.samples.similarity import find_most_similar_meal

NO_FOOD_REPLY = {"dishName": "", "ingredients": []}

# The API replaces these figures for every name in its catalog.
GENERIC_NUTRIENTS = {"kcal": 150, "protein": 6, "fat": 6, "carbs": 18, "fiber": 2}
GENERIC_GRAMS_PER_UNIT = {"g": 1, "ml": 1, "piece": 60, "serving": 150}
GENERIC_PORTION_GRAMS = 100


def build_reply(request_body: dict[str, Any]) -> dict[str, Any]:
    parts = {part["type"]: part for part in request_body["messages"][-1]["content"]}
    if "image_url" in parts:
        _, encoded_jpeg = parts["image_url"]["image_url"]["url"].split(",")
        return build_sample_estimate(find_most_similar_meal(base64.b64decode(encoded_jpeg)))

    prompt_data = json.loads(parts["text"]["text"])
    if "summary" in prompt_data:
        return {"text": prompt_data["summary"]}
    return {
        "dishName": prompt_data["dishName"],
        "ingredients": [_estimate_row(**row, confidence=0.9) for row in prompt_data["ingredients"]],
    }


def build_sample_estimate(meal: SampleMeal) -> dict[str, Any]:
    return {
        "dishName": meal.dish_name,
        "ingredients": [_estimate_row(*ingredient) for ingredient in meal.ingredients],
    }


def _estimate_row(name: str, amount: float | None, unit: str, confidence: float) -> dict[str, Any]:
    grams = amount * GENERIC_GRAMS_PER_UNIT[unit] if amount else GENERIC_PORTION_GRAMS
    return {
        "name": name,
        "amount": amount or grams,
        "unit": unit if amount else "g",
        "gramsMin": grams * 0.8,
        "gramsMax": grams * 1.2,
        "confidence": confidence,
        "per100g": GENERIC_NUTRIENTS,
    }
