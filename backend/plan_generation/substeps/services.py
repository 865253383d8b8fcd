from typing import Any

from accounts.models import User
from common.errors import ApiError, ErrorCode
from plan_generation.generator import InvalidOutputError
from plan_generation.quota import run_with_quota
from plan_generation.retry import run_with_retry
from plan_generation.safety import check_safety
from plan_generation.substeps.generator import SubstepRequest, get_substep_generator
from plan_generation.substeps.serializers import GeneratedSubstepsSerializer
from plan_generation.validation import ProductListField, validate_output
from subscriptions.entitlement import require_pro


class SubstepsOutputSerializer(GeneratedSubstepsSerializer):
    products = ProductListField()


def generate_substeps(
    *,
    user: User,
    title: str,
    steps: list[dict[str, Any]],
    step_index: int,
    other_substeps: list[str],
    idempotency_key: str | None,
) -> dict[str, Any]:
    require_pro(user)
    request = SubstepRequest(title, [step["text"] for step in steps], step_index, other_substeps)
    plan_texts = [title, *request.step_texts, *other_substeps]
    # A manual or edited plan can be unsafe by itself, and then no output could pass.
    try:
        check_safety(texts=plan_texts, products=[])
    except InvalidOutputError as error:
        raise ApiError(ErrorCode.PLAN_GENERATION_FAILED, str(error)) from error

    def attempt_generation(timeout_seconds: float, rejection_reason: str | None) -> dict[str, Any]:
        output = get_substep_generator().generate_substeps(
            request, timeout_seconds=timeout_seconds, rejection_reason=rejection_reason
        )
        result = validate_output(output, SubstepsOutputSerializer)
        check_safety(texts=[*plan_texts, *result["substeps"]], products=result["products"])
        return {"substeps": result["substeps"]}

    return run_with_quota(
        user=user,
        operation="substeps",
        idempotency_key=idempotency_key,
        generate=lambda: run_with_retry(attempt_generation),
    )
