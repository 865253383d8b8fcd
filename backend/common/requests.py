from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_body(
    request: Request, serializer_class: type[Serializer[Any]], *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated body, keyed by each field's `source`, or raise ValidationError."""
    return _run_validation(serializer_class(data=request.data, partial=partial))


def validate_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return _run_validation(serializer_class(data=request.query_params))


def _run_validation(serializer: Serializer[Any]) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
