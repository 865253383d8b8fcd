from tests.helpers import create_authenticated_client
from tests.model_server import Reply

AUDIO = b"RIFF test audio"


def build_audio_reply(body=AUDIO, **options):
    return Reply(body, content_type="audio/wav", **options)


def request_clip(user, text="Wipe the shelf", **options):
    return create_authenticated_client(user).post("/voice/clips", {"text": text}, **options)
