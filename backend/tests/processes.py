"""Helpers for tests that start the server or a worker as a separate process."""

import os
import socket
import time
import uuid
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg

POLL_TIMEOUT_SECONDS = 120


def wait_until(get_result):
    deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {POLL_TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)
    return result


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def reserve_database_name():
    """Yield an unused name, and afterward drop the database that has it."""
    database_name = f"test_tidytuft_{uuid.uuid4().hex}"
    try:
        yield database_name
    finally:
        execute_sql(
            build_database_url("postgres"), f"DROP DATABASE IF EXISTS {database_name} (FORCE)"
        )


def execute_sql(database_url, statement, *parameters):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(statement, parameters)


def build_database_url(database_name):
    scheme, netloc, _, query, _ = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"{scheme}://{netloc}/{database_name}?{query}"


def build_production_environment(**overrides):
    """Extend os.environ, where dev.settings has put a value for each required variable."""
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECURE_SSL_REDIRECT": None,
        "MODEL_BASE_URL": "http://127.0.0.1/v1",
        "MODEL_NAME": "test-model",
        "SPEECH_BASE_URL": "http://127.0.0.1/v1",
        "SPEECH_MODEL": "test-model",
        "SPEECH_VOICE": "test-voice",
        **overrides,
    }
    return {name: value for name, value in environment.items() if value is not None}
