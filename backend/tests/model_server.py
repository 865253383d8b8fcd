"""A loopback mock of an OpenAI-compatible chat completions or speech endpoint."""

import json
import threading
from dataclasses import dataclass

from tests.http_server import LoopbackRequestHandler, LoopbackServer, run_server


@dataclass
class Reply:
    body: bytes = b"{}"
    status: int = 200
    content_type: str = "application/json"
    byte_interval_seconds: float = 0
    # The reply is withheld until this event is set.
    release: threading.Event | None = None


def build_completion(content, **options):
    """`content` is the assistant's text, or a dict to encode as JSON."""
    if isinstance(content, dict):
        content = json.dumps(content)
    choice = {
        "index": 0,
        "finish_reason": "stop",
        "message": {"role": "assistant", "content": content},
    }
    return Reply(json.dumps({"object": "chat.completion", "choices": [choice]}).encode(), **options)


class ModelRequestHandler(LoopbackRequestHandler):
    def do_POST(self):
        body = json.loads(self.read_body())
        reply = self.server.record_request({"path": self.path, "headers": self.headers, **body})
        if reply.release:
            reply.release.wait(timeout=30)
        self.send_body(
            reply.status,
            reply.body,
            content_type=reply.content_type,
            byte_interval_seconds=reply.byte_interval_seconds,
        )


class ModelServer(LoopbackServer):
    """Sends `replies` in order, and repeats the last one."""

    def __init__(self):
        super().__init__(ModelRequestHandler)
        self.base_url = f"{self.origin}/v1"
        self.replies = []
        self.requests = []
        self.request_received = threading.Event()

    def record_request(self, request):
        self.requests.append(request)
        self.request_received.set()
        return self.replies[min(len(self.requests), len(self.replies)) - 1]


def run_model_server():
    return run_server(ModelServer())
