"""Fixed-window counters in PostgreSQL. DRF's cache-based throttles overshoot under concurrency."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from django.db import connection, transaction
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

# The ORM has no conditional upsert; its equivalent takes five statements.
INCREMENT_SQL = f"""
    INSERT INTO {RateLimitCounter._meta.db_table} AS counter (key, count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        count = CASE WHEN counter.expires_at > %(now)s THEN counter.count + 1 ELSE 1 END,
        expires_at = CASE
            WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(expires_at)s
        END
    RETURNING count, expires_at
"""


def bind_limits(limits: Iterable[RateLimit], subject: str) -> list[SubjectLimit]:
    return [(limit, subject) for limit in limits]


@transaction.atomic
def consume_rate_limits(limits: Iterable[SubjectLimit]) -> None:
    """Increment every counter, or none and raise `rate_limited` if one is at its maximum."""
    now = timezone.now()
    blocked_until = now
    with connection.cursor() as cursor:
        for key, limit in _index_limits_by_key(limits):
            cursor.execute(
                INCREMENT_SQL, {"key": key, "now": now, "expires_at": now + limit.window}
            )
            count, expires_at = cursor.fetchone()
            if count > limit.max_count:
                blocked_until = max(blocked_until, expires_at)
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
