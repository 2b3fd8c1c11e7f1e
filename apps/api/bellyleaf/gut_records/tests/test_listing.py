from datetime import UTC, datetime

from bellyleaf.common.pagination import PAGE_SIZE
from bellyleaf.gut_records.tests.factories import GutRecordFactory
from bellyleaf.gut_records.tests.support import list_record_ids
from bellyleaf.meals.tests.factories import MealLogFactory


def create_january_records(user, days):
    return {
        day: str(GutRecordFactory(user=user, recorded_at=datetime(2027, 1, day, tzinfo=UTC)).id)
        for day in days
    }


def test_date_range_includes_both_ends(api_client, user):
    id_by_day = create_january_records(user, [3, 4, 5, 6])

    record_ids = list_record_ids(api_client, startDate="2027-01-04", endDate="2027-01-05")

    assert record_ids == [id_by_day[5], id_by_day[4]]


def test_month_fits_in_one_page(api_client, user):
    create_january_records(user, range(1, 32))

    record_ids = list_record_ids(api_client, startDate="2027-01-01", endDate="2027-01-31")

    assert len(record_ids) == 31


def test_pages_are_ordered_by_recorded_time_not_creation_time(api_client, user):
    id_by_day = create_january_records(user, range(PAGE_SIZE + 2, 0, -1))

    cursor = api_client.get("/gut-records").json()["nextCursor"]
    record_ids = list_record_ids(api_client) + list_record_ids(api_client, cursor=cursor)

    assert record_ids == list(id_by_day.values())


def test_query_count_does_not_grow_with_the_records(
    api_client, user, django_assert_max_num_queries
):
    for record in GutRecordFactory.create_batch(5, user=user):
        record.meals.add(MealLogFactory(user=user))

    with django_assert_max_num_queries(3):
        api_client.get("/gut-records")
