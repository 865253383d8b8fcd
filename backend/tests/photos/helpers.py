from io import BytesIO
from uuid import UUID

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from common.storage import USERS_DIRECTORY, walk_files

ROOM_ID = UUID(int=1)
SESSION_ID = UUID(int=2)
PHOTO_URL = f"/sessions/{SESSION_ID}/photos/before"


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def upload_photo(
    client, content=None, *, url=PHOTO_URL, room_id=ROOM_ID, name="photo.jpg", **parts
):
    file = SimpleUploadedFile(name, encode_image() if content is None else content, "image/jpeg")
    return client.post(url, {"file": file, "roomId": str(room_id), **parts}, format="multipart")


def list_stored_paths():
    return sorted(walk_files(USERS_DIRECTORY))
