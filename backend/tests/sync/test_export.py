import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import time_machine
from asgiref.sync import async_to_sync
from django.utils import timezone
from rest_framework.test import APIClient

from photos.models import Photo
from sync.export.tokens import LINK_LIMIT
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, create_token_client, get_error
from tests.photos.helpers import PHOTO_URL, SESSION_ID, upload_photo
from tests.sync.helpers import build_check_in, build_room, push_records


def create_link(client):
    return client.post("/export").json()["path"]


def download_archive(client):
    response = APIClient().get(create_link(client))

    async def read_content():
        return b"".join([chunk async for chunk in response.streaming_content])

    return ZipFile(BytesIO(async_to_sync(read_content)()))


def test_archive_holds_the_account_and_every_page_of_records(client, user, monkeypatch):
    monkeypatch.setattr("sync.export.archive.QUERY_PAGE_SIZE", 2)
    check_ins = [build_check_in(id=f"2027-01-0{day}", note="子供部屋") for day in (1, 2, 3)]
    push_records(client, checkIn=check_ins)

    archive = download_archive(client)

    assert json.loads(archive.read("account.json"))["email"] == user.email
    assert json.loads(archive.read("checkIns.json")) == check_ins


def test_archive_entries_have_the_date_of_the_export(client):
    archive = download_archive(client)

    assert {entry.date_time[0] for entry in archive.infolist()} == {timezone.now().year}


def test_archive_holds_the_full_size_photos(client):
    upload_photo(client)

    content = download_archive(client).read(f"photos/{SESSION_ID}-before.jpg")

    assert content == client.get(PHOTO_URL).content


def test_archive_skips_a_photo_whose_file_is_gone(client):
    upload_photo(client)
    Photo.objects.update(file="missing.jpg")

    assert not [name for name in download_archive(client).namelist() if name.endswith(".jpg")]


def test_archive_holds_nothing_of_another_account(client):
    push_records(client, room=[build_room()])
    upload_photo(client)

    archive = download_archive(create_authenticated_client(UserFactory()))

    names = set(archive.namelist()) - {"account.json"}
    assert [json.loads(archive.read(name)) for name in names] == [[]] * 7


def test_link_expires(client, api_client):
    link = create_link(client)

    with time_machine.travel(timezone.now() + timedelta(minutes=5, seconds=2)):
        assert get_error(api_client.get(link)) == (404, "not_found")


def test_link_ends_with_its_device(client, api_client, user):
    link = create_link(client)

    user.devices.all().delete()

    assert get_error(api_client.get(link)) == (404, "not_found")


def test_altered_link_is_refused(client, api_client):
    assert get_error(api_client.get(create_link(client) + "x")) == (404, "not_found")


def test_link_token_is_not_an_access_token(client):
    token = create_link(client).removeprefix("/export/")

    assert get_error(create_token_client(token).get("/sync")) == (401, "not_authenticated")


def test_links_are_rate_limited(client):
    for _ in range(LINK_LIMIT.max_count):
        create_link(client)

    assert get_error(client.post("/export")) == (429, "rate_limited")
