import pytest

from bellyleaf.meals.tests.factories import IngredientFactory
from bellyleaf.posts import search
from bellyleaf.posts.tests.factories import PostFactory
from bellyleaf.posts.tests.support import get_all_result_ids, get_ids, publish_meal


def search_post_ids(client, text):
    return get_all_result_ids(client, "/posts", search=text)


@pytest.mark.parametrize("text", ["creme", "CRÈME", "brul", "tart creme", " brûlée, ", "style"])
def test_search_matches_word_prefixes_of_dish_name(api_client, text):
    post = PostFactory(dish_name="Paris-style Crème Brûlée tart")
    PostFactory(dish_name="Lasagna")

    assert search_post_ids(api_client, text) == get_ids(post)


@pytest.mark.parametrize("text", ["agna", "lasagna soup", "%", "_", "🥦"])
def test_search_requires_every_term_to_start_a_word(api_client, text):
    PostFactory(dish_name="Lasagna")

    assert search_post_ids(api_client, text) == []


@pytest.mark.parametrize(
    ("text", "dish_name"),
    [
        ("eggs", "Fried egg"),
        ("tomatoes", "Tomato soup"),
        ("peaches", "Peach tart"),
        ("blueberry", "Oats with blueberries"),
    ],
)
def test_singular_and_plural_match_each_other(api_client, text, dish_name):
    post = PostFactory(dish_name=dish_name)

    assert search_post_ids(api_client, text) == get_ids(post)


def test_search_matches_ingredient_name(api_client, user):
    ingredient = IngredientFactory(meal__user=user, name="Jalapeño")
    post = publish_meal(api_client, ingredient.meal).json()

    assert search_post_ids(api_client, "jalapeno") == [post["id"]]


def test_post_with_two_matching_words_is_listed_once(api_client):
    post = PostFactory(dish_name="Chicken with chickpeas")

    assert search_post_ids(api_client, "chick") == get_ids(post)


@pytest.mark.parametrize("max_candidate_count", [5, 500], ids=["frequent term", "rare term"])
def test_search_lists_all_matches_newest_first(api_client, monkeypatch, max_candidate_count):
    monkeypatch.setattr(search, "MAX_CANDIDATE_COUNT", max_candidate_count)
    posts = PostFactory.create_batch(23, dish_name="Lentil soup")
    PostFactory(dish_name="Lasagna")

    assert search_post_ids(api_client, "lentil") == get_ids(*reversed(posts))


@pytest.mark.parametrize(
    "max_match_count", [1, 2, 3], ids=["no indexed term", "one indexed term", "two indexed terms"]
)
def test_search_result_does_not_depend_on_term_frequency(api_client, monkeypatch, max_match_count):
    monkeypatch.setattr(search, "MAX_INDEXED_MATCH_COUNT", max_match_count)
    expected_post = PostFactory(dish_name="Lentil soup")
    for dish_name in ["Lentil salad", "Miso soup", "Pea soup"]:
        PostFactory(dish_name=dish_name)

    assert search_post_ids(api_client, "lentil soup") == get_ids(expected_post)
