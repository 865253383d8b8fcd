from datetime import date, timedelta
from io import BytesIO

import pytest
from PIL import Image

from dev.history.records import build_history
from dev.history.seed import seed_history
from photos.services import delete_room
from sync.limits import MAX_PAGE_SIZE
from sync.models import SyncedRecord
from sync.pull import pull_changes

TODAY = date(2027, 1, 13)
# Every weekday, with a history that crosses ISO week 53.
WEEK = [TODAY + timedelta(days=day_count) for day_count in range(7)]


def list_records(today, kind):
    return list(build_history(today).records[kind].values())


def list_expected_letters(sessions):
    """Replay the app's triggers, and return (session id, trigger) pairs."""
    letters, cleaned_weeks, room_dates = [], set(), {}
    first_date = home_date = date.fromisoformat(sessions[0]["completedOn"])
    for session in sessions:
        day = date.fromisoformat(session["completedOn"])
        monday = day - timedelta(days=day.weekday())
        if not cleaned_weeks:
            letters.append((session["id"], "firstClean"))
        if (day - room_dates.get(session["roomId"], first_date)).days >= 14:
            trigger = "comeback" if (day - home_date).days >= 14 else "roomDone"
            letters.append((session["id"], trigger))
        week_count = 1
        while monday - timedelta(weeks=week_count) in cleaned_weeks:
            week_count += 1
        if monday not in cleaned_weeks and week_count in (2, 4, 8):
            letters.append((session["id"], "streak"))
        cleaned_weeks.add(monday)
        room_dates[session["roomId"]] = home_date = day
    return letters


@pytest.mark.parametrize("today", WEEK)
def test_letters_are_those_that_the_sessions_earn(today):
    letters = [(letter["sessionId"], letter["trigger"]) for letter in list_records(today, "letter")]

    assert letters == list_expected_letters(list_records(today, "session"))


@pytest.mark.parametrize("today", WEEK)
def test_history_spans_two_months_and_ends_just_before_today(today):
    ages = [
        (today - date.fromisoformat(record["id"])).days
        for record in list_records(today, "cleanedDate")
    ]

    assert min(ages) in (1, 2)
    assert 60 <= max(ages) <= 70


def test_history_is_deterministic():
    assert build_history(TODAY) == build_history(TODAY)


def test_pull_returns_every_kind_of_record(user):
    seed_history(user=user, today=TODAY)

    records = pull_changes(user=user, cursor=0, page_size=MAX_PAGE_SIZE)["records"]

    assert {kind: len(kind_records) for kind, kind_records in records.items()} == {
        "room": 5,
        "plan": 12,
        "session": 33,
        "cleanedDate": 33,
        "checkIn": 21,
        "letter": 9,
        "photo": 25,
    }


def test_seeded_photo_downloads_as_a_jpeg(user, authenticated_client):
    seed_history(user=user, today=TODAY)
    photo = pull_changes(user=user, cursor=0, page_size=MAX_PAGE_SIZE)["records"]["photo"][0]

    response = authenticated_client.get(f"/sessions/{photo['sessionId']}/photos/{photo['slot']}")

    assert Image.open(BytesIO(response.content)).format == "JPEG"


def test_later_seeding_keeps_the_changes_made_since(user):
    seed_history(user=user, today=TODAY)
    delete_room(user=user, room_id=list_records(TODAY, "room")[0]["id"])
    expected_rows = list(SyncedRecord.objects.order_by("revision").values())

    seed_history(user=user, today=TODAY + timedelta(weeks=1))

    assert list(SyncedRecord.objects.order_by("revision").values()) == expected_rows
