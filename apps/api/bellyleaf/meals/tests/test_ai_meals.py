import pytest

from bellyleaf.meals.tests.support import UNLISTED_FOOD, build_row, put_meal
from tests.support import create_photo, get_error, get_used_count

PHOTO_KCAL_RANGE = {"min": 140, "max": 260}


def test_unedited_meal_takes_the_result_of_its_analysis(api_client, analysis_fields):
    meal = put_meal(api_client, **analysis_fields).json()

    assert (meal["source"], meal["aiStatus"], meal["editedAfterAi"]) == ("ai", "done", False)
    assert (meal["nutrition"]["kcal"], meal["isNutritionOutdated"]) == (PHOTO_KCAL_RANGE, False)


@pytest.mark.parametrize(
    "rows",
    [
        [build_row("Apple")],
        [build_row(amount=150)],
        [build_row(unit="ml")],
        [build_row(), build_row("Apple")],
    ],
)
def test_edited_rows_keep_the_ranges_as_outdated(api_client, analysis_fields, rows):
    meal = put_meal(api_client, ingredients=rows, **analysis_fields).json()

    assert (meal["editedAfterAi"], meal["isNutritionOutdated"]) == (True, True)
    assert meal["nutrition"]["kcal"] == PHOTO_KCAL_RANGE


def test_renamed_dish_is_an_edit_that_leaves_the_ranges_current(api_client, analysis_fields):
    meal = put_meal(api_client, dishName="Sunday lunch", **analysis_fields).json()

    assert (meal["editedAfterAi"], meal["isNutritionOutdated"]) == (True, False)


def test_letter_case_of_a_name_does_not_outdate_the_ranges(api_client, analysis_fields):
    rows = [build_row(UNLISTED_FOOD.upper())]

    meal = put_meal(api_client, ingredients=rows, **analysis_fields).json()

    assert meal["isNutritionOutdated"] is False


def test_only_rows_that_the_model_named_are_ai_suggested(api_client, analysis_fields):
    rows = [build_row(amount=150), build_row("Apple")]

    meal = put_meal(api_client, ingredients=rows, **analysis_fields).json()

    marks = [(row["aiSuggested"], row["confidence"]) for row in meal["ingredients"]]
    assert marks == [(True, 0.9), (False, None)]


def test_ai_meal_without_rows_has_no_ranges(api_client, analysis_fields):
    meal = put_meal(api_client, ingredients=[], **analysis_fields).json()

    assert (meal["nutrition"], meal["isNutritionOutdated"]) == (None, False)


def test_ai_meal_stays_ai_when_an_edit_omits_the_analysis(api_client, analysis_fields):
    meal_id = put_meal(api_client, **analysis_fields).json()["id"]

    meal = put_meal(api_client, meal_id).json()

    assert (meal["source"], meal["analysisId"]) == ("ai", analysis_fields["analysisId"])


def test_changed_photo_keeps_the_ranges_and_resets_ai_status(api_client, user, analysis_fields):
    meal_id = put_meal(api_client, **analysis_fields).json()["id"]
    new_photo = create_photo(user)

    meal = put_meal(api_client, meal_id, photoKey=new_photo.id).json()

    assert (meal["nutrition"]["kcal"], meal["aiStatus"]) == (PHOTO_KCAL_RANGE, "none")


def test_manual_meal_becomes_ai_when_saved_with_a_later_analysis(api_client, analysis_fields):
    meal_id = put_meal(api_client, photoKey=analysis_fields["photoKey"]).json()["id"]

    meal = put_meal(api_client, meal_id, **analysis_fields).json()

    assert (meal["source"], meal["nutrition"]["kcal"]) == ("ai", PHOTO_KCAL_RANGE)


def test_copy_of_a_reanalyzed_meal_keeps_its_ranges_without_using_quota(
    api_client, analysis_fields
):
    fields = {"ingredients": [build_row(amount=150)], **analysis_fields}
    original_id = put_meal(api_client, **fields).json()["id"]
    original = api_client.post(f"/meals/{original_id}/reanalyze").json()

    copy = put_meal(api_client, **fields).json()

    assert copy == original | {"id": copy["id"], "createdAt": copy["createdAt"]}
    assert get_used_count(api_client, "analyses") == 2


def test_copy_of_an_outdated_meal_keeps_its_last_ranges(api_client, analysis_fields):
    original_id = put_meal(
        api_client, ingredients=[build_row(amount=150)], **analysis_fields
    ).json()["id"]
    api_client.post(f"/meals/{original_id}/reanalyze")
    fields = {"ingredients": [build_row(amount=160)], **analysis_fields}
    original = put_meal(api_client, original_id, **fields).json()

    copy = put_meal(api_client, **fields).json()

    assert (copy["nutrition"], copy["isNutritionOutdated"]) == (original["nutrition"], True)


def test_analysis_of_another_user_is_not_found(create_client, other_user, analysis_fields):
    response = put_meal(create_client(other_user), analysisId=analysis_fields["analysisId"])

    assert get_error(response) == (404, "analysis_not_found")
