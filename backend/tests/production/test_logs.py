import re

import pytest

from tests.model_server import Reply, build_completion
from tests.processes import wait_until
from tests.production.requests import request_plan
from tests.sync.helpers import build_room

PRIVATE_TEXT = "private chore"
EMAIL = "private.address@example.com"

pytestmark = pytest.mark.integration


def read_log_after(stack, client, marker_path):
    """A line is logged after its response, so wait for the line of one more request."""
    client.get(marker_path)
    wait_until(lambda: marker_path in stack.log_path.read_text())
    return stack.log_path.read_text()


def test_logs_hold_no_code_token_address_or_text(stack):
    client = stack.sign_in(EMAIL, is_pro=True)
    export_path = client.post("/export").json()["path"]
    client.get(export_path).raise_for_status()
    request_plan(client, key="success", text=PRIVATE_TEXT).raise_for_status()
    stack.model.replies = [build_completion(PRIVATE_TEXT)]
    request_plan(client, text=PRIVATE_TEXT)
    stack.model.replies = stack.speech.replies = [Reply(PRIVATE_TEXT.encode(), status=500)]
    request_plan(client, text=PRIVATE_TEXT)
    client.post("/voice/clips", json={"text": PRIVATE_TEXT})

    log = read_log_after(stack, client, "/end-of-handled-errors")

    assert "Model request failed" in log
    private_values = [
        PRIVATE_TEXT,
        EMAIL,
        export_path[-20:],
        client.headers["Authorization"][-20:],
    ]
    assert [value for value in private_values if value in log] == []
    assert not re.search(rf"\b{stack.smtp.get_latest_code(EMAIL)}\b", log)


def test_log_of_an_unexpected_database_error_holds_no_row(stack):
    client = stack.sign_in()
    body = {"records": {"room": [build_room(name=PRIVATE_TEXT)]}, "deletedPlanIds": []}
    # PostgreSQL's message for a violated constraint quotes the row.
    stack.execute_sql(
        "ALTER TABLE sync_syncedrecord ADD CONSTRAINT refusal CHECK (false) NOT VALID"
    )
    try:
        assert client.post("/sync", json=body).json()["code"] == "server_error"
    finally:
        stack.execute_sql("ALTER TABLE sync_syncedrecord DROP CONSTRAINT refusal")

    log = read_log_after(stack, client, "/end-of-unexpected-error")

    assert "django.db.utils.IntegrityError" in log
    assert "private" not in log
