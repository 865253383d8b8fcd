import pytest

from plan_generation.generator import InvalidOutputError
from plan_generation.validation import validate_plan
from tests.plan_generation.outputs import build_output, build_step


def test_plan_at_every_upper_limit_is_valid():
    steps = [build_step("🧽" * 200, 2), *[build_step(minutes=60)] * 14]

    assert validate_plan(build_output(title="🧽" * 60, steps=steps))["steps"] == steps


def test_text_is_trimmed_and_unknown_keys_are_dropped():
    output = build_output(title=" Shelf ", steps=[{**build_step(" Wipe\n"), "tip": "x"}], note="x")

    assert validate_plan(output) == {"title": "Shelf", "steps": [build_step("Wipe")]}


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"title": " "}, "title"),
        ({"title": "a" * 61}, "title"),
        ({"steps": []}, "steps"),
        ({"steps": "Wipe"}, "steps"),
        ({"steps": ["Wipe"]}, "steps.0"),
        ({"steps": [build_step()] * 16}, "steps"),
        ({"steps": [build_step("")]}, "steps.0.text"),
        ({"steps": [build_step("a" * 201)]}, "steps.0.text"),
        ({"steps": [build_step("a\x00")]}, "steps.0.text"),
        ({"steps": [build_step("a\ud83e")]}, "steps.0.text"),
        ({"steps": [build_step(minutes=0)]}, "steps.0.estMinutes"),
        ({"steps": [build_step(minutes=1.5)]}, "steps.0.estMinutes"),
        ({"steps": [build_step(minutes=True)]}, "steps.0.estMinutes"),
        ({"steps": [build_step(), build_step(minutes=61)]}, "steps.1.estMinutes"),
        ({"steps": [build_step(minutes=3)]}, "first step"),
        ({"products": None}, "products"),
        ({"products": ["Javel"]}, "products.0"),
    ],
)
def test_invalid_field_is_named_in_the_rejection(overrides, expected_reason):
    with pytest.raises(InvalidOutputError, match=expected_reason):
        validate_plan(build_output(**overrides))


@pytest.mark.parametrize("output", [None, [], "plan", {}])
def test_output_of_another_shape_is_rejected(output):
    with pytest.raises(InvalidOutputError):
        validate_plan(output)


def test_title_is_part_of_the_safety_check():
    output = build_output(title="Bleach the sink", steps=[build_step("Spray with vinegar")])

    with pytest.raises(InvalidOutputError, match="Unsafe"):
        validate_plan(output)
