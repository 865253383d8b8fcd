import json

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from sync import limits
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error, run_concurrently
from tests.photos.helpers import ROOM_ID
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


def test_pushed_records_are_pulled_unchanged(client):
    step = {"text": "<b>拭く</b> '; --", "estMinutes": 5, "substeps": ["One", "Two"]}
    records = {
        "room": [build_room(name="Küche")],
        "plan": [build_plan(steps=[step])],
        "session": [build_session()],
        "cleanedDate": [{"id": "2027-01-04", "updatedAt": 1}],
        "checkIn": [build_check_in(note="a" * 279 + "🧽")],
    }

    push_records(client, **records)

    assert pull_page(client)["records"] == {**records, "letter": [], "photo": []}


def test_repeated_push_takes_no_revision(client):
    plan = build_plan()

    for _ in range(2):
        push_records(client, room=[build_room()], deleted_plan_ids=[plan["id"]])

    assert pull_page(client)["latestRevision"] == 2


@pytest.mark.parametrize(("updated_at", "expected_name"), [(4, "Old"), (5, "Old"), (6, "New")])
def test_only_a_later_version_replaces_a_record(client, updated_at, expected_name):
    push_records(client, room=[build_room(name="Old", updatedAt=5)])

    push_records(client, room=[build_room(name="New", updatedAt=updated_at)])

    assert [room["name"] for room in pull_records(client, "room")] == [expected_name]


def test_plan_deletion_wins_over_a_later_edit(client):
    plan = build_plan(updatedAt=limits.MAX_TIMESTAMP_MS)
    push_records(client, deleted_plan_ids=[plan["id"]])

    push_records(client, room=[build_room()], plan=[plan])

    page = pull_page(client)
    assert (page["records"]["plan"], page["deletedIds"]["plan"]) == ([], [plan["id"]])


def test_room_deletion_wins_over_a_later_edit(client):
    client.delete(f"/rooms/{ROOM_ID}")

    push_records(client, room=[build_room(updatedAt=limits.MAX_TIMESTAMP_MS)])

    page = pull_page(client)
    assert (page["records"]["room"], page["deletedIds"]["room"]) == ([], [str(ROOM_ID)])


def test_room_deletion_removes_its_children_and_keeps_cleaned_dates(client):
    cleaned_dates = [{"id": "2027-01-04", "updatedAt": 1}]
    children = {"plan": [build_plan()], "session": [build_session()]}
    push_records(client, room=[build_room()], cleanedDate=cleaned_dates, **children)

    client.delete(f"/rooms/{ROOM_ID}")

    records = pull_page(client)["records"]
    assert {kind: rows for kind, rows in records.items() if rows} == {"cleanedDate": cleaned_dates}


def test_child_of_a_deleted_room_is_refused(client):
    session = build_session()
    client.delete(f"/rooms/{ROOM_ID}")

    response = push_records(client, session=[session])

    assert list_refusals(response) == [(session["id"], "room_deleted")]


def test_child_of_an_unknown_room_is_refused(client):
    plan = build_plan()

    assert list_refusals(push_records(client, plan=[plan])) == [(plan["id"], "room_missing")]


def test_child_may_precede_its_room_in_one_push(client):
    assert list_refusals(push_records(client, plan=[build_plan()], room=[build_room()])) == []


@pytest.mark.parametrize(
    ("kind", "record", "field_name"),
    [
        ("plan", build_plan(title="x" * 61), "title"),
        ("plan", build_plan(steps=[]), "steps"),
        ("plan", build_plan(steps=[{"text": "a\x00", "estMinutes": 1}]), "steps.0.text"),
        ("session", build_session(state="active"), "state"),
        ("checkIn", build_check_in(id="2027-02-30"), "id"),
        ("checkIn", build_check_in(mood=[1]), "mood"),
        ("photo", {"id": "any"}, "kind"),
    ],
)
def test_invalid_record_is_refused_alone_and_names_its_field(client, kind, record, field_name):
    response = push_records(client, **{kind: [record]}, room=[build_room()])

    (refusal,) = response.json()["refusals"]
    assert (refusal["id"], refusal["code"]) == (record["id"], "invalid_record")
    assert refusal["message"].startswith(f"{field_name}: ")
    assert pull_records(client, "room") == [build_room()]


def test_unpaired_surrogate_in_a_refusal_does_not_fail_the_push(client):
    records = {"room": [build_room()], "checkIn": [build_check_in(id="\ud83e", mood="\ud83e")]}
    body = json.dumps({"records": records, "deletedPlanIds": []})

    response = client.post("/sync", body, content_type="application/json")

    assert [code for _, code in list_refusals(response)] == ["invalid_record"]


def test_oversized_batch_is_refused_with_its_limit(client):
    response = push_records(client, room=[build_room()] * 201)

    assert get_error(response) == (400, "validation_error")
    assert "at most 200 changes, got 201" in response.text


def test_full_account_refuses_new_records_and_accepts_edits(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_RECORD_COUNT", 1)
    push_records(client, room=[build_room()])

    response = push_records(client, room=[build_room(updatedAt=2)], checkIn=[build_check_in()])

    assert list_refusals(response) == [("2027-01-04", "record_limit_exceeded")]


def test_room_deletion_frees_record_capacity(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_RECORD_COUNT", 2)
    push_records(client, room=[build_room()], plan=[build_plan()])

    client.delete(f"/rooms/{ROOM_ID}")

    assert list_refusals(push_records(client, checkIn=[build_check_in()])) == []


@pytest.mark.django_db
def test_query_count_is_independent_of_the_record_count():
    def count_queries(session_count):
        client = create_authenticated_client(UserFactory())
        sessions = [build_session() for _ in range(session_count)]
        with CaptureQueriesContext(connection) as queries:
            push_records(client, room=[build_room()], session=sessions)
            pull_page(client)
            client.delete(f"/rooms/{ROOM_ID}")
        return len(queries)

    assert count_queries(1) == count_queries(199)


def test_concurrent_pushes_take_consecutive_revisions(transactional_db):
    user = UserFactory()
    clients = [create_authenticated_client(user) for _ in range(6)]

    def push_check_in(index):
        push_records(clients[index], checkIn=[build_check_in(id=f"2027-01-1{index}")])

    run_concurrently(push_check_in, 6)

    page = pull_page(clients[0])
    assert (len(page["records"]["checkIn"]), page["cursor"]) == (6, 6)
