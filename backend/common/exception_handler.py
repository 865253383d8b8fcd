import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

ERROR_CODE_BY_EXCEPTION: dict[type[Exception], ErrorCode] = {
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.PermissionDenied: ErrorCode.PERMISSION_DENIED,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    Http404: ErrorCode.NOT_FOUND,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.NotAcceptable: ErrorCode.NOT_ACCEPTABLE,
    RequestDataTooBig: ErrorCode.PAYLOAD_TOO_LARGE,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    """Return None for an unexpected exception, so that Django logs it and calls handler500."""
    error = _convert_exception(exception)
    if error is None:
        return None
    return Response(error.body, status=error.status, headers=error.headers)


def _convert_exception(exception: Exception) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        fields: dict[str, list[str]] = {}
        for name, message in flatten_errors(exception.detail):
            fields.setdefault(name, []).append(message)
        return ApiError(ErrorCode.VALIDATION_ERROR, fields=fields)
    if isinstance(exception, exceptions.ParseError):
        return ApiError(ErrorCode.BAD_REQUEST, str(exception.detail))
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database request failed: %s", exception)
        return ApiError(ErrorCode.SERVICE_UNAVAILABLE)
    for exception_class, code in ERROR_CODE_BY_EXCEPTION.items():
        if isinstance(exception, exception_class):
            return ApiError(code)
    return None


def flatten_errors(detail: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (field, message) pairs. A nested field has a dotted name, such as `steps.0.text`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_errors(value, (*path, str(key)))
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            yield from flatten_errors(item, path if isinstance(item, str) else (*path, str(index)))
    else:
        yield ".".join(path) or "non_field_errors", str(detail)
