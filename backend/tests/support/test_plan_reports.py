import pytest

from support.reports import USER_REPORT_LIMIT
from tests.helpers import get_error
from tests.processes import find_free_port


def report_plan(client, **overrides):
    body = {
        "title": "Shine the sink",
        "steps": [{"text": "Rinse it", "estMinutes": 2}],
        "text": "clean sink",
        "reason": "unsafe",
    }
    return client.post("/plans/report", {**body, **overrides})


def test_report_is_mailed_to_the_support_address(authenticated_client, user, settings, mailoutbox):
    assert report_plan(authenticated_client, comment="Too hot").status_code == 204

    [message] = mailoutbox
    assert message.to == [settings.SUPPORT_EMAIL]
    for expected_text in (
        "Shine the sink",
        "1. Rinse it (2 min)",
        "clean sink",
        "Too hot",
        user.email,
    ):
        assert expected_text in message.body


def test_user_text_appears_verbatim_and_only_in_the_body(authenticated_client, mailoutbox):
    text = "<b>Küche</b> {{ user }}\nBcc: other@example.com"

    report_plan(authenticated_client, title=text, text=text, comment=text)

    [message] = mailoutbox
    assert message.body.count(text) == 3
    assert message.message().get_content_type() == "text/plain"
    assert "other@example.com" not in str(message.message().items())


def test_plan_without_chore_text_can_be_reported(authenticated_client):
    assert report_plan(authenticated_client, text="").status_code == 204


@pytest.mark.parametrize(
    ("field", "value"), [("reason", "x"), ("steps", []), ("comment", "x" * 1001), ("title", " ")]
)
def test_invalid_field_is_named(authenticated_client, field, value):
    assert list(report_plan(authenticated_client, **{field: value}).json()["fields"]) == [field]


def test_authentication_is_required(api_client):
    assert get_error(report_plan(api_client)) == (401, "not_authenticated")


def test_reports_are_rate_limited(authenticated_client):
    for _ in range(USER_REPORT_LIMIT.max_count):
        report_plan(authenticated_client)

    assert get_error(report_plan(authenticated_client)) == (429, "rate_limited")


def test_mail_outage_does_not_count_toward_the_rate_limit(authenticated_client, settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = find_free_port()

    responses = [report_plan(authenticated_client) for _ in range(USER_REPORT_LIMIT.max_count + 1)]

    assert {get_error(response) for response in responses} == {(503, "mail_unavailable")}
