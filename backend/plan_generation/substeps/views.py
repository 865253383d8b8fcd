from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ErrorCode
from common.requests import validate_body
from common.schema import describe_errors
from plan_generation.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from plan_generation.substeps.serializers import (
    GeneratedSubstepsSerializer,
    GenerateSubstepsSerializer,
)
from plan_generation.substeps.services import generate_substeps
from plan_generation.views import GENERATION_ERRORS


class GenerateSubstepsView(APIView):
    @extend_schema(
        operation_id="generateSubsteps",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=GenerateSubstepsSerializer,
        responses={
            200: GeneratedSubstepsSerializer,
            **describe_errors(*GENERATION_ERRORS, ErrorCode.PRO_REQUIRED),
        },
    )
    def post(self, request: Request) -> Response:
        """Divide one step of a plan into substeps. Pro only; a success counts under fair use."""
        substeps = generate_substeps(
            user=get_request_user(request),
            idempotency_key=get_idempotency_key(request),
            **validate_body(request, GenerateSubstepsSerializer),
        )
        return Response(substeps)
