from typing import Any

from django.db import connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ApiError, ErrorCode
from common.schema import describe_errors


class PublicAPIView(APIView):
    # No authentication classes, so that a stale Authorization header cannot fail the request.
    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(PublicAPIView):
    @extend_schema(operation_id="getHealth", responses={200: HealthSerializer, **describe_errors()})
    def get(self, request: Request) -> Response:
        """Check that the server can query its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ErrorCode.BAD_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ErrorCode.SERVER_ERROR)


def _render_error(code: ErrorCode) -> JsonResponse:
    error = ApiError(code)
    return JsonResponse(error.body, status=error.status)
