from plan_generation.generator import PlanGenerator
from plan_generation.model_client import ModelClient
from plan_generation.prompting import PLAN_PROMPT, PLAN_SCHEMA


class ModelPlanGenerator(PlanGenerator):
    def __init__(self) -> None:
        self._client = ModelClient()

    def generate_plan(
        self, *, text: str, room_name: str, timeout_seconds: float, rejection_reason: str | None
    ) -> object:
        return self._client.request_json(
            system_prompt=PLAN_PROMPT,
            user_data={"chore": text, "roomName": room_name},
            schema_name="cleaning_plan",
            schema=PLAN_SCHEMA,
            timeout_seconds=timeout_seconds,
            rejection_reason=rejection_reason,
        )
