from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone
from kombu import Connection

from bellyleaf.account_data.deletion import deactivate_user
from bellyleaf.accounts.models import User
from bellyleaf.meals.models import Analysis, MealLog
from bellyleaf.photo_storage.models import Photo
from bellyleaf.photo_storage.services import delete_photos

UNUSED_PHOTO_LIFETIME = timedelta(days=7)
UNUSED_ANALYSIS_LIFETIME = timedelta(days=7)
UNFINISHED_ACCOUNT_LIFETIME = timedelta(days=7)


@transaction.atomic
def deactivate_unfinished_accounts() -> None:
    """Deactivate old, signed-out accounts without a profile, which cannot request deletion."""
    for user in User.objects.filter(
        disclaimer_accepted_at=None,
        deleted_at=None,
        sessions=None,
        created_at__lte=timezone.now() - UNFINISHED_ACCOUNT_LIFETIME,
    ):
        deactivate_user(user)


def delete_unused_photos() -> None:
    """Delete old photos that no meal, post or avatar uses. An analysis is not a use."""
    delete_photos(
        Photo.objects.filter(
            ~Exists(User.objects.filter(avatar=OuterRef("id"))),
            meals=None,
            posts=None,
            created_at__lte=timezone.now() - UNUSED_PHOTO_LIFETIME,
        )
    )


@transaction.atomic
def delete_unused_analyses() -> None:
    """Delete old analyses that no meal uses, because each holds a dish name and ingredients."""
    cutoff_time = timezone.now() - UNUSED_ANALYSIS_LIFETIME
    old_analyses = Analysis.objects.filter(created_at__lte=cutoff_time)
    # A manual meal uses the analysis of its photo for `ai_status`.
    old_analyses.filter(parent=None, meals=None, photo__meals=None).delete()
    reanalyzed_meals = MealLog.objects.filter(
        analysis=OuterRef("parent"), ingredients_digest=OuterRef("ingredients_digest")
    )
    old_analyses.filter(~Exists(reanalyzed_meals), parent__isnull=False).delete()


def delete_delivered_messages(broker_connection: Connection) -> None:
    """Kombu's SQL transport only marks a delivered message as invisible, and never deletes it."""
    if broker_connection.transport.driver_type != "sql":
        return
    channel: Any = broker_connection.default_channel
    channel.session.query(channel.message_cls).filter_by(visible=False).delete()
    channel.session.commit()
