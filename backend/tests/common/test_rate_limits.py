from datetime import timedelta

import pytest

from common.errors import ApiError
from common.models import RateLimitCounter
from common.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits
from common.tasks import delete_expired_rate_limit_counters
from tests.helpers import run_concurrently

pytestmark = pytest.mark.django_db

ONE_PER_HOUR = (RateLimit("hour", 1, timedelta(hours=1)), "subject")
FIVE_PER_DAY = (RateLimit("day", 5, timedelta(days=1)), "subject")


def try_consume(*limits):
    try:
        consume_rate_limits(limits)
    except ApiError:
        return False
    return True


def test_refusal_reports_the_seconds_until_the_window_ends(time_machine):
    time_machine.move_to("2027-01-10T12:00Z", tick=False)
    consume_rate_limits([ONE_PER_HOUR])
    time_machine.shift(600)

    with pytest.raises(ApiError) as raised:
        consume_rate_limits([ONE_PER_HOUR])

    assert raised.value.headers == {"Retry-After": "3000"}


def test_counter_resets_after_its_window(time_machine):
    time_machine.move_to("2027-01-10T12:00Z", tick=False)
    consume_rate_limits([ONE_PER_HOUR])

    time_machine.shift(3600)

    assert try_consume(ONE_PER_HOUR)


def test_refused_request_increments_no_counter():
    for _ in range(3):
        try_consume(ONE_PER_HOUR, FIVE_PER_DAY)

    assert list(RateLimitCounter.objects.values_list("count", flat=True)) == [1, 1]


def test_refund_allows_another_request():
    consume_rate_limits([ONE_PER_HOUR])

    refund_rate_limits([ONE_PER_HOUR])

    assert try_consume(ONE_PER_HOUR)


def test_cleanup_deletes_only_expired_counters(time_machine):
    time_machine.move_to("2027-01-10T12:00Z")
    consume_rate_limits([ONE_PER_HOUR, FIVE_PER_DAY])
    time_machine.shift(timedelta(hours=2))

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_exactly_5_of_30_concurrent_requests_pass():
    assert sum(run_concurrently(lambda _: try_consume(FIVE_PER_DAY), 30)) == 5
