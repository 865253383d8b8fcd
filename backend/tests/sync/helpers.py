from uuid import uuid4

from tests.photos.helpers import ROOM_ID

STEPS = [{"text": "Clear the counter", "estMinutes": 2}]


def build_room(**overrides):
    room = {"id": str(ROOM_ID), "name": "Kitchen", "icon": "kitchen", "createdAt": 1}
    return {**room, "updatedAt": 1, **overrides}


def build_plan(**overrides):
    return {
        "id": str(uuid4()),
        "roomId": str(ROOM_ID),
        "title": "Counter reset",
        "sourcePrompt": "Counter reset",
        "steps": STEPS,
        "origin": "manual",
        "starterId": None,
        "recurrenceDays": None,
        "isDraft": False,
        "createdAt": 1,
        "updatedAt": 1,
        **overrides,
    }


def build_session(**overrides):
    return {
        "id": str(uuid4()),
        "roomId": str(ROOM_ID),
        "planId": str(uuid4()),
        "planTitle": "Counter reset",
        "steps": STEPS,
        "outcomes": ["done"],
        "substepOutcomes": None,
        "state": "completed",
        "audioMode": "ambient",
        "initialHouseState": 3,
        "initialRoomState": 3,
        "activeDurationMs": 60_000,
        "startedAt": 1,
        "lastActionAt": 2,
        "endedAt": 2,
        "completedOn": "2027-01-04",
        "updatedAt": 2,
        **overrides,
    }


def build_check_in(**overrides):
    return {"id": "2027-01-04", "mood": 3, "note": None, "updatedAt": 1, **overrides}


def push_records(client, deleted_plan_ids=(), **records):
    return client.post("/sync", {"records": records, "deletedPlanIds": list(deleted_plan_ids)})


def pull_page(client, cursor=0, page_size=500):
    return client.get("/sync", {"cursor": cursor, "pageSize": page_size}).json()


def pull_records(client, kind):
    return pull_page(client)["records"][kind]


def list_refusals(response):
    return [(refusal["id"], refusal["code"]) for refusal in response.json()["refusals"]]
