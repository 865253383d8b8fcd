"""A loopback SMTP server that records the mail that it receives."""

import re
from contextlib import contextmanager
from email import message_from_bytes

from aiosmtpd.controller import Controller

from tests.processes import find_free_port


class RecordingHandler:
    def __init__(self):
        self.port = find_free_port()
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):
        self.envelopes.append(envelope)
        return "250 OK"

    def get_latest_code(self, email):
        envelope = next(item for item in reversed(self.envelopes) if item.rcpt_tos == [email])
        return re.search(r"\d{6}", message_from_bytes(envelope.content).get_payload()).group()


@contextmanager
def run_smtp_server():
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port)
    controller.start()
    try:
        yield handler
    finally:
        controller.stop()
