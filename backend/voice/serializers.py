from typing import Any

from rest_framework import serializers

from common.fields import TrimmedTextField

MAX_CLIP_TEXT_LENGTH = 300


class VoiceClipSerializer(serializers.Serializer[Any]):
    text = TrimmedTextField(max_length=MAX_CLIP_TEXT_LENGTH)
