from pydantic.alias_generators import to_camel
from rest_framework import status

from bellyleaf.common.errors import ApiError
from bellyleaf.quotas.models import LimitType


class QuotaExceededError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    default_code = "quota_exceeded"

    def __init__(self, limit_type: LimitType, daily_limit: int) -> None:
        self.limit_type = to_camel(limit_type.value)
        super().__init__(f"The daily limit of {daily_limit} {self.limit_type} is reached.")
