import pytest

from dev.catalog import STARTER_PLANS
from plan_generation.substeps.services import generate_substeps
from tests.factories import UserFactory
from tests.plan_generation.outputs import build_step

pytestmark = pytest.mark.django_db


def divide_step(steps, step_index=0):
    result = generate_substeps(
        user=UserFactory(pro=True),
        title="Plan",
        steps=steps,
        step_index=step_index,
        other_substeps=[],
        idempotency_key=None,
    )
    return result["substeps"]


def test_starter_step_gets_the_catalog_substeps():
    steps = STARTER_PLANS[0]["steps"]
    step_index = next(index for index, step in enumerate(steps) if "substeps" in step)

    assert divide_step(steps, step_index) == steps[step_index]["substeps"]


def test_compound_step_is_divided_at_its_clauses():
    substeps = divide_step([build_step("Lift the rug, then shake it outside")])

    assert substeps == ["Lift the rug", "Shake it outside"]


def test_known_verb_selects_matching_substeps():
    assert divide_step([build_step("WIPE the piano")])[0] == "Pick up a cloth or sponge"


@pytest.mark.parametrize(
    "text", ["子供部屋", "🧽", ". . .", "a" * 200, "a. b. c. d. e. f"], ids=len
)
def test_any_step_gets_valid_substeps(text):
    assert 2 <= len(divide_step([build_step(text)])) <= 4
