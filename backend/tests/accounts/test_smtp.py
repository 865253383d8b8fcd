import pytest

from tests.helpers import get_error
from tests.processes import find_free_port
from tests.smtp_server import run_smtp_server

EMAIL = "sam@example.com"


@pytest.fixture
def smtp_server(settings):
    with run_smtp_server() as server:
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST = "127.0.0.1"
        settings.EMAIL_PORT = server.port
        settings.EMAIL_USE_TLS = False
        yield server


def request_code(client):
    return client.post("/auth/email/request", {"email": EMAIL})


def verify_mailed_code(client, smtp_server):
    code = smtp_server.get_latest_code(EMAIL)
    return client.post("/auth/email/verify", {"email": EMAIL, "code": code})


def test_code_delivered_over_smtp_signs_in(api_client, smtp_server):
    request_code(api_client)

    [envelope] = smtp_server.envelopes
    assert envelope.rcpt_tos == [EMAIL]
    assert verify_mailed_code(api_client, smtp_server).status_code == 200


def test_rejected_recipient_is_reported_on_the_email_field(api_client, smtp_server):
    smtp_server.recipient_reply = "550 No such user"

    assert list(request_code(api_client).json()["fields"]) == ["email"]


@pytest.mark.parametrize(
    "email", [f"sam@{'ä' * 63}.com", "=?utf-8?q?sam?=@example.com", '""@example.com']
)
def test_address_that_smtp_cannot_carry_is_reported_on_its_field(api_client, smtp_server, email):
    response = api_client.post("/auth/email/request", {"email": email})

    assert list(response.json()["fields"]) == ["email"]


def test_deferred_recipient_is_mail_unavailable(api_client, smtp_server):
    smtp_server.recipient_reply = "451 Try again later"

    assert get_error(request_code(api_client)) == (503, "mail_unavailable")


def test_unreachable_server_is_mail_unavailable_and_uses_no_send_limit(
    api_client, smtp_server, settings
):
    settings.EMAIL_PORT = find_free_port()

    errors = [get_error(request_code(api_client)) for _ in range(6)]

    assert errors == [(503, "mail_unavailable")] * 6


def test_failed_resend_keeps_the_previous_code(api_client, smtp_server, settings):
    request_code(api_client)
    settings.EMAIL_PORT = find_free_port()

    request_code(api_client)

    assert verify_mailed_code(api_client, smtp_server).status_code == 200
