from datetime import UTC, datetime

import pytest

from bellyleaf.accounts.tests.factories import UserFactory

NOW = datetime(2027, 1, 20, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def user(db):
    return UserFactory(is_premium=True)
