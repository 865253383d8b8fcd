"""Token issue, lookup and revocation. Every token names its user and its Device row."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.settings import api_settings
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from accounts.models import DeletedAccount, Device, User
from common.errors import ApiError, ErrorCode

DEVICE_ID_CLAIM = "device_id"
DEVICE_IDLE_LIFETIME = timedelta(days=365)


@dataclass(frozen=True)
class SignInResult:
    access_token: str
    refresh_token: str
    user: User


def register_device(*, user: User) -> SignInResult:
    device = Device.objects.create(user=user, expires_at=timezone.now() + DEVICE_IDLE_LIFETIME)
    return SignInResult(
        access_token=_encode_token(AccessToken, device),
        refresh_token=_encode_token(RefreshToken, device),
        user=user,
    )


def authenticate_access_token(*, access_token: str) -> Device:
    return _get_active_device(AccessToken, access_token)


def refresh_access_token(*, refresh_token: str) -> str:
    # No rotation: a lost response would otherwise sign the device out.
    device = _get_active_device(RefreshToken, refresh_token)
    Device.objects.filter(id=device.id).update(expires_at=timezone.now() + DEVICE_IDLE_LIFETIME)
    return _encode_token(AccessToken, device)


def revoke_device(*, refresh_token: str) -> None:
    # An invalid or already revoked token is in the requested state.
    with suppress(ApiError):
        _get_active_device(RefreshToken, refresh_token).delete()


def _encode_token(token_class: type[Token], device: Device) -> str:
    token = token_class()
    token[api_settings.USER_ID_CLAIM] = str(device.user_id)
    token[DEVICE_ID_CLAIM] = str(device.id)
    return str(token)


def _get_active_device(token_class: type[Token], encoded_token: str) -> Device:
    try:
        # simplejwt annotates this parameter as Token, but it takes the encoded string.
        token = token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise ApiError(ErrorCode.NOT_AUTHENTICATED) from error
    try:
        return Device.objects.select_related("user").get(
            id=token[DEVICE_ID_CLAIM], expires_at__gt=timezone.now()
        )
    except Device.DoesNotExist as error:
        if DeletedAccount.objects.filter(id=token[api_settings.USER_ID_CLAIM]).exists():
            raise ApiError(ErrorCode.ACCOUNT_DELETED) from error
        raise ApiError(ErrorCode.NOT_AUTHENTICATED) from error
