from ipaddress import IPv4Address, ip_address, ip_network

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_ip(request: Request) -> str:
    """Return the rate-limit subject: an IPv4 address, or the /64 that an IPv6 client controls.

    X-Forwarded-For is read only when TRUSTED_PROXY_COUNT is positive.
    """
    identifier = BaseThrottle().get_ident(request) or ""
    try:
        address = ip_address(identifier)
    except ValueError:
        return identifier
    if isinstance(address, IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
