from dataclasses import dataclass

from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.timezones import to_local_date
from bellyleaf.quotas.limits import DAILY_LIMITS
from bellyleaf.quotas.models import LimitType, UsageCounter


@dataclass(frozen=True)
class Quota:
    used_count: int
    daily_limit: int


def get_usage(user: User, timezone_offset: int) -> dict[LimitType, Quota]:
    local_date = to_local_date(timezone.now(), timezone_offset)
    counter = user.usage_counters.filter(local_date=local_date).first() or UsageCounter()
    return {
        limit_type: Quota(used_count=getattr(counter, limit_type), daily_limit=daily_limit)
        for limit_type, daily_limit in DAILY_LIMITS[user.plan].items()
    }
