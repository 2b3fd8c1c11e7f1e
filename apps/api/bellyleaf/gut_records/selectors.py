from uuid import UUID

from django.db.models import Prefetch, QuerySet
from django.shortcuts import get_object_or_404

from bellyleaf.accounts.models import User
from bellyleaf.gut_records.models import GutRecord
from bellyleaf.meals.models import MealLog


def get_gut_records(user: User) -> QuerySet[GutRecord]:
    """Return the records of `user`. No role gives access to another user's records."""
    linked_meals = MealLog.objects.only("id").order_by("eaten_at")
    return GutRecord.objects.filter(user=user).prefetch_related(Prefetch("meals", linked_meals))


def get_gut_record(user: User, record_id: UUID) -> GutRecord:
    return get_object_or_404(get_gut_records(user), id=record_id)
