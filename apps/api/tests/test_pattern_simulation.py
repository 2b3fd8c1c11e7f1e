"""A short run of `benchmarks.patterns` that guards its targets."""

import pytest

from benchmarks.patterns import SCENARIOS, apply_patterns, measure_rates


@pytest.fixture(scope="module", params=SCENARIOS, ids=lambda scenario: scenario.name)
def rates(request):
    return measure_rates(apply_patterns, request.param, diary_count=300, seed=1)


def test_at_most_10_percent_of_diaries_without_an_effect_show_a_pattern(rates):
    assert rates.false_pattern_rate <= 0.1


def test_one_point_effect_is_found_in_at_least_80_percent_of_diaries(rates):
    assert rates.detection_rate >= 0.8
