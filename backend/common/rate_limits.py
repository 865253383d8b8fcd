"""Fixed-window counters in PostgreSQL. DRF's cache-based throttles overshoot under concurrency."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from common.errors import ApiError, ErrorCode
from common.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


# A limit and the subject that it is counted for: a user id, an email or an IP address.
SubjectLimit = tuple[RateLimit, str]


@transaction.atomic
def consume_rate_limits(limits: Iterable[SubjectLimit]) -> None:
    """Increment every counter, or none and raise `rate_limited` if one is at its maximum."""
    now = timezone.now()
    blocked_until = now
    for key, limit in _index_limits_by_key(limits):
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            key=key, defaults={"expires_at": now + limit.window}
        )
        if counter.expires_at <= now:
            counter.count = 0
            counter.expires_at = now + limit.window
        if counter.count >= limit.max_count:
            blocked_until = max(blocked_until, counter.expires_at)
        counter.count += 1
        counter.save()
    if blocked_until > now:
        retry_after_seconds = math.ceil((blocked_until - now).total_seconds())
        raise ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=retry_after_seconds)


def refund_rate_limits(limits: Iterable[SubjectLimit]) -> None:
    for key, _ in _index_limits_by_key(limits):
        RateLimitCounter.objects.filter(key=key, count__gt=0).update(count=F("count") - 1)


def _index_limits_by_key(limits: Iterable[SubjectLimit]) -> list[tuple[str, RateLimit]]:
    limit_by_key = {
        salted_hmac(limit.name, subject, algorithm="sha256").hexdigest(): limit
        for limit, subject in limits
    }
    # One lock order for all transactions prevents deadlocks.
    return sorted(limit_by_key.items())
