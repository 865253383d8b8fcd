import pytest

from config import settings as production_settings
from tests.factories import UserFactory
from tests.model_server import run_model_server
from tests.voice.requests import build_audio_reply


@pytest.fixture
def pro_user(db):
    return UserFactory(pro=True)


@pytest.fixture
def speech_server(settings):
    """Selects the production synthesizer, aimed at a loopback server that returns AUDIO."""
    with run_model_server() as server:
        server.replies = [build_audio_reply()]
        settings.SPEECH_SYNTHESIZER = production_settings.SPEECH_SYNTHESIZER
        settings.SPEECH_BASE_URL = server.base_url
        settings.SPEECH_MODEL = "test-model"
        settings.SPEECH_VOICE = "test-voice"
        settings.SPEECH_API_KEY = "test-key"
        yield server
