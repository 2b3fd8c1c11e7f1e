from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.errors import RateLimitedError
from bellyleaf.common.events import get_post_group_name, get_user_group_name, publish_event
from bellyleaf.ingredients.catalog import get_food_icon
from bellyleaf.meals.models import Ingredient, MealLog, MealSource
from bellyleaf.notifications.models import NotificationType
from bellyleaf.notifications.services import send_notification
from bellyleaf.posts.models import (
    Comment,
    ContentStatus,
    Post,
    PostNotification,
    Reaction,
    ReactionKind,
)
from bellyleaf.posts.search import build_search_text, index_posts
from bellyleaf.posts.selectors import get_visible_post
from bellyleaf.quotas.models import LimitType
from bellyleaf.quotas.services import increment_usage

HOURLY_POST_LIMIT = 30


@transaction.atomic
def publish_post(
    author: User, *, meal_id: UUID, caption: str, visibility: str, timezone_offset: int
) -> tuple[Post, bool]:
    """Return the meal's post and whether this call created it. A retry counts toward no limit."""
    meal = get_object_or_404(MealLog, id=meal_id, user=author)
    if existing_post := Post.objects.filter(meal=meal).first():
        # The author may have narrowed the audience after a response was lost.
        existing_post.caption, existing_post.visibility = caption, visibility
        existing_post.save(update_fields=["caption", "visibility"])
        return existing_post, False

    post = build_post(meal, caption=caption, visibility=visibility)
    if post.ai_assisted:
        increment_usage(author, LimitType.AI_POSTS, timezone_offset)
    _record_publication(author)
    post.save()
    index_posts([post])
    return post, True


def build_post(meal: MealLog, *, caption: str, visibility: str) -> Post:
    """Return an unsaved post with a copy of the only meal fields that other users may see."""
    ingredients = [_copy_ingredient(row) for row in meal.ingredients.all()]
    return Post(
        author_id=meal.user_id,
        meal=meal,
        photo_id=meal.photo_id,
        dish_name=meal.dish_name,
        ingredients=ingredients,
        caption=caption,
        visibility=visibility,
        ai_assisted=meal.source == MealSource.AI,
        search_text=build_search_text([meal.dish_name, *(row["name"] for row in ingredients)]),
    )


@transaction.atomic
def delete_post(author: User, post_id: UUID) -> None:
    get_object_or_404(Post, id=post_id, author=author).delete()


@transaction.atomic
def hide_post(post_id: UUID) -> None:
    """Hide the post from all but its author. Does nothing if `post_id` has been deleted."""
    Post.objects.filter(id=post_id).update(status=ContentStatus.HIDDEN)
    PostNotification.objects.filter(post_id=post_id).delete()


@transaction.atomic
def create_comment(author: User, post_id: UUID, body: str) -> Comment:
    post = get_visible_post(author, post_id)
    comment = Comment.objects.create(post=post, author=author, body=body)
    _notify_post_author(post, author, NotificationType.COMMENT, comment)
    event = {"type": "comment.created", "comment_id": str(comment.id)}
    publish_event(get_post_group_name(post.id), event)
    publish_event(get_user_group_name(post.author_id), event)
    return comment


@transaction.atomic
def delete_comment(author: User, comment_id: UUID) -> None:
    get_object_or_404(Comment, id=comment_id, author=author).delete()


@transaction.atomic
def hide_comment(comment_id: UUID) -> None:
    """Hide the comment from all but its author. Does nothing if `comment_id` has been deleted."""
    Comment.objects.filter(id=comment_id).update(status=ContentStatus.HIDDEN)
    PostNotification.objects.filter(comment_id=comment_id).delete()


@transaction.atomic
def add_reaction(user: User, post_id: UUID, kind: ReactionKind) -> None:
    post = get_visible_post(user, post_id)
    _, is_created = Reaction.objects.get_or_create(post=post, user=user, kind=kind)
    if is_created:
        _notify_post_author(post, user, NotificationType(kind))


def remove_reaction(user: User, post_id: UUID, kind: ReactionKind) -> None:
    get_visible_post(user, post_id).reactions.filter(user=user, kind=kind).delete()


def _record_publication(author: User) -> None:
    author.publications.filter(created_at__lte=timezone.now() - timedelta(hours=1)).delete()
    if author.publications.count() >= HOURLY_POST_LIMIT:
        raise RateLimitedError(f"The limit of {HOURLY_POST_LIMIT} posts per hour is reached.")
    author.publications.create()


def _copy_ingredient(ingredient: Ingredient) -> dict[str, Any]:
    return {
        "name": ingredient.name,
        "amount": ingredient.amount,
        "unit": ingredient.unit,
        "ingredientKey": ingredient.ingredient_key,
        "icon": get_food_icon(ingredient.ingredient_key),
    }


def _notify_post_author(
    post: Post, actor: User, notification_type: NotificationType, comment: Comment | None = None
) -> None:
    send_notification(
        PostNotification(
            recipient=post.author,
            actor=actor,
            type=notification_type,
            ref_id=str(post.id),
            dish_name=post.dish_name,
            photo_key=post.photo_id,
            comment_body=comment.body if comment else "",
            post=post,
            comment=comment,
        )
    )
