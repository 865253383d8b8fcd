from typing import Any

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers

from common.errors import STATUS_BY_ERROR_CODE, ErrorCode

AUTHENTICATION_ERRORS = (ErrorCode.NOT_AUTHENTICATED, ErrorCode.ACCOUNT_DELETED)
BODY_ERRORS = (
    ErrorCode.VALIDATION_ERROR,
    ErrorCode.BAD_REQUEST,
    ErrorCode.PAYLOAD_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(choices=ErrorCode.choices)
    message = serializers.CharField(help_text="For developers; the app maps `code` to its text.")
    # The metaclass removes declared fields from the class, so Serializer.fields stays intact.
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()),
        required=False,
        help_text="Messages by field name, for `validation_error`.",
    )


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Build the error entries of `extend_schema(responses=...)`, grouped by status."""
    codes_by_status: dict[int, list[str]] = {}
    for code in dict.fromkeys((*codes, ErrorCode.SERVICE_UNAVAILABLE)):
        codes_by_status.setdefault(STATUS_BY_ERROR_CODE[code], []).append(code.value)
    return {
        status: OpenApiResponse(ApiErrorSerializer, description=", ".join(values))
        for status, values in sorted(codes_by_status.items())
    }
