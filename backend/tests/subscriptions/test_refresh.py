from datetime import timedelta

import pytest

from subscriptions.tasks import refresh_due_subscriptions
from tests.subscriptions.google_play_server import build_purchase
from tests.subscriptions.requests import add_days, confirm_receipt, get_pro_expiry, is_pro

EXPIRY = add_days(2.5)


@pytest.fixture
def subscriber(google_play, user):
    google_play.purchases["token"] = build_purchase(expires_at=EXPIRY)
    confirm_receipt(user, "token", store="google_play")
    google_play.query_count = 0
    return user


@pytest.fixture
def refresh_at(time_machine):
    def run_refresh(time):
        time_machine.move_to(time, tick=False)
        refresh_due_subscriptions()

    return run_refresh


def test_subscription_is_queried_once_a_day(google_play, subscriber, refresh_at):
    for day_count in (0.5, 1, 1.5, 2):
        refresh_at(add_days(day_count))

    assert google_play.query_count == 2


def test_daily_refresh_follows_a_refund(google_play, subscriber, refresh_at):
    google_play.purchases["token"] = build_purchase("EXPIRED", expires_at=add_days(0.5))

    refresh_at(add_days(1))

    assert not is_pro(subscriber)


def test_refresh_at_the_expiry_follows_a_renewal(google_play, subscriber, refresh_at):
    refresh_at(add_days(2))
    google_play.purchases["token"] = build_purchase(expires_at=add_days(33))

    refresh_at(EXPIRY)

    assert get_pro_expiry(subscriber) == add_days(33)


def test_late_renewal_is_followed_within_minutes(google_play, subscriber, refresh_at):
    refresh_at(EXPIRY)
    google_play.purchases["token"] = build_purchase(expires_at=add_days(33))

    refresh_at(EXPIRY + timedelta(minutes=5))

    assert is_pro(subscriber)


def test_recovery_from_hold_restores_pro(google_play, subscriber, refresh_at):
    google_play.purchases["token"] = build_purchase("ON_HOLD", expires_at=EXPIRY)
    refresh_at(add_days(20))
    google_play.purchases["token"] = build_purchase(expires_at=add_days(50))

    refresh_at(add_days(21))

    assert is_pro(subscriber)


@pytest.mark.parametrize("status", [400, 500])
def test_failed_refresh_keeps_the_paid_period(google_play, subscriber, refresh_at, status):
    google_play.query_failure = (status, {})

    refresh_at(add_days(1))

    assert get_pro_expiry(subscriber) == EXPIRY


def test_outage_is_retried_after_five_minutes(google_play, subscriber, refresh_at):
    google_play.query_failure = (500, {})

    for minute_count in (0, 1, 5):
        refresh_at(add_days(1) + timedelta(minutes=minute_count))

    assert google_play.query_count == 2


def test_long_expired_subscription_is_no_longer_queried(google_play, subscriber, refresh_at):
    google_play.query_failure = (410, {})

    refresh_at(add_days(130))
    refresh_at(add_days(140))

    assert google_play.query_count == 1


def test_subscription_of_a_deleted_account_is_not_queried(google_play, subscriber, refresh_at):
    subscriber.delete()

    refresh_at(add_days(1))

    assert google_play.query_count == 0
