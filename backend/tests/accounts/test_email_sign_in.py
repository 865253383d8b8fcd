import logging
import re
from datetime import timedelta

import pytest
from django.core import mail
from rest_framework.test import APIClient

from accounts.models import EmailCode, User
from tests.helpers import create_token_client, get_error, run_concurrently

EMAIL = "sam@example.com"

pytestmark = pytest.mark.django_db


def request_code(email=EMAIL, **extra):
    return APIClient().post("/auth/email/request", {"email": email}, **extra)


def receive_code(email=EMAIL):
    assert request_code(email).status_code == 204
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL, **fields):
    return APIClient().post("/auth/email/verify", {"email": email, "code": code, **fields})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_creates_an_account_with_a_working_token():
    result = verify_code(receive_code()).json()

    account = create_token_client(result["accessToken"]).get("/account").json()

    assert account == result["account"]
    assert account["email"] == EMAIL


def test_email_is_trimmed_and_case_insensitive():
    code = receive_code(" Sam@Example.COM ")

    response = verify_code(code, "SAM@example.com\n")

    assert response.json()["account"]["email"] == EMAIL


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_may_contain_a_separator(separator):
    code = receive_code()

    assert verify_code(f" {code[:3]}{separator}{code[3:]} ").status_code == 200


@pytest.mark.parametrize("digits", ["０１２３４５６７８９", "٠١٢٣٤٥٦٧٨٩"])
def test_code_may_use_the_digits_of_another_script(digits):
    code = receive_code().translate(str.maketrans("0123456789", digits))

    assert verify_code(code).status_code == 200


@pytest.mark.parametrize(
    "email", ["", "sam", "sam@", "a@b.com\nBcc: c@d.com", "a" * 250 + "@b.com", 5]
)
def test_invalid_email_is_reported_on_its_field(email):
    response = request_code(email)

    assert get_error(response) == (400, "validation_error")
    assert list(response.json()["fields"]) == ["email"]


def test_short_code_is_reported_on_its_field():
    assert verify_code("123").json()["fields"] == {"code": ["code must have 6 digits."]}


def test_second_sign_in_reaches_the_same_account(user):
    response = verify_code(receive_code(user.email), user.email)

    assert response.json()["account"]["id"] == str(user.id)


def test_requesting_a_code_creates_no_account():
    request_code()

    assert not User.objects.exists()


def test_sign_in_stores_the_time_zone(user):
    response = verify_code(receive_code(user.email), user.email, timezone="Asia/Tokyo")

    assert response.json()["account"]["timezone"] == "Asia/Tokyo"


def test_unknown_time_zone_does_not_block_sign_in():
    response = verify_code(receive_code(), timezone="GMT+01:00")

    assert response.json()["account"]["timezone"] == "UTC"


def test_code_is_stored_hashed():
    code = receive_code()

    assert code not in EmailCode.objects.values_list().get()


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "invalid_code")


def test_code_is_bound_to_its_address():
    assert get_error(verify_code(receive_code(), "other@example.com")) == (400, "invalid_code")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_lasts_ten_minutes(time_machine, minutes, expected_status):
    time_machine.move_to("2027-01-10T12:00Z")
    code = receive_code()

    time_machine.shift(timedelta(minutes=minutes))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = receive_code()
    for _ in range(failure_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_resending_does_not_reset_the_failure_limit():
    for _ in range(2):
        code = receive_code()
        for _ in range(5):
            verify_code(get_wrong_code(code))

    assert get_error(verify_code(receive_code())) == (429, "rate_limited")


def test_sixth_send_to_an_address_in_an_hour_is_rate_limited():
    statuses = [request_code().status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_eleventh_send_to_an_address_in_a_day_is_rate_limited(time_machine):
    time_machine.move_to("2027-01-10T00:00Z")
    statuses = []
    for _ in range(11):
        statuses.append(request_code().status_code)
        time_machine.shift(timedelta(hours=1))

    assert statuses == [204] * 10 + [429]


def test_forwarding_header_does_not_evade_the_ip_limit():
    statuses = [
        request_code(f"u{index}@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}").status_code
        for index in range(31)
    ]

    assert statuses == [204] * 30 + [429]


def test_logs_contain_no_code_or_token(caplog):
    caplog.set_level(logging.DEBUG)
    code = receive_code()

    result = verify_code(code).json()

    assert code not in caplog.text
    assert result["refreshToken"] not in caplog.text


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_use_exactly_five_attempts():
    wrong_code = get_wrong_code(receive_code())

    run_concurrently(lambda _: verify_code(wrong_code), 10)

    assert EmailCode.objects.get().attempt_count == 5


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_sign_in_once():
    code = receive_code()

    statuses = run_concurrently(lambda _: verify_code(code).status_code, 5)

    assert sorted(statuses) == [200, 400, 400, 400, 400]
