"""Ownership and entitlement rules, through the dev verifier unless a test selects another."""

import pytest

from subscriptions.models import Store, Subscription
from subscriptions.services import CONFIRMATION_LIMIT
from subscriptions.tasks import delete_expired_subscriptions
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error, run_concurrently
from tests.subscriptions.requests import (
    add_days,
    build_dev_receipt,
    confirm_receipt,
    get_pro_expiry,
    is_pro,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("store", Store.values)
def test_receipt_returns_the_pro_account(user, store):
    account = confirm_receipt(user, build_dev_receipt(), store=store).json()

    assert (account["isPro"], account["proExpiresAt"]) == (True, "2027-03-31T12:00:00Z")


def test_repeated_confirmation_returns_the_same_account(user):
    first = confirm_receipt(user, build_dev_receipt())

    assert confirm_receipt(user, build_dev_receipt()).json() == first.json()


def test_pro_ends_at_the_expiry(user, time_machine):
    confirm_receipt(user, build_dev_receipt())

    time_machine.move_to(add_days(30))

    assert not is_pro(user)


def test_latest_of_two_subscriptions_sets_the_expiry(user):
    confirm_receipt(user, build_dev_receipt(expires_at=add_days(365)))
    confirm_receipt(user, build_dev_receipt(expires_at=add_days(7)), store="google_play")

    assert get_pro_expiry(user) == add_days(365)


def test_receipt_of_another_account_is_refused(user):
    owner = UserFactory()
    confirm_receipt(owner, build_dev_receipt())

    assert get_error(confirm_receipt(user, build_dev_receipt())) == (422, "receipt_in_use")
    assert (is_pro(owner), is_pro(user)) == (True, False)


def test_restore_moves_the_subscription(user):
    owner = UserFactory()
    confirm_receipt(owner, build_dev_receipt())

    confirm_receipt(user, build_dev_receipt(), is_restore=True)

    assert (is_pro(owner), is_pro(user)) == (False, True)


def test_restore_with_an_expired_receipt_does_not_move_an_active_subscription(user):
    owner = UserFactory()
    confirm_receipt(owner, build_dev_receipt())

    response = confirm_receipt(user, build_dev_receipt(expires_at=add_days(-1)), is_restore=True)

    assert get_error(response) == (422, "receipt_expired")
    assert (is_pro(owner), is_pro(user)) == (True, False)


@pytest.mark.parametrize("is_restore", [False, True])
def test_concurrent_confirmations_leave_one_pro_account(transactional_db, is_restore):
    users = UserFactory.create_batch(6)

    responses = run_concurrently(
        lambda index: confirm_receipt(users[index], build_dev_receipt(), is_restore=is_restore), 6
    )

    assert {response.status_code for response in responses} <= {200, 422}
    assert sum(map(is_pro, users)) == 1


def test_subscription_of_a_deleted_account_can_be_confirmed_by_a_new_one(user):
    owner = UserFactory()
    confirm_receipt(owner, build_dev_receipt())
    create_authenticated_client(owner).delete("/account")

    assert confirm_receipt(user, build_dev_receipt()).json()["isPro"] is True


def test_cleanup_deletes_only_long_expired_subscriptions_without_an_account(user):
    confirm_receipt(user, build_dev_receipt(subscription_id="old", expires_at=add_days(-400)))
    confirm_receipt(user, build_dev_receipt(subscription_id="recent", expires_at=add_days(-9)))

    delete_expired_subscriptions()

    assert Subscription.objects.get().store_id == "recent"


@pytest.mark.parametrize(
    "receipt", ["nonsense", "dev:tidytuft.pro.weekly:one:soon", build_dev_receipt(product_id="x")]
)
def test_malformed_dev_receipt_is_invalid(user, receipt):
    assert get_error(confirm_receipt(user, receipt)) == (422, "receipt_invalid")


@pytest.mark.parametrize(
    ("field", "value"), [("store", "other"), ("receipt", ""), ("receipt", "x" * 16_385)], ids=len
)
def test_invalid_field_is_named(authenticated_client, field, value):
    body = {"store": "app_store", "receipt": "x", "isRestore": False, field: value}

    assert list(authenticated_client.post("/subscription/confirm", body).json()["fields"]) == [
        field
    ]


def test_confirmation_requires_authentication(api_client):
    assert get_error(api_client.post("/subscription/confirm")) == (401, "not_authenticated")


def test_confirmations_are_rate_limited(user):
    for _ in range(CONFIRMATION_LIMIT.max_count):
        confirm_receipt(user, "nonsense")

    assert get_error(confirm_receipt(user, "nonsense")) == (429, "rate_limited")


@pytest.mark.parametrize("store", Store.values)
def test_unconfigured_production_store_grants_nothing(production_verifiers, user, store):
    response = confirm_receipt(user, build_dev_receipt(), store=store)

    assert get_error(response) == (503, "store_not_configured")
    assert not is_pro(user)


@pytest.mark.parametrize("store", Store.values)
def test_configured_production_store_refuses_the_dev_receipt(signer, google_play, user, store):
    response = confirm_receipt(user, build_dev_receipt(), store=store)

    assert get_error(response) == (422, "receipt_invalid")
    assert not is_pro(user)


def test_patch_account_cannot_set_pro_or_the_quota():
    client = create_authenticated_client(UserFactory(ai_plan_count=3))
    changes = {"isPro": True, "proExpiresAt": add_days(9), "aiPlansUsedThisMonth": 0}

    client.patch("/account", {**changes, "pro_expires_at": add_days(9), "ai_plan_count": 0})

    account = client.get("/account").json()
    assert (account["isPro"], account["aiPlansUsedThisMonth"]) == (False, 3)


@pytest.mark.urls("dev.urls")
def test_dev_lapse_ends_pro(user, authenticated_client):
    confirm_receipt(user, build_dev_receipt())

    assert authenticated_client.post("/dev/subscription/lapse").json()["isPro"] is False
    assert not is_pro(user)


@pytest.mark.urls("dev.urls")
def test_shorter_purchase_after_a_dev_lapse_sets_its_own_expiry(user, authenticated_client):
    confirm_receipt(user, build_dev_receipt(expires_at=add_days(365)))
    authenticated_client.post("/dev/subscription/lapse")

    confirm_receipt(user, build_dev_receipt(expires_at=add_days(7)))

    assert get_pro_expiry(user) == add_days(7)


def test_production_has_no_lapse_endpoint(authenticated_client):
    assert authenticated_client.post("/dev/subscription/lapse").status_code == 404
