from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from common.errors import ApiError, ErrorCode
from photos.images import MAX_FILE_BYTES
from photos.models import PhotoSize
from sync.serializers.records import MillisecondsField

UPDATED_AT_HELP = (
    "Unix time in milliseconds. The request has no effect if the slot's version is as late or "
    "later. Without it, the request supersedes that version."
)


class PhotoUploadSerializer(serializers.Serializer[Any]):
    # An empty file passes here so that it is refused as `invalid_image`.
    file = serializers.FileField(
        allow_empty_file=True, help_text="A JPEG, PNG or WebP of at most 10 MB and 50 megapixels."
    )
    roomId = serializers.UUIDField(source="room_id")
    key = serializers.UUIDField(
        required=False, help_text="Identifies the content. The default is a new key."
    )
    updatedAt = MillisecondsField(source="updated_at", required=False, help_text=UPDATED_AT_HELP)

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if (file.size or 0) > MAX_FILE_BYTES:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE)
        return file


class StoredPhotoSerializer(serializers.Serializer[Any]):
    key = serializers.UUIDField(help_text="The key of the uploaded content.")


class PhotoRemovalSerializer(serializers.Serializer[Any]):
    roomId = serializers.UUIDField(
        source="room_id",
        required=False,
        help_text="Records the removal even if the slot is empty, so older uploads have no effect.",
    )
    updatedAt = MillisecondsField(source="updated_at", required=False, help_text=UPDATED_AT_HELP)


class PhotoQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(choices=PhotoSize.choices, default=PhotoSize.FULL)
