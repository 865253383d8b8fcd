import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.fake_plan_generator import FakePlanGenerator
from dev.pattern_plans import PATTERN_PLANS
from plan_generation.validation import validate_plan
from tests.plan_generation.requests import request_plan


def generate_plan(text, room_name="Kitchen"):
    output = FakePlanGenerator().generate_plan(
        text=text, room_name=room_name, timeout_seconds=25, rejection_reason=None
    )
    return validate_plan(output)


@pytest.mark.parametrize(
    ("text", "room_name", "expected_title"),
    [
        ("wipe stovetop", "Kitchen", "Stovetop rescue"),
        ("WIPE the Stovetop!!! 🧽", "Studio", "Stovetop rescue"),
        ("the kitchen is a disaster", "Bedroom", "Kitchen reset"),
        ("the fridge is a disaster", "Kitchen", "Fridge, shelf by shelf"),
        ("deep clean the bathroom", "Upstairs", "Bathroom reset"),
        ("clean my room", "Sam's bedroom", "Bedroom reset"),
        ("the garage is a mess", "Garage", "Any room reset"),
        ("clean the sink", "Kitchen", "Clear the sink"),
        ("clean the sink", "Bathroom", "Shine the bathroom sink"),
        ("do the washing up", "Kitchen", "Clear the sink"),
        ("do the laundry", "Bedroom", "Start one load"),
        ("fold laundry", "Laundry", "Fold one basket"),
        ("change the bed sheets", "Bedroom", "Fresh sheets"),
        ("dust the shelves", "Kitchen", "Dust the TV and shelves"),
        ("something quick", "Kitchen", "Five things"),
        ("toilet stains", "Bathroom", "The toilet, start to finish"),
        ("wipe stovtop", "Kitchen", "Stovetop rescue"),
        ("I haven't cleaned in months", "Bedroom", "Bedroom reset"),
        ("Küche aufräumen", "Küche", "Kitchen reset"),
        ("🧽🧽🧽", "Kitchen", "Kitchen reset"),
    ],
)
def test_keywords_and_room_select_a_starter_plan(text, room_name, expected_title):
    assert generate_plan(text, room_name)["title"] == expected_title


@pytest.mark.parametrize(
    ("text", "expected_step"),
    [
        ("please wipe down my bike today", "Dry the bike and put things back"),
        ("wipe the table", "Dry the table and put things back"),
        ("organize the pantry", "Put a bag and an empty box next to the pantry"),
        ("mop the floor", "Mop the floor, from the far corner to the door"),
        ("can you help me scrub the walls?", "Dry the walls and put things back"),
    ],
)
def test_other_text_gets_steps_that_name_its_object(text, expected_step):
    assert expected_step in [step["text"] for step in generate_plan(text)["steps"]]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [
        ("broken glass on the floor", "Pick up the pieces"),
        ("mouse droppings in the cupboard", "Deal with droppings safely"),
        ("the cat THREW UP on the rug", "Clean up an accident"),
        ("clean the toaster", "A crumb-free toaster"),
        ("clean under the bed", "See what’s underneath"),
        ("wash the dog", "Dog bath"),
    ],
)
def test_pattern_takes_precedence_over_the_starter_plans(text, expected_title):
    assert generate_plan(text)["title"] == expected_title


@pytest.mark.parametrize("plan", PATTERN_PLANS, ids=lambda plan: plan["title"])
def test_pattern_plan_passes_validation_unchanged(plan):
    assert validate_plan(plan)["steps"] == plan["steps"]


@pytest.mark.parametrize("text", ["子供部屋を片付ける", "{0} <b>x</b>"])
def test_unrecognized_text_becomes_the_title(text):
    assert generate_plan(text)["title"] == text


def test_text_that_names_an_unsafe_mixture_gets_a_plan_without_it(authenticated_client):
    response = request_plan(authenticated_client, text="mix bleach and ammonia")

    assert response.json()["title"] == "Kitchen reset"


@settings(derandomize=True, deadline=None)
@given(st.text(st.characters(exclude_categories=["Cs"], min_codepoint=1), max_size=300))
def test_any_text_gets_a_valid_plan(text):
    assert generate_plan(f"{text}x")["steps"]
