import pytest
from django.core.files.storage import default_storage
from PIL import Image

from photos.images import MAX_FILE_BYTES
from photos.models import Photo
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error, run_concurrently
from tests.photos.helpers import (
    PHOTO_URL,
    ROOM_ID,
    SESSION_ID,
    decode_image,
    encode_image,
    list_stored_paths,
    upload_photo,
)

# Files are deleted on commit.
pytestmark = pytest.mark.django_db(transaction=True)


def download_image(client, url=PHOTO_URL):
    return decode_image(client.get(url).content)


def test_owner_downloads_the_uploaded_photo_as_jpeg(authenticated_client):
    upload_photo(authenticated_client, encode_image(None, "PNG"))

    response = authenticated_client.get(PHOTO_URL, headers={"Accept": "image/*"})

    assert response["Content-Type"] == "image/jpeg"
    assert (decode_image(response.content).format, decode_image(response.content).size) == (
        "JPEG",
        (64, 48),
    )


def test_thumbnail_is_smaller(authenticated_client):
    upload_photo(authenticated_client, encode_image(Image.new("RGB", (1600, 1200))))

    assert download_image(authenticated_client, f"{PHOTO_URL}?size=thumbnail").size == (400, 300)


def test_unknown_size_is_refused(authenticated_client):
    assert get_error(authenticated_client.get(f"{PHOTO_URL}?size=x")) == (400, "validation_error")


def test_download_is_private_to_caches(authenticated_client):
    upload_photo(authenticated_client)

    response = authenticated_client.get(PHOTO_URL)

    assert response["Cache-Control"] == "private, no-cache"
    assert "Authorization" in response["Vary"]


def test_cached_copy_is_valid_until_the_photo_is_replaced(authenticated_client):
    upload_photo(authenticated_client)
    headers = {"If-None-Match": authenticated_client.get(PHOTO_URL)["ETag"]}
    assert authenticated_client.get(PHOTO_URL, headers=headers).status_code == 304

    upload_photo(authenticated_client)

    assert authenticated_client.get(PHOTO_URL, headers=headers).status_code == 200


def test_second_upload_replaces_the_slot_under_a_new_key(authenticated_client):
    first_key = upload_photo(authenticated_client).json()["key"]

    response = upload_photo(authenticated_client, encode_image(Image.new("RGB", (10, 20))))

    assert response.json()["key"] != first_key
    assert download_image(authenticated_client).size == (10, 20)
    assert len(list_stored_paths()) == 2


def test_slots_are_independent(authenticated_client):
    upload_photo(authenticated_client)

    assert authenticated_client.get(f"/sessions/{SESSION_ID}/photos/after").status_code == 404


def test_concurrent_uploads_leave_one_photo(user):
    responses = run_concurrently(lambda _: upload_photo(create_authenticated_client(user)), 5)

    photo = Photo.objects.get()
    assert [response.status_code for response in responses] == [200] * 5
    assert list_stored_paths() == sorted([photo.file.name, photo.thumbnail.name])


def test_file_name_does_not_affect_the_stored_path(authenticated_client, user):
    key = upload_photo(authenticated_client, name="../Küche.html").json()["key"]

    assert Photo.objects.get().file.name == f"users/{user.id}/photos/{key}.jpg"


def test_other_account_cannot_download(authenticated_client):
    upload_photo(authenticated_client)

    assert get_error(create_authenticated_client(UserFactory()).get(PHOTO_URL)) == (
        404,
        "not_found",
    )


def test_other_account_with_the_same_ids_changes_nothing(authenticated_client):
    upload_photo(authenticated_client)
    other_client = create_authenticated_client(UserFactory())

    upload_photo(other_client, encode_image(Image.new("RGB", (10, 20))))
    other_client.delete(PHOTO_URL)
    other_client.delete(f"/rooms/{ROOM_ID}")

    assert download_image(authenticated_client).size == (64, 48)
    assert upload_photo(authenticated_client).status_code == 200


@pytest.mark.parametrize("method", ["get", "post", "delete"])
def test_authentication_is_required(api_client, method):
    assert get_error(getattr(api_client, method)(PHOTO_URL)) == (401, "not_authenticated")


@pytest.mark.parametrize("url", ["/sessions/1/photos/before", f"{PHOTO_URL}x"])
def test_malformed_path_is_not_found(authenticated_client, url):
    assert get_error(upload_photo(authenticated_client, url=url)) == (404, "not_found")


def test_deletion_removes_the_files_and_is_idempotent(authenticated_client):
    upload_photo(authenticated_client)

    statuses = [authenticated_client.delete(PHOTO_URL).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert (Photo.objects.count(), list_stored_paths()) == (0, [])


def test_file_of_exactly_10_mb_is_accepted(authenticated_client):
    content = encode_image().ljust(MAX_FILE_BYTES, b"\0")

    assert upload_photo(authenticated_client, content).status_code == 200


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_file_over_10_mb_is_refused(authenticated_client, byte_count):
    response = upload_photo(authenticated_client, encode_image().ljust(byte_count, b"\0"))

    assert get_error(response) == (413, "photo_too_large")


@pytest.mark.parametrize("content", [b"", b"<svg xmlns='http://www.w3.org/2000/svg'/>"])
def test_invalid_image_leaves_the_previous_photo(authenticated_client, content):
    upload_photo(authenticated_client)

    assert get_error(upload_photo(authenticated_client, content)) == (400, "invalid_image")
    assert download_image(authenticated_client).size == (64, 48)


def test_missing_parts_are_named(authenticated_client):
    response = authenticated_client.post(PHOTO_URL, {"roomId": "kitchen"}, format="multipart")

    assert response.json()["fields"].keys() == {"file", "roomId"}


def test_json_body_is_refused(authenticated_client):
    response = authenticated_client.post(PHOTO_URL, {"roomId": str(ROOM_ID)})

    assert get_error(response) == (415, "unsupported_media_type")


def test_upload_over_the_storage_limit_changes_nothing(authenticated_client, settings):
    upload_photo(authenticated_client)
    settings.PHOTO_STORAGE_LIMIT_BYTES = Photo.objects.get().byte_count
    expected_paths = list_stored_paths()

    response = upload_photo(authenticated_client, encode_image(Image.effect_noise((99, 99), 64)))

    assert get_error(response) == (403, "storage_limit_exceeded")
    assert (Photo.objects.count(), list_stored_paths()) == (1, expected_paths)


def test_replaced_photo_does_not_count_toward_the_storage_limit(authenticated_client, settings):
    upload_photo(authenticated_client)
    settings.PHOTO_STORAGE_LIMIT_BYTES = Photo.objects.get().byte_count

    assert upload_photo(authenticated_client).status_code == 200


def test_storage_outage_is_reported(authenticated_client, media_root):
    media_root.write_text("A file, so that no directory can be created here.")

    assert get_error(upload_photo(authenticated_client)) == (503, "storage_unavailable")


def test_row_without_a_file_is_not_found(authenticated_client):
    upload_photo(authenticated_client)
    default_storage.delete(Photo.objects.get().file.name)

    assert get_error(authenticated_client.get(PHOTO_URL)) == (404, "not_found")
