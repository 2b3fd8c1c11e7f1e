"""Sample accounts with follows, posts, comments and reactions."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

import time_machine
from pydantic import BaseModel

from bellyleaf.accounts.models import User
from bellyleaf.notifications.models import Notification
from bellyleaf.posts.models import ReactionKind, Visibility
from bellyleaf.posts.services import add_reaction, create_comment, publish_post
from bellyleaf.relationships.services import follow_user
from dev.logins import TEST_LOGINS, SampleAccount, get_or_create_user
from dev.samples.manual_meals import MANUAL_MEALS
from dev.samples.meals import SAMPLE_MEALS
from dev.seed.meals import get_offset_minutes, save_sample_meal

REACTION_PROBABILITIES = {ReactionKind.WANT: 0.55, ReactionKind.SAVE: 0.3}
EVENT_INTERVAL = timedelta(minutes=4)
FOLLOW_AGE = timedelta(days=2)
UNREAD_NOTIFICATION_AGE = timedelta(days=1)


class SamplePost(BaseModel):
    author: str
    meal: str
    hours_ago: int
    caption: str
    comments: list[tuple[str, str]]


class Community(BaseModel):
    accounts: dict[str, str]
    follows: dict[str, list[str]]
    posts: list[SamplePost]


def seed_community(now: datetime) -> None:
    community_text = Path(__file__).with_name("community.toml").read_text(encoding="utf-8")
    community = Community.model_validate(tomllib.loads(community_text))
    accounts = TEST_LOGINS | {
        handle: SampleAccount(f"{handle}@example.com", handle, display_name)
        for handle, display_name in community.accounts.items()
    }
    users = {key: get_or_create_user(account) for key, account in accounts.items()}

    with time_machine.travel(now - FOLLOW_AGE):
        for follower_key, followee_keys in community.follows.items():
            for followee_key in followee_keys:
                follow_user(users[follower_key], users[followee_key].id)
    for sample_post in reversed(community.posts):
        _seed_post(sample_post, users, now - timedelta(hours=sample_post.hours_ago))
    Notification.objects.filter(created_at__lt=now - UNREAD_NOTIFICATION_AGE).update(read=True)


def _seed_post(sample_post: SamplePost, users: dict[str, User], published_at: datetime) -> None:
    random = Random(sample_post.caption)
    author = users[sample_post.author]
    meal_type = (SAMPLE_MEALS | MANUAL_MEALS)[sample_post.meal].meal_types[0]
    with time_machine.travel(published_at) as clock:
        post, _ = publish_post(
            author,
            meal_id=save_sample_meal(author, sample_post.meal, meal_type, published_at).id,
            caption=sample_post.caption,
            visibility=Visibility.PUBLIC,
            timezone_offset=get_offset_minutes(published_at),
        )
        for user in users.values():
            for kind, probability in REACTION_PROBABILITIES.items():
                if user != author and random.random() < probability:
                    clock.shift(EVENT_INTERVAL)
                    add_reaction(user, post.id, kind)
        for commenter_key, body in sample_post.comments:
            clock.shift(EVENT_INTERVAL)
            create_comment(users[commenter_key], post.id, body)
