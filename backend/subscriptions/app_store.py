from dataclasses import replace
from datetime import datetime
from pathlib import Path
from typing import TypeVar

from cryptography import x509
from django.conf import settings
from pydantic import ValidationError

from common.errors import ApiError, ErrorCode
from subscriptions.app_store_jws import SignedPayload, verify_jws
from subscriptions.payloads import StorePayload
from subscriptions.verifier import PRODUCT_IDS, ReceiptVerifier, SubscriptionState

Payload = TypeVar("Payload", bound=SignedPayload)


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    purchase_date: datetime
    expires_date: datetime | None = None
    revocation_date: datetime | None = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: datetime | None = None


class NotificationData(StorePayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData = NotificationData()


class AppStoreVerifier(ReceiptVerifier):
    """The receipt is a StoreKit 2 signed transaction. Verification needs no network."""

    def __init__(self) -> None:
        if not settings.APP_STORE_BUNDLE_ID or not settings.APP_STORE_ROOT_CERTIFICATE_FILE:
            message = "APP_STORE_BUNDLE_ID and APP_STORE_ROOT_CERTIFICATE_FILE must be set."
            raise ApiError(ErrorCode.STORE_NOT_CONFIGURED, message)
        self._root_certificate = x509.load_der_x509_certificate(
            Path(settings.APP_STORE_ROOT_CERTIFICATE_FILE).read_bytes()
        )

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        state = _convert_transaction(self._decode_payload(receipt, Transaction))
        if state is None:
            message = "The transaction's bundleId, environment or product is not accepted."
            raise ApiError(ErrorCode.RECEIPT_INVALID, message)
        return state

    def verify_notification(self, signed_payload: str) -> SubscriptionState | None:
        """Return None for an authentic notification that concerns no accepted subscription.

        The transaction holds the whole state, so notificationType is not needed.
        """
        data = self._decode_payload(signed_payload, Notification).data
        if data.signed_transaction_info is None:
            return None
        transaction = self._decode_payload(data.signed_transaction_info, Transaction)
        state = _convert_transaction(transaction)
        if state is None or data.signed_renewal_info is None:
            return state
        renewal_info = self._decode_payload(data.signed_renewal_info, RenewalInfo)
        return replace(state, grace_expires_at=renewal_info.grace_period_expires_date)

    def _decode_payload(self, token: str, payload_class: type[Payload]) -> Payload:
        payload = verify_jws(token, root_certificate=self._root_certificate)
        try:
            return payload_class.model_validate(payload)
        except ValidationError as error:
            message = f"The JWS payload is not a {payload_class.__name__}."
            raise ApiError(ErrorCode.RECEIPT_INVALID, message) from error


def _convert_transaction(transaction: Transaction) -> SubscriptionState | None:
    if (
        transaction.bundle_id != settings.APP_STORE_BUNDLE_ID
        or transaction.environment not in settings.APP_STORE_ENVIRONMENTS
        or transaction.product_id not in PRODUCT_IDS
        or transaction.expires_date is None
    ):
        return None
    return SubscriptionState(
        store_id=f"{transaction.environment}:{transaction.original_transaction_id}",
        purchased_at=transaction.purchase_date,
        observed_at=transaction.signed_date,
        expires_at=transaction.expires_date,
        is_revoked=transaction.revocation_date is not None,
    )
