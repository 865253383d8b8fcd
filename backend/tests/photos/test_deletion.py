from uuid import uuid4

import pytest

from accounts.deletion import delete_account
from photos import services
from photos.models import Photo
from tests.helpers import create_authenticated_client, get_error, run_concurrently
from tests.photos.helpers import ROOM_ID, SESSION_ID, list_stored_paths, upload_photo

pytestmark = pytest.mark.django_db(transaction=True)

ROOM_URL = f"/rooms/{ROOM_ID}"


def call_during_upload(monkeypatch, function):
    normalize_image = services.normalize_image

    def call_then_normalize(file):
        function()
        return normalize_image(file)

    monkeypatch.setattr(services, "normalize_image", call_then_normalize)


def test_room_deletion_removes_the_photos_of_that_room_only(authenticated_client):
    upload_photo(authenticated_client)
    upload_photo(authenticated_client, url=f"/sessions/{SESSION_ID}/photos/after")
    upload_photo(authenticated_client, url=f"/sessions/{uuid4()}/photos/after", room_id=uuid4())

    authenticated_client.delete(ROOM_URL)

    remaining_photo = Photo.objects.get()
    assert remaining_photo.room_id != ROOM_ID
    assert list_stored_paths() == sorted(
        [remaining_photo.file.name, remaining_photo.thumbnail.name]
    )


def test_room_deletion_is_idempotent(authenticated_client):
    assert [authenticated_client.delete(ROOM_URL).status_code for _ in range(2)] == [204, 204]


def test_upload_for_a_deleted_room_is_refused(authenticated_client):
    authenticated_client.delete(ROOM_URL)

    assert get_error(upload_photo(authenticated_client)) == (409, "room_deleted")


def test_room_deletion_during_an_upload_leaves_nothing(authenticated_client, user, monkeypatch):
    call_during_upload(monkeypatch, lambda: services.delete_room(user=user, room_id=ROOM_ID))

    assert get_error(upload_photo(authenticated_client)) == (409, "room_deleted")
    assert (Photo.objects.count(), list_stored_paths()) == (0, [])


def test_account_deletion_during_an_upload_leaves_nothing(authenticated_client, user, monkeypatch):
    call_during_upload(monkeypatch, lambda: delete_account(user=user))

    assert get_error(upload_photo(authenticated_client)) == (401, "account_deleted")
    assert (Photo.objects.count(), list_stored_paths()) == (0, [])


def test_concurrent_uploads_and_room_deletion_leave_nothing(user):
    def send_requests(index):
        client = create_authenticated_client(user)
        statuses = {upload_photo(client, url=f"/sessions/{uuid4()}/photos/after").status_code}
        if index == 0:
            return {client.delete(ROOM_URL).status_code}
        return statuses | {upload_photo(client).status_code for _ in range(3)}

    statuses = set().union(*run_concurrently(send_requests, 6))

    assert statuses <= {200, 204, 409}
    assert (Photo.objects.count(), list_stored_paths()) == (0, [])
