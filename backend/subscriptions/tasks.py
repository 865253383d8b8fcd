from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from subscriptions.models import Subscription
from subscriptions.refresh_schedule import RETRY_INTERVAL, get_next_refresh_time
from subscriptions.services import record_state
from subscriptions.verifier import get_receipt_verifier

# After a plan change, a yearly receipt can expire this long after the subscription's last period.
MAX_PERIOD_DURATION = timedelta(days=366)


@shared_task
def refresh_due_subscriptions() -> None:
    now = timezone.now()
    due = Subscription.objects.filter(next_refresh_at__lte=now, user__isnull=False)
    subscription_ids = list(due.values_list("id", flat=True))
    # A refresh that fails or is lost leaves this value, which makes it the retry.
    due.filter(id__in=subscription_ids).update(next_refresh_at=now + RETRY_INTERVAL)
    for subscription_id in subscription_ids:
        # The expiry keeps duplicates from accumulating while no worker runs.
        refresh_subscription.apply_async((subscription_id,), expires=RETRY_INTERVAL.total_seconds())


@shared_task
def refresh_subscription(subscription_id: int) -> None:
    subscription = Subscription.objects.get(id=subscription_id)
    release_database_connection()
    try:
        state = get_receipt_verifier(subscription.store).verify_receipt(subscription.store_id)
    except ApiError as error:
        if error.code != ErrorCode.STORE_UNAVAILABLE:
            subscription.next_refresh_at = get_next_refresh_time(subscription)
            subscription.save(update_fields=["next_refresh_at"])
        return
    record_state(store=subscription.store, state=state)


@shared_task
def delete_expired_subscriptions() -> None:
    """Delete the rows without an account once no receipt of theirs can grant anything."""
    Subscription.objects.filter(
        user__isnull=True, expires_at__lte=timezone.now() - MAX_PERIOD_DURATION
    ).delete()
