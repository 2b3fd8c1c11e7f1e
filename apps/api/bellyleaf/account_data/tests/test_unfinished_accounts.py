import pytest
from django.utils import timezone

from bellyleaf.account_data.cleanup import UNFINISHED_ACCOUNT_LIFETIME
from bellyleaf.account_data.deletion import get_deleted_users
from bellyleaf.account_data.tasks import run_daily_cleanup
from bellyleaf.accounts.sessions import start_session
from bellyleaf.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def create_old_user(**fields):
    return UserFactory(created_at=timezone.now() - UNFINISHED_ACCOUNT_LIFETIME, **fields)


def test_old_account_without_a_profile_is_deleted():
    user = create_old_user(is_new=True)

    run_daily_cleanup()

    assert list(get_deleted_users()) == [user]


def test_signed_in_account_without_a_profile_is_kept():
    start_session(create_old_user(is_new=True))

    run_daily_cleanup()

    assert not get_deleted_users().exists()


def test_recent_account_without_a_profile_is_kept():
    UserFactory(is_new=True)

    run_daily_cleanup()

    assert not get_deleted_users().exists()


def test_signed_out_account_with_a_profile_is_kept():
    create_old_user()

    run_daily_cleanup()

    assert not get_deleted_users().exists()
