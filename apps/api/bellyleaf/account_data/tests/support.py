from uuid import uuid4

from django.apps import apps
from django.conf import settings
from django.utils import timezone

from bellyleaf.accounts.sessions import start_session
from bellyleaf.accounts.sign_in_codes import send_sign_in_code
from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.evidence.models import EvidenceEntry
from bellyleaf.gut_records.models import GutRecordTombstone
from bellyleaf.gut_records.tests.factories import GutRecordFactory
from bellyleaf.meals.models import MealTombstone
from bellyleaf.meals.tests.factories import IngredientFactory, MealLogFactory
from bellyleaf.moderation.models import ContentReport
from bellyleaf.notifications.models import NotificationPrefs
from bellyleaf.posts.models import ReactionKind, Visibility
from bellyleaf.posts.services import add_reaction, create_comment, publish_post
from bellyleaf.quotas.models import LimitType
from bellyleaf.relationships.services import follow_user
from bellyleaf.relationships.tests.factories import BlockFactory
from tests.support import create_photo


def request_deletion(client, user):
    return client.post("/me/deletion", {"handle": user.handle})


def create_user_with_data():
    """Return a user with an avatar, a session, a journal, a post and usage."""
    user = UserFactory()
    user.avatar = create_photo(user)
    user.save()
    start_session(user)
    send_sign_in_code(user.email)
    NotificationPrefs.objects.create(user=user)
    _create_journal(user)
    _create_usage(user)
    return user


def create_interactions(user, followed_user, blocked_user):
    """Create follows, comments, reactions, notifications, reports and blocks in both directions."""
    for actor, recipient in [(user, followed_user), (followed_user, user)]:
        post = recipient.posts.get()
        follow_user(actor, recipient.id)
        create_comment(actor, post.id, "Looks great")
        add_reaction(actor, post.id, ReactionKind.SAVE)
        ContentReport.objects.create(reporter=actor, target_id=recipient.id, target_user=recipient)
    BlockFactory(blocker=user, blocked=blocked_user)
    BlockFactory(blocker=blocked_user, blocked=user)


def read_stored_data():
    """Return every row of every table, and the path of every photo file."""
    rows_by_table = {
        model._meta.db_table: list(model._default_manager.order_by("pk").values())
        for model in apps.get_models(include_auto_created=True)
    }
    return {**rows_by_table, "files": sorted(settings.MEDIA_ROOT.rglob("*.jpg"))}


def _create_journal(user):
    photo = create_photo(user)
    analysis = user.analyses.create(photo=photo)
    user.analyses.create(parent=analysis)
    meal = MealLogFactory(user=user, photo=photo, analysis=analysis)
    IngredientFactory.create_batch(3, meal=meal)
    GutRecordFactory(user=user).meals.add(meal)
    MealTombstone.objects.create(user=user, entry_id=uuid4())
    GutRecordTombstone.objects.create(user=user, entry_id=uuid4())
    publish_post(user, meal_id=meal.id, caption="", visibility=Visibility.PUBLIC, timezone_offset=0)


def _create_usage(user):
    now = timezone.now()
    counter = user.usage_counters.create(local_date=now.date(), timezone_offset=0)
    counter.reservations.create(limit_type=LimitType.ANALYSES, expires_at=now)
    entry, _ = EvidenceEntry.objects.get_or_create(
        id="test-entry", defaults={"mechanisms": [], "cautions": []}
    )
    user.explanations.create(entry=entry, ingredient_key="oats", local_date=now.date())
