"""The seeded history: three weeks of cleaning, a gap of two weeks and a comeback.

Dates are relative to the current ISO week, so the streaks and letters are the same on any weekday.
"""

from calendar import FRIDAY, MONDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY, WEDNESDAY
from dataclasses import dataclass
from datetime import date, timedelta

from photos.models import PhotoSlot

ROOM_NAMES = {
    "kitchen": "Kitchen",
    "bathroom": "Bathroom",
    "bedroom": "Bedroom",
    "living-room": "Living room",
    "office": "Office",
}
BOTH_SLOTS = (PhotoSlot.BEFORE, PhotoSlot.AFTER)


@dataclass(frozen=True)
class ScheduledSession:
    week_offset: int
    weekday: int
    # A key of plans.json, or the id of a starter plan.
    plan_key: str
    # A key of letters.json. The session must meet that letter's trigger.
    letter_key: str | None = None
    photo_slots: tuple[PhotoSlot, ...] = ()
    skipped_step_count: int = 0
    # The check-in of that day.
    mood: int | None = None
    note: str | None = None

    def get_date(self, today: date) -> date:
        return today + timedelta(weeks=self.week_offset, days=self.weekday - today.weekday())


SESSIONS = (
    ScheduledSession(-9, WEDNESDAY, "one-clear-counter", "first-clean", mood=2, note="Trying this"),
    ScheduledSession(-9, THURSDAY, "make-the-bed", mood=3),
    ScheduledSession(-9, SATURDAY, "clear-the-sink", photo_slots=BOTH_SLOTS, mood=4),
    ScheduledSession(-9, SUNDAY, "shine-the-bathroom-sink"),
    ScheduledSession(-8, MONDAY, "after-dinner", "first-two-weeks", mood=4),
    ScheduledSession(-8, WEDNESDAY, "round-up-the-cups"),
    ScheduledSession(-8, FRIDAY, "friday-desk", photo_slots=BOTH_SLOTS, mood=3),
    ScheduledSession(-8, SATURDAY, "guests", photo_slots=BOTH_SLOTS, mood=5, note="Game night!"),
    ScheduledSession(-8, SUNDAY, "clothes-off-the-floor", skipped_step_count=2),
    ScheduledSession(-7, TUESDAY, "after-dinner", mood=2, note="Big deadline coming up"),
    ScheduledSession(-7, THURSDAY, "shine-the-bathroom-sink", skipped_step_count=1, mood=1),
    ScheduledSession(-4, TUESDAY, "one-clear-counter", "comeback", mood=2, note="Long few weeks"),
    ScheduledSession(-4, THURSDAY, "clear-the-sink", photo_slots=BOTH_SLOTS, mood=3),
    ScheduledSession(-4, SATURDAY, "shower-scrub", "bathroom", BOTH_SLOTS),
    ScheduledSession(-4, SUNDAY, "clothes-off-the-floor", "bedroom", BOTH_SLOTS, mood=4),
    ScheduledSession(-3, MONDAY, "after-dinner", "second-two-weeks"),
    ScheduledSession(-3, TUESDAY, "make-the-bed", mood=3),
    ScheduledSession(-3, THURSDAY, "guests", "living-room", BOTH_SLOTS, mood=4),
    ScheduledSession(-3, FRIDAY, "friday-desk", "office", BOTH_SLOTS),
    ScheduledSession(-3, SUNDAY, "stovetop-rescue", photo_slots=(PhotoSlot.AFTER,), mood=5),
    ScheduledSession(-2, MONDAY, "shine-the-bathroom-sink"),
    ScheduledSession(-2, WEDNESDAY, "after-dinner", skipped_step_count=1, mood=2, note="Tired"),
    ScheduledSession(-2, FRIDAY, "friday-desk"),
    ScheduledSession(-2, SATURDAY, "round-up-the-cups", mood=3),
    ScheduledSession(-2, SUNDAY, "fresh-sheets", photo_slots=BOTH_SLOTS, mood=4),
    ScheduledSession(-1, MONDAY, "after-dinner", "four-weeks", mood=4, note="Slept so well"),
    ScheduledSession(-1, TUESDAY, "make-the-bed"),
    ScheduledSession(-1, THURSDAY, "shower-scrub", photo_slots=BOTH_SLOTS, mood=3),
    ScheduledSession(-1, FRIDAY, "friday-desk"),
    ScheduledSession(-1, SATURDAY, "guests", photo_slots=BOTH_SLOTS, mood=5),
    ScheduledSession(-1, SUNDAY, "stovetop-rescue", photo_slots=BOTH_SLOTS),
    ScheduledSession(0, MONDAY, "make-the-bed", mood=3),
    ScheduledSession(0, TUESDAY, "after-dinner"),
    ScheduledSession(0, THURSDAY, "shine-the-bathroom-sink", mood=4),
    ScheduledSession(0, FRIDAY, "friday-desk", photo_slots=BOTH_SLOTS, mood=4),
)


def list_past_sessions(today: date) -> list[ScheduledSession]:
    return [session for session in SESSIONS if session.get_date(today) < today]
