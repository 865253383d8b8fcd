from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.client_ip import get_client_ip
from common.errors import ErrorCode
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from support.reports import send_plan_report
from support.serializers import PlanReportSerializer


class PlanReportView(APIView):
    @extend_schema(
        operation_id="reportPlan",
        request=PlanReportSerializer,
        responses={
            204: None,
            **describe_errors(
                *BODY_ERRORS,
                *AUTHENTICATION_ERRORS,
                ErrorCode.RATE_LIMITED,
                ErrorCode.MAIL_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Mail a report about a plan to the support address."""
        send_plan_report(
            user=get_request_user(request),
            client_ip=get_client_ip(request),
            report=validate_body(request, PlanReportSerializer),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
