from datetime import timedelta

import pytest
from django.utils import timezone

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.meals.models import MealLog
from bellyleaf.meals.tests.factories import MealLogFactory
from bellyleaf.posts.tests.support import publish_meal
from tests.support import get_used_count


def publish_meals(client, user, meal_count, source):
    meals = MealLogFactory.create_batch(meal_count, user=user, source=source)
    return [publish_meal(client, meal) for meal in meals]


@pytest.mark.parametrize(("is_premium", "daily_limit"), [(False, 5), (True, 20)])
def test_ai_post_over_daily_limit_is_rejected(create_client, is_premium, daily_limit):
    user = UserFactory(is_premium=is_premium)

    responses = publish_meals(create_client(user), user, daily_limit + 1, "ai")

    assert [response.status_code for response in responses] == [201] * daily_limit + [429]
    assert responses[-1].json()["limitType"] == "aiPosts"


def test_manual_post_succeeds_at_ai_post_limit(api_client, user):
    publish_meals(api_client, user, 5, "ai")

    [response] = publish_meals(api_client, user, 1, "manual")

    assert response.status_code == 201


def test_retry_counts_one_ai_post(api_client, user):
    meal = MealLogFactory(user=user, source="ai")

    publish_meal(api_client, meal)
    publish_meal(api_client, meal)

    assert get_used_count(api_client, "aiPosts") == 1


def test_deleting_post_refunds_no_quota(api_client, user):
    [response] = publish_meals(api_client, user, 1, "ai")

    api_client.delete(f"/posts/{response.json()['id']}")

    assert get_used_count(api_client, "aiPosts") == 1


def test_post_over_hourly_limit_is_rejected(api_client, user):
    responses = publish_meals(api_client, user, 31, "manual")

    assert [response.status_code for response in responses] == [201] * 30 + [429]
    assert responses[-1].json()["limitType"] == "rate"


def test_deleted_posts_count_toward_hourly_limit(api_client, user):
    publish_meals(api_client, user, 30, "manual")
    MealLog.objects.all().delete()

    [response] = publish_meals(api_client, user, 1, "manual")

    assert response.status_code == 429


def test_hourly_rejection_uses_no_ai_post_quota(api_client, user):
    publish_meals(api_client, user, 30, "manual")

    publish_meals(api_client, user, 1, "ai")

    assert get_used_count(api_client, "aiPosts") == 0


def test_hourly_limit_ends_after_one_hour(api_client, user, time_machine):
    publish_meals(api_client, user, 30, "manual")
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    [response] = publish_meals(api_client, user, 1, "manual")

    assert response.status_code == 201
