"""A loopback stand-in for an OpenAI-compatible chat completions or speech endpoint."""

import json
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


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


class ModelRequestHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        reply = self.server.record_request({"path": self.path, "headers": self.headers, **body})
        if reply.release:
            reply.release.wait(timeout=30)
        with suppress(ConnectionError):
            self.send_response(reply.status)
            self.send_header("Content-Type", reply.content_type)
            self.send_header("Content-Length", str(len(reply.body)))
            self.end_headers()
            for index in range(len(reply.body)):
                self.wfile.write(reply.body[index : index + 1])
                self.server.stopped.wait(reply.byte_interval_seconds)

    def log_message(self, format, *args):
        pass


class ModelServer(ThreadingHTTPServer):
    """Sends `replies` in order, and repeats the last one."""

    request_queue_size = 64

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ModelRequestHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.replies = []
        self.requests = []
        self.request_received = threading.Event()
        self.stopped = threading.Event()

    def record_request(self, request):
        self.requests.append(request)
        self.request_received.set()
        return self.replies[min(len(self.requests), len(self.replies)) - 1]


@contextmanager
def run_model_server():
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()
