from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.errors import ErrorCode
from common.negotiation import IgnoreAcceptNegotiation
from common.requests import validate_body
from common.schema import AUTHENTICATION_ERRORS, BODY_ERRORS, describe_errors
from voice.serializers import VoiceClipSerializer
from voice.services import get_clip_audio
from voice.synthesizer import CONTENT_TYPE_BY_FORMAT

AUDIO_RESPONSES = {
    (200, content_type): OpenApiTypes.BINARY for content_type in CONTENT_TYPE_BY_FORMAT.values()
}


class VoiceClipView(APIView):
    content_negotiation_class = IgnoreAcceptNegotiation

    @extend_schema(
        operation_id="getVoiceClip",
        request=VoiceClipSerializer,
        responses={
            **AUDIO_RESPONSES,
            **describe_errors(
                *BODY_ERRORS,
                *AUTHENTICATION_ERRORS,
                ErrorCode.PRO_REQUIRED,
                ErrorCode.RATE_LIMITED,
                ErrorCode.SPEECH_UNAVAILABLE,
                ErrorCode.STORAGE_UNAVAILABLE,
            ),
        },
    )
    def post(self, request: Request) -> HttpResponse:
        """Return `text` as speech. Content-Type names the audio format. Pro only."""
        body = validate_body(request, VoiceClipSerializer)
        audio = get_clip_audio(user=get_request_user(request), **body)
        return HttpResponse(
            audio.content, audio.content_type, headers={"Cache-Control": "private, no-store"}
        )
