from datetime import UTC, datetime, timedelta

START_TIME = datetime.now(UTC).replace(microsecond=0)


def get_instant(day_offset):
    return START_TIME + timedelta(days=day_offset)


def get_premium_until(user):
    user.refresh_from_db()
    return user.premium_until
