from typing import Any

from rest_framework import serializers

from common.fields import TrimmedTextField
from plan_generation import limits


class GeneratePlanSerializer(serializers.Serializer[Any]):
    text = TrimmedTextField(
        min_length=limits.MIN_CHORE_TEXT_LENGTH, max_length=limits.MAX_CHORE_TEXT_LENGTH
    )
    roomName = TrimmedTextField(source="room_name", max_length=limits.MAX_ROOM_NAME_LENGTH)


class GeneratedStepSerializer(serializers.Serializer[Any]):
    text = TrimmedTextField(min_length=1, max_length=limits.MAX_STEP_TEXT_LENGTH)
    estMinutes = serializers.IntegerField(
        min_value=limits.MIN_STEP_MINUTES, max_value=limits.MAX_STEP_MINUTES
    )


class GeneratedPlanSerializer(serializers.Serializer[Any]):
    title = TrimmedTextField(min_length=1, max_length=limits.MAX_TITLE_LENGTH)
    # drf-spectacular emits minItems and maxItems for ListField, and not for many=True.
    steps = serializers.ListField(
        child=GeneratedStepSerializer(), min_length=1, max_length=limits.MAX_STEP_COUNT
    )
