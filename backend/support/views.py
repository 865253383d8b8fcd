from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.email_codes import CODE_LIFETIME_MINUTES
from accounts.models import FREE_MONTHLY_PLAN_LIMIT, PRO_MONTHLY_PLAN_LIMIT
from common.client_ip import get_client_ip
from common.errors import ErrorCode
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from plan_generation.quota import RESULT_LIFETIME
from support.reports import send_plan_report
from support.serializers import PlanReportSerializer

PAGE_TITLES = {
    "help": "Help",
    "privacy": "Privacy",
    "terms": "Terms",
    "delete-account": "Delete account",
}
CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"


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


@require_safe
@cache_control(public=True, max_age=300)
def render_page(request: HttpRequest, slug: str) -> HttpResponse:
    context = {
        "slug": slug,
        "page_titles": PAGE_TITLES,
        "page_title": PAGE_TITLES[slug],
        "operator_name": settings.OPERATOR_NAME,
        "support_email": settings.SUPPORT_EMAIL,
        "free_plan_limit": FREE_MONTHLY_PLAN_LIMIT,
        "pro_plan_limit": PRO_MONTHLY_PLAN_LIMIT,
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "plan_retention_days": RESULT_LIFETIME.days,
        "photo_storage_limit_bytes": settings.PHOTO_STORAGE_LIMIT_BYTES,
    }
    response = render(request, f"support/{slug}.html", context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response
