from datetime import timedelta

import factory
from django.utils import timezone as django_timezone

from accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    """`UserFactory(pro=True)` is a subscriber; `ai_plan_count` counts in the current UTC month."""

    class Meta:
        model = User

    class Params:
        pro = factory.Trait(
            pro_expires_at=factory.LazyFunction(lambda: django_timezone.now() + timedelta(days=30))
        )

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    month_key = factory.LazyFunction(lambda: f"{django_timezone.now():%Y-%m}")
