from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.timezones import to_local_date
from bellyleaf.quotas.errors import QuotaExceededError
from bellyleaf.quotas.limits import DAILY_LIMITS
from bellyleaf.quotas.models import LimitType, UsageCounter, UsageReservation

# Covers the model call and the wait for the database's write lock that follows it.
RESERVATION_LIFETIME = timedelta(seconds=settings.MODEL_TIMEOUT_SECONDS + 30)


@transaction.atomic
def increment_usage(user: User, limit_type: LimitType, timezone_offset: int) -> None:
    """Count one use, or raise `QuotaExceededError`. Rolls back with the caller's transaction."""
    counter = _lock_available_counter(user, limit_type, timezone_offset)
    _increment_counter(counter.id, limit_type)


@contextmanager
def reserve_usage(
    user: User, limit_type: LimitType, timezone_offset: int
) -> Iterator[UsageReservation]:
    """Hold one use for the duration of the block, or raise `QuotaExceededError`.

    The use is counted only if the block calls `commit_reservation`.
    """
    with transaction.atomic():
        reservation = UsageReservation.objects.create(
            counter=_lock_available_counter(user, limit_type, timezone_offset),
            limit_type=limit_type,
            expires_at=timezone.now() + RESERVATION_LIFETIME,
        )
    try:
        yield reservation
    finally:
        _release_reservation(reservation)


@transaction.atomic
def commit_reservation(reservation: UsageReservation) -> None:
    """Count the reserved use. Call it in the transaction that stores the result."""
    _increment_counter(reservation.counter_id, reservation.limit_type)
    _release_reservation(reservation)


def _lock_available_counter(
    user: User, limit_type: LimitType, timezone_offset: int
) -> UsageCounter:
    # The UPDATE holds the row's write lock until the transaction ends.
    counter, _ = UsageCounter.objects.update_or_create(
        user=user,
        local_date=to_local_date(timezone.now(), timezone_offset),
        defaults={"timezone_offset": timezone_offset},
    )
    counter.reservations.filter(expires_at__lte=timezone.now()).delete()
    reserved_count = counter.reservations.filter(limit_type=limit_type).count()
    daily_limit = DAILY_LIMITS[user.plan][limit_type]
    if getattr(counter, limit_type) + reserved_count >= daily_limit:
        raise QuotaExceededError(limit_type, daily_limit)
    return counter


def _increment_counter(counter_id: int, field_name: str) -> None:
    UsageCounter.objects.filter(id=counter_id).update(**{field_name: F(field_name) + 1})


def _release_reservation(reservation: UsageReservation) -> None:
    UsageReservation.objects.filter(id=reservation.id).delete()
