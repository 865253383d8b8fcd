from uuid import UUID

import pytest

from photos.models import Photo
from tests.helpers import get_error
from tests.photos.helpers import PHOTO_URL, ROOM_ID, SESSION_ID, list_stored_paths, upload_photo
from tests.sync.helpers import pull_page, pull_records

FIRST_KEY = str(UUID(int=11))
SECOND_KEY = str(UUID(int=12))


def remove_photo(client, updated_at):
    return client.delete(f"{PHOTO_URL}?roomId={ROOM_ID}&updatedAt={updated_at}")


def test_record_has_the_key_and_version_of_the_upload(client):
    upload_photo(client, key=FIRST_KEY, updatedAt=5)

    assert pull_records(client, "photo") == [
        {"sessionId": str(SESSION_ID), "slot": "before", "key": FIRST_KEY, "updatedAt": 5}
    ]


@pytest.mark.parametrize(
    ("updated_at", "expected_key"), [(4, FIRST_KEY), (5, FIRST_KEY), (6, SECOND_KEY)]
)
def test_only_a_later_upload_replaces_a_photo(client, updated_at, expected_key):
    upload_photo(client, key=FIRST_KEY, updatedAt=5)

    upload_photo(client, key=SECOND_KEY, updatedAt=updated_at)

    assert str(Photo.objects.get().key) == expected_key


@pytest.mark.parametrize(("updated_at", "expected_status"), [(5, 200), (6, 404)])
def test_only_a_later_removal_deletes_a_photo(client, updated_at, expected_status):
    upload_photo(client, updatedAt=5)

    remove_photo(client, updated_at)

    assert client.get(PHOTO_URL).status_code == expected_status


def test_removal_from_an_empty_slot_supersedes_an_earlier_upload(client):
    remove_photo(client, 6)

    upload_photo(client, updatedAt=5)

    assert client.get(PHOTO_URL).status_code == 404


def test_upload_without_a_version_supersedes_one_from_the_future(client):
    upload_photo(client, key=FIRST_KEY, updatedAt=10**14)

    upload_photo(client, key=SECOND_KEY)

    assert str(Photo.objects.get().key) == SECOND_KEY


def test_repeated_upload_keeps_only_the_stored_files(client, django_capture_on_commit_callbacks):
    upload_photo(client, key=FIRST_KEY, updatedAt=5)
    expected_paths = list_stored_paths()

    with django_capture_on_commit_callbacks(execute=True):
        upload_photo(client, key=FIRST_KEY, updatedAt=5)

    assert list_stored_paths() == expected_paths


def test_refused_upload_takes_no_revision(client, settings):
    settings.PHOTO_STORAGE_LIMIT_BYTES = 1

    upload_photo(client, updatedAt=5)

    assert pull_page(client)["latestRevision"] == 0


def test_removal_in_a_deleted_room_leaves_no_record(client):
    client.delete(f"/rooms/{ROOM_ID}")

    remove_photo(client, 5)

    assert pull_records(client, "photo") == []


def test_invalid_version_is_refused(client):
    assert get_error(remove_photo(client, -1)) == (400, "validation_error")
