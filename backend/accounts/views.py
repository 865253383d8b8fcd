from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.deletion import delete_account
from accounts.devices import refresh_access_token, revoke_device
from accounts.email_codes import get_email_code_authenticator
from accounts.serializers import (
    AccessTokenSerializer,
    AccountSerializer,
    AppleSignInSerializer,
    EmailCodeSerializer,
    RefreshTokenSerializer,
    SignInResultSerializer,
    VerifyEmailSerializer,
)
from accounts.services import sign_in_with_apple, sign_in_with_email, update_account
from common.client_ip import get_client_ip
from common.errors import ErrorCode
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from common.views import PublicAPIView


class RequestEmailCodeView(PublicAPIView):
    @extend_schema(
        operation_id="requestEmailCode",
        request=EmailCodeSerializer,
        responses={
            204: None,
            **describe_errors(*BODY_ERRORS, ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE),
        },
    )
    def post(self, request: Request) -> Response:
        """Mail a sign-in code. The response is the same whether or not an account exists."""
        body = validate_body(request, EmailCodeSerializer)
        get_email_code_authenticator().send_code(**body, client_ip=get_client_ip(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyEmailCodeView(PublicAPIView):
    @extend_schema(
        operation_id="verifyEmailCode",
        request=VerifyEmailSerializer,
        responses={
            200: SignInResultSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for tokens, creating the account on first sign-in."""
        body = validate_body(request, VerifyEmailSerializer)
        result = sign_in_with_email(**body, client_ip=get_client_ip(request))
        return Response(SignInResultSerializer(result).data)


class AppleSignInView(PublicAPIView):
    @extend_schema(
        operation_id="signInWithApple",
        request=AppleSignInSerializer,
        responses={
            200: SignInResultSerializer,
            **describe_errors(
                *BODY_ERRORS,
                ErrorCode.INVALID_APPLE_CREDENTIAL,
                ErrorCode.RATE_LIMITED,
                ErrorCode.APPLE_NOT_CONFIGURED,
                ErrorCode.APPLE_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange an Apple credential for tokens, creating the account on first sign-in."""
        body = validate_body(request, AppleSignInSerializer)
        result = sign_in_with_apple(**body, client_ip=get_client_ip(request))
        return Response(SignInResultSerializer(result).data)


class RefreshView(PublicAPIView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses={
            200: AccessTokenSerializer,
            **describe_errors(*BODY_ERRORS, *AUTHENTICATION_ERRORS),
        },
    )
    def post(self, request: Request) -> Response:
        """Issue an access token and extend the device's lifetime. The refresh token stays valid."""
        access_token = refresh_access_token(**validate_body(request, RefreshTokenSerializer))
        return Response(AccessTokenSerializer({"access_token": access_token}).data)


class SignOutView(PublicAPIView):
    @extend_schema(
        operation_id="signOut",
        request=RefreshTokenSerializer,
        responses={204: None, **describe_errors(*BODY_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Revoke the device's tokens. Idempotent."""
        revoke_device(**validate_body(request, RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(APIView):
    @extend_schema(
        operation_id="getAccount",
        responses={200: AccountSerializer, **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def get(self, request: Request) -> Response:
        """Return the account with its entitlement, quota and settings."""
        return Response(AccountSerializer(request.user).data)

    @extend_schema(
        operation_id="updateAccount",
        request=AccountSerializer,
        responses={200: AccountSerializer, **describe_errors(*BODY_ERRORS, *AUTHENTICATION_ERRORS)},
    )
    def patch(self, request: Request) -> Response:
        """Change settings. Read-only fields in the body are ignored."""
        changes = validate_body(request, AccountSerializer, partial=True)
        user = update_account(user=get_request_user(request), changes=changes)
        return Response(AccountSerializer(user).data)

    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERRORS)},
    )
    def delete(self, request: Request) -> Response:
        """Delete the account with all its rows and files. A repeat gets `account_deleted`."""
        delete_account(user=get_request_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
