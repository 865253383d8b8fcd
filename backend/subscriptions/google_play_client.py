"""A client for the two Android Publisher API methods that subscriptions need."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from functools import cache

import requests
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import ValidationError

from common.errors import ApiError, ErrorCode
from subscriptions.payloads import StorePayload

logger = logging.getLogger(__name__)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"

# The timeout of requests applies to each read, so a request runs here and its caller stops waiting.
_request_executor = ThreadPoolExecutor(max_workers=16, thread_name_prefix="google-play")


class LineItem(StorePayload):
    product_id: str
    expiry_time: datetime | None = None


class Purchase(StorePayload):
    subscription_state: str
    line_items: list[LineItem] = []
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, object] | None = None


def fetch_purchase(purchase_token: str) -> Purchase:
    response = _send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
    if response.status_code == 410:
        raise ApiError(ErrorCode.RECEIPT_EXPIRED)
    # applicationNotFound is a wrong GOOGLE_PLAY_PACKAGE_NAME, which must not be a final refusal.
    if response.status_code in (400, 404) and "applicationNotFound" not in response.text:
        raise ApiError(ErrorCode.RECEIPT_INVALID, "Google Play does not know the purchase token.")
    _check_status(response)
    try:
        return Purchase.model_validate_json(response.content)
    except ValidationError as error:
        raise _create_unavailable_error("the response is not a SubscriptionPurchaseV2") from error


def acknowledge_purchase(*, product_id: str, purchase_token: str) -> None:
    path = f"subscriptions/{product_id}/tokens/{purchase_token}:acknowledge"
    _check_status(_send_request("POST", path))


def _send_request(method: str, path: str) -> requests.Response:
    url = (
        f"{settings.GOOGLE_PLAY_BASE_URL}/androidpublisher/v3/applications"
        f"/{settings.GOOGLE_PLAY_PACKAGE_NAME}/purchases/{path}"
    )
    timeout_seconds = settings.GOOGLE_PLAY_TIMEOUT_SECONDS
    session = get_session(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE)
    future = _request_executor.submit(session.request, method, url, timeout=timeout_seconds)
    try:
        response: requests.Response = future.result(timeout_seconds)
    except (requests.RequestException, GoogleAuthError, TimeoutError) as error:
        future.cancel()
        # The exception's message has the URL, and with it the purchase token.
        raise _create_unavailable_error(type(error).__name__) from error
    return response


@cache
def get_session(service_account_file: str) -> AuthorizedSession:
    # One instance a process shares the access token and the connection pool.
    credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
        service_account_file, scopes=[SCOPE]
    )
    return AuthorizedSession(credentials)  # type: ignore[no-untyped-call]


def _check_status(response: requests.Response) -> None:
    if not response.ok:
        raise _create_unavailable_error(f"HTTP {response.status_code}")


def _create_unavailable_error(reason: str) -> ApiError:
    logger.error("Google Play request failed: %s", reason)
    return ApiError(ErrorCode.STORE_UNAVAILABLE)
