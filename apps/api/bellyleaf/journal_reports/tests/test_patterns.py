from datetime import date, timedelta

from bellyleaf.journal_reports.tests.support import create_meal, create_record, get_details

TODAY = date(2027, 1, 20)
CURRENT_WEEK = {"startDate": "2027-01-18", "endDate": "2027-01-24"}
HIGH_COMFORT_DAYS = [(["White rice"], 4), (["White rice"], 5)]


def create_days(user, days, last_date=TODAY):
    """Create one meal and one later record for each (ingredient names, comfort) pair."""
    for index, (ingredient_names, comfort) in enumerate(days):
        local_date = last_date - timedelta(days=index)
        create_meal(user, f"{local_date}T08:00Z", ingredient_names)
        create_record(user, f"{local_date}T10:00Z", comfort=comfort)


def get_pattern_report(client):
    return get_details(client, CURRENT_WEEK)["patternReport"]


def list_pattern_names(client):
    return [pattern["ingredient"]["name"] for pattern in get_pattern_report(client)["patterns"]]


def test_pattern_has_both_averages_and_day_counts(api_client, user):
    create_days(user, [(["White rice", "Onion"], 2), *HIGH_COMFORT_DAYS] * 6)

    [pattern] = get_pattern_report(api_client)["patterns"]

    assert pattern["withIngredient"] == {"dayCount": 6, "averageComfort": 2}
    assert pattern["withoutIngredient"] == {"dayCount": 12, "averageComfort": 4.5}


def test_pattern_lists_its_meals_newest_first(api_client, user):
    create_days(user, [(["White rice", "Onion"], 2), *HIGH_COMFORT_DAYS] * 5)

    [pattern] = get_pattern_report(api_client)["patterns"]

    assert [(row["meal"]["eatenAt"][:10], row["comfort"]) for row in pattern["meals"]] == [
        (f"2027-01-{day:02}", 2) for day in (20, 17, 14, 11, 8)
    ]


def test_lower_and_higher_comfort_are_both_found(api_client, user):
    days = [(["Milk", "Onion"], 1), (["Milk"], 3), (["Milk", "Kiwi"], 5), (["Milk"], 4)]
    create_days(user, days * 8)

    assert list_pattern_names(api_client) == ["Onion", "Kiwi"]


def test_four_days_with_an_ingredient_are_not_tested(api_client, user):
    create_days(user, [(["White rice", "Onion"], 1), *HIGH_COMFORT_DAYS] * 4)

    assert get_pattern_report(api_client)["testedIngredientCount"] == 0


def test_four_days_without_an_ingredient_are_not_tested(api_client, user):
    create_days(user, [(["Milk"], 5), (["Milk", "Onion"], 1), (["Milk", "Onion"], 2)] * 4)

    assert get_pattern_report(api_client)["testedIngredientCount"] == 0


def test_day_without_logged_ingredients_is_not_a_day_without(api_client, user):
    create_days(user, [(["Onion"], 2), ([], 5)] * 8)

    report = get_pattern_report(api_client)

    assert (report["observedDayCount"], report["patterns"]) == (8, [])


def test_day_with_several_records_is_one_observation_of_its_lowest_score(api_client, user):
    create_days(user, [(["White rice", "Onion"], 2), *HIGH_COMFORT_DAYS] * 5)
    create_record(user, f"{TODAY}T10:30Z", comfort=1)
    create_record(user, f"{TODAY}T11:00Z", comfort=5)

    [pattern] = get_pattern_report(api_client)["patterns"]

    assert pattern["withIngredient"] == {"dayCount": 5, "averageComfort": 1.8}


def test_ingredients_that_are_always_eaten_together_form_one_pattern(api_client, user):
    create_days(user, [(["White rice", "Garlic", "Onion"], 2), *HIGH_COMFORT_DAYS] * 6)

    [pattern] = get_pattern_report(api_client)["patterns"]

    ingredients = [pattern["ingredient"], *pattern["companions"]]
    assert {ingredient["name"] for ingredient in ingredients} == {"Garlic", "Onion"}


def test_ingredient_that_only_shares_meals_with_a_pattern_is_not_reported(api_client, user):
    onion_days = [(["White rice", "Onion", "Celery"], 2), (["White rice", "Onion"], 2)]
    create_days(user, [onion_days[0], *HIGH_COMFORT_DAYS, onion_days[1], *HIGH_COMFORT_DAYS] * 8)

    assert list_pattern_names(api_client) == ["Onion"]


def test_leftovers_during_a_single_flare_are_not_a_pattern(api_client, user):
    baseline_days = [(["White rice"], comfort) for comfort in (4, 4, 4, 5, 5, 5, 4, 4, 4, 3, 2)]
    flare_days = [(["White rice", "Lentils"], comfort) for comfort in (2, 1, 1, 2, 2)]
    create_days(user, [*baseline_days, *flare_days, *reversed(baseline_days)])

    assert list_pattern_names(api_client) == []


def test_constant_comfort_has_no_pattern(api_client, user):
    create_days(user, [(["Onion"], 3), (["Kiwi"], 3)] * 8)

    assert list_pattern_names(api_client) == []


def test_only_the_last_90_days_are_observed(api_client, user):
    create_days(user, HIGH_COMFORT_DAYS, last_date=TODAY - timedelta(days=89))

    assert get_pattern_report(api_client)["observedDayCount"] == 1


def test_empty_diary_has_no_pattern(api_client):
    assert list_pattern_names(api_client) == []
