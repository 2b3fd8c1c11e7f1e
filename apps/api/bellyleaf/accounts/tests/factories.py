from datetime import timedelta

import factory
from django.utils import timezone

from bellyleaf.accounts.models import User
from bellyleaf.accounts.search import index_users


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        skip_postgeneration_save = True

    class Params:
        is_premium = factory.Trait(
            premium_until=factory.LazyFunction(lambda: timezone.now() + timedelta(days=30))
        )
        is_new = factory.Trait(handle=None, display_name="", disclaimer_accepted_at=None)

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    handle = factory.Sequence(lambda index: f"user{index}")
    display_name = factory.Sequence(lambda index: f"User {index}")
    disclaimer_accepted_at = factory.LazyFunction(timezone.now)
    search_index = factory.PostGeneration(lambda user, *_: index_users([user]))
