"""Helpers for slow calls to other servers from a synchronous view."""

import asyncio
import threading
from collections.abc import Awaitable
from functools import cache
from typing import TypeVar

from django.db import connection

Result = TypeVar("Result")

_event_loop_lock = threading.Lock()


def run_with_timeout(awaitable: Awaitable[Result], *, timeout_seconds: float) -> Result:
    """Block until `awaitable` ends; cancel it and raise TimeoutError after `timeout_seconds`.

    An HTTP client's own timeout applies to each read, so it does not bound a slow response.
    """
    task = asyncio.wait_for(awaitable, timeout_seconds)
    with _event_loop_lock:
        event_loop = _get_event_loop()
    return asyncio.run_coroutine_threadsafe(task, event_loop).result()


def release_database_connection() -> None:
    """Return this thread's connection to the pool. The next query acquires another."""
    if not connection.in_atomic_block:
        connection.close()


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    # The server's own loop is unsuitable: Django cancels a request's tasks on client disconnect.
    # The thread starts on first use because it would not survive a Celery worker's fork.
    event_loop = asyncio.new_event_loop()
    threading.Thread(target=event_loop.run_forever, name="outbound-calls", daemon=True).start()
    return event_loop
