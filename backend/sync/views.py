from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ErrorCode
from common.requests import validate_body, validate_query
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from sync.pull import pull_changes
from sync.push import push_changes
from sync.serializers.messages import (
    PullPageSerializer,
    PullQuerySerializer,
    PushResultSerializer,
    PushSerializer,
)


class SyncView(APIView):
    @extend_schema(
        operation_id="pullChanges",
        parameters=[PullQuerySerializer],
        responses={
            200: PullPageSerializer,
            **describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.VALIDATION_ERROR),
        },
    )
    def get(self, request: Request) -> Response:
        """Return the next changes after `cursor`, with the rooms that they belong to."""
        query = validate_query(request, PullQuerySerializer)
        # Records are stored in their API representation, so the page needs no serializer.
        page = pull_changes(user=get_request_user(request), **query)
        return Response(page, headers={"Cache-Control": "no-store"})

    @extend_schema(
        operation_id="pushChanges",
        request=PushSerializer,
        responses={
            200: PushResultSerializer,
            **describe_errors(*BODY_ERRORS, *AUTHENTICATION_ERRORS),
        },
    )
    def post(self, request: Request) -> Response:
        """Store up to 200 changes. Safe to repeat; a refused record does not affect the others."""
        body = validate_body(request, PushSerializer)
        result = push_changes(**body, user=get_request_user(request))
        return Response(PushResultSerializer(result).data)
