from datetime import datetime, timedelta

from django.utils import timezone

from subscriptions.models import Store, Subscription

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=5)
# Google Play can report a renewal some minutes after the expiry.
RENEWAL_WINDOW = timedelta(hours=1)
# A subscription that is paused or on hold can resume months after its expiry.
RECOVERY_WINDOW = timedelta(days=120)


def get_next_refresh_time(subscription: Subscription) -> datetime | None:
    """Return when to query the store again. The App Store sends notifications instead."""
    if subscription.store != Store.GOOGLE_PLAY or subscription.is_replaced:
        return None
    now = timezone.now()
    if now < subscription.expires_at:
        return min(now + REFRESH_INTERVAL, subscription.expires_at)
    if now < subscription.expires_at + RENEWAL_WINDOW:
        return now + RETRY_INTERVAL
    if now < subscription.expires_at + RECOVERY_WINDOW:
        return now + REFRESH_INTERVAL
    return None
