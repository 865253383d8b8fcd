from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import UserFactory
from tests.helpers import create_authenticated_client

pytestmark = pytest.mark.django_db


def get_account(user):
    return create_authenticated_client(user).get("/account").json()


def test_new_account_has_the_free_defaults(time_machine):
    time_machine.move_to("2026-12-10T12:00Z", tick=False)
    user = UserFactory(month_key="")

    assert get_account(user) == {
        "id": str(user.id),
        "email": user.email,
        "createdAt": "2026-12-10T12:00:00Z",
        "timezone": "UTC",
        "isPro": False,
        "proExpiresAt": None,
        "aiPlansUsedThisMonth": 0,
        "aiPlanLimit": 3,
        "monthKey": "2026-12",
        "quotaResetsOn": "2027-01-01",
        "audioDefault": "ambient",
        "reminderTime": None,
    }


def test_reading_the_account_takes_one_query(authenticated_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        authenticated_client.get("/account")


@pytest.mark.parametrize(("days", "expected"), [(1, (True, 200)), (-1, (False, 3))])
def test_entitlement_follows_the_expiry_date(days, expected):
    account = get_account(UserFactory(pro_expires_at=timezone.now() + timedelta(days=days)))

    assert (account["isPro"], account["aiPlanLimit"]) == expected


def test_patch_stores_the_settings(authenticated_client):
    changes = {"timezone": "Europe/Berlin", "audioDefault": "off", "reminderTime": "06:45"}

    authenticated_client.patch("/account", changes)

    assert changes.items() <= authenticated_client.get("/account").json().items()


def test_patch_with_null_clears_the_reminder(authenticated_client):
    authenticated_client.patch("/account", {"reminderTime": "20:00"})

    response = authenticated_client.patch("/account", {"reminderTime": None})

    assert response.json()["reminderTime"] is None


def test_patch_ignores_read_only_fields():
    client = create_authenticated_client(UserFactory(ai_plan_count=3))
    expected = client.get("/account").json()
    changes = {
        "email": "other@example.com",
        "isPro": True,
        "proExpiresAt": "2099-01-01T00:00:00Z",
        "aiPlansUsedThisMonth": 0,
        "monthKey": "2099-01",
    }

    assert client.patch("/account", changes).json() == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timezone", "Mars/Olympus"),
        ("timezone", "../UTC"),
        ("timezone", "localtime"),
        ("timezone", None),
        ("audioDefault", "loud"),
        ("reminderTime", "24:00"),
        ("reminderTime", 900),
    ],
)
def test_invalid_setting_is_reported_on_its_field(authenticated_client, field, value):
    response = authenticated_client.patch("/account", {field: value})

    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize(
    ("zone", "expected"), [("Asia/Tokyo", ("2027-02", 0)), ("America/New_York", ("2027-01", 3))]
)
def test_quota_month_follows_the_time_zone(time_machine, zone, expected):
    time_machine.move_to("2027-01-31T20:00Z")

    account = get_account(UserFactory(timezone=zone, ai_plan_count=3))

    assert (account["monthKey"], account["aiPlansUsedThisMonth"]) == expected


def test_quota_month_does_not_move_backward_with_the_time_zone(time_machine):
    time_machine.move_to("2027-01-31T20:00Z")
    user = UserFactory(timezone="Asia/Tokyo", month_key="2027-02", ai_plan_count=3)
    client = create_authenticated_client(user)

    client.patch("/account", {"timezone": "America/New_York"})
    account = client.patch("/account", {"timezone": "Asia/Tokyo"}).json()

    assert (account["monthKey"], account["aiPlansUsedThisMonth"]) == ("2027-02", 3)
