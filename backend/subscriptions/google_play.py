import re
from datetime import UTC, datetime

from django.conf import settings
from django.utils import timezone

from common.errors import ApiError, ErrorCode
from subscriptions.google_play_client import acknowledge_purchase, fetch_purchase, get_session
from subscriptions.models import MAX_STORE_ID_LENGTH
from subscriptions.verifier import PRODUCT_IDS, ReceiptVerifier, SubscriptionState

# The token becomes a URL path segment, so it has no separator and cannot be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(rf"[\w-][\w.-]{{0,{MAX_STORE_ID_LENGTH - 1}}}", re.ASCII)
# CANCELED means that renewal is off; the paid period continues.
ACCESS_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)
# Every response describes the current period, so observed_at alone orders the states.
CONSTANT_PURCHASE_TIME = datetime.fromtimestamp(0, UTC)


class GooglePlayVerifier(ReceiptVerifier):
    """The receipt is a purchase token. Verifying a paid purchase also acknowledges it."""

    def __init__(self) -> None:
        if not settings.GOOGLE_PLAY_PACKAGE_NAME or not settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE:
            message = "GOOGLE_PLAY_PACKAGE_NAME and GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be set."
            raise ApiError(ErrorCode.STORE_NOT_CONFIGURED, message)
        # Reads the key file, so that an invalid one fails at startup.
        get_session(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE)

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise ApiError(ErrorCode.RECEIPT_INVALID, "The receipt is not a purchase token.")
        requested_at = timezone.now()
        purchase = fetch_purchase(receipt)

        if purchase.test_purchase is not None and not settings.GOOGLE_PLAY_ACCEPT_TEST_PURCHASES:
            raise ApiError(ErrorCode.RECEIPT_INVALID, "Test purchases are not accepted.")
        # An unpaid plan change must not retire its linkedPurchaseToken, so it yields no state.
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise ApiError(ErrorCode.PURCHASE_PENDING)
        if purchase.subscription_state == "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED":
            raise ApiError(ErrorCode.RECEIPT_EXPIRED)

        # A deferred plan change adds a line item that has no expiryTime until it starts.
        periods = [
            (item.expiry_time, item.product_id)
            for item in purchase.line_items
            if item.expiry_time and item.product_id in PRODUCT_IDS
        ]
        if not periods:
            raise ApiError(ErrorCode.RECEIPT_INVALID, "The purchase has no accepted product.")
        expires_at, product_id = max(periods)

        if purchase.subscription_state not in ACCESS_STATES:
            expires_at = min(expires_at, requested_at)
        elif purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            # Before the grant: Google refunds a purchase that is unacknowledged after three days.
            acknowledge_purchase(product_id=product_id, purchase_token=receipt)

        return SubscriptionState(
            store_id=receipt,
            purchased_at=CONSTANT_PURCHASE_TIME,
            observed_at=requested_at,
            expires_at=expires_at,
            replaced_store_id=purchase.linked_purchase_token,
        )
