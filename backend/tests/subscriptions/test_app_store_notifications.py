from itertools import permutations

import pytest
from rest_framework.test import APIClient

from subscriptions.models import Subscription
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error
from tests.subscriptions.app_store_signer import AppStoreSigner
from tests.subscriptions.requests import add_days, confirm_receipt, get_pro_expiry, is_pro

RENEWAL = {"purchaseDate": add_days(29), "expiresDate": add_days(60), "signedDate": add_days(29)}
REFUND = {"revocationDate": add_days(1), "signedDate": add_days(1)}


def post_notification(signed_payload):
    body = {"signedPayload": signed_payload}
    return APIClient().post("/subscription/app-store-notifications", body)


def notify_transaction(signer, fields, **options):
    return post_notification(signer.sign_notification(signer.sign_transaction(**fields), **options))


@pytest.fixture
def subscriber(signer, user):
    confirm_receipt(user, signer.sign_transaction())
    return user


def test_renewal_extends_pro(signer, subscriber):
    assert notify_transaction(signer, RENEWAL).status_code == 204
    assert get_pro_expiry(subscriber) == add_days(60)


def test_refund_ends_pro(signer, subscriber):
    notify_transaction(signer, REFUND)

    assert not is_pro(subscriber)


def test_reversed_refund_restores_pro(signer, subscriber):
    notify_transaction(signer, REFUND)

    notify_transaction(signer, {"signedDate": add_days(2)})

    assert get_pro_expiry(subscriber) == add_days(29)


def test_plan_change_to_an_earlier_expiry_replaces_the_period(signer, subscriber):
    notify_transaction(signer, {"purchaseDate": add_days(0), "expiresDate": add_days(7)})

    assert get_pro_expiry(subscriber) == add_days(7)


@pytest.mark.parametrize("is_restore", [False, True])
def test_old_receipt_does_not_revive_a_refunded_subscription(signer, subscriber, is_restore):
    notify_transaction(signer, REFUND)

    response = confirm_receipt(subscriber, signer.sign_transaction(), is_restore=is_restore)

    assert get_error(response) == (422, "receipt_revoked")
    assert not is_pro(subscriber)


def test_refund_outlives_the_account(signer, subscriber):
    notify_transaction(signer, REFUND)
    create_authenticated_client(subscriber).delete("/account")

    response = confirm_receipt(UserFactory(), signer.sign_transaction())

    assert get_error(response) == (422, "receipt_revoked")


def test_refund_before_the_first_confirmation_is_stored(signer, user):
    notify_transaction(signer, REFUND)

    assert get_error(confirm_receipt(user, signer.sign_transaction())) == (422, "receipt_revoked")


def test_revoked_receipt_from_the_app_ends_pro(signer, subscriber):
    confirm_receipt(subscriber, signer.sign_transaction(**REFUND))

    assert not is_pro(subscriber)


def test_old_receipt_does_not_shorten_a_renewed_subscription(signer, subscriber, time_machine):
    notify_transaction(signer, RENEWAL)
    time_machine.move_to(add_days(40))

    response = confirm_receipt(subscriber, signer.sign_transaction(signedDate=add_days(40)))

    assert response.json()["proExpiresAt"] == "2027-04-30T12:00:00Z"


@pytest.mark.parametrize(
    "events", list(permutations([{}, RENEWAL, {**REFUND, "signedDate": add_days(35)}]))
)
def test_refund_of_a_past_period_leaves_the_renewal_in_any_order(signer, subscriber, events):
    for fields in events:
        notify_transaction(signer, fields)

    assert get_pro_expiry(subscriber) == add_days(60)


@pytest.mark.parametrize(
    "events", list(permutations([{}, RENEWAL, {**RENEWAL, "revocationDate": add_days(29)}]))
)
def test_refund_of_the_current_period_ends_pro_in_any_order(signer, subscriber, events):
    for fields in events:
        notify_transaction(signer, fields)

    assert not is_pro(subscriber)


def test_grace_period_survives_a_later_receipt(signer, subscriber, time_machine):
    notify_transaction(signer, {"signedDate": add_days(29)}, grace_expires_at=add_days(45))
    time_machine.move_to(add_days(31))

    confirm_receipt(subscriber, signer.sign_transaction(signedDate=add_days(31)))

    assert get_pro_expiry(subscriber) == add_days(45)


def test_renewal_ends_the_grace_period(signer, subscriber):
    notify_transaction(signer, {}, grace_expires_at=add_days(90))

    notify_transaction(signer, RENEWAL)

    assert get_pro_expiry(subscriber) == add_days(60)


def test_forged_notification_changes_nothing(signer, subscriber):
    forged = AppStoreSigner().sign_notification(signer.sign_transaction(**REFUND))

    assert get_error(post_notification(forged)) == (422, "receipt_invalid")
    assert is_pro(subscriber)


def test_forged_inner_transaction_changes_nothing(signer, subscriber):
    forged = signer.sign_notification(AppStoreSigner().sign_transaction(**REFUND))

    assert get_error(post_notification(forged)) == (422, "receipt_invalid")
    assert is_pro(subscriber)


def test_notification_without_a_transaction_is_acknowledged(signer, db):
    assert post_notification(signer.sign_payload(notificationType="TEST")).status_code == 204


def test_notification_of_another_app_is_ignored(signer, db):
    assert notify_transaction(signer, {"bundleId": "test.other.app"}).status_code == 204
    assert not Subscription.objects.exists()


def test_unconfigured_server_makes_apple_retry(db):
    assert get_error(notify_transaction(AppStoreSigner(), {})) == (503, "store_not_configured")
