from datetime import timedelta

import pytest
import time_machine
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from rest_framework.test import APIClient

from accounts import tasks
from accounts.models import PendingAppleRevocation, User
from accounts.services import APPLE_FAILURE_LIMIT
from tests.accounts import apple_server
from tests.accounts.apple_server import NONCE, sign_identity_token
from tests.factories import UserFactory
from tests.helpers import create_token_client, get_error, run_concurrently
from tests.http_server import run_server

pytestmark = pytest.mark.django_db(transaction=True)

INVALID_CREDENTIAL = (400, "invalid_apple_credential")


@pytest.fixture
def apple(settings):
    with run_server(apple_server.AppleServer()) as server:
        settings.APPLE_SIGN_IN_CLIENT = "accounts.apple_client.HttpAppleSignInClient"
        settings.APPLE_BASE_URL = server.origin
        settings.APPLE_CLIENT_ID = apple_server.CLIENT_ID
        settings.APPLE_TEAM_ID = apple_server.TEAM_ID
        settings.APPLE_KEY_ID = apple_server.CLIENT_KEY_ID
        settings.APPLE_PRIVATE_KEY = apple_server.CLIENT_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode()
        yield server


def sign_in(apple, identity_token=None, **overrides):
    body = {
        "identityToken": identity_token or sign_identity_token(),
        "authorizationCode": apple.issue_code(),
        "nonce": NONCE,
    }
    return APIClient().post("/auth/apple", {**body, **overrides})


def sign_in_and_delete_account(apple):
    return create_token_client(sign_in(apple).json()["accessToken"]).delete("/account")


def test_first_sign_in_creates_an_account(apple):
    access_token = sign_in(apple, timezone="Asia/Tokyo").json()["accessToken"]

    account = create_token_client(access_token).get("/account").json()
    assert (account["email"], account["timezone"]) == ("sam@example.com", "Asia/Tokyo")


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_reaches_the_email_account(apple, email_verified):
    user = UserFactory(email="sam@example.com")

    response = sign_in(
        apple, sign_identity_token(email="Sam@Example.com", email_verified=email_verified)
    )

    assert response.json()["account"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "claims", [{"email_verified": False}, {"email_verified": "false"}, {"email": None}]
)
def test_unverified_or_missing_address_gets_an_account_without_email(apple, claims):
    UserFactory(email="sam@example.com")

    assert sign_in(apple, sign_identity_token(**claims)).json()["account"]["email"] is None


def test_subject_keeps_its_account_when_the_address_changes(apple):
    expected_id = sign_in(apple).json()["account"]["id"]

    response = sign_in(apple, sign_identity_token(email="new@example.com"))

    assert (response.json()["account"]["id"], User.objects.count()) == (expected_id, 1)


def test_concurrent_first_sign_ins_create_one_account(apple):
    responses = run_concurrently(lambda _: sign_in(apple, sign_identity_token(email=None)), 4)

    assert {response.json()["account"]["id"] for response in responses} == {
        str(User.objects.get().id)
    }


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"iss": "https://example.com"}, id="wrong issuer"),
        pytest.param({"aud": "other.app"}, id="wrong audience"),
        pytest.param({"nonce": "other"}, id="wrong nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"algorithm": "RS512"}, id="RS512"),
        pytest.param({"algorithm": "HS256", "key": "k" * 32}, id="HS256"),
        pytest.param({"algorithm": "none", "key": None}, id="unsigned"),
        pytest.param({"key": rsa.generate_private_key(65537, 2048)}, id="wrong key"),
        pytest.param({"key_id": "unknown"}, id="unknown key id"),
    ],
)
def test_invalid_identity_token_is_refused(apple, overrides):
    assert get_error(sign_in(apple, sign_identity_token(**overrides))) == INVALID_CREDENTIAL
    assert not User.objects.exists()


@pytest.mark.parametrize("identity_token", ["dev-apple-token", "a.b.c", "子供.部屋.x"])
def test_text_that_is_not_a_jwt_is_refused(apple, identity_token):
    assert get_error(sign_in(apple, identity_token)) == INVALID_CREDENTIAL


def test_replayed_authorization_code_is_refused(apple):
    code = apple.issue_code()
    sign_in(apple, authorizationCode=code)

    assert get_error(sign_in(apple, authorizationCode=code)) == INVALID_CREDENTIAL


def test_authorization_code_of_another_subject_is_refused(apple):
    assert (
        get_error(sign_in(apple, authorizationCode=apple.issue_code("other"))) == INVALID_CREDENTIAL
    )


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
def test_apple_outage_is_reported(apple, path):
    apple.failure_counts_by_path[path] = 1

    assert get_error(sign_in(apple)) == (503, "apple_unavailable")


@pytest.mark.parametrize("path", ["/auth/keys", "/auth/token"])
def test_slowly_arriving_reply_ends_at_the_total_deadline(apple, monkeypatch, path):
    monkeypatch.setattr("accounts.apple_client.REQUEST_TIMEOUT_SECONDS", 0.5)
    # Each byte arrives well inside the deadline, so a per-read timeout would accept the reply.
    apple.byte_intervals_by_path[path] = 0.01

    assert get_error(sign_in(apple)) == (503, "apple_unavailable")


def test_refused_client_secret_is_a_server_fault(apple, settings):
    settings.APPLE_TEAM_ID = "OTHER"

    assert get_error(sign_in(apple)) == (503, "apple_unavailable")


def test_missing_configuration_is_reported(apple, settings):
    settings.APPLE_CLIENT_ID = ""

    assert get_error(sign_in(apple)) == (503, "apple_not_configured")


def test_failures_are_rate_limited(apple):
    for _ in range(APPLE_FAILURE_LIMIT.max_count):
        sign_in(apple, "invalid")

    assert get_error(sign_in(apple)) == (429, "rate_limited")


@pytest.mark.parametrize("failure_count", [0, 2])
def test_account_deletion_revokes_the_grant_with_retries(apple, failure_count):
    apple.failure_counts_by_path["/auth/revoke"] = failure_count

    assert sign_in_and_delete_account(apple).status_code == 204
    assert (apple.active_refresh_tokens, PendingAppleRevocation.objects.count()) == (set(), 0)


def test_revocation_that_exhausted_its_retries_is_requeued(apple):
    apple.failure_counts_by_path["/auth/revoke"] = tasks.revoke_apple_grant.max_retries + 1
    assert sign_in_and_delete_account(apple).status_code == 204
    assert apple.active_refresh_tokens

    tasks.requeue_pending_apple_revocations()

    assert not apple.active_refresh_tokens


def test_token_that_cannot_be_revoked_is_deleted_after_30_days(apple):
    apple.failure_counts_by_path["/auth/revoke"] = 100
    sign_in_and_delete_account(apple)
    assert PendingAppleRevocation.objects.exists()

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        tasks.delete_expired_credentials()

    assert not PendingAppleRevocation.objects.exists()
