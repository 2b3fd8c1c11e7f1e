"""One account with a row of every kind, so that each route has something to return or change."""

from dataclasses import dataclass
from uuid import UUID

from bellyleaf.accounts.models import Role, User
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.evidence.models import EvidenceEntry, EvidenceLevel
from bellyleaf.gut_records.tests.factories import GutRecordFactory
from bellyleaf.meals.tests.factories import IngredientFactory
from bellyleaf.meals.tests.support import build_row, post_analysis, put_meal
from bellyleaf.moderation.services import create_report
from bellyleaf.posts.services import create_comment
from bellyleaf.posts.tests.factories import PostFactory, ReactionFactory
from bellyleaf.relationships.tests.factories import BlockFactory, FollowFactory
from tests.support import create_photo


@dataclass(frozen=True)
class Dataset:
    user: User
    other_user: User
    unanalyzed_photo_key: UUID
    analysis_id: str
    outdated_meal_id: str
    gut_record_id: UUID
    own_post_id: UUID
    other_post_id: UUID
    comment_id: UUID
    report_id: UUID
    ingredient_key: str


def create_dataset(create_client):
    user = UserFactory(is_premium=True, role=Role.MODERATOR)
    other_user = UserFactory(display_name="Sam")
    FollowFactory(follower=other_user, followee=user)
    FollowFactory(followee=other_user)
    BlockFactory(blocker=user)

    client = create_client(user)
    photo = create_photo(user)
    analysis_id = post_analysis(client, photo).json()["analysisId"]
    meal = put_meal(
        client, photoKey=photo.id, analysisId=analysis_id, ingredients=[build_row(amount=150)]
    ).json()

    own_post = PostFactory(author=user, photo=photo)
    other_post = PostFactory(author=other_user)
    IngredientFactory(meal=own_post.meal)
    ReactionFactory(user=other_user, post=own_post)
    create_comment(other_user, own_post.id, "Looks good")
    gut_record = GutRecordFactory(user=user, comfort=1)
    gut_record.meals.add(own_post.meal)
    report = create_report(user, target_type="post", target_id=other_post.id, reason="spam")

    return Dataset(
        user=user,
        other_user=other_user,
        unanalyzed_photo_key=create_photo(user).id,
        analysis_id=analysis_id,
        outdated_meal_id=meal["id"],
        gut_record_id=gut_record.id,
        own_post_id=own_post.id,
        other_post_id=other_post.id,
        comment_id=create_comment(user, other_post.id, "Thanks").id,
        report_id=report.id,
        ingredient_key=_register_ingredient("relish"),
    )


def _register_ingredient(ingredient_key):
    # A transactional test empties the registry that the migration loads.
    entry = EvidenceEntry.objects.create(
        id=ingredient_key,
        name="Relish",
        mechanisms=[],
        cautions=[],
        evidence_level=EvidenceLevel.LIMITED,
    )
    entry.ingredients.create(ingredient_key=ingredient_key)
    return ingredient_key
