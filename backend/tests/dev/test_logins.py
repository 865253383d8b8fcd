import pytest
from django.core import mail

from accounts.models import User
from dev.seed import seed_accounts
from tests.helpers import get_error

INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def dev_client(api_client, settings):
    settings.ROOT_URLCONF = "dev.urls"
    settings.EMAIL_CODE_AUTHENTICATOR = "dev.logins.DevEmailCodeAuthenticator"
    return api_client


def sign_in(client, email, code="000000"):
    return client.post("/auth/email/verify", {"email": email, "code": code})


def test_listed_logins_reach_accounts_with_their_quota_and_entitlement(dev_client):
    seed_accounts()
    listing = dev_client.get("/dev/logins").json()

    accounts = [
        sign_in(dev_client, login["email"], listing["code"]).json()["account"]
        for login in listing["logins"]
    ]

    assert [(account["aiPlansUsedThisMonth"], account["isPro"]) for account in accounts] == [
        (0, False),
        (3, False),
        (0, True),
        (0, False),
    ]


def test_seeding_restores_the_limit_in_a_new_month(db):
    seed_accounts()
    User.objects.update(month_key="2020-01")

    seed_accounts()

    assert User.objects.get(email="limit@tidytuft.test").ai_plans_used_this_month == 3


def test_test_address_has_no_mail_and_no_send_limit(dev_client):
    body = {"email": "anyone@tidytuft.test"}

    statuses = {dev_client.post("/auth/email/request", body).status_code for _ in range(12)}

    assert statuses == {204}
    assert mail.outbox == []


def test_test_address_rejects_another_code(dev_client):
    assert get_error(sign_in(dev_client, "anyone@tidytuft.test", "111111")) == INVALID_CODE


def test_other_domain_rejects_the_test_code(dev_client):
    assert get_error(sign_in(dev_client, "sam@nottidytuft.test")) == INVALID_CODE


def test_production_authenticator_rejects_the_test_code(api_client):
    assert get_error(sign_in(api_client, "pro@tidytuft.test")) == INVALID_CODE


def test_production_urls_have_no_login_list(api_client):
    assert get_error(api_client.get("/dev/logins")) == (404, "not_found")


def test_preview_origin_may_send_an_idempotency_key(dev_client):
    headers = {"Origin": "http://localhost:8081", "Access-Control-Request-Method": "POST"}

    response = dev_client.options("/plans/generate", headers=headers)

    assert "idempotency-key" in response.headers["Access-Control-Allow-Headers"]
