from uuid import UUID

from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ErrorCode
from common.negotiation import IgnoreAcceptNegotiation
from common.requests import validate_body, validate_query
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from photos.models import PhotoSlot
from photos.serializers import (
    PhotoQuerySerializer,
    PhotoRemovalSerializer,
    PhotoUploadSerializer,
    StoredPhotoSerializer,
)
from photos.services import delete_photo, delete_room, get_photo, read_photo, store_photo


@extend_schema(
    parameters=[OpenApiParameter("slot", str, OpenApiParameter.PATH, enum=PhotoSlot.values)]
)
class PhotoView(APIView):
    parser_classes = (MultiPartParser,)
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="uploadPhoto",
        request=PhotoUploadSerializer,
        responses={
            200: StoredPhotoSerializer,
            **describe_errors(
                *BODY_ERRORS,
                *AUTHENTICATION_ERRORS,
                ErrorCode.INVALID_IMAGE,
                ErrorCode.STORAGE_LIMIT_EXCEEDED,
                ErrorCode.NOT_FOUND,
                ErrorCode.ROOM_DELETED,
                ErrorCode.PHOTO_TOO_LARGE,
                ErrorCode.TOO_MANY_PIXELS,
                ErrorCode.STORAGE_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request, session_id: UUID, slot: str) -> Response:
        """Store a photo, replacing the one in the slot. Safe to repeat."""
        body = validate_body(request, PhotoUploadSerializer)
        user = get_request_user(request)
        photo = store_photo(**body, user=user, session_id=session_id, slot=slot)
        return Response(StoredPhotoSerializer(photo).data)

    @extend_schema(
        operation_id="downloadPhoto",
        parameters=[PhotoQuerySerializer],
        responses={
            (200, "image/jpeg"): OpenApiTypes.BINARY,
            304: None,
            **describe_errors(
                *AUTHENTICATION_ERRORS,
                ErrorCode.VALIDATION_ERROR,
                ErrorCode.NOT_FOUND,
                ErrorCode.STORAGE_UNAVAILABLE,
            ),
        },
    )
    def get(self, request: Request, session_id: UUID, slot: str) -> HttpResponseBase:
        """Return the signed-in user's photo as a JPEG. Supports If-None-Match."""
        size = validate_query(request, PhotoQuerySerializer)["size"]
        photo = get_photo(user=get_request_user(request), session_id=session_id, slot=slot)
        etag = f'"{photo.key}-{size}"'
        response = get_conditional_response(request, etag=etag) or HttpResponse(
            read_photo(photo=photo, size=size), content_type="image/jpeg"
        )
        response["ETag"] = etag
        # A replacement keeps the URL, so a cached copy needs revalidation.
        response["Cache-Control"] = "private, no-cache"
        response["Vary"] = "Authorization"
        return response

    @extend_schema(
        operation_id="deletePhoto",
        parameters=[PhotoRemovalSerializer],
        responses={
            204: None,
            **describe_errors(
                *AUTHENTICATION_ERRORS, ErrorCode.VALIDATION_ERROR, ErrorCode.NOT_FOUND
            ),
        },
    )
    def delete(self, request: Request, session_id: UUID, slot: str) -> Response:
        """Delete the photo in the slot. Idempotent."""
        query = validate_query(request, PhotoRemovalSerializer)
        user = get_request_user(request)
        delete_photo(**query, user=user, session_id=session_id, slot=slot)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RoomView(APIView):
    @extend_schema(
        operation_id="deleteRoom",
        responses={204: None, **describe_errors(*AUTHENTICATION_ERRORS, ErrorCode.NOT_FOUND)},
    )
    def delete(self, request: Request, room_id: UUID) -> Response:
        """Delete the room with its records and photos, and refuse later ones. Idempotent."""
        delete_room(user=get_request_user(request), room_id=room_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
