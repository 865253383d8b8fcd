import pytest

from tests.factories import UserFactory
from tests.helpers import get_error
from tests.processes import find_free_port
from tests.subscriptions.google_play_server import build_purchase
from tests.subscriptions.requests import add_days, confirm_receipt, get_pro_expiry, is_pro

UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}


def confirm_token(user, token="token"):
    return confirm_receipt(user, token, store="google_play")


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_state_grants_pro_until_the_expiry(google_play, user, state):
    google_play.purchases["abc.AO-J1_x"] = build_purchase(state)

    confirm_token(user, "abc.AO-J1_x")

    assert get_pro_expiry(user) == add_days(30)


@pytest.mark.parametrize(
    ("purchase", "expected_error"),
    [
        (build_purchase("EXPIRED"), (422, "receipt_expired")),
        (build_purchase("ON_HOLD"), (422, "receipt_expired")),
        (build_purchase("PAUSED"), (422, "receipt_expired")),
        (build_purchase("PENDING_PURCHASE_CANCELED"), (422, "receipt_expired")),
        (build_purchase("CANCELED", expires_at=add_days(-1)), (422, "receipt_expired")),
        (build_purchase("PENDING"), (409, "purchase_pending")),
        (build_purchase(product_id="tidytuft.other"), (422, "receipt_invalid")),
        (build_purchase(testPurchase={}), (422, "receipt_invalid")),
    ],
)
def test_unpaid_purchase_grants_nothing(google_play, user, purchase, expected_error):
    google_play.purchases["token"] = purchase

    assert get_error(confirm_token(user)) == expected_error
    assert not is_pro(user)


def test_settings_can_accept_test_purchases(google_play, user, settings):
    settings.GOOGLE_PLAY_ACCEPT_TEST_PURCHASES = True
    google_play.purchases["token"] = build_purchase(testPurchase={})

    assert confirm_token(user).json()["isPro"] is True


@pytest.mark.parametrize(
    ("failure", "expected_error"),
    [
        ((400, {}), (422, "receipt_invalid")),
        ((404, {}), (422, "receipt_invalid")),
        ((410, {}), (422, "receipt_expired")),
        ((404, {"errors": [{"reason": "applicationNotFound"}]}), (503, "store_unavailable")),
        ((401, {}), (503, "store_unavailable")),
        ((403, {}), (503, "store_unavailable")),
        ((429, {}), (503, "store_unavailable")),
        ((500, {}), (503, "store_unavailable")),
        ((200, []), (503, "store_unavailable")),
    ],
)
def test_only_a_token_error_is_a_final_refusal(google_play, user, failure, expected_error):
    google_play.query_failure = failure

    assert get_error(confirm_token(user)) == expected_error


def test_unreachable_api_is_retryable_and_logs_no_token(google_play, user, settings, caplog):
    settings.GOOGLE_PLAY_BASE_URL = f"http://127.0.0.1:{find_free_port()}"

    assert get_error(confirm_token(user, "private-token")) == (503, "store_unavailable")
    assert "private-token" not in caplog.text


def test_slowly_arriving_reply_ends_at_the_total_deadline(google_play, user, settings):
    settings.GOOGLE_PLAY_TIMEOUT_SECONDS = 0.5
    google_play.purchases["token"] = build_purchase()
    google_play.byte_interval_seconds = 0.01

    assert get_error(confirm_token(user)) == (503, "store_unavailable")


def test_refused_service_account_is_retryable(google_play, user):
    google_play.token_status = 400

    assert get_error(confirm_token(user)) == (503, "store_unavailable")


def test_service_account_requests_the_publisher_scope(google_play, user):
    confirm_token(user)

    assert google_play.token_claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a%2Fb", "é", "a" * 1025], ids=len)
def test_malformed_token_is_not_sent(google_play, user, token):
    assert get_error(confirm_token(user, token)) == (422, "receipt_invalid")
    assert google_play.query_count == 0


def test_new_purchase_is_acknowledged(google_play, user):
    google_play.purchases["token"] = build_purchase(**UNACKNOWLEDGED)

    confirm_token(user)

    assert google_play.acknowledged_paths == [
        "/subscriptions/tidytuft.pro.monthly/tokens/token:acknowledge"
    ]


@pytest.mark.parametrize(
    "purchase", [build_purchase(), build_purchase("PENDING", **UNACKNOWLEDGED)]
)
def test_acknowledged_or_pending_purchase_is_not_acknowledged(google_play, user, purchase):
    google_play.purchases["token"] = purchase

    confirm_token(user)

    assert google_play.acknowledged_paths == []


def test_failed_acknowledgement_is_retryable(google_play, user):
    google_play.purchases["token"] = build_purchase(**UNACKNOWLEDGED)
    google_play.acknowledge_status = 500

    assert get_error(confirm_token(user)) == (503, "store_unavailable")


@pytest.fixture
def plan_change(google_play):
    google_play.purchases["old"] = build_purchase(expires_at=add_days(300))
    google_play.purchases["new"] = build_purchase(linkedPurchaseToken="old")


def test_plan_change_replaces_the_linked_expiry(plan_change, user):
    confirm_token(user, "old")

    confirm_token(user, "new")

    assert get_pro_expiry(user) == add_days(30)


def test_linked_token_cannot_be_confirmed_afterward(plan_change, user):
    confirm_token(user, "new")

    assert get_error(confirm_token(UserFactory(), "old")) == (422, "receipt_revoked")


def test_plan_change_stays_with_the_owner_of_the_linked_token(plan_change, user):
    confirm_token(user, "old")

    assert get_error(confirm_token(UserFactory(), "new")) == (422, "receipt_in_use")
    assert get_pro_expiry(user) == add_days(30)


def test_pending_plan_change_keeps_the_linked_token(google_play, plan_change, user):
    google_play.purchases["new"] = build_purchase("PENDING", linkedPurchaseToken="old")
    confirm_token(user, "old")

    confirm_token(user, "new")

    assert get_pro_expiry(user) == add_days(300)
