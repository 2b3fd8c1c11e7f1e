import factory
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.common.timezones import to_local_date
from bellyleaf.gut_records.models import GutRecord


class GutRecordFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GutRecord

    user = factory.SubFactory(UserFactory)
    recorded_at = factory.LazyFunction(timezone.now)
    timezone_offset = 0
    local_date = factory.LazyAttribute(
        lambda record: to_local_date(record.recorded_at, record.timezone_offset)
    )
    comfort = 4
