"""A client for the speech endpoint of an OpenAI-compatible server."""

import httpx2
import openai
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from common.openai_client import get_openai_client
from common.outbound import run_with_timeout
from voice.synthesizer import CONTENT_TYPE_BY_FORMAT, SpeechSynthesizer, SpeechUnavailableError

# About 100 seconds of 24 kHz wav; the longest text takes about 25.
MAX_CLIP_BYTES = 5_000_000


class ModelSpeechSynthesizer(SpeechSynthesizer):
    def __init__(self) -> None:
        self._client = get_openai_client(
            base_url=settings.SPEECH_BASE_URL,
            api_key=settings.SPEECH_API_KEY,
            setting_name="SPEECH_BASE_URL",
        )
        if not (settings.SPEECH_MODEL and settings.SPEECH_VOICE):
            raise ImproperlyConfigured("SPEECH_MODEL and SPEECH_VOICE must not be empty")
        if settings.SPEECH_FORMAT not in CONTENT_TYPE_BY_FORMAT:
            raise ImproperlyConfigured(
                f"SPEECH_FORMAT must be one of {', '.join(CONTENT_TYPE_BY_FORMAT)}"
            )
        self.audio_format = settings.SPEECH_FORMAT
        self.voice_id = f"{settings.SPEECH_MODEL}/{settings.SPEECH_VOICE}"

    def synthesize_speech(self, *, text: str, timeout_seconds: float) -> bytes:
        try:
            return run_with_timeout(self._download_audio(text), timeout_seconds=timeout_seconds)
        except TimeoutError as error:
            raise SpeechUnavailableError("The speech server exceeded the deadline.") from error
        # The library does not wrap an error that occurs while the body streams.
        except (openai.APIConnectionError, httpx2.RequestError) as error:
            raise SpeechUnavailableError("The connection to the speech server failed.") from error
        except openai.APIStatusError as error:
            message = f"The speech server returned HTTP {error.status_code}."
            raise SpeechUnavailableError(message) from error

    async def _download_audio(self, text: str) -> bytes:
        audio = bytearray()
        async with self._client.audio.speech.with_streaming_response.create(
            model=settings.SPEECH_MODEL,
            voice=settings.SPEECH_VOICE,
            input=text,
            response_format=self.audio_format,
        ) as response:
            content_type = response.headers.get("Content-Type", "")
            async for chunk in response.iter_bytes():
                audio += chunk
                if len(audio) > MAX_CLIP_BYTES:
                    raise SpeechUnavailableError(f"The audio exceeds {MAX_CLIP_BYTES} bytes.")
        # A proxy's error page with status 200 would otherwise be cached as a clip.
        if not audio or content_type.startswith(("text/", "application/json")):
            raise SpeechUnavailableError("The speech server's response is not audio.")
        return bytes(audio)
