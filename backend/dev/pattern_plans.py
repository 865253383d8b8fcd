"""Plans for chores that the starter plans would answer wrongly, hazardous ones first."""

import json
import re
from pathlib import Path
from typing import Any

PATTERN_PLANS: list[dict[str, Any]] = json.loads(
    Path(__file__).with_suffix(".json").read_text(encoding="utf-8")
)


def find_pattern_plan(text: str) -> dict[str, Any] | None:
    """Return the first plan whose `pattern` matches whole words of `text`."""
    chore = " ".join(text.casefold().split())
    return next(
        (plan for plan in PATTERN_PLANS if re.search(rf"\b(?:{plan['pattern']})\b", chore)), None
    )
