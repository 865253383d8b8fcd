"""Quota reservation and idempotency for any call to the model.

Every change happens under the user's row lock, in a short transaction before or after the call.
"""

import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from common.rate_limits import RateLimit, consume_rate_limits
from plan_generation.models import Generation

# Longer than MODEL_TIMEOUT_SECONDS, so that only a dead process's reservation expires.
RESERVATION_LIFETIME = timedelta(seconds=60)
RESULT_LIFETIME = timedelta(days=35)
IN_PROGRESS_RETRY_SECONDS = 2

# Failures use no quota, so these limits bound the model calls that one account can cause.
FREE_ATTEMPT_LIMIT = RateLimit("generation-hour", 20, timedelta(hours=1))
PRO_ATTEMPT_LIMIT = RateLimit("generation-hour", 60, timedelta(hours=1))

# Without this bound, a burst of generations fills the connection pool's queue for seconds.
_transaction_semaphore = threading.BoundedSemaphore(2)


def run_with_quota(
    *,
    user: User,
    operation: str,
    idempotency_key: str | None,
    generate: Callable[[], dict[str, Any]],
) -> dict[str, Any]:
    """Return the result stored for `idempotency_key`, or call `generate` for one unit of quota."""
    with _acquire_transaction_slot():
        generation = reserve_quota(user=user, operation=operation, idempotency_key=idempotency_key)
    if generation.result is not None:
        return dict(generation.result)
    try:
        result = generate()
    except Exception:
        generation.delete()
        raise
    with _acquire_transaction_slot():
        _confirm_quota(user=user, generation=generation, result=result)
    return result


@contextmanager
def _acquire_transaction_slot() -> Iterator[None]:
    """Hold no database connection while waiting for the slot, or after leaving it."""
    release_database_connection()
    with _transaction_semaphore:
        yield
    release_database_connection()


@transaction.atomic
def reserve_quota(*, user: User, operation: str, idempotency_key: str | None) -> Generation:
    """Return a new reservation, or the completed Generation that has `idempotency_key`."""
    user = lock_user(user)
    now = timezone.now()
    generations = Generation.objects.filter(user=user)
    generations.filter(expires_at__lte=now).delete()

    if idempotency_key is not None:
        previous = generations.filter(operation=operation, idempotency_key=idempotency_key).first()
        if previous and previous.result is None:
            raise ApiError(
                ErrorCode.GENERATION_IN_PROGRESS, retry_after_seconds=IN_PROGRESS_RETRY_SECONDS
            )
        if previous:
            return previous

    month_key = user.current_month_key
    reserved_count = generations.filter(result__isnull=True, month_key=month_key).count()
    if user.ai_plans_used_this_month + reserved_count >= user.ai_plan_limit:
        raise ApiError(ErrorCode.FAIR_USE_LIMIT if user.is_pro else ErrorCode.QUOTA_EXCEEDED)
    consume_rate_limits([(PRO_ATTEMPT_LIMIT if user.is_pro else FREE_ATTEMPT_LIMIT, str(user.id))])
    return Generation.objects.create(
        user=user,
        operation=operation,
        idempotency_key=idempotency_key,
        month_key=month_key,
        expires_at=now + RESERVATION_LIFETIME,
    )


@transaction.atomic
def _confirm_quota(*, user: User, generation: Generation, result: dict[str, Any]) -> None:
    user = lock_user(user)
    user.advance_quota_month()
    # A generation that ends after the month's last midnight belongs to the previous month.
    if generation.month_key == user.month_key:
        user.ai_plan_count += 1
    user.save(update_fields=["month_key", "ai_plan_count"])

    reservation = Generation.objects.filter(id=generation.id)
    if generation.idempotency_key is None:
        reservation.delete()
    else:
        reservation.update(result=result, expires_at=timezone.now() + RESULT_LIFETIME)
