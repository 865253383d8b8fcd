"""The base of the loopback HTTP mocks."""

import threading
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


class LoopbackServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self, handler_class):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.origin = f"http://127.0.0.1:{self.server_port}"
        self.stopped = threading.Event()


class LoopbackRequestHandler(BaseHTTPRequestHandler):
    def read_body(self):
        return self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()

    def send_body(self, status, body, *, content_type="application/json", byte_interval_seconds=0):
        with suppress(ConnectionError):
            self.send_response(status)
            self.send_header("Content-Type", content_type)
            self.send_header("Content-Length", str(len(body)))
            self.end_headers()
            for index in range(len(body)):
                self.wfile.write(body[index : index + 1])
                self.server.stopped.wait(byte_interval_seconds)

    def log_message(self, format, *args):
        pass


@contextmanager
def run_server(server):
    with server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.stopped.set()
            server.shutdown()
