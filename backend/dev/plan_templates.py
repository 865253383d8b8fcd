"""Composes a plan around the user's own words when no starter plan matches."""

import re
from typing import Any

from plan_generation.limits import MAX_TITLE_LENGTH

Steps = tuple[tuple[str, int], ...]

MAX_OBJECT_LENGTH = 40

SORTING_STEPS = (
    ("Put a bag and an empty box next to the {object}", 2),
    ("Drop any obvious trash in the bag", 3),
    ("Put things that live somewhere else in the box", 4),
    ("Group what is left, like with like", 5),
    ("Put one group back neatly, then the next", 5),
    ("Carry the bag and the box out with you", 2),
)
CLEANING_STEPS = (
    ("Wet a cloth and take it to the {object}", 1),
    ("Move anything in the way to one side", 2),
    ("Wipe the loose dirt off the {object}, top first", 3),
    ("Go over the stuck spots with a drop of dish soap", 4),
    ("Wipe off the suds with a rinsed cloth", 2),
    ("Dry the {object} and put things back", 2),
)
MOPPING_STEPS = (
    ("Lift one thing off the floor and set it up high", 1),
    ("Move chairs, mats and bins out of the way", 2),
    ("Sweep the crumbs into a dustpan", 4),
    ("Fill a bucket with warm water and a drop of dish soap", 2),
    ("Mop the {object}, from the far corner to the door", 7),
    ("Empty the bucket and stand the mop up to dry", 2),
)
GENERAL_STEPS: Steps = (
    ("Go and stand where the job is", 1),
    ("Clear a small space to work in", 2),
    ("Fetch the first thing you\u2019ll need", 2),
    ("Do the easiest part", 4),
    ("Keep going on the part right next to it", 5),
    ("Put away what you used", 2),
)

STEPS_BY_VERB: dict[str, Steps] = {
    **dict.fromkeys(("sort", "tidy", "organise", "organize", "declutter", "clear"), SORTING_STEPS),
    **dict.fromkeys(("clean", "wipe", "wash", "scrub", "polish", "rinse"), CLEANING_STEPS),
    "mop": MOPPING_STEPS,
}
# "Please wipe down my bike today" has the verb "wipe" and the object "bike".
CHORE_PATTERN = re.compile(
    r"(?:(?:please|can you|help me|(?:i )?(?:need|want|have) to) )*(?:deep )?"
    rf"(?P<verb>{'|'.join(STEPS_BY_VERB)})(?: (?:up|out|down|off|through))?"
    r"(?: (?:the|my|our|a|an|this|that|these|those))? (?P<object>\w[\w ']*?)"
    r"(?: (?:please|today|now))*\W*",
    re.IGNORECASE,
)


def compose_plan(text: str) -> dict[str, Any]:
    chore = " ".join(text.split()) or "Tidy up"
    chore = "Mop the floor" if chore.casefold() == "mop" else chore
    match = CHORE_PATTERN.fullmatch(chore)
    title, object_name, steps = chore, "", GENERAL_STEPS
    if match and len(match["object"]) <= MAX_OBJECT_LENGTH:
        object_name = match["object"]
        title = f"{match['verb']} the {object_name}"
        steps = STEPS_BY_VERB.get(match["verb"].lower(), GENERAL_STEPS)
    return {
        "title": _truncate_text(title[0].upper() + title[1:], MAX_TITLE_LENGTH),
        "steps": [
            {"text": template.format(object=object_name), "estMinutes": minutes}
            for template, minutes in steps
        ],
        "products": ["dish_soap"] if steps in (CLEANING_STEPS, MOPPING_STEPS) else [],
    }


def _truncate_text(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    # Text without spaces, such as Japanese, is cut at the limit.
    return text[: max_length - 1].rsplit(" ", 1)[0] + "…"
