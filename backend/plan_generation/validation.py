from typing import Any

from rest_framework import serializers

from common.exception_handler import flatten_errors
from plan_generation.generator import InvalidOutputError
from plan_generation.limits import MAX_FIRST_STEP_MINUTES
from plan_generation.products import Product
from plan_generation.safety import check_safety
from plan_generation.serializers import GeneratedPlanSerializer

MAX_REPORTED_ERROR_COUNT = 5


class ProductListField(serializers.ListField):
    # The default message quotes the value, which must stay out of the logs.
    child = serializers.ChoiceField(
        choices=list(Product), error_messages={"invalid_choice": "Not in the product enumeration."}
    )


class PlanOutputSerializer(GeneratedPlanSerializer):
    products = ProductListField()

    def validate_steps(self, steps: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if steps[0]["estMinutes"] > MAX_FIRST_STEP_MINUTES:
            raise serializers.ValidationError(
                f"The first step's estMinutes must be at most {MAX_FIRST_STEP_MINUTES}."
            )
        return steps


def validate_plan(output: object) -> dict[str, Any]:
    """Return `{title, steps}` from a generator's output, or raise InvalidOutputError."""
    plan = validate_output(output, PlanOutputSerializer)
    texts = [plan["title"], *(step["text"] for step in plan["steps"])]
    check_safety(texts=texts, products=plan["products"])
    return {"title": plan["title"], "steps": plan["steps"]}


def validate_output(
    output: object, serializer_class: type[serializers.Serializer[Any]]
) -> dict[str, Any]:
    serializer = serializer_class(data=output)
    if not serializer.is_valid():
        errors = [f"{name}: {message}" for name, message in flatten_errors(serializer.errors)]
        raise InvalidOutputError(" ".join(errors[:MAX_REPORTED_ERROR_COUNT]))
    return dict(serializer.validated_data)
