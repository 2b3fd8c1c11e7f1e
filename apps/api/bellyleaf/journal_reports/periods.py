from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Period:
    """An inclusive range of local dates."""

    start_date: date
    end_date: date

    def __contains__(self, local_date: date) -> bool:
        return self.start_date <= local_date <= self.end_date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def dates(self) -> list[date]:
        return [self.start_date + timedelta(days=index) for index in range(self.day_count)]

    @property
    def is_calendar_month(self) -> bool:
        ends_on_last_day = (self.end_date + ONE_DAY).day == 1
        return ends_on_last_day and self.start_date == self.end_date.replace(day=1)


def get_period_ending(end_date: date, day_count: int) -> Period:
    return Period(end_date - timedelta(days=day_count - 1), end_date)


def get_previous_period(period: Period) -> Period:
    end_date = period.start_date - ONE_DAY
    if period.is_calendar_month:
        return Period(end_date.replace(day=1), end_date)
    return get_period_ending(end_date, period.day_count)
