from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from common.rate_limits import RateLimit, consume_rate_limits
from subscriptions.entitlement import recalculate_entitlements
from subscriptions.models import Subscription
from subscriptions.refresh_schedule import get_next_refresh_time
from subscriptions.verifier import SubscriptionState, get_receipt_verifier

# Protects the Google Play API quota, which all accounts share.
CONFIRMATION_LIMIT = RateLimit("subscription-confirm-hour", 60, timedelta(hours=1))


def confirm_subscription(*, user: User, store: str, receipt: str, is_restore: bool) -> User:
    """Assign the receipt's subscription to `user` and return the updated user."""
    consume_rate_limits([(CONFIRMATION_LIMIT, str(user.id))])
    release_database_connection()
    state = get_receipt_verifier(store).verify_receipt(receipt)

    # The refusal is raised after the commit: a refused receipt can still report a refund.
    with transaction.atomic():
        subscription = record_state(store=store, state=state)
        refusal = _get_refusal(subscription, state, user_id=user.id, is_restore=is_restore)
        if refusal is None:
            return _assign_subscription(subscription, user=user)
    raise ApiError(refusal)


@transaction.atomic
def record_state(*, store: str, state: SubscriptionState) -> Subscription:
    """Merge `state` into its subscription. The result does not depend on the order of calls."""
    subscription = _lock_subscription(store, state.store_id, state)
    _merge_state(subscription, state)
    affected_user_ids = [subscription.user_id]

    if state.replaced_store_id:
        replaced = _lock_subscription(store, state.replaced_store_id, state)
        subscription.user_id = subscription.user_id or replaced.user_id
        affected_user_ids.append(replaced.user_id)
        replaced.is_replaced = True
        replaced.user = None
        replaced.save()

    subscription.next_refresh_at = get_next_refresh_time(subscription)
    subscription.save()
    recalculate_entitlements(affected_user_ids)
    return subscription


def _lock_subscription(store: str, store_id: str, state: SubscriptionState) -> Subscription:
    subscription, _ = Subscription.objects.select_for_update().get_or_create(
        store=store,
        store_id=store_id,
        defaults={
            "purchased_at": state.purchased_at,
            "observed_at": state.observed_at,
            "expires_at": state.expires_at,
        },
    )
    return subscription


def _merge_state(subscription: Subscription, state: SubscriptionState) -> None:
    # The period is compared first: the refund of a past period must not end the current one.
    if state.purchased_at < subscription.purchased_at:
        return
    is_new_period = state.purchased_at > subscription.purchased_at
    # Only notifications carry the grace period, so a receipt without one must not erase it.
    if is_new_period or state.grace_expires_at:
        subscription.grace_expires_at = state.grace_expires_at
    # With equal timestamps, a revocation wins.
    is_newer = (state.observed_at, state.is_revoked) >= (
        subscription.observed_at,
        subscription.is_revoked,
    )
    if is_new_period or is_newer:
        subscription.purchased_at = state.purchased_at
        subscription.observed_at = state.observed_at
        subscription.expires_at = state.expires_at
        subscription.is_revoked = state.is_revoked


def _get_refusal(
    subscription: Subscription, state: SubscriptionState, *, user_id: UUID, is_restore: bool
) -> ErrorCode | None:
    now = timezone.now()
    access_expires_at = subscription.access_expires_at
    if access_expires_at is None:
        return ErrorCode.RECEIPT_REVOKED
    if access_expires_at <= now:
        return ErrorCode.RECEIPT_EXPIRED
    if subscription.user_id == user_id:
        return None
    # The subscription is active, but the receipt of a past period does not prove its ownership.
    if state.purchased_at < subscription.purchased_at:
        if state.is_revoked:
            return ErrorCode.RECEIPT_REVOKED
        if state.expires_at <= now:
            return ErrorCode.RECEIPT_EXPIRED
    if subscription.user_id is not None and not is_restore:
        return ErrorCode.RECEIPT_IN_USE
    return None


def _assign_subscription(subscription: Subscription, *, user: User) -> User:
    previous_user_id = subscription.user_id
    if previous_user_id != user.id:
        subscription.user = user
        subscription.save(update_fields=["user"])
        recalculate_entitlements([previous_user_id, user.id])
    return lock_user(user)
