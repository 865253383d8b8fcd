import json

import pytest

from config import settings as production_settings
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, get_error
from tests.model_server import build_completion
from tests.plan_generation.outputs import build_step
from tests.plan_generation.requests import get_used_count

SUBSTEPS = ["Pick up the sponge", "Scrub the left half"]
GENERATION_FAILED = (422, "plan_generation_failed")


def build_reply(substeps=SUBSTEPS, products=(), **options):
    return build_completion({"substeps": substeps, "products": products}, **options)


def request_substeps(client, *, texts=("Open the window", "Scrub the tub"), key="key", **fields):
    body = {"title": "Bath", "steps": list(map(build_step, texts)), "stepIndex": 1, **fields}
    return client.post("/plans/substeps", body, headers={"Idempotency-Key": key})


@pytest.fixture(autouse=True)
def model_generator(model_server, settings):
    settings.SUBSTEP_GENERATOR = production_settings.SUBSTEP_GENERATOR
    model_server.replies = [build_reply()]


@pytest.fixture
def pro_client(db):
    return create_authenticated_client(UserFactory(pro=True))


def test_success_counts_under_fair_use(pro_client):
    assert request_substeps(pro_client).json() == {"substeps": SUBSTEPS}
    assert get_used_count(pro_client) == 1


def test_model_receives_the_whole_plan_as_data(model_server, pro_client):
    texts = ["Lüften", "Wanne schrubben", "Abspülen"]

    request_substeps(pro_client, texts=texts, otherSubsteps=["Fenster öffnen"])

    assert json.loads(model_server.requests[0]["messages"][1]["content"]) == {
        "title": "Bath",
        "earlierSteps": ["Lüften"],
        "step": "Wanne schrubben",
        "laterSteps": ["Abspülen"],
        "otherSubsteps": ["Fenster öffnen"],
    }


def test_free_user_is_refused_without_using_quota(model_server, authenticated_client):
    assert get_error(request_substeps(authenticated_client)) == (402, "pro_required")
    assert (get_used_count(authenticated_client), model_server.requests) == (0, [])


def test_fair_use_limit_applies(db):
    client = create_authenticated_client(UserFactory(pro=True, ai_plan_count=200))

    assert get_error(request_substeps(client)) == (429, "fair_use_limit")


def test_repeated_key_returns_the_stored_result(model_server, pro_client):
    request_substeps(pro_client)

    assert request_substeps(pro_client).json() == {"substeps": SUBSTEPS}
    assert (get_used_count(pro_client), len(model_server.requests)) == (1, 1)


@pytest.mark.parametrize("substeps", [["a"], ["a"] * 5, ["a", " "], ["a", "b" * 201], ["a", 2]])
def test_invalid_output_fails_after_one_retry_and_is_not_counted(
    model_server, pro_client, substeps
):
    model_server.replies = [build_reply(substeps)]

    assert get_error(request_substeps(pro_client)) == GENERATION_FAILED
    assert (get_used_count(pro_client), len(model_server.requests)) == (0, 2)


def test_substep_that_reacts_with_another_step_is_retried(model_server, pro_client):
    model_server.replies = [build_reply(["Spray vinegar", "Scrub"]), build_reply()]

    response = request_substeps(pro_client, texts=["Pour bleach in the toilet", "Scrub the tub"])

    assert response.json() == {"substeps": SUBSTEPS}


def test_substep_that_reacts_with_an_existing_substep_is_retried(model_server, pro_client):
    model_server.replies = [build_reply(["Spray vinegar", "Scrub"]), build_reply()]

    response = request_substeps(pro_client, otherSubsteps=["Pour bleach in the toilet"])

    assert response.json() == {"substeps": SUBSTEPS}


def test_declared_products_are_checked_in_any_language(model_server, pro_client):
    model_server.replies = [build_reply(["Essig sprühen", "Wischen"], ["bleach", "vinegar"])]

    assert (
        get_error(request_substeps(pro_client, texts=["Chlor nehmen", "Putzen"]))
        == GENERATION_FAILED
    )


def test_unsafe_plan_is_refused_without_a_model_request(model_server, pro_client):
    assert (
        get_error(request_substeps(pro_client, texts=["Use bleach", "Use vinegar"]))
        == GENERATION_FAILED
    )
    assert model_server.requests == []


def test_slow_model_is_unavailable_at_the_deadline(model_server, pro_client, settings):
    settings.MODEL_TIMEOUT_SECONDS = 0.3
    model_server.replies = [build_reply(byte_interval_seconds=0.05)]

    assert get_error(request_substeps(pro_client)) == (503, "model_unavailable")


@pytest.mark.parametrize(
    ("field", "value"),
    [("stepIndex", 2), ("stepIndex", -1), ("title", " "), ("steps", [build_step()] * 16)],
)
def test_invalid_field_is_named(pro_client, field, value):
    assert list(request_substeps(pro_client, **{field: value}).json()["fields"]) == [field]
