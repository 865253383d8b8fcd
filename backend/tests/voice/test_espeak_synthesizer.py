import io
import shutil
import wave

import pytest

from tests.helpers import get_error
from tests.voice.requests import request_clip


@pytest.mark.skipif(shutil.which("espeak-ng") is None, reason="espeak-ng is not installed")
@pytest.mark.parametrize("text", ["Wipe the shelf", "--version", "Küche; echo 'x'"])
def test_text_is_spoken_as_a_wav_file_with_a_correct_header(pro_user, text):
    content = request_clip(pro_user, text).content

    with wave.open(io.BytesIO(content)) as audio:
        assert 0.3 < audio.getnframes() / audio.getframerate() < 10


def test_missing_program_is_named(pro_user, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    response = request_clip(pro_user)

    assert get_error(response) == (503, "speech_unavailable")
    assert "espeak-ng is not on PATH" in response.json()["message"]
