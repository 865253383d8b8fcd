import unicodedata
from typing import Any

from rest_framework import serializers

from common.fields import TrimmedTextField

MAX_CLIP_TEXT_LENGTH = 300


class VoiceClipSerializer(serializers.Serializer[Any]):
    text = TrimmedTextField(max_length=MAX_CLIP_TEXT_LENGTH)

    def validate_text(self, text: str) -> str:
        """Normalize `text`, so that equivalent texts share one cached clip."""
        words = unicodedata.normalize("NFC", text).split()
        if not words:
            raise serializers.ValidationError("text must contain a word.")
        return " ".join(words)
