import pytest

from tests.helpers import get_error
from tests.plan_generation.requests import get_used_count, request_plan


def test_free_user_receives_a_plan_and_has_used_1_of_3(authenticated_client):
    plan = request_plan(authenticated_client, text="wipe stovetop", roomName="Kitchen").json()

    assert set(plan) == {"title", "steps"}
    assert [set(step) for step in plan["steps"]] == [{"text", "estMinutes"}] * 5
    assert get_used_count(authenticated_client) == 1


def test_generation_requires_authentication(api_client):
    assert get_error(request_plan(api_client)) == (401, "not_authenticated")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("text", "  ab  "),
        ("text", "a" * 301),
        ("text", "mop\x00"),
        ("text", 12345),
        ("text", None),
        ("roomName", "\u3000"),
        ("roomName", "a" * 41),
    ],
)
def test_invalid_input_is_reported_on_its_field(authenticated_client, field, value):
    response = request_plan(authenticated_client, **{field: value})

    assert get_error(response) == (400, "validation_error")
    assert list(response.json()["fields"]) == [field]


def test_lengths_count_code_points_after_trimming(authenticated_client):
    response = request_plan(authenticated_client, text=f" {'🧹' * 300} ", roomName="🛁" * 40)

    assert response.status_code == 200


@pytest.mark.parametrize("key", ["", "a" * 129, "two words"])
def test_invalid_idempotency_key_is_reported(authenticated_client, key):
    assert list(request_plan(authenticated_client, key=key).json()["fields"]) == ["Idempotency-Key"]
