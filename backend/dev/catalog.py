"""Selects the starter plan that best answers a chore description."""

import json
import re
import unicodedata
from difflib import get_close_matches
from typing import Any

from django.conf import settings

StarterPlan = dict[str, Any]

CATALOG_PATH = settings.BASE_DIR / "plan_generation" / "starter_plans.json"
STARTER_PLANS: list[StarterPlan] = json.loads(CATALOG_PATH.read_text(encoding="utf-8"))

GENERIC_ROOM_TYPE = "generic"


def split_words(text: str) -> set[str]:
    return set(re.findall(r"\w+", unicodedata.normalize("NFKC", text).casefold()))


WORDS_BY_ROOM_TYPE = {
    "kitchen": split_words("kitchen kitchenette küche cocina cuisine"),
    "bathroom": split_words("bathroom washroom restroom ensuite badezimmer baño"),
    "bedroom": split_words("bedroom schlafzimmer dormitorio chambre"),
    "living-room": split_words("living livingroom lounge sitting den family wohnzimmer salon"),
    "office": split_words("office study workspace büro"),
    "laundry": split_words("laundry utility"),
    "hallway": split_words("hallway hall entryway entry entrance foyer corridor landing flur"),
}
ROOM_WORDS = set().union(*WORDS_BY_ROOM_TYPE.values())
RESET_WORDS = split_words(
    "chaos deep dirty disaster disgusting everything filthy gross mess messy nightmare overwhelmed"
    " reset tip whole wreck everywhere weeks months ages"
)
SHORT_CHORE_WORDS = split_words("quick small five few anything something")
# Words that name no object: "wash the dog" must not select the plan for dishes.
GENERAL_WORDS = split_words(
    "a all an and at away change clean cleaning clear do empty help here i in is it just m make me"
    " move my need needs of our out pick please room s smell so sort space start the things this"
    " tidy tidying to up very wash washing wet aufräumen putzen limpiar el la nettoyer ranger"
)
NON_OBJECT_WORDS = ROOM_WORDS | RESET_WORDS | SHORT_CHORE_WORDS | GENERAL_WORDS
# These mean another object in another room: a kitchen table is not a nightstand.
ROOM_DEPENDENT_WORDS = split_words(
    "basket bowl chair coffee cupboard drawer drawers food glass hair machine mat mop mouse pet"
    " pile rack racks screen seat shelf shelves spots surface table tile tiles"
)
# Phrases whose separate words would select the wrong plan.
PHRASE_REPLACEMENTS = {
    "washing up": "dishes",
    "bed sheets": "sheets",
    "litter box": "litterbox",
    "litter tray": "litterbox",
    "clothes away": "fold",
    "away clothes": "fold",
}

KEYWORDS = {keyword for plan in STARTER_PLANS for keyword in plan["keywords"]}
# Short words are too similar to one another for spelling correction: "shelf" and "shell".
MIN_CORRECTED_WORD_LENGTH = 7
MIN_SPELLING_SIMILARITY = 0.9

ROOM_DEPENDENT_WORD_SCORE = 0.35
SAME_ROOM_SCORE = 0.6
GENERIC_ROOM_SCORE = 0.3


def find_starter_plan(*, text: str, room_name: str) -> StarterPlan | None:
    """Return None if `text` names an object that no starter plan covers."""
    for phrase, replacement in PHRASE_REPLACEMENTS.items():
        text = text.casefold().replace(phrase, replacement)
    words = {_correct_spelling(word) for word in split_words(text)}
    room_type = _find_room_type(words) or _find_room_type(split_words(room_name))
    object_words = words - NON_OBJECT_WORDS
    # "Do the laundry" names a chore, although "laundry" is also a room.
    if "laundry" in words and not object_words and not words & (RESET_WORDS | {"room"}):
        object_words.add("laundry")

    # The only starter plan that mops is for a bathroom; the others for floors pick things up.
    if "mop" in words and room_type != "bathroom":
        return None

    best_plan = max(STARTER_PLANS, key=lambda plan: _score_plan(plan, object_words, room_type))
    if _match_keywords(best_plan, object_words, room_type):
        return best_plan
    if object_words and not words & RESET_WORDS:
        return None
    if words & SHORT_CHORE_WORDS and not words & RESET_WORDS:
        return _get_plan(GENERIC_ROOM_TYPE, keyword="quick")
    return _get_plan(room_type or GENERIC_ROOM_TYPE, keyword="reset")


def _correct_spelling(word: str) -> str:
    if len(word) < MIN_CORRECTED_WORD_LENGTH or word in NON_OBJECT_WORDS:
        return word
    return next(iter(get_close_matches(word, KEYWORDS, 1, MIN_SPELLING_SIMILARITY)), word)


def _find_room_type(words: set[str]) -> str | None:
    return next((name for name, names in WORDS_BY_ROOM_TYPE.items() if words & names), None)


def _get_plan(room_type: str, *, keyword: str) -> StarterPlan:
    return next(
        plan
        for plan in STARTER_PLANS
        if plan["roomType"] == room_type and keyword in plan["keywords"]
    )


def _match_keywords(plan: StarterPlan, words: set[str], room_type: str | None) -> list[int]:
    """Return the indexes of the plan's keywords that are in `words`."""
    if plan["roomType"] != room_type:
        words = words - ROOM_DEPENDENT_WORDS
    return [index for index, keyword in enumerate(plan["keywords"]) if keyword in words]


def _score_plan(plan: StarterPlan, words: set[str], room_type: str | None) -> tuple[float, int]:
    """Rank by matched keywords, then room, then how early the catalog lists the first match."""
    indexes = _match_keywords(plan, words, room_type)
    if not indexes:
        return 0, 0
    room_scores = {GENERIC_ROOM_TYPE: GENERIC_ROOM_SCORE, room_type: SAME_ROOM_SCORE}
    keyword_score = sum(
        ROOM_DEPENDENT_WORD_SCORE if plan["keywords"][index] in ROOM_DEPENDENT_WORDS else 1
        for index in indexes
    )
    return keyword_score + room_scores.get(plan["roomType"], 0), -indexes[0]
