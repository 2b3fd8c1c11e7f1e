import pytest
from django.utils import timezone
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.test import APIRequestFactory

from bellyleaf.accounts.models import User
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.common.pagination import PAGE_SIZE, get_page

pytestmark = pytest.mark.django_db


def get_user_page(cursor="", **options):
    request = Request(APIRequestFactory().get("/", {"cursor": cursor}))
    return get_page(User.objects.all(), request, **options)


@pytest.mark.parametrize("oldest_first", [False, True])
def test_rows_with_equal_times_appear_once(oldest_first):
    users = UserFactory.create_batch(PAGE_SIZE + 5, created_at=timezone.now())

    first_page = get_user_page(oldest_first=oldest_first)
    second_page = get_user_page(first_page.next_cursor, oldest_first=oldest_first)

    expected_users = sorted(users, key=lambda user: user.id, reverse=not oldest_first)
    assert first_page.results + second_page.results == expected_users


def test_deleting_a_returned_row_skips_no_other():
    UserFactory.create_batch(PAGE_SIZE + 5, created_at=timezone.now())
    first_page = get_user_page()

    first_page.results[-1].delete()

    assert len(get_user_page(first_page.next_cursor).results) == 5


def test_full_last_page_has_no_cursor():
    UserFactory.create_batch(PAGE_SIZE)

    assert get_user_page().next_cursor is None


@pytest.mark.parametrize("cursor", ["text", "1.2.3", "1.x", f"{'9' * 30}.{'0' * 32}"])
def test_malformed_cursor_is_rejected(cursor):
    with pytest.raises(ValidationError, match="cursor"):
        get_user_page(cursor)
