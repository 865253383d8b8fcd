from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from dev.history.seed import seed_history
from dev.logins import SEEDED_LOGINS


def seed_accounts() -> None:
    """Create the seeded accounts, and reset the quota and entitlement of existing ones."""
    for login in SEEDED_LOGINS:
        user, _ = User.objects.get_or_create(email=login.email)
        user.subscriptions.all().delete()
        user.advance_quota_month()
        user.ai_plan_count = login.ai_plan_count
        user.pro_expires_at = timezone.now() + timedelta(days=365) if login.is_pro else None
        user.save()
        if login.has_history:
            seed_history(user=user, today=timezone.localdate())
