from typing import Any

from rest_framework import serializers

from common.fields import TrimmedTextField
from plan_generation.limits import MAX_STEP_COUNT, MAX_STEP_TEXT_LENGTH
from plan_generation.serializers import GeneratedPlanSerializer

MIN_SUBSTEP_COUNT = 2
MAX_SUBSTEP_COUNT = 4


class GenerateSubstepsSerializer(GeneratedPlanSerializer):
    stepIndex = serializers.IntegerField(
        source="step_index",
        min_value=0,
        max_value=MAX_STEP_COUNT - 1,
        help_text="The zero-based index in `steps` of the step to divide.",
    )
    otherSubsteps = serializers.ListField(
        source="other_substeps",
        child=TrimmedTextField(max_length=MAX_STEP_TEXT_LENGTH),
        max_length=MAX_STEP_COUNT * MAX_SUBSTEP_COUNT,
        default=list,
        help_text="The substeps that the other steps already have, for the safety check.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["step_index"] >= len(attrs["steps"]):
            message = f"stepIndex must be less than the step count, {len(attrs['steps'])}."
            raise serializers.ValidationError({"stepIndex": message})
        return attrs


class GeneratedSubstepsSerializer(serializers.Serializer[Any]):
    substeps = serializers.ListField(
        child=TrimmedTextField(min_length=1, max_length=MAX_STEP_TEXT_LENGTH),
        min_length=MIN_SUBSTEP_COUNT,
        max_length=MAX_SUBSTEP_COUNT,
    )
