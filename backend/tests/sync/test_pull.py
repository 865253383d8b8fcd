import gzip
import json

import pytest
from django.core.management import call_command

from accounts.devices import register_device
from accounts.serializers import SignInResultSerializer
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error
from tests.photos.helpers import PHOTO_URL, ROOM_ID, SESSION_ID, upload_photo
from tests.sync.helpers import (
    build_check_in,
    build_plan,
    build_room,
    build_session,
    list_refusals,
    pull_page,
    pull_records,
    push_records,
)


def test_pages_return_each_record_once_in_order(client):
    check_ins = [build_check_in(id=f"2027-01-0{day}") for day in (1, 2, 3)]
    push_records(client, checkIn=check_ins)

    first_page = pull_page(client, page_size=2)
    last_page = pull_page(client, first_page["cursor"], page_size=2)

    assert first_page["records"]["checkIn"] + last_page["records"]["checkIn"] == check_ins
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_page_includes_a_room_that_was_renamed_after_its_child(client):
    renamed_room = build_room(name="Galley", updatedAt=2)
    push_records(client, room=[build_room()], plan=[build_plan()])
    push_records(client, room=[renamed_room])

    page = pull_page(client, page_size=1)

    assert (page["records"]["room"], len(page["records"]["plan"])) == ([renamed_room], 1)


def test_page_is_compressed(client):
    push_records(client, room=[build_room()])

    response = client.get("/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.content))["records"]["room"] == [build_room()]


@pytest.mark.parametrize("cursor", ["-1", "abc", str(2**64)])
def test_invalid_cursor_is_refused(client, cursor):
    assert get_error(client.get("/sync", {"cursor": cursor})) == (400, "validation_error")


def test_photo_record_has_the_key_of_the_latest_upload(client):
    upload_photo(client)

    key = upload_photo(client).json()["key"]

    assert [photo["key"] for photo in pull_records(client, "photo")] == [key]


def test_removed_photo_has_a_null_key(client):
    upload_photo(client)

    client.delete(PHOTO_URL)

    assert [photo["key"] for photo in pull_records(client, "photo")] == [None]


def test_photo_is_pulled_again_after_its_session_arrives(client):
    upload_photo(client)
    cursor = pull_page(client)["cursor"]

    push_records(client, room=[build_room()], session=[build_session(id=str(SESSION_ID))])

    assert len(pull_page(client, cursor)["records"]["photo"]) == 1


def test_command_changes_the_epoch_of_push_and_pull(client):
    previous_epoch = pull_page(client)["syncEpoch"]

    call_command("rotate_sync_epoch")

    assert push_records(client).json()["syncEpoch"] == pull_page(client)["syncEpoch"]
    assert pull_page(client)["syncEpoch"] != previous_epoch


@pytest.mark.parametrize("rooms", [[], [build_room()]])
def test_sign_in_reports_whether_a_backup_exists(client, user, rooms):
    push_records(client, room=rooms)

    assert SignInResultSerializer(register_device(user=user)).data["hasBackup"] is bool(rooms)


def test_pull_returns_nothing_of_another_account(client):
    push_records(client, room=[build_room()], plan=[build_plan()])
    upload_photo(client)

    page = pull_page(create_authenticated_client(UserFactory()))

    assert (any(page["records"].values()), page["latestRevision"]) == (False, 0)


def test_another_account_cannot_change_records_with_the_same_ids(client):
    plan = build_plan()
    push_records(client, room=[build_room()], plan=[plan])
    expected_page = pull_page(client)
    other_client = create_authenticated_client(UserFactory())

    push_records(other_client, room=[build_room(updatedAt=9)], deleted_plan_ids=[plan["id"]])
    other_client.delete(f"/rooms/{ROOM_ID}")

    assert pull_page(client) == expected_page


def test_another_account_cannot_add_a_child_to_a_room(client):
    plan = build_plan()
    push_records(client, room=[build_room()])

    response = push_records(create_authenticated_client(UserFactory()), plan=[plan])

    assert list_refusals(response) == [(plan["id"], "room_missing")]


@pytest.mark.parametrize(
    ("method", "path"), [("get", "/sync"), ("post", "/sync"), ("post", "/export")]
)
def test_endpoint_requires_a_token(api_client, method, path):
    assert get_error(getattr(api_client, method)(path)) == (401, "not_authenticated")
