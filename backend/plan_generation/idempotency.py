import re

from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

HEADER_NAME = "Idempotency-Key"
MAX_KEY_LENGTH = 128
KEY_PATTERN = rf"^[!-~]{{1,{MAX_KEY_LENGTH}}}$"

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    HEADER_NAME,
    location=OpenApiParameter.HEADER,
    pattern=KEY_PATTERN,
    description="A repeat with the same key returns the stored result and uses no quota.",
)


def get_idempotency_key(request: Request) -> str | None:
    key = request.headers.get(HEADER_NAME)
    if key is not None and not re.fullmatch(KEY_PATTERN, key):
        message = f"{HEADER_NAME} must have 1-{MAX_KEY_LENGTH} visible ASCII characters."
        raise ValidationError({HEADER_NAME: [message]})
    return key
