from plan_generation.limits import MAX_STEP_TEXT_LENGTH
from plan_generation.model_client import ModelClient
from plan_generation.prompting import (
    PRODUCTS_SCHEMA,
    SAFETY_RULES,
    STEP_TEXT_SCHEMA,
    build_object_schema,
    load_prompt,
)
from plan_generation.substeps.generator import SubstepGenerator, SubstepRequest
from plan_generation.substeps.serializers import MAX_SUBSTEP_COUNT, MIN_SUBSTEP_COUNT

SUBSTEPS_PROMPT = load_prompt(
    "substeps.txt",
    safety_rules=SAFETY_RULES,
    min_substep_count=MIN_SUBSTEP_COUNT,
    max_substep_count=MAX_SUBSTEP_COUNT,
    max_step_text_length=MAX_STEP_TEXT_LENGTH,
)
SUBSTEPS_SCHEMA = build_object_schema(
    {
        "substeps": {
            "type": "array",
            "minItems": MIN_SUBSTEP_COUNT,
            "maxItems": MAX_SUBSTEP_COUNT,
            "items": STEP_TEXT_SCHEMA,
        },
        "products": PRODUCTS_SCHEMA,
    }
)


class ModelSubstepGenerator(SubstepGenerator):
    def __init__(self) -> None:
        self._client = ModelClient()

    def generate_substeps(
        self, request: SubstepRequest, *, timeout_seconds: float, rejection_reason: str | None
    ) -> object:
        return self._client.request_json(
            system_prompt=SUBSTEPS_PROMPT,
            user_data={
                "title": request.title,
                "earlierSteps": request.step_texts[: request.step_index],
                "step": request.step_text,
                "laterSteps": request.step_texts[request.step_index + 1 :],
                "otherSubsteps": request.other_substeps,
            },
            schema_name="cleaning_substeps",
            schema=SUBSTEPS_SCHEMA,
            timeout_seconds=timeout_seconds,
            rejection_reason=rejection_reason,
        )
