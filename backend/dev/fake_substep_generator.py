import re
import time

from django.conf import settings

from dev.catalog import STARTER_PLANS, split_words
from plan_generation.substeps.generator import SubstepGenerator, SubstepRequest
from plan_generation.substeps.serializers import MAX_SUBSTEP_COUNT, MIN_SUBSTEP_COUNT

SUBSTEPS_BY_STEP_TEXT: dict[str, list[str]] = {
    step["text"].casefold(): step["substeps"]
    for plan in STARTER_PLANS
    for step in plan["steps"]
    if "substeps" in step
}
CLAUSE_SEPARATOR = re.compile(r",? (?:and )?then |[.;] ", re.IGNORECASE)
SUBSTEPS_BY_VERBS = {
    "wipe scrub dust polish clean": [
        "Pick up a cloth or sponge",
        "Do one patch the size of your hand",
        "Do the half nearest to you",
        "Do the other half",
    ],
    "vacuum hoover sweep mop": [
        "Get it out and carry it to the far corner",
        "Do just that corner",
        "Work your way back to the door",
    ],
    "wash rinse dry": ["Pick up the nearest one", "Do just that one", "Do the rest, one at a time"],
    "put pick gather collect sort fold hang move take throw clear empty carry": [
        "Pick up the thing nearest to you",
        "Put it where it needs to go",
        "Do three more",
        "Do the rest, one at a time",
    ],
}
DEFAULT_SUBSTEPS = [
    "Go and stand where it happens",
    "Do only the first ten seconds",
    "Keep going until it\u2019s done",
]


class FakeSubstepGenerator(SubstepGenerator):
    def generate_substeps(
        self, request: SubstepRequest, *, timeout_seconds: float, rejection_reason: str | None
    ) -> object:
        time.sleep(settings.FAKE_MODEL_DELAY_SECONDS)
        text = request.step_text
        substeps = SUBSTEPS_BY_STEP_TEXT.get(text.casefold()) or _compose_substeps(text)
        return {"substeps": substeps, "products": []}


def _compose_substeps(text: str) -> list[str]:
    clauses = [clause for part in CLAUSE_SEPARATOR.split(text) if (clause := part.strip())]
    if MIN_SUBSTEP_COUNT <= len(clauses) <= MAX_SUBSTEP_COUNT:
        return [clause[0].upper() + clause[1:] for clause in clauses]
    first_word = split_words(text.partition(" ")[0])
    for verbs, substeps in SUBSTEPS_BY_VERBS.items():
        if first_word & split_words(verbs):
            return substeps
    return DEFAULT_SUBSTEPS
