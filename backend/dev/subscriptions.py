import re
from datetime import UTC, datetime, timedelta

from django.db import transaction
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.serializers import AccountSerializer
from common.errors import ApiError, ErrorCode
from subscriptions.entitlement import set_pro_expires_at
from subscriptions.verifier import PRODUCT_IDS, ReceiptVerifier, SubscriptionState

RECEIPT_PATTERN = re.compile(r"dev:([^:]+):([!-~]{1,128}):([0-9]{1,14})")
EPOCH = datetime.fromtimestamp(0, UTC)


class FakeReceiptVerifier(ReceiptVerifier):
    """Accepts `dev:<productId>:<subscriptionId>:<expiresAt in epoch milliseconds>`."""

    def verify_receipt(self, receipt: str) -> SubscriptionState:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if not match or match[1] not in PRODUCT_IDS:
            message = "receipt must be dev:<productId>:<subscriptionId>:<expiresAt in epoch ms>."
            raise ApiError(ErrorCode.RECEIPT_INVALID, message)
        expires_at = EPOCH + timedelta(milliseconds=int(match[3]))
        # The receipt has no purchase time, so a later expiry counts as a later period.
        return SubscriptionState(
            store_id=match[2], purchased_at=expires_at, observed_at=EPOCH, expires_at=expires_at
        )


class LapseSubscriptionView(APIView):
    @extend_schema(exclude=True)
    @transaction.atomic
    def post(self, request: Request) -> Response:
        """End Pro now. Deleting the subscriptions lets any later dev receipt grant it again."""
        user = get_request_user(request)
        user.subscriptions.all().delete()
        set_pro_expires_at(user=user, expires_at=timezone.now())
        return Response(AccountSerializer(user).data)
