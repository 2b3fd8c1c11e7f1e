from datetime import UTC, date, datetime
from uuid import UUID

import pytest
from rest_framework.exceptions import ErrorDetail
from rest_framework.renderers import JSONRenderer

from bellyleaf.accounts.models import Plan
from bellyleaf.common.renderers import PydanticJSONRenderer


@pytest.mark.parametrize(
    "data",
    [
        None,
        {"name": "Crème brûlée 🍮", "amount": 1.5, "icon": None},
        [UUID(int=1)],
        [date(2026, 1, 2)],
        [datetime(2026, 1, 2, 3, 4, 5, tzinfo=UTC)],
        [datetime(2026, 1, 2, 3, 4, 5, 600_000, tzinfo=UTC)],
        [Plan.PREMIUM],
        [ErrorDetail("This field is required.", code="required")],
    ],
)
def test_output_equals_that_of_the_default_renderer(data):
    assert PydanticJSONRenderer().render(data) == JSONRenderer().render(data)
