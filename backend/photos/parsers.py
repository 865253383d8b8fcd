from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import MultiPartParser

from common.errors import ApiError, ErrorCode
from photos.images import MAX_FILE_BYTES

MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024


class PhotoUploadParser(MultiPartParser):
    """Refuses an oversized body before parsing; DATA_UPLOAD_MAX_MEMORY_SIZE exempts file parts."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        content_length = int((parser_context or {})["request"].META["CONTENT_LENGTH"])
        if content_length > MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE)
        return super().parse(stream, media_type, parser_context)
