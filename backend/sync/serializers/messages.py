from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sync import limits
from sync.push import RefusalCode
from sync.serializers.records import PulledRecordsSerializer, PushedRecordsSerializer

SYNC_EPOCH_HELP = "When it changes, reset the cursor and push everything again."
MAX_REVISION = 2**53 - 1


@extend_schema_field(PushedRecordsSerializer)
class UnvalidatedRecordsField(serializers.DictField):
    """Checks only the shape: push_changes validates each record, so one cannot fail the rest."""

    child = serializers.ListField(child=serializers.DictField())


class PushSerializer(serializers.Serializer[Any]):
    records = UnvalidatedRecordsField()
    deletedPlanIds = serializers.ListField(source="deleted_plan_ids", child=serializers.UUIDField())

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        change_count = sum(map(len, (*attrs["records"].values(), attrs["deleted_plan_ids"])))
        if change_count > limits.MAX_PUSH_CHANGE_COUNT:
            raise serializers.ValidationError(
                f"A push takes at most {limits.MAX_PUSH_CHANGE_COUNT} changes, got {change_count}."
            )
        return attrs


class RefusalSerializer(serializers.Serializer[Any]):
    kind = serializers.CharField()
    id = serializers.CharField()
    code = serializers.ChoiceField(RefusalCode.choices)
    message = serializers.CharField(help_text="For developers.")


class PushResultSerializer(serializers.Serializer[Any]):
    syncEpoch = serializers.UUIDField(source="epoch", help_text=SYNC_EPOCH_HELP)
    refusals = RefusalSerializer(many=True)


class PullQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_REVISION, default=0)
    pageSize = serializers.IntegerField(
        source="page_size",
        min_value=1,
        max_value=limits.MAX_PAGE_SIZE,
        default=limits.MAX_PAGE_SIZE,
    )


class DeletedIdsSerializer(serializers.Serializer[Any]):
    room = serializers.ListField(child=serializers.UUIDField())
    plan = serializers.ListField(child=serializers.UUIDField())


class PullPageSerializer(serializers.Serializer[Any]):
    syncEpoch = serializers.UUIDField(help_text=SYNC_EPOCH_HELP)
    cursor = serializers.IntegerField(help_text="The `cursor` of the next request.")
    latestRevision = serializers.IntegerField()
    hasMore = serializers.BooleanField()
    records = PulledRecordsSerializer()
    deletedIds = DeletedIdsSerializer()
