"""Converts the schedule to the records that a device would have pushed."""

import json
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time
from pathlib import Path
from random import Random
from typing import Any
from uuid import NAMESPACE_URL, uuid5

from dev.catalog import STARTER_PLANS
from dev.history.schedule import ROOM_NAMES, ScheduledSession, list_past_sessions
from sync.models import RecordKind
from sync.records import RecordData

DATA_DIRECTORY = Path(__file__).parent
LETTERS = json.loads((DATA_DIRECTORY / "letters.json").read_text(encoding="utf-8"))
PLANS: dict[str, dict[str, Any]] = {
    **{
        plan["id"]: {**plan, "origin": "starter", "sourcePrompt": plan["title"]}
        for plan in STARTER_PLANS
    },
    **json.loads((DATA_DIRECTORY / "plans.json").read_text(encoding="utf-8")),
}
UNREAD_LETTER_KEY = "four-weeks"
MILLISECONDS_PER_MINUTE = 60_000
# The app's thresholds: the days since the last clean at which states 2 to 5 begin.
HOUSE_STATE_THRESHOLDS = (2, 4, 7, 14)
NEVER_CLEANED_STATE = 3


@dataclass(frozen=True)
class SeededPhoto:
    session: RecordData
    slot: str
    room_type: str


@dataclass
class History:
    # By kind, then by id.
    records: dict[str, dict[str, RecordData]] = field(default_factory=dict)
    photos: list[SeededPhoto] = field(default_factory=list)

    def add_record(self, kind: str, record: RecordData, updated_at: int) -> None:
        """Keep the first version of a record."""
        records = self.records.setdefault(kind, {})
        records.setdefault(record["id"], {**record, "updatedAt": updated_at})

    def find_last_cleaned_date(self, room_id: str | None = None) -> date | None:
        dates = [
            date.fromisoformat(session["completedOn"])
            for session in self.records.get(RecordKind.SESSION, {}).values()
            if room_id in (None, session["roomId"])
        ]
        return max(dates, default=None)


def build_history(today: date) -> History:
    history = History()
    scheduled_sessions = list_past_sessions(today)
    created_at = _get_timestamp(scheduled_sessions[0].get_date(today), hour=9)
    for index, (room_type, name) in enumerate(ROOM_NAMES.items()):
        room = {"id": _derive_id(room_type), "name": name, "icon": room_type}
        history.add_record(RecordKind.ROOM, {**room, "createdAt": created_at + index}, created_at)
    for scheduled in scheduled_sessions:
        _add_session_records(history, scheduled, scheduled.get_date(today))
    return history


def _add_session_records(history: History, scheduled: ScheduledSession, day: date) -> None:
    session = _build_session(history, scheduled, day)
    ended_at = session["endedAt"]
    room_type = PLANS[scheduled.plan_key]["roomType"]
    history.add_record(RecordKind.PLAN, _build_plan(scheduled.plan_key, session), ended_at)
    # The letter's id and the session's states depend on the history before the session.
    if scheduled.letter_key is not None:
        letter = _build_letter(history, scheduled.letter_key, session, room_type)
        history.add_record(RecordKind.LETTER, letter, ended_at)
    history.add_record(RecordKind.SESSION, session, ended_at)
    history.add_record(RecordKind.CLEANED_DATE, {"id": day.isoformat()}, ended_at)
    if scheduled.mood is not None:
        check_in = {"id": day.isoformat(), "mood": scheduled.mood, "note": scheduled.note}
        history.add_record(RecordKind.CHECK_IN, check_in, session["startedAt"])
    history.photos.extend(SeededPhoto(session, slot, room_type) for slot in scheduled.photo_slots)


def _build_plan(plan_key: str, first_session: RecordData) -> RecordData:
    plan = PLANS[plan_key]
    return {
        **{name: plan[name] for name in ("title", "sourcePrompt", "steps", "origin")},
        "id": first_session["planId"],
        "roomId": first_session["roomId"],
        "starterId": plan_key if plan["origin"] == "starter" else None,
        "recurrenceDays": plan.get("recurrenceDays"),
        "isDraft": False,
        "createdAt": first_session["startedAt"],
    }


def _build_session(history: History, scheduled: ScheduledSession, day: date) -> RecordData:
    session_key = f"{scheduled.week_offset}:{scheduled.weekday}"
    random = Random(session_key)
    plan = PLANS[scheduled.plan_key]
    room_id = _derive_id(plan["roomType"])
    done_steps = plan["steps"][: len(plan["steps"]) - scheduled.skipped_step_count]
    estimate_ms = sum(step["estMinutes"] for step in done_steps) * MILLISECONDS_PER_MINUTE
    duration_ms = round(estimate_ms * random.uniform(0.8, 1.4))
    started_at = _get_timestamp(day, hour=random.randint(10, 19), minute=random.randrange(60))
    return {
        "id": _derive_id(session_key),
        "roomId": room_id,
        "planId": _derive_id(scheduled.plan_key),
        "planTitle": plan["title"],
        "steps": plan["steps"],
        "outcomes": ["done"] * len(done_steps) + ["skipped"] * scheduled.skipped_step_count,
        "substepOutcomes": None,
        "state": "completed",
        "audioMode": "ambient",
        "initialHouseState": _get_house_state(history.find_last_cleaned_date(), day),
        "initialRoomState": _get_house_state(history.find_last_cleaned_date(room_id), day),
        "activeDurationMs": duration_ms,
        "startedAt": started_at,
        "lastActionAt": started_at + duration_ms,
        "endedAt": started_at + duration_ms,
        "completedOn": day.isoformat(),
    }


def _build_letter(
    history: History, letter_key: str, session: RecordData, room_type: str
) -> RecordData:
    letter = LETTERS[letter_key]
    # The app's ids, which keep a device from writing the same letter again.
    subjects = {
        "firstClean": "home",
        "comeback": history.find_last_cleaned_date(),
        "streak": f"{date.fromisoformat(session['completedOn']):%G-W%V}",
        "roomDone": f"{session['roomId']}:{history.find_last_cleaned_date(session['roomId'])}",
    }
    body = "\n".join(letter["paragraphs"]).format(
        room=ROOM_NAMES[room_type],
        chore=session["planTitle"],
        steps=f"{session['outcomes'].count('done')} steps",
    )
    return {
        **{name: letter[name] for name in ("trigger", "templateNumber", "title")},
        "id": f"{letter['trigger']}:{subjects[letter['trigger']]}",
        "sessionId": session["id"],
        "body": body,
        "isRead": letter_key != UNREAD_LETTER_KEY,
        "deliveredOn": session["completedOn"],
        "createdAt": session["endedAt"],
    }


def _get_house_state(last_cleaned_on: date | None, day: date) -> int:
    if last_cleaned_on is None:
        return NEVER_CLEANED_STATE
    day_count = (day - last_cleaned_on).days
    return 1 + sum(day_count >= threshold for threshold in HOUSE_STATE_THRESHOLDS)


def _derive_id(key: str) -> str:
    return str(uuid5(NAMESPACE_URL, f"tidytuft:history:{key}"))


def _get_timestamp(day: date, *, hour: int, minute: int = 0) -> int:
    return int(datetime.combine(day, time(hour, minute), UTC).timestamp()) * 1000
