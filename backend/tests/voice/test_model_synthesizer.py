import pytest
from django.core.exceptions import ImproperlyConfigured

from tests.helpers import get_error
from tests.model_server import Reply
from tests.processes import find_free_port
from tests.voice.requests import AUDIO, build_audio_reply, request_clip
from voice.synthesizer import get_speech_synthesizer

SPEECH_UNAVAILABLE = (503, "speech_unavailable")

pytestmark = pytest.mark.usefixtures("speech_server")


def test_request_has_the_settings_and_the_text(speech_server, pro_user):
    request_clip(pro_user, "子供部屋 <b>x</b>")

    [request] = speech_server.requests
    assert request.pop("headers")["Authorization"] == "Bearer test-key"
    assert request == {
        "path": "/v1/audio/speech",
        "model": "test-model",
        "voice": "test-voice",
        "response_format": "wav",
        "input": "子供部屋 <b>x</b>",
    }


def test_content_type_follows_the_configured_format(pro_user, settings):
    settings.SPEECH_FORMAT = "mp3"

    assert request_clip(pro_user)["Content-Type"] == "audio/mpeg"


@pytest.mark.parametrize(
    "reply",
    [
        Reply(status=401),
        Reply(status=500),
        Reply(b'{"error": "busy"}'),
        Reply(b"<html>", content_type="text/html"),
        build_audio_reply(b""),
    ],
)
def test_reply_without_audio_is_unavailable_after_one_request(speech_server, pro_user, reply):
    speech_server.replies = [reply]

    assert get_error(request_clip(pro_user)) == SPEECH_UNAVAILABLE
    assert len(speech_server.requests) == 1


def test_oversized_audio_is_unavailable(pro_user, monkeypatch):
    monkeypatch.setattr("voice.model_synthesizer.MAX_CLIP_BYTES", len(AUDIO) - 1)

    assert get_error(request_clip(pro_user)) == SPEECH_UNAVAILABLE


def test_deadline_covers_a_slowly_arriving_body(speech_server, pro_user, settings):
    settings.SPEECH_TIMEOUT_SECONDS = 0.3
    speech_server.replies = [build_audio_reply(b"a" * 200, byte_interval_seconds=0.05)]

    assert "deadline" in request_clip(pro_user).json()["message"]


def test_unreachable_server_is_unavailable(pro_user, settings):
    settings.SPEECH_BASE_URL = f"http://127.0.0.1:{find_free_port()}/v1"

    assert get_error(request_clip(pro_user)) == SPEECH_UNAVAILABLE


@pytest.mark.parametrize(("name", "value"), [("SPEECH_BASE_URL", ""), ("SPEECH_FORMAT", "pcm")])
def test_unusable_setting_is_a_configuration_error(settings, name, value):
    setattr(settings, name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        get_speech_synthesizer()
