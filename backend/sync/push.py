from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db import models
from rest_framework.exceptions import ValidationError

from accounts.models import User
from common.exception_handler import flatten_errors
from photos.models import PhotoSlot
from sync import limits
from sync.models import RecordKind
from sync.photo_records import get_photo_record_id
from sync.records import RecordBatch, RecordData, open_record_batch
from sync.serializers.records import PushedRecordsSerializer


class RefusalCode(models.TextChoices):
    INVALID_RECORD = "invalid_record", "This kind of record cannot be pushed."
    ROOM_DELETED = "room_deleted", "The record's room was deleted."
    ROOM_MISSING = "room_missing", "The record's room has not been pushed."
    RECORD_LIMIT_EXCEEDED = "record_limit_exceeded", "The account has reached its record limit."


@dataclass(frozen=True)
class Change:
    kind: str
    record_id: str
    # None deletes the record.
    data: RecordData | None

    @property
    def room_id(self) -> str | None:
        return self.data.get("roomId") if self.data else None


@dataclass(frozen=True)
class Refusal:
    kind: str
    id: str
    code: RefusalCode
    message: str


@dataclass(frozen=True)
class PushResult:
    epoch: UUID
    refusals: list[Refusal]


def push_changes(
    *, user: User, records: dict[str, list[dict[str, Any]]], deleted_plan_ids: list[UUID]
) -> PushResult:
    """Apply each valid change. One that is older than the stored record has no effect."""
    saves, refusals = _validate_records(records)
    deletions = [Change(RecordKind.PLAN, str(plan_id), None) for plan_id in deleted_plan_ids]
    changes = deletions + sorted(saves, key=lambda change: change.kind != RecordKind.ROOM)
    record_ids = (
        record_id
        for change in changes
        for record_id in (change.record_id, change.room_id, *_list_photo_record_ids(change))
        if record_id is not None
    )
    with open_record_batch(user, record_ids) as batch:
        for change in changes:
            if code := _find_refusal_code(batch, change):
                refusals.append(Refusal(change.kind, change.record_id, code, str(code.label)))
            elif _supersedes_stored_record(batch, change):
                _apply_change(batch, change)
    return PushResult(batch.state.epoch, refusals)


def _validate_records(
    records: dict[str, list[dict[str, Any]]],
) -> tuple[list[Change], list[Refusal]]:
    list_serializers: Any = PushedRecordsSerializer().fields
    changes, refusals = [], []
    for kind, kind_records in records.items():
        for record in kind_records:
            try:
                if kind not in list_serializers:
                    raise ValidationError({"kind": RefusalCode.INVALID_RECORD.label})
                serializer = list_serializers[kind].child
                data = serializer.to_representation(serializer.run_validation(record))
                changes.append(Change(kind, data["id"], data))
            except ValidationError as error:
                message = " ".join(f"{name}: {text}" for name, text in flatten_errors(error.detail))
                code = RefusalCode.INVALID_RECORD
                refusals.append(Refusal(kind, str(record.get("id", "")), code, message))
    return changes, refusals


def _find_refusal_code(batch: RecordBatch, change: Change) -> RefusalCode | None:
    if change.room_id is not None:
        room = batch.find_record(RecordKind.ROOM, change.room_id)
        if room is None:
            return RefusalCode.ROOM_MISSING
        if room.data is None:
            return RefusalCode.ROOM_DELETED
    is_new = batch.find_record(change.kind, change.record_id) is None
    if is_new and batch.state.record_count >= limits.MAX_RECORD_COUNT:
        return RefusalCode.RECORD_LIMIT_EXCEEDED
    return None


def _supersedes_stored_record(batch: RecordBatch, change: Change) -> bool:
    if change.data is not None:
        return not batch.is_superseded(change.kind, change.record_id, change.data["updatedAt"])
    stored = batch.find_record(change.kind, change.record_id)
    return stored is None or stored.data is not None


def _apply_change(batch: RecordBatch, change: Change) -> None:
    room_id = UUID(change.room_id) if change.room_id else None
    batch.put_record(change.kind, change.record_id, change.data, room_id)
    # A photo can be uploaded before its session is pushed, and must be pulled after it.
    for record_id in _list_photo_record_ids(change):
        if photo := batch.find_record(RecordKind.PHOTO, record_id):
            batch.put_record(RecordKind.PHOTO, record_id, photo.data, photo.room_id)


def _list_photo_record_ids(change: Change) -> list[str]:
    if change.kind != RecordKind.SESSION:
        return []
    return [get_photo_record_id(change.record_id, slot) for slot in PhotoSlot.values]
