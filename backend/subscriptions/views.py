from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.serializers import AccountSerializer
from common.errors import ErrorCode
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from common.views import PublicAPIView
from subscriptions.app_store import AppStoreVerifier
from subscriptions.models import Store
from subscriptions.serializers import AppStoreNotificationSerializer, ConfirmSubscriptionSerializer
from subscriptions.services import confirm_subscription, record_state


class ConfirmSubscriptionView(APIView):
    @extend_schema(
        operation_id="confirmSubscription",
        request=ConfirmSubscriptionSerializer,
        responses={
            200: AccountSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *AUTHENTICATION_ERRORS,
                ErrorCode.PURCHASE_PENDING,
                ErrorCode.RECEIPT_INVALID,
                ErrorCode.RECEIPT_EXPIRED,
                ErrorCode.RECEIPT_REVOKED,
                ErrorCode.RECEIPT_IN_USE,
                ErrorCode.RATE_LIMITED,
                ErrorCode.STORE_NOT_CONFIGURED,
                ErrorCode.STORE_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Grant Pro for a store receipt. Idempotent. 400 and 422 are final; retry other errors."""
        body = validate_body(request, ConfirmSubscriptionSerializer)
        user = confirm_subscription(user=get_request_user(request), **body)
        return Response(AccountSerializer(user).data)


class AppStoreNotificationView(PublicAPIView):
    @extend_schema(
        operation_id="receiveAppStoreNotification",
        request=AppStoreNotificationSerializer,
        responses={
            204: None,
            **describe_errors(
                *BODY_ERRORS, ErrorCode.RECEIPT_INVALID, ErrorCode.STORE_NOT_CONFIGURED
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Receive an App Store Server Notification V2. Apple's signature authenticates it."""
        body = validate_body(request, AppStoreNotificationSerializer)
        state = AppStoreVerifier().verify_notification(**body)
        if state is not None:
            record_state(store=Store.APP_STORE, state=state)
        return Response(status=status.HTTP_204_NO_CONTENT)
