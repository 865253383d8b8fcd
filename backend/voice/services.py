import hashlib
import logging
import uuid
from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from common.errors import ApiError, ErrorCode
from common.file_deletion import schedule_file_deletion
from common.outbound import release_database_connection
from common.rate_limits import RateLimit, bind_limits, consume_rate_limits, refund_rate_limits
from common.storage import convert_storage_errors, get_user_directory
from subscriptions.entitlement import require_pro
from voice.models import VoiceClip
from voice.synthesizer import (
    CONTENT_TYPE_BY_FORMAT,
    SpeechSynthesizer,
    SpeechUnavailableError,
    get_speech_synthesizer,
)

logger = logging.getLogger(__name__)

REQUEST_LIMIT = RateLimit("voice-request-hour", 600, timedelta(hours=1))
# A first session prefetches about 35 clips, and a later plan at most 15 and its substeps.
SYNTHESIS_LIMITS = (
    RateLimit("voice-synthesis-hour", 200, timedelta(hours=1)),
    RateLimit("voice-synthesis-day", 500, timedelta(days=1)),
)


@dataclass(frozen=True)
class Audio:
    content: bytes
    content_type: str


def get_clip_audio(*, user: User, text: str) -> Audio:
    """Return the user's cached clip of `text`, synthesizing it on first use."""
    require_pro(user)
    consume_rate_limits([(REQUEST_LIMIT, str(user.id))])
    synthesizer = get_speech_synthesizer()
    audio_format = synthesizer.audio_format
    identity = f"{synthesizer.voice_id}\n{audio_format}\n{text}"
    cache_key = hashlib.sha256(identity.encode()).hexdigest()

    with convert_storage_errors():
        content = _read_clip(user=user, cache_key=cache_key)
        if content is None:
            content = _synthesize_clip(user=user, synthesizer=synthesizer, text=text)
            _store_clip(user=user, cache_key=cache_key, content=content, audio_format=audio_format)
    return Audio(content, CONTENT_TYPE_BY_FORMAT[audio_format])


def _read_clip(*, user: User, cache_key: str) -> bytes | None:
    clip = VoiceClip.objects.filter(user=user, cache_key=cache_key).first()
    if clip is None:
        return None
    clip_query = VoiceClip.objects.filter(id=clip.id)
    clip_query.update(last_used_at=timezone.now())
    release_database_connection()
    try:
        with clip.file.open("rb") as file:
            return bytes(file.read())
    except FileNotFoundError:
        clip_query.delete()
        return None


def _synthesize_clip(*, user: User, synthesizer: SpeechSynthesizer, text: str) -> bytes:
    limits = bind_limits(SYNTHESIS_LIMITS, str(user.id))
    consume_rate_limits(limits)
    release_database_connection()
    try:
        return synthesizer.synthesize_speech(
            text=text, timeout_seconds=settings.SPEECH_TIMEOUT_SECONDS
        )
    except SpeechUnavailableError as error:
        logger.error("Speech synthesis failed: %s", error)
        # Retries during an outage must not use up the day's clips; REQUEST_LIMIT bounds them.
        refund_rate_limits(limits)
        raise ApiError(ErrorCode.SPEECH_UNAVAILABLE, str(error)) from error


def _store_clip(*, user: User, cache_key: str, content: bytes, audio_format: str) -> None:
    # Written before the transaction, so that slow storage does not hold the user's lock.
    path = default_storage.save(
        f"{get_user_directory(user.id)}/voice/{uuid.uuid4()}.{audio_format}", ContentFile(content)
    )
    is_created = False
    try:
        with transaction.atomic():
            _, is_created = VoiceClip.objects.get_or_create(
                user=lock_user(user),
                cache_key=cache_key,
                defaults={"file": path, "last_used_at": timezone.now()},
            )
    finally:
        # A concurrent request stored the same text first, or the account was deleted meanwhile.
        if not is_created:
            schedule_file_deletion([path])
