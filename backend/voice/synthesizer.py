from abc import ABC, abstractmethod
from typing import Literal

from django.conf import settings
from django.utils.module_loading import import_string

AudioFormat = Literal["wav", "mp3", "aac", "flac"]

# The formats of /audio/speech that both iOS and Android play.
CONTENT_TYPE_BY_FORMAT: dict[AudioFormat, str] = {
    "wav": "audio/wav",
    "mp3": "audio/mpeg",
    "aac": "audio/aac",
    "flac": "audio/flac",
}


class SpeechUnavailableError(Exception):
    """No audio was produced. The message reaches logs and clients, so it must not quote text."""


class SpeechSynthesizer(ABC):
    audio_format: AudioFormat
    # Part of the cache key: it must change whenever the same text would sound different.
    voice_id: str

    @abstractmethod
    def synthesize_speech(self, *, text: str, timeout_seconds: float) -> bytes:
        """Return an audio file in `audio_format`, or raise SpeechUnavailableError."""


def get_speech_synthesizer() -> SpeechSynthesizer:
    synthesizer: SpeechSynthesizer = import_string(settings.SPEECH_SYNTHESIZER)()
    return synthesizer
