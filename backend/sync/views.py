from collections.abc import AsyncIterator, Iterator
from typing import cast

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from django.urls import reverse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.models import Device
from common.errors import ErrorCode
from common.negotiation import IgnoreAcceptNegotiation
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from common.views import PublicAPIView
from sync.export import authenticate_export_token, create_export_token, generate_archive
from sync.pull import pull_changes
from sync.push import push_changes
from sync.serializers.messages import (
    ExportLinkSerializer,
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
        query = PullQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        # Records are stored in their API representation, so the page needs no serializer.
        page = pull_changes(user=get_request_user(request), **query.validated_data)
        return Response(page, headers={"Cache-Control": "no-store"})

    @extend_schema(
        operation_id="pushChanges",
        request=PushSerializer,
        responses={
            200: PushResultSerializer,
            **describe_errors(*BODY_ERRORS, *AUTHENTICATION_ERRORS, ErrorCode.PAYLOAD_TOO_LARGE),
        },
    )
    def post(self, request: Request) -> Response:
        """Store up to 200 changes. Safe to repeat; a refused record does not affect the others."""
        body = validate_body(request, PushSerializer)
        result = push_changes(**body, user=get_request_user(request))
        return Response(PushResultSerializer(result).data)


class ExportLinkView(APIView):
    @extend_schema(
        operation_id="createExportLink",
        request=None,
        responses={
            200: ExportLinkSerializer,
            **describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.RATE_LIMITED),
        },
    )
    def post(self, request: Request) -> Response:
        """Return a link from which a browser downloads the account's data."""
        token = create_export_token(cast(Device, request.auth))
        return Response({"path": reverse("export-archive", args=[token])})


class ExportArchiveView(PublicAPIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="downloadExport",
        responses={
            (200, "application/zip"): OpenApiTypes.BINARY,
            **describe_errors(ErrorCode.NOT_FOUND),
        },
    )
    def get(self, request: Request, token: str) -> StreamingHttpResponse:
        """Stream a ZIP archive of the account's records and photos."""
        chunks = generate_archive(authenticate_export_token(token))
        file_name = f"tidytuft-{timezone.localdate()}.zip"
        return StreamingHttpResponse(
            _iterate_in_thread(chunks),
            content_type="application/zip",
            headers={
                "Content-Disposition": content_disposition_header(True, file_name),
                "Cache-Control": "no-store",
            },
        )


async def _iterate_in_thread(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator to its end before it sends anything.
    read_chunk = sync_to_async(lambda: next(chunks, None))
    while (chunk := await read_chunk()) is not None:
        yield chunk
