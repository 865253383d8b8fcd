import threading
from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest

from tests.helpers import get_error
from tests.model_server import build_completion
from tests.photos.helpers import ROOM_ID
from tests.plan_generation.outputs import build_output
from tests.plan_generation.requests import get_used_count
from tests.processes import find_free_port, wait_until
from tests.production.requests import (
    get_user_directory,
    list_photo_files,
    request_plan,
    upload_photo,
)
from tests.production.stack import CELERY_COMMAND, kill_process_group

pytestmark = pytest.mark.integration


def test_worker_killed_during_a_generation_costs_no_quota(stack):
    client = stack.sign_in()
    api = stack.start_api()
    release = threading.Event()
    stack.model.replies.insert(0, build_completion(build_output(), release=release))

    with ThreadPoolExecutor() as executor:
        first_request = executor.submit(request_plan, client, base_url=api.base_url)
        assert stack.model.request_received.wait(timeout=30)
        kill_process_group(api.process)
        release.set()

    assert isinstance(first_request.exception(), httpx2.TransportError)
    assert get_used_count(client) == 0
    assert get_error(request_plan(client)) == (409, "generation_in_progress")
    # Replaces a wait of RESERVATION_LIFETIME.
    stack.execute_sql(
        "UPDATE plan_generation_generation SET expires_at = expires_at - interval '60 seconds'"
    )
    assert request_plan(client).status_code == 200
    assert get_used_count(client) == 1


def test_database_outage_is_service_unavailable_and_costs_no_quota(stack):
    client = stack.sign_in()
    api = stack.start_api(DATABASE_URL=f"postgres://127.0.0.1:{find_free_port()}/closed")

    with ThreadPoolExecutor() as executor:
        requests = [
            executor.submit(client.get, f"{api.base_url}/health"),
            executor.submit(request_plan, client, base_url=api.base_url),
        ]

    assert {get_error(request.result()) for request in requests} == {(503, "service_unavailable")}
    assert (stack.model.requests, get_used_count(client)) == ([], 0)


def test_redis_outage_fails_no_request_and_only_delays_file_deletion(stack):
    kill_process_group(stack.redis_process)
    try:
        client = stack.sign_in()
        user_directory = get_user_directory(stack, client)
        statuses = [
            request_plan(client).status_code,
            upload_photo(client).status_code,
            client.delete(f"/rooms/{ROOM_ID}").status_code,
        ]
        remaining_files = list_photo_files(user_directory)
    finally:
        stack.start_redis()

    assert (statuses, len(remaining_files)) == ([200, 200, 204], 2)
    stack.run_command([*CELERY_COMMAND, "call", "common.tasks.requeue_pending_file_deletions"])
    wait_until(lambda: not list_photo_files(user_directory))
