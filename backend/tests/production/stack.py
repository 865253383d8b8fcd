"""Runs the production settings on loopback. It needs neither pytest nor a configured Django.

    with run_production_stack() as stack:
        client = stack.sign_in()
        client.post("/plans/generate", json={"text": "wipe stovetop", "roomName": "Kitchen"})

Every stack has its own database, Redis process, ports and directory, so several can run at once.
"""

import os
import secrets
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass
from ipaddress import IPv4Address
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2

from tests.model_server import Reply, build_completion, run_model_server
from tests.plan_generation.outputs import build_output
from tests.processes import (
    build_database_url,
    execute_sql,
    find_free_port,
    is_port_open,
    reserve_database_name,
    wait_until,
)
from tests.smtp_server import run_smtp_server

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=config"]
# Other variables are dropped, so that a developer's settings cannot select a real service.
INHERITED_VARIABLE_PREFIXES = ("PATH", "HOME", "LANG", "LD_LIBRARY_PATH", "PG")
# A range that is reserved for benchmarks. These addresses only appear in X-Forwarded-For.
FIRST_CLIENT_ADDRESS = IPv4Address("198.18.0.1")


@dataclass
class Api:
    base_url: str
    process: subprocess.Popen


class ProductionStack:
    """`smtp`, `model` and `speech` are the mock servers; `log_path` has every process's output."""

    def __init__(self, resources, overrides):
        self._resources = resources
        self._client_indexes = count()
        self.directory = Path(resources.enter_context(TemporaryDirectory()))
        self.media_root = self.directory / "media"
        self.log_path = self.directory / "output.log"
        self.smtp = resources.enter_context(run_smtp_server())
        self.model = resources.enter_context(run_model_server())
        self.speech = resources.enter_context(run_model_server())
        self.reset_replies()
        database_name = resources.enter_context(reserve_database_name())
        execute_sql(build_database_url("postgres"), f"CREATE DATABASE {database_name}")
        self.database_url = build_database_url(database_name)
        self._redis_port = find_free_port()
        self.environment = {**self._build_environment(), **overrides}

    def start(self, worker_count):
        self.start_redis()
        self.run_command([sys.executable, "manage.py", "migrate", "--skip-checks"])
        self._start_process([*CELERY_COMMAND, "worker", "--concurrency=1", "--without-mingle"])
        self.api = self.start_api(worker_count)

    def start_api(self, worker_count=1, **overrides):
        """Start another uvicorn server, with `overrides` added to its environment."""
        port = find_free_port()
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--port={port}"]
        options = [f"--workers={worker_count}", "--lifespan=off", "--no-proxy-headers"]
        process = self._start_process([*command, *options], **overrides)
        self._wait_for_port(port, process)
        return Api(f"http://127.0.0.1:{port}", process)

    def start_redis(self):
        options = ["--bind", "127.0.0.1", "--port", str(self._redis_port), "--save", ""]
        self.redis_process = self._start_process(
            ["redis-server", *options, "--dir", self.directory]
        )
        self._wait_for_port(self._redis_port, self.redis_process)

    def reset_replies(self):
        # Each endpoint drops the keys that it does not know, so one output serves both.
        output = build_output(substeps=["Pick up a cloth", "Wipe one shelf"])
        self.model.replies = [build_completion(output)]
        self.speech.replies = [Reply(b"RIFF audio", content_type="audio/wav")]
        for server in (self.model, self.speech):
            server.requests.clear()
            server.request_received.clear()

    def create_client(self):
        """The client sends a proxy's headers, with an address and thus IP limits of its own."""
        address = FIRST_CLIENT_ADDRESS + next(self._client_indexes)
        headers = {"X-Forwarded-Proto": "https", "X-Forwarded-For": str(address)}
        client = httpx2.Client(
            base_url=self.api.base_url, headers=headers, timeout=60, trust_env=False
        )
        return self._resources.enter_context(client)

    def sign_in(self, email=None, *, is_pro=False):
        """Return a client that has signed in with the mailed code, by default as a new account."""
        email = email or f"{secrets.token_hex(8)}@example.com"
        client = self.create_client()
        client.post("/auth/email/request", json={"email": email}).raise_for_status()
        credentials = {"email": email, "code": self.smtp.get_latest_code(email)}
        tokens = client.post("/auth/email/verify", json=credentials).raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        if is_pro:
            self.execute_sql(
                "UPDATE accounts_user SET pro_expires_at = now() + '30 days' WHERE email = %s",
                email,
            )
        return client

    def execute_sql(self, statement, *parameters):
        execute_sql(self.database_url, statement, *parameters)

    def run_command(self, command):
        assert self._start_process(command).wait() == 0, self.log_path.read_text()

    def _start_process(self, command, **overrides):
        with self.log_path.open("a") as log_file:
            process = subprocess.Popen(
                command,
                cwd=BACKEND_DIRECTORY,
                env={**self.environment, **overrides},
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self._resources.callback(kill_process_group, process)
        return process

    def _wait_for_port(self, port, process):
        wait_until(lambda: process.poll() is not None or is_port_open(port))
        assert process.poll() is None, self.log_path.read_text()

    def _build_environment(self):
        inherited = {
            name: value
            for name, value in os.environ.items()
            if name.startswith(INHERITED_VARIABLE_PREFIXES)
        }
        return {
            **inherited,
            "PYTHONUNBUFFERED": "1",
            "SECRET_KEY": secrets.token_hex(32),
            "ALLOWED_HOSTS": "127.0.0.1",
            "TRUSTED_PROXY_COUNT": "1",
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self._redis_port}/0",
            "MEDIA_ROOT": str(self.media_root),
            "OPERATOR_NAME": "Tidytuft",
            "SUPPORT_EMAIL": "support@tidytuft.test",
            "DEFAULT_FROM_EMAIL": "hello@tidytuft.test",
            "EMAIL_HOST": "127.0.0.1",
            "EMAIL_PORT": str(self.smtp.port),
            "EMAIL_USE_TLS": "false",
            "MODEL_BASE_URL": self.model.base_url,
            "MODEL_NAME": "test-model",
            "SPEECH_BASE_URL": self.speech.base_url,
            "SPEECH_MODEL": "test-model",
            "SPEECH_VOICE": "test-voice",
        }


def kill_process_group(process):
    """Kill `process` with its workers, without a graceful shutdown."""
    if process.poll() is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_production_stack(*, worker_count=2, **overrides):
    """Start uvicorn, a Celery worker, Redis and the mock servers. `overrides` are variables."""
    with ExitStack() as resources:
        stack = ProductionStack(resources, overrides)
        stack.start(worker_count)
        yield stack
