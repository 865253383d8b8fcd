from tests.photos.helpers import PHOTO_URL, ROOM_ID, encode_image


def request_plan(client, *, key="key", text="wipe stovetop", base_url=""):
    body = {"text": text, "roomName": "Kitchen"}
    return client.post(f"{base_url}/plans/generate", json=body, headers={"Idempotency-Key": key})


def upload_photo(client, *, url=PHOTO_URL, room_id=ROOM_ID):
    files = {"file": ("photo.jpg", encode_image(), "image/jpeg")}
    return client.post(url, files=files, data={"roomId": str(room_id)})


def get_user_directory(stack, client):
    return stack.media_root / "users" / client.get("/account").json()["id"]


def list_photo_files(user_directory):
    return list(user_directory.glob("photos/*"))
