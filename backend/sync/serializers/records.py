"""The fields of each record kind. They equal the columns of the app's tables."""

from typing import Any

from rest_framework import serializers

from accounts.models import AudioMode
from common.fields import TrimmedTextField
from photos.models import PhotoSlot
from plan_generation import limits as plan_limits
from plan_generation.serializers import GeneratedStepSerializer
from plan_generation.substeps.serializers import MAX_SUBSTEP_COUNT
from sync import limits

ROOM_TYPES = (
    "kitchen",
    "bathroom",
    "bedroom",
    "living-room",
    "office",
    "laundry",
    "hallway",
    "generic",
)
PLAN_ORIGINS = ("generated", "manual", "starter")
ENDED_SESSION_STATES = ("completed", "abandoned")
STEP_OUTCOMES = ("done", "skipped")
LETTER_TRIGGERS = ("firstClean", "comeback", "streak", "roomDone")
LETTER_TEMPLATE_NUMBERS = (1, 2, 3, 4, 5, 6)
FIVE_POINT_SCALE = [(value, value) for value in range(1, 6)]


class MillisecondsField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=limits.MAX_TIMESTAMP_MS, **kwargs)


class RecordSerializer(serializers.Serializer[Any]):
    updatedAt = MillisecondsField(help_text="Unix time in milliseconds. The later version wins.")


class StepRecordSerializer(GeneratedStepSerializer):
    substeps = serializers.ListField(
        child=TrimmedTextField(max_length=plan_limits.MAX_STEP_TEXT_LENGTH),
        max_length=MAX_SUBSTEP_COUNT,
        required=False,
    )


def create_steps_field() -> serializers.ListField:
    return serializers.ListField(
        child=StepRecordSerializer(), min_length=1, max_length=plan_limits.MAX_STEP_COUNT
    )


class RoomRecordSerializer(RecordSerializer):
    id = serializers.UUIDField()
    name = TrimmedTextField(max_length=plan_limits.MAX_ROOM_NAME_LENGTH)
    icon = serializers.ChoiceField(ROOM_TYPES)
    createdAt = MillisecondsField()


class PlanRecordSerializer(RecordSerializer):
    id = serializers.UUIDField()
    roomId = serializers.UUIDField()
    title = TrimmedTextField(max_length=plan_limits.MAX_TITLE_LENGTH)
    sourcePrompt = TrimmedTextField(max_length=plan_limits.MAX_CHORE_TEXT_LENGTH)
    steps = create_steps_field()
    origin = serializers.ChoiceField(PLAN_ORIGINS)
    starterId = TrimmedTextField(max_length=limits.MAX_KEY_LENGTH, allow_null=True)
    recurrenceDays = serializers.IntegerField(
        min_value=1, max_value=limits.MAX_RECURRENCE_DAYS, allow_null=True
    )
    isDraft = serializers.BooleanField()
    createdAt = MillisecondsField()


class SessionRecordSerializer(RecordSerializer):
    id = serializers.UUIDField()
    roomId = serializers.UUIDField()
    planId = TrimmedTextField(max_length=limits.MAX_KEY_LENGTH)
    planTitle = TrimmedTextField(max_length=plan_limits.MAX_TITLE_LENGTH)
    steps = create_steps_field()
    outcomes = serializers.ListField(
        child=serializers.ChoiceField(STEP_OUTCOMES), max_length=plan_limits.MAX_STEP_COUNT
    )
    substepOutcomes = serializers.ListField(
        child=serializers.ChoiceField(STEP_OUTCOMES), max_length=MAX_SUBSTEP_COUNT, allow_null=True
    )
    state = serializers.ChoiceField(ENDED_SESSION_STATES)
    audioMode = serializers.ChoiceField(AudioMode.choices)
    initialHouseState = serializers.ChoiceField(FIVE_POINT_SCALE)
    initialRoomState = serializers.ChoiceField(FIVE_POINT_SCALE)
    activeDurationMs = MillisecondsField()
    startedAt = MillisecondsField()
    lastActionAt = MillisecondsField()
    endedAt = MillisecondsField()
    completedOn = serializers.DateField(allow_null=True)


class CleanedDateRecordSerializer(RecordSerializer):
    id = serializers.DateField()


class CheckInRecordSerializer(RecordSerializer):
    id = serializers.DateField()
    mood = serializers.ChoiceField(FIVE_POINT_SCALE)
    note = TrimmedTextField(
        max_length=limits.MAX_CHECK_IN_NOTE_LENGTH, allow_blank=True, allow_null=True
    )


class LetterRecordSerializer(RecordSerializer):
    id = TrimmedTextField(max_length=limits.MAX_KEY_LENGTH)
    trigger = serializers.ChoiceField(LETTER_TRIGGERS)
    templateNumber = serializers.ChoiceField(LETTER_TEMPLATE_NUMBERS)
    sessionId = serializers.UUIDField()
    title = TrimmedTextField(max_length=limits.MAX_LETTER_TITLE_LENGTH)
    body = TrimmedTextField(max_length=limits.MAX_LETTER_BODY_LENGTH)
    isRead = serializers.BooleanField()
    deliveredOn = serializers.DateField(allow_null=True)
    createdAt = MillisecondsField()


class PhotoRecordSerializer(RecordSerializer):
    sessionId = serializers.UUIDField()
    slot = serializers.ChoiceField(PhotoSlot.choices)
    key = serializers.UUIDField(allow_null=True, help_text="Null after the photo was removed.")


class PushedRecordsSerializer(serializers.Serializer[Any]):
    room = RoomRecordSerializer(many=True, required=False)
    plan = PlanRecordSerializer(many=True, required=False)
    session = SessionRecordSerializer(many=True, required=False)
    cleanedDate = CleanedDateRecordSerializer(many=True, required=False)
    checkIn = CheckInRecordSerializer(many=True, required=False)
    letter = LetterRecordSerializer(many=True, required=False)


class PulledRecordsSerializer(PushedRecordsSerializer):
    photo = PhotoRecordSerializer(many=True, required=False)
