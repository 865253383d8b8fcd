import logging
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any, Protocol

import httpx2
import jwt
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.utils.module_loading import import_string

from common.errors import ApiError, ErrorCode
from common.outbound import run_with_timeout

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
REQUEST_TIMEOUT_SECONDS = 8
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_SKEW_LEEWAY = timedelta(seconds=30)
# ValueError is a response that is not JSON.
REQUEST_ERRORS = (httpx2.HTTPError, TimeoutError, ValueError)


@dataclass(frozen=True)
class AppleGrant:
    subject: str
    verified_email: str | None
    refresh_token: str


class AppleSignInClient(Protocol):
    def authenticate(
        self, *, identity_token: str, authorization_code: str, nonce: str
    ) -> AppleGrant: ...

    def revoke_token(self, *, refresh_token: str) -> None: ...


def get_apple_sign_in_client() -> AppleSignInClient:
    client: AppleSignInClient = import_string(settings.APPLE_SIGN_IN_CLIENT)()
    return client


class HttpAppleSignInClient:
    def __init__(self) -> None:
        if not settings.APPLE_CLIENT_ID:
            raise ApiError(ErrorCode.APPLE_NOT_CONFIGURED)
        try:
            _sign_client_secret()
        except (jwt.PyJWTError, ValueError) as error:
            raise ImproperlyConfigured("APPLE_PRIVATE_KEY must be an ES256 key in PEM") from error

    def authenticate(
        self, *, identity_token: str, authorization_code: str, nonce: str
    ) -> AppleGrant:
        claims = _verify_token(identity_token)
        if not constant_time_compare(claims.get("nonce", ""), nonce):
            raise ApiError(ErrorCode.INVALID_APPLE_CREDENTIAL, "nonce does not match the token.")
        # The code works once, so this exchange also refuses a replayed identity token.
        tokens = _post_form("token", grant_type="authorization_code", code=authorization_code)
        if tokens is None:
            raise ApiError(ErrorCode.INVALID_APPLE_CREDENTIAL, "authorizationCode was refused.")
        if not {"id_token", "refresh_token"} <= tokens.keys():
            raise _create_unavailable_error("the token response lacks id_token or refresh_token")
        if _verify_token(tokens["id_token"])["sub"] != claims["sub"]:
            message = "authorizationCode and identityToken have different subjects."
            raise ApiError(ErrorCode.INVALID_APPLE_CREDENTIAL, message)
        return AppleGrant(claims["sub"], _get_verified_email(claims), tokens["refresh_token"])

    def revoke_token(self, *, refresh_token: str) -> None:
        _post_form("revoke", token=refresh_token, token_type_hint="refresh_token")


class DeadlineJwksClient(jwt.PyJWKClient):
    """The timeout of PyJWKClient applies to each read, so it does not bound a slow response."""

    def fetch_data(self) -> Any:
        return _send_request("GET", self.uri).raise_for_status().json()


@cache
def _get_jwks_client(base_url: str) -> DeadlineJwksClient:
    return DeadlineJwksClient(f"{base_url}/auth/keys")


def _verify_token(token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            _get_jwks_client(settings.APPLE_BASE_URL).get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            issuer=APPLE_ISSUER,
            audience=settings.APPLE_CLIENT_ID,
            leeway=CLOCK_SKEW_LEEWAY,
            options={"require": ["exp", "sub"]},
        )
    except (*REQUEST_ERRORS, jwt.PyJWKClientConnectionError, jwt.PyJWKSetError) as error:
        raise _create_unavailable_error(f"fetching the JWKS raised {error!r}") from error
    except jwt.PyJWTError as error:
        message = f"identityToken failed verification: {type(error).__name__}."
        raise ApiError(ErrorCode.INVALID_APPLE_CREDENTIAL, message) from error


def _get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends email_verified as a boolean or as a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    return str(claims.get("email") or "").lower() or None


def _post_form(endpoint: str, **fields: str) -> dict[str, Any] | None:
    """Return the JSON response, or None if Apple refuses the code or token as `invalid_grant`."""
    form = {"client_id": settings.APPLE_CLIENT_ID, "client_secret": _sign_client_secret(), **fields}

    try:
        response = _send_request("POST", f"{settings.APPLE_BASE_URL}/auth/{endpoint}", form)
        body: dict[str, Any] = response.json() if response.content else {}
    except REQUEST_ERRORS as error:
        raise _create_unavailable_error(f"/auth/{endpoint} raised {error!r}") from error
    if body.get("error") == "invalid_grant":
        return None
    if not response.is_success:
        detail = f"/auth/{endpoint} returned {response.status_code} {body.get('error')}"
        raise _create_unavailable_error(detail)
    return body


def _send_request(method: str, url: str, form: dict[str, str] | None = None) -> httpx2.Response:
    async def fetch_response() -> httpx2.Response:
        async with httpx2.AsyncClient(timeout=None) as client:
            return await client.request(method, url, data=form)

    return run_with_timeout(fetch_response(), timeout_seconds=REQUEST_TIMEOUT_SECONDS)


def _sign_client_secret() -> str:
    now = timezone.now()
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": settings.APPLE_CLIENT_ID,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, "ES256", {"kid": settings.APPLE_KEY_ID})


def _create_unavailable_error(detail: str) -> ApiError:
    logger.error("A request to Apple failed: %s", detail)
    return ApiError(ErrorCode.APPLE_UNAVAILABLE)
