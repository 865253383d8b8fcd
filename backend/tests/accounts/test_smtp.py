import re
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from tests.helpers import find_free_port, get_error

EMAIL = "sam@example.com"


class RecordingHandler:
    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_server(settings):
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = controller.hostname
    settings.EMAIL_PORT = controller.port
    settings.EMAIL_USE_TLS = False
    yield handler
    controller.stop()


def request_code(client):
    return client.post("/auth/email/request", {"email": EMAIL})


def verify_mailed_code(client, envelope):
    code = re.search(r"\d{6}", message_from_bytes(envelope.content).get_payload()).group()
    return client.post("/auth/email/verify", {"email": EMAIL, "code": code})


def test_code_delivered_over_smtp_signs_in(api_client, smtp_server):
    request_code(api_client)

    [envelope] = smtp_server.envelopes
    assert envelope.rcpt_tos == [EMAIL]
    assert verify_mailed_code(api_client, envelope).status_code == 200


def test_rejected_recipient_is_reported_on_the_email_field(api_client, smtp_server):
    smtp_server.recipient_reply = "550 No such user"

    assert list(request_code(api_client).json()["fields"]) == ["email"]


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

    assert verify_mailed_code(api_client, smtp_server.envelopes[0]).status_code == 200
