import factory
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.common.timezones import to_local_date
from bellyleaf.meals.ingredient_rows import IngredientRow
from bellyleaf.meals.models import Ingredient, MealLog, MealType, Unit


class MealLogFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MealLog

    user = factory.SubFactory(UserFactory)
    dish_name = "Chickpea curry"
    meal_type = MealType.LUNCH
    eaten_at = factory.LazyFunction(timezone.now)
    timezone_offset = 0
    local_date = factory.LazyAttribute(
        lambda meal: to_local_date(meal.eaten_at, meal.timezone_offset)
    )
    nutrition_coverage = factory.Dict(
        {"ingredient_count": 0, "covered_count": 0, "fiber_covered_count": 0}
    )


class IngredientFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Ingredient

    meal = factory.SubFactory(MealLogFactory)
    position = factory.LazyAttribute(lambda ingredient: ingredient.meal.ingredients.count())
    name = "Chickpeas"
    amount = 100
    unit = Unit.GRAM
    ingredient_key = factory.LazyAttribute(
        lambda row: IngredientRow(row.name, row.amount, row.unit).ingredient_key
    )
