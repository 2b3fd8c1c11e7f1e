from django.db import connection
from django.test.utils import CaptureQueriesContext

from bellyleaf.gut_records.tests.factories import GutRecordFactory
from bellyleaf.meals.tests.factories import IngredientFactory
from bellyleaf.posts.tests.factories import CommentFactory, PostFactory, ReactionFactory
from bellyleaf.relationships.tests.factories import BlockFactory, FollowFactory


def create_row_in_each_table(user):
    post = PostFactory(author=user)
    IngredientFactory(meal=post.meal)
    GutRecordFactory(user=user).meals.add(post.meal)
    CommentFactory(author=user)
    ReactionFactory(user=user)
    FollowFactory(follower=user)
    BlockFactory(blocker=user)


def test_export_makes_no_query_per_row(api_client, user, django_assert_num_queries):
    create_row_in_each_table(user)
    with CaptureQueriesContext(connection) as queries:
        api_client.get("/me/export")
    expected_count = len(queries)
    create_row_in_each_table(user)

    with django_assert_num_queries(expected_count):
        response = api_client.get("/me/export")

    assert response.status_code == 200
