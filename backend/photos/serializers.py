from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from common.errors import ApiError, ErrorCode
from photos.images import MAX_FILE_BYTES
from photos.models import PhotoSize


class PhotoUploadSerializer(serializers.Serializer[Any]):
    # An empty file passes here so that it is refused as `invalid_image`.
    file = serializers.FileField(
        allow_empty_file=True, help_text="A JPEG, PNG or WebP of at most 10 MB and 50 megapixels."
    )
    roomId = serializers.UUIDField(source="room_id")

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if (file.size or 0) > MAX_FILE_BYTES:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE)
        return file


class StoredPhotoSerializer(serializers.Serializer[Any]):
    key = serializers.UUIDField(help_text="Differs for every upload.")


class PhotoQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField(choices=PhotoSize.choices, default=PhotoSize.FULL)
