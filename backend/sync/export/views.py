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

from accounts.models import Device
from common.errors import ErrorCode
from common.negotiation import IgnoreAcceptNegotiation
from common.schema import AUTHENTICATION_ERRORS, describe_errors
from common.views import PublicAPIView
from sync.export.archive import generate_archive
from sync.export.serializers import ExportLinkSerializer
from sync.export.tokens import authenticate_export_token, create_export_token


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
