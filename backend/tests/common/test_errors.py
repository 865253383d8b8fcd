from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework.test import APIClient

from common.errors import STATUS_BY_ERROR_CODE, ErrorCode
from tests.helpers import get_error

PATH = "/auth/email/request"


def post_raw_body(client, body, content_type="application/json"):
    return client.post(PATH, body, content_type=content_type)


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_ERROR_CODE) == set(ErrorCode)


def test_health_check_passes_with_a_database(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/unknown", "/health/"])
def test_unknown_path_is_not_found(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_wrong_method_is_method_not_allowed(api_client):
    assert get_error(api_client.get(PATH)) == (405, "method_not_allowed")


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000], ids=["cut", "binary", "deep"])
def test_malformed_json_is_a_bad_request(api_client, body):
    assert get_error(post_raw_body(api_client, body)) == (400, "bad_request")


@pytest.mark.parametrize("body", ["[]", "null", '"text"', '{"email": "\\ud83e@example.com"}'])
def test_json_of_another_shape_is_a_validation_error(api_client, body):
    assert get_error(post_raw_body(api_client, body)) == (400, "validation_error")


def test_error_that_quotes_a_lone_surrogate_is_rendered(authenticated_client):
    body = '{"audioDefault": "\\ud83e"}'

    response = authenticated_client.patch("/account", body, content_type="application/json")

    assert get_error(response) == (400, "validation_error")


def test_oversized_body_is_payload_too_large(api_client, settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 100

    assert get_error(api_client.post(PATH, {"email": "a" * 200})) == (413, "payload_too_large")


def test_form_body_is_unsupported_media_type(api_client):
    response = post_raw_body(api_client, "email=a", "application/x-www-form-urlencoded")

    assert get_error(response) == (415, "unsupported_media_type")


def test_unknown_host_is_a_bad_request(api_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(api_client.get("/health", HTTP_HOST="example.org")) == (400, "bad_request")


def test_database_failure_is_service_unavailable(api_client):
    with patch("common.views.connection") as connection:
        connection.cursor.side_effect = OperationalError("connection refused")

        assert get_error(api_client.get("/health")) == (503, "service_unavailable")


def test_unexpected_exception_is_a_server_error_without_details():
    with patch("common.views.HealthView.get", side_effect=RuntimeError("internal detail")):
        response = APIClient(raise_request_exception=False).get("/health")

    assert get_error(response) == (500, "server_error")
    assert b"internal detail" not in response.content
