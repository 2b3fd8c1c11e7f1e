from datetime import timedelta

import factory
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.common.text import normalize_text


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    class Params:
        is_premium = factory.Trait(
            premium_until=factory.LazyFunction(lambda: timezone.now() + timedelta(days=30))
        )
        is_new = factory.Trait(handle=None, display_name="", disclaimer_accepted_at=None)

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    handle = factory.Sequence(lambda index: f"user{index}")
    display_name = factory.Sequence(lambda index: f"User {index}")
    search_name = factory.LazyAttribute(lambda user: normalize_text(user.display_name))
    disclaimer_accepted_at = factory.LazyFunction(timezone.now)
