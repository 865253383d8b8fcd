import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from common.rate_limits import RateLimit
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error, run_concurrently
from tests.model_server import Reply
from tests.voice.requests import AUDIO, build_audio_reply, request_clip
from voice.model_synthesizer import ModelSpeechSynthesizer
from voice.models import VoiceClip
from voice.tasks import delete_unused_clips

pytestmark = pytest.mark.usefixtures("speech_server")


def list_clip_files(media_root):
    return list(media_root.rglob("*.wav"))


@pytest.fixture
def single_synthesis_limit(monkeypatch):
    limit = RateLimit("test", 1, timedelta(hours=1))
    monkeypatch.setattr("voice.services.SYNTHESIS_LIMITS", [limit])


def test_response_is_private_audio(pro_user):
    response = request_clip(pro_user, headers={"Accept": "audio/*"})

    assert (response.content, response["Content-Type"]) == (AUDIO, "audio/wav")
    assert response["Cache-Control"] == "private, no-store"


def test_request_requires_authentication(api_client):
    assert get_error(api_client.post("/voice/clips")) == (401, "not_authenticated")


def test_free_user_is_refused_without_synthesis(speech_server, user):
    assert get_error(request_clip(user)) == (402, "pro_required")
    assert speech_server.requests == []


def test_lapsed_user_is_refused_a_cached_clip(pro_user, time_machine):
    request_clip(pro_user)

    time_machine.move_to(pro_user.pro_expires_at)

    assert get_error(request_clip(pro_user)) == (402, "pro_required")


@pytest.mark.parametrize("text", ["", "   ", "a" * 301, "a\0", "\x85", None, 5], ids=range(7))
def test_invalid_text_is_named(pro_user, text):
    assert list(request_clip(pro_user, text).json()["fields"]) == ["text"]


def test_length_counts_code_points_after_trimming(pro_user):
    assert request_clip(pro_user, f" {'🧽' * 300} ").status_code == 200


def test_equivalent_text_is_served_from_the_cache(speech_server, pro_user):
    request_clip(pro_user, "Küche wischen")

    assert request_clip(pro_user, " Ku\u0308che \n wischen ").content == AUDIO
    assert len(speech_server.requests) == 1


def test_cache_is_not_shared_between_users(speech_server, pro_user):
    speech_server.replies.append(build_audio_reply(b"second"))
    request_clip(pro_user)

    assert request_clip(UserFactory(pro=True)).content == b"second"


@pytest.mark.parametrize(
    ("name", "value"), [("SPEECH_VOICE", "a"), ("SPEECH_MODEL", "b"), ("SPEECH_FORMAT", "mp3")]
)
def test_changed_setting_bypasses_the_cache(speech_server, pro_user, settings, name, value):
    request_clip(pro_user)
    setattr(settings, name, value)

    request_clip(pro_user)

    assert len(speech_server.requests) == 2


def test_missing_file_is_synthesized_again(pro_user, media_root):
    request_clip(pro_user)
    list_clip_files(media_root)[0].unlink()

    assert request_clip(pro_user).content == AUDIO
    assert len(list_clip_files(media_root)) == 1


def test_synthesis_is_rate_limited(single_synthesis_limit, pro_user):
    request_clip(pro_user, "First")

    assert get_error(request_clip(pro_user, "Second")) == (429, "rate_limited")


def test_cached_clip_is_exempt_from_the_synthesis_limit(single_synthesis_limit, pro_user):
    request_clip(pro_user)

    assert request_clip(pro_user).status_code == 200


def test_failure_is_neither_cached_nor_counted(single_synthesis_limit, speech_server, pro_user):
    speech_server.replies.insert(0, Reply(status=500))
    request_clip(pro_user)

    assert request_clip(pro_user).content == AUDIO


def test_cached_requests_are_rate_limited(pro_user, monkeypatch):
    monkeypatch.setattr("voice.services.REQUEST_LIMIT", RateLimit("test", 1, timedelta(hours=1)))
    request_clip(pro_user)

    assert get_error(request_clip(pro_user)) == (429, "rate_limited")


def test_prefetch_of_a_plan_and_its_encouragements_passes(transactional_db, pro_user):
    responses = run_concurrently(lambda index: request_clip(pro_user, f"Text {index}"), 35)

    assert [response.status_code for response in responses] == [200] * 35


def test_concurrent_requests_for_one_text_store_one_file(transactional_db, pro_user, media_root):
    responses = run_concurrently(lambda _: request_clip(pro_user), 6)

    assert {response.content for response in responses} == {AUDIO}
    assert len(list_clip_files(media_root)) == 1


def test_no_database_connection_is_held_during_synthesis(transactional_db, pro_user, monkeypatch):
    def report_connection(self, **_):
        return b"released" if connection.connection is None else b"held"

    monkeypatch.setattr(ModelSpeechSynthesizer, "synthesize_speech", report_connection)

    assert request_clip(pro_user).content == b"released"


def test_account_deletion_removes_the_clips(transactional_db, pro_user, media_root):
    request_clip(pro_user)
    assert len(list_clip_files(media_root)) == 1

    create_authenticated_client(pro_user).delete("/account")

    assert (VoiceClip.objects.count(), list_clip_files(media_root)) == (0, [])


def test_account_deletion_during_synthesis_leaves_no_file(
    transactional_db, speech_server, pro_user, media_root
):
    release = threading.Event()
    speech_server.replies = [build_audio_reply(release=release)]

    with ThreadPoolExecutor() as executor:
        future = executor.submit(run_concurrently, lambda _: request_clip(pro_user), 1)
        assert speech_server.request_received.wait(timeout=30)
        create_authenticated_client(pro_user).delete("/account")
        release.set()

    assert get_error(future.result()[0]) == (401, "account_deleted")
    assert list_clip_files(media_root) == []


def test_only_unused_clips_expire(transactional_db, pro_user, media_root):
    request_clip(pro_user, "Unused")
    request_clip(pro_user, "Used")
    VoiceClip.objects.update(last_used_at=timezone.now() - timedelta(days=30))
    request_clip(pro_user, "Used")

    delete_unused_clips()

    assert list_clip_files(media_root) == [media_root / VoiceClip.objects.get().file.name]
