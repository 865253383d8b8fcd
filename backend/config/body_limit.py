"""Django spools a whole ASGI request body to disk before any view or middleware can refuse it."""

import json

from asgiref.typing import ASGI3Application, ASGIReceiveCallable, ASGISendCallable, HTTPScope
from django.conf import settings

from common.errors import ApiError, ErrorCode
from photos.images import MAX_FILE_BYTES

MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 64 * 1024


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length, before the first byte is read."""

    def __init__(self, application: ASGI3Application) -> None:
        self._application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if error := _find_body_error(dict(scope["headers"])):
            await _send_error(send, error)
        else:
            await self._application(scope, receive, send)


def _find_body_error(headers: dict[bytes, bytes]) -> ApiError | None:
    # A chunked body has no size to check, and DRF would parse it as an empty one.
    if b"transfer-encoding" in headers:
        return ApiError(ErrorCode.BAD_REQUEST, "A request with a body must have a Content-Length.")
    # The HTTP server has refused a Content-Length that is not a number.
    byte_count = int(headers.get(b"content-length", 0))
    if headers.get(b"content-type", b"").lower().startswith(b"multipart/"):
        return ApiError(ErrorCode.PHOTO_TOO_LARGE) if byte_count > MAX_UPLOAD_BYTES else None
    if byte_count > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
        return ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    return None


async def _send_error(send: ASGISendCallable, error: ApiError) -> None:
    body = json.dumps(error.body).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send(
        {
            "type": "http.response.start",
            "status": error.status,
            "headers": headers,
            "trailers": False,
        }
    )
    await send({"type": "http.response.body", "body": body, "more_body": False})
