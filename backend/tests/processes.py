"""Helpers for tests that start the server or a worker as a separate process."""

import os
import time
from urllib.parse import urlsplit

POLL_TIMEOUT_SECONDS = 120


def wait_until(get_result):
    deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {POLL_TIMEOUT_SECONDS} seconds"
        time.sleep(0.1)
    return result


def build_database_url(database_name):
    scheme, netloc, _, query, _ = urlsplit(os.environ["DATABASE_URL"])
    return f"{scheme}://{netloc}/{database_name}?{query}"


def build_production_environment(**overrides):
    """Extend os.environ, where dev.settings has put a value for each required variable."""
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECURE_SSL_REDIRECT": None,
        "MODEL_BASE_URL": "http://127.0.0.1/v1",
        "MODEL_NAME": "test-model",
        **overrides,
    }
    return {name: value for name, value in environment.items() if value is not None}
