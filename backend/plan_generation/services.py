from typing import Any

from accounts.models import User
from plan_generation.generator import get_plan_generator
from plan_generation.quota import run_with_quota
from plan_generation.retry import run_with_retry
from plan_generation.validation import validate_plan


def generate_plan(
    *, user: User, text: str, room_name: str, idempotency_key: str | None
) -> dict[str, Any]:
    def attempt_generation(timeout_seconds: float, rejection_reason: str | None) -> dict[str, Any]:
        output = get_plan_generator().generate_plan(
            text=text,
            room_name=room_name,
            timeout_seconds=timeout_seconds,
            rejection_reason=rejection_reason,
        )
        return validate_plan(output)

    return run_with_quota(
        user=user,
        operation="plan",
        idempotency_key=idempotency_key,
        generate=lambda: run_with_retry(attempt_generation),
    )
