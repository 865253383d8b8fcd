from datetime import timedelta

import pytest

from accounts.devices import register_device
from accounts.models import Device
from accounts.tasks import delete_expired_credentials
from tests.helpers import create_token_client, get_error

NOT_AUTHENTICATED = (401, "not_authenticated")


@pytest.fixture
def tokens(user, time_machine):
    time_machine.move_to("2027-01-10T12:00Z")
    return register_device(user=user)


def get_account(access_token):
    return create_token_client(access_token).get("/account")


def request_refresh(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def sign_out(client, refresh_token):
    return client.post("/auth/sign-out", {"refreshToken": refresh_token})


def test_request_without_a_token_is_not_authenticated(api_client):
    assert get_error(api_client.get("/account")) == NOT_AUTHENTICATED


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c", "é"])
def test_malformed_token_is_not_authenticated(db, token):
    assert get_error(get_account(token)) == NOT_AUTHENTICATED


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_error(get_account(tokens.refresh_token)) == NOT_AUTHENTICATED


def test_access_token_is_not_a_refresh_token(api_client, tokens):
    assert get_error(request_refresh(api_client, tokens.access_token)) == NOT_AUTHENTICATED


def test_access_token_expires_after_an_hour(tokens, time_machine):
    time_machine.shift(timedelta(minutes=61))

    assert get_error(get_account(tokens.access_token)) == NOT_AUTHENTICATED


def test_refresh_ignores_an_expired_authorization_header(tokens, time_machine):
    time_machine.shift(timedelta(days=2))

    response = request_refresh(create_token_client(tokens.access_token), tokens.refresh_token)

    assert get_account(response.json()["accessToken"]).status_code == 200


def test_refresh_extends_the_device_lifetime(api_client, tokens, time_machine):
    statuses = []
    for _ in range(3):
        time_machine.shift(timedelta(days=300))
        statuses.append(request_refresh(api_client, tokens.refresh_token).status_code)

    assert statuses == [200, 200, 200]


def test_device_expires_after_an_idle_year(api_client, tokens, time_machine):
    time_machine.shift(timedelta(days=366))

    assert get_error(request_refresh(api_client, tokens.refresh_token)) == NOT_AUTHENTICATED


def test_sign_out_revokes_both_tokens_immediately(api_client, tokens):
    sign_out(api_client, tokens.refresh_token)

    assert get_error(get_account(tokens.access_token)) == NOT_AUTHENTICATED
    assert get_error(request_refresh(api_client, tokens.refresh_token)) == NOT_AUTHENTICATED


def test_sign_out_is_idempotent(api_client, tokens):
    statuses = [sign_out(api_client, tokens.refresh_token).status_code for _ in range(2)]

    assert statuses == [204, 204]


def test_sign_out_keeps_other_devices_signed_in(api_client, user, tokens):
    other_tokens = register_device(user=user)

    sign_out(api_client, tokens.refresh_token)

    assert get_account(other_tokens.access_token).status_code == 200


def test_cleanup_deletes_only_expired_devices(user, tokens, time_machine):
    time_machine.shift(timedelta(days=366))
    current_tokens = register_device(user=user)

    delete_expired_credentials()

    assert Device.objects.count() == 1
    assert get_account(current_tokens.access_token).status_code == 200
