from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ErrorCode
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from plan_generation.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from plan_generation.serializers import GeneratedPlanSerializer, GeneratePlanSerializer
from plan_generation.services import generate_plan

GENERATION_ERRORS = (
    *BODY_ERRORS,
    *AUTHENTICATION_ERRORS,
    ErrorCode.GENERATION_IN_PROGRESS,
    ErrorCode.PLAN_GENERATION_FAILED,
    ErrorCode.RATE_LIMITED,
    ErrorCode.FAIR_USE_LIMIT,
    ErrorCode.MODEL_UNAVAILABLE,
)


class GeneratePlanView(APIView):
    @extend_schema(
        operation_id="generatePlan",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=GeneratePlanSerializer,
        responses={
            200: GeneratedPlanSerializer,
            **describe_errors(*GENERATION_ERRORS, ErrorCode.QUOTA_EXCEEDED),
        },
    )
    def post(self, request: Request) -> Response:
        """Generate a plan for a chore. Only a successful generation uses quota."""
        plan = generate_plan(
            user=get_request_user(request),
            idempotency_key=get_idempotency_key(request),
            **validate_body(request, GeneratePlanSerializer),
        )
        return Response(plan)
