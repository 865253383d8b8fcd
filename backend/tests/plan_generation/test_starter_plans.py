import pytest

from dev.catalog import STARTER_PLANS, WORDS_BY_ROOM_TYPE
from plan_generation.limits import MAX_STEP_TEXT_LENGTH
from plan_generation.product_mentions import find_used_products
from plan_generation.safety import check_safety
from plan_generation.validation import validate_plan

for_each_plan = pytest.mark.parametrize("plan", STARTER_PLANS, ids=lambda plan: plan["id"])


def list_texts(plan):
    return [text for step in plan["steps"] for text in [step["text"], *step.get("substeps", [])]]


def test_catalog_has_at_least_48_plans_with_unique_ids():
    assert len({plan["id"] for plan in STARTER_PLANS}) == len(STARTER_PLANS) >= 48


@pytest.mark.parametrize("room_type", [*WORDS_BY_ROOM_TYPE, "generic"])
def test_room_type_has_a_two_minute_plan_and_a_reset(room_type):
    plans = [plan for plan in STARTER_PLANS if plan["roomType"] == room_type]

    assert min(sum(step["estMinutes"] for step in plan["steps"]) for plan in plans) <= 2
    assert any("reset" in plan["keywords"] for plan in plans)


@for_each_plan
def test_plan_passes_validation_unchanged(plan):
    expected_steps = [{key: step[key] for key in ("text", "estMinutes")} for step in plan["steps"]]

    assert validate_plan(plan) == {"title": plan["title"], "steps": expected_steps}


@for_each_plan
def test_plan_with_its_substeps_is_safe_and_declares_its_products(plan):
    texts = list_texts(plan)

    check_safety(texts=texts, products=plan["products"])

    assert find_used_products("\n".join(texts)) <= set(plan["products"])


@for_each_plan
def test_substeps_fit_the_step_text_limit(plan):
    assert all(1 <= len(text.strip()) <= MAX_STEP_TEXT_LENGTH for text in list_texts(plan))
