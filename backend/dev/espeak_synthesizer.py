import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

from voice.synthesizer import SpeechSynthesizer, SpeechUnavailableError

WORDS_PER_MINUTE = 155


class EspeakSynthesizer(SpeechSynthesizer):
    audio_format = "wav"
    voice_id = "en-us+f3"

    def synthesize_speech(self, *, text: str, timeout_seconds: float) -> bytes:
        with TemporaryDirectory() as output_directory:
            # With --stdout, the wav header would state a wrong duration.
            output_path = Path(output_directory) / "clip.wav"
            options = ["-v", self.voice_id, "-s", str(WORDS_PER_MINUTE), "-w", str(output_path)]
            try:
                subprocess.run(
                    ["espeak-ng", "--stdin", *options],
                    input=text.encode(),
                    timeout=timeout_seconds,
                    check=True,
                )
            except FileNotFoundError as error:
                message = "espeak-ng is not on PATH. Install it, or set SPEECH_BASE_URL."
                raise SpeechUnavailableError(message) from error
            except subprocess.SubprocessError as error:
                raise SpeechUnavailableError(f"espeak-ng failed: {error}") from error
            return output_path.read_bytes()
