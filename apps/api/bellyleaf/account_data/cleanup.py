from datetime import timedelta
from typing import Any

from django.db.models import Exists, OuterRef
from django.utils import timezone
from kombu import Connection

from bellyleaf.accounts.models import User
from bellyleaf.photo_storage.models import Photo
from bellyleaf.photo_storage.services import delete_photos

UNUSED_PHOTO_LIFETIME = timedelta(days=7)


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


def delete_delivered_messages(broker_connection: Connection) -> None:
    """Kombu's SQL transport only marks a delivered message as invisible, and never deletes it."""
    if broker_connection.transport.driver_type != "sql":
        return
    channel: Any = broker_connection.default_channel
    channel.session.query(channel.message_cls).filter_by(visible=False).delete()
    channel.session.commit()
