import gc
import tracemalloc

import pytest
from django.utils import timezone

from bellyleaf.account_data.tests.support import create_user_with_data
from bellyleaf.gut_records.tests.factories import GutRecordFactory
from bellyleaf.meals.models import Ingredient, MealLog
from bellyleaf.meals.tests.factories import IngredientFactory, MealLogFactory
from bellyleaf.posts.models import ContentStatus
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory, ReactionFactory
from bellyleaf.relationships.tests.factories import BlockFactory, FollowFactory

LIST_KEYS = ["meals", "gutRecords", "posts", "comments", "reactions", "follows", "blocks"]
THREE_YEAR_MEAL_COUNT = 3 * 365 * 3


@pytest.fixture
def frozen_heap():
    """Objects from earlier tests would delay full garbage collections, which raises the peak."""
    gc.freeze()
    gc.collect()
    yield
    gc.unfreeze()


def get_export(client):
    return client.get("/me/export").json()


def test_version_1_has_the_documented_keys(api_client):
    document = get_export(api_client)

    assert document["formatVersion"] == 1
    assert list(document) == ["formatVersion", "exportedAt", "profile", "preferences", *LIST_KEYS]


@pytest.mark.parametrize(
    ("key", "path"), [("profile", "/me"), ("preferences", "/me/notification-prefs")]
)
def test_account_section_equals_its_route(api_client, key, path):
    assert get_export(api_client)[key] == api_client.get(path).json()


def test_meal_includes_its_ingredients(api_client, user):
    IngredientFactory(meal__user=user, meal__dish_name='Ragù "rosso"', name="Lentils", amount=150)

    [meal] = get_export(api_client)["meals"]

    assert meal["dishName"] == 'Ragù "rosso"'
    assert [(row["name"], row["amount"]) for row in meal["ingredients"]] == [("Lentils", 150)]


def test_gut_record_includes_its_values_and_links(api_client, user):
    meal = MealLogFactory(user=user)
    GutRecordFactory(user=user, bloating=0, note="Calm").meals.add(meal)

    [record] = get_export(api_client)["gutRecords"]

    assert (record["bloating"], record["note"], record["mealIds"]) == (0, "Calm", [str(meal.id)])


def test_post_includes_its_copy_of_the_ingredients(create_client):
    client = create_client(create_user_with_data())

    [post] = get_export(client)["posts"]

    assert post["ingredients"] == client.get(f"/posts/{post['id']}").json()["ingredients"]


@pytest.mark.parametrize(("key", "factory"), [("posts", PostFactory), ("comments", CommentFactory)])
def test_hidden_content_is_exported(api_client, user, key, factory):
    factory(author=user, status=ContentStatus.HIDDEN)

    assert [row["status"] for row in get_export(api_client)[key]] == ["hidden"]


def test_reaction_names_its_post(api_client, user):
    post = ReactionFactory(user=user).post

    [reaction] = get_export(api_client)["reactions"]

    assert (reaction["postId"], reaction["kind"]) == (str(post.id), "save")


def test_follows_cover_both_directions(api_client, user, other_user):
    FollowFactory(follower=user, followee=other_user)
    FollowFactory(follower=other_user, followee=user)

    follows = get_export(api_client)["follows"]

    assert [row["follower"]["handle"] for row in follows] == [user.handle, other_user.handle]


def test_follow_of_a_deleted_user_is_omitted(api_client, user):
    FollowFactory(followee=user, follower__deleted_at=timezone.now())

    assert get_export(api_client)["follows"] == []


def test_blocks_omit_the_users_who_block_the_caller(api_client, user, other_user):
    BlockFactory(blocker=user, blocked=other_user)
    BlockFactory(blocked=user)

    [block] = get_export(api_client)["blocks"]

    assert block["blocked"] == {"id": str(other_user.id), "handle": other_user.handle}


def test_data_of_other_users_is_omitted(api_client):
    create_user_with_data()
    CommentFactory()
    ReactionFactory()
    FollowFactory()
    BlockFactory()

    document = get_export(api_client)

    assert [key for key in LIST_KEYS if document[key]] == []


@pytest.mark.usefixtures("frozen_heap")
def test_three_year_diary_needs_under_20_megabytes(api_client, user):
    meals = MealLog.objects.bulk_create(
        MealLogFactory.build_batch(THREE_YEAR_MEAL_COUNT, user=user)
    )
    Ingredient.objects.bulk_create(
        Ingredient(meal=meal, position=position, name="Lentils", amount=100, unit="g")
        for meal in meals
        for position in range(6)
    )
    # The first request imports every view.
    api_client.get("/me")

    tracemalloc.start()
    response = api_client.get("/me/export")
    _, peak_byte_count = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert len(response.json()["meals"]) == THREE_YEAR_MEAL_COUNT
    assert peak_byte_count < 20_000_000
