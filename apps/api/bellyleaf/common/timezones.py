from datetime import date, datetime, timedelta, timezone

from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

from bellyleaf.common.serializers import TimezoneOffsetField

TIMEZONE_OFFSET_HEADER = "X-Timezone-Offset"


def get_timezone_offset(request: Request) -> int:
    """Return the caller's offset in minutes east of UTC, or 0 when the header is absent."""
    try:
        timezone_offset: int = TimezoneOffsetField().run_validation(
            request.headers.get(TIMEZONE_OFFSET_HEADER, 0)
        )
    except ValidationError as error:
        raise ValidationError({TIMEZONE_OFFSET_HEADER: error.detail}) from error
    return timezone_offset


def to_local_date(instant: datetime, timezone_offset: int) -> date:
    return instant.astimezone(timezone(timedelta(minutes=timezone_offset))).date()
