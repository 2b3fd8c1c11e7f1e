from datetime import timedelta

import pytest
from django.utils import timezone

from bellyleaf.account_data.tasks import run_daily_cleanup
from bellyleaf.meals.models import Analysis
from bellyleaf.meals.tests.support import build_row, put_meal


@pytest.fixture
def run_cleanup_after(time_machine):
    def move_clock_and_run_cleanup(day_count):
        time_machine.move_to(timezone.now() + timedelta(days=day_count))
        run_daily_cleanup()

    return move_clock_and_run_cleanup


@pytest.fixture
def reanalyzed_meal_id(api_client, analysis_fields):
    meal = put_meal(api_client, ingredients=[build_row(amount=150)], **analysis_fields).json()
    api_client.post(f"/meals/{meal['id']}/reanalyze")
    return meal["id"]


@pytest.mark.usefixtures("reanalyzed_meal_id")
def test_analyses_of_a_stored_meal_are_kept(run_cleanup_after):
    run_cleanup_after(day_count=8)

    assert Analysis.objects.count() == 2


def test_analyses_of_a_deleted_meal_are_deleted(api_client, reanalyzed_meal_id, run_cleanup_after):
    api_client.delete(f"/meals/{reanalyzed_meal_id}")

    run_cleanup_after(day_count=8)

    assert not Analysis.objects.exists()


def test_deleted_copy_leaves_only_the_analysis_of_its_original(
    api_client, analysis_fields, reanalyzed_meal_id, run_cleanup_after
):
    put_meal(api_client, **analysis_fields)
    api_client.delete(f"/meals/{reanalyzed_meal_id}")

    run_cleanup_after(day_count=8)

    assert str(Analysis.objects.get().id) == analysis_fields["analysisId"]


@pytest.mark.usefixtures("analysis_fields")
@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 1), (8, 0)])
def test_analysis_of_a_draft_is_kept_for_7_days(run_cleanup_after, day_count, expected_count):
    run_cleanup_after(day_count)

    assert Analysis.objects.count() == expected_count


def test_analysis_of_the_photo_of_a_manual_meal_is_kept(
    api_client, analysis_fields, run_cleanup_after
):
    put_meal(api_client, photoKey=analysis_fields["photoKey"])

    run_cleanup_after(day_count=8)

    assert Analysis.objects.exists()
