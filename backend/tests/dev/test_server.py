"""Runs `python -m dev` as a process, on a database of its own."""

import http.client
import json
import os
import subprocess
import sys
import threading
from contextlib import closing

import httpx2
import pytest
from django.conf import settings

from tests.model_server import build_completion, run_model_server
from tests.plan_generation.outputs import build_output
from tests.processes import build_database_url, find_free_port, reserve_database_name, wait_until

COMMAND = [sys.executable, "-m", "dev"]


def is_healthy(client):
    try:
        return client.get("/health").is_success
    except httpx2.TransportError:
        return False


@pytest.fixture(scope="module")
def model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture(scope="module")
def missing_database_url():
    with reserve_database_name() as database_name:
        yield build_database_url(database_name)


@pytest.fixture(scope="module")
def server_client(missing_database_url, model_server):
    port = find_free_port()
    environment = {
        **os.environ,
        "DATABASE_URL": missing_database_url,
        "MODEL_BASE_URL": model_server.base_url,
        "MODEL_NAME": "test-model",
    }
    command = [*COMMAND, "--port", str(port)]
    with (
        subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process,
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as client,
    ):
        try:
            wait_until(lambda: process.poll() is not None or is_healthy(client))
            yield client
        finally:
            process.terminate()


def sign_in(client, email):
    return client.post("/auth/email/verify", json={"email": email, "code": "000000"}).json()


def test_entry_creates_migrates_and_seeds_a_missing_database(server_client):
    assert sign_in(server_client, "pro@tidytuft.test")["account"]["isPro"] is True


def test_generation_is_stored_after_the_client_disconnects(server_client, model_server):
    release = threading.Event()
    model_server.replies = [build_completion(build_output(), release=release)]
    body = json.dumps({"text": "wipe the shelf", "roomName": "Office"})
    headers = {
        "Authorization": f"Bearer {sign_in(server_client, 'new@tidytuft.test')['accessToken']}",
        "Content-Type": "application/json",
        "Idempotency-Key": "key",
    }

    def repeat_request():
        response = server_client.post("/plans/generate", content=body, headers=headers)
        return response.status_code != 409 and response.json()

    address = server_client.base_url
    with closing(http.client.HTTPConnection(address.host, address.port)) as first_connection:
        first_connection.request("POST", "/plans/generate", body, headers)
        assert model_server.request_received.wait(timeout=30)
    # This round trip also lets the server process the disconnect before the model replies.
    assert repeat_request() is False
    release.set()

    assert wait_until(repeat_request)["title"] == "One clear shelf"
    assert len(model_server.requests) == 1


def test_unreachable_database_gives_one_line_that_names_the_variable():
    environment = {**os.environ, "DATABASE_URL": f"postgres://127.0.0.1:{find_free_port()}/name"}

    result = subprocess.run(
        COMMAND, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
