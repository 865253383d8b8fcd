from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from accounts.devices import authenticate_access_token
from accounts.models import Device, User


class DeviceAuthentication(BaseAuthentication):
    """Reads the Device row on every request, so that a revocation applies immediately."""

    def authenticate(self, request: Request) -> tuple[User, Device] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        device = authenticate_access_token(access_token=access_token.strip())
        return device.user, device


class DeviceAuthenticationScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.DeviceAuthentication"
    name = "bearerAuth"


def get_request_user(request: Request) -> User:
    """Narrow `request.user` in a view that requires authentication."""
    return cast(User, request.user)
