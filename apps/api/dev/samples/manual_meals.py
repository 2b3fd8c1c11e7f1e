"""Everyday meals without a photo, which fill the sample diaries."""

from typing import NamedTuple


class ManualMeal(NamedTuple):
    dish_name: str
    meal_types: list[str]
    grams: dict[str, int]


MANUAL_MEALS = {
    "yogurt-bowl": ManualMeal(
        "Yogurt with kiwi", ["breakfast"], {"Kiwi": 140, "Yogurt": 180, "Walnuts": 20, "Honey": 10}
    ),
    "avocado-toast": ManualMeal(
        "Avocado toast", ["breakfast"], {"Avocado": 70, "Rye bread": 80, "Tomato": 60, "Egg": 50}
    ),
    "banana-porridge": ManualMeal(
        "Banana porridge",
        ["breakfast"],
        {"Banana": 110, "Rolled oats": 50, "Strawberries": 60, "Milk": 200, "Chia seeds": 10},
    ),
    "green-bowl": ManualMeal(
        "Green bowl",
        ["lunch"],
        {"Broccoli": 120, "Avocado": 60, "Carrot": 70, "Cucumber": 80, "Quinoa": 160},
    ),
    "lentil-soup": ManualMeal(
        "Lentil soup",
        ["lunch"],
        {"Lentils": 180, "Carrot": 60, "Onion": 40, "Celery": 30, "Sourdough": 60},
    ),
    "salmon-plate": ManualMeal(
        "Salmon and sweet potato",
        ["dinner"],
        {"Salmon": 140, "Sweet potato": 200, "Green beans": 100, "Lemon": 15},
    ),
    "fruit-bowl": ManualMeal(
        "Fruit bowl", ["snack"], {"Kiwi": 70, "Banana": 110, "Blueberries": 60}
    ),
    "apple-and-almonds": ManualMeal("Apple and almonds", ["snack"], {"Apple": 180, "Almonds": 25}),
}
