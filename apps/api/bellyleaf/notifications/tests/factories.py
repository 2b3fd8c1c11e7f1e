import factory

from bellyleaf.accounts.tests.factories import UserFactory
from bellyleaf.notifications.models import Notification, NotificationType


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    class Params:
        is_reminder = factory.Trait(type=NotificationType.REMINDER, actor=None, ref_id="2027-01-09")

    recipient = factory.SubFactory(UserFactory)
    actor = factory.SubFactory(UserFactory)
    type = NotificationType.FOLLOW
    ref_id = factory.LazyAttribute(lambda notification: str(notification.actor.id))
