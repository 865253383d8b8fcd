import http.client
import json
from contextlib import closing

import pytest

from tests.photos.helpers import PHOTO_URL

pytestmark = pytest.mark.integration


def send_headers_only(stack, path, headers):
    """A server that waited for the body would exceed the timeout."""
    host = stack.api.base_url.removeprefix("http://")
    with closing(http.client.HTTPConnection(host, timeout=30)) as connection:
        connection.putrequest("POST", path)
        for name, value in headers.items():
            connection.putheader(name, value)
        connection.endheaders()
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.mark.parametrize(
    ("path", "headers", "expected_error"),
    [
        (
            PHOTO_URL,
            {"Content-Type": "multipart/form-data; boundary=x", "Content-Length": 11_000_000},
            (413, "photo_too_large"),
        ),
        (
            "/sync",
            {"Content-Type": "application/json", "Content-Length": 3_000_000},
            (413, "payload_too_large"),
        ),
        ("/sync", {"Transfer-Encoding": "chunked"}, (400, "bad_request")),
    ],
    ids=["photo", "json", "chunked"],
)
def test_oversized_or_unsized_body_is_refused_unread(stack, path, headers, expected_error):
    assert send_headers_only(stack, path, headers) == expected_error


def test_client_that_sends_an_oversized_photo_whole_receives_the_error(stack):
    response = stack.sign_in().post(PHOTO_URL, files={"file": bytes(30_000_000)})

    assert response.json()["code"] == "photo_too_large"


@pytest.mark.parametrize(("path", "expected_status"), [("/privacy", 301), ("/health", 200)])
def test_plain_http_is_redirected_except_for_the_health_check(stack, path, expected_status):
    response = stack.create_client().get(path, headers={"X-Forwarded-Proto": "http"})

    assert response.status_code == expected_status
