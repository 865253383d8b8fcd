import pytest
from rest_framework.test import APIRequestFactory

from common.client_ip import get_client_ip


@pytest.mark.parametrize(
    ("proxy_count", "remote_address", "expected"),
    [
        (0, "192.0.2.1", "192.0.2.1"),
        (0, "::ffff:192.0.2.1", "192.0.2.1"),
        (0, "2001:db8::1234", "2001:db8::/64"),
        (1, "192.0.2.1", "203.0.113.2"),
    ],
)
def test_client_ip_trusts_only_the_configured_proxies(
    settings, proxy_count, remote_address, expected
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = APIRequestFactory().get(
        "/", REMOTE_ADDR=remote_address, HTTP_X_FORWARDED_FOR="198.51.100.1, 203.0.113.2"
    )

    assert get_client_ip(request) == expected
