"""The one write path of synced records."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.services import lock_user
from sync.models import RecordKind, SyncedRecord, SyncState
from sync.notifications import publish_revision

RecordData = dict[str, Any]


class RecordBatch:
    """Collects writes in memory, and gives each the account's next revision."""

    def __init__(self, state: SyncState, records: Iterable[SyncedRecord]) -> None:
        self.state = state
        self.changed_records: dict[tuple[str, str], SyncedRecord] = {}
        self._records = {(record.kind, record.record_id): record for record in records}

    def find_record(self, kind: str, record_id: str) -> SyncedRecord | None:
        return self._records.get((kind, record_id))

    def is_superseded(self, kind: str, record_id: str, updated_at: int) -> bool:
        """At equal `updated_at` the stored version stays, here and on every device."""
        stored = self.find_record(kind, record_id)
        return stored is not None and (
            stored.data is None or updated_at <= stored.data["updatedAt"]
        )

    def put_record(
        self, kind: str, record_id: str, data: RecordData | None, room_id: UUID | None = None
    ) -> None:
        """Store `data`, or a tombstone if it is None."""
        key = (kind, record_id)
        if key not in self._records:
            self.state.record_count += 1
        self.state.revision += 1
        self._records[key] = self.changed_records[key] = SyncedRecord(
            user_id=self.state.user_id,
            kind=kind,
            record_id=record_id,
            room_id=room_id,
            data=data,
            revision=self.state.revision,
        )


@contextmanager
def open_record_batch(user: User, record_ids: Iterable[str]) -> Iterator[RecordBatch]:
    """Load `record_ids`, which must include every record that the caller finds or puts."""
    with transaction.atomic():
        # The lock makes revisions commit in order, so a pull cannot skip one.
        lock_user(user)
        records = SyncedRecord.objects.filter(user=user, record_id__in=set(record_ids))
        batch = RecordBatch(get_sync_state(user), records)
        yield batch
        if batch.changed_records:
            SyncedRecord.objects.bulk_create(
                batch.changed_records.values(),
                update_conflicts=True,
                unique_fields=["user", "record_id", "kind"],
                update_fields=["room_id", "data", "revision"],
            )
            batch.state.save(update_fields=["revision", "record_count"])
            publish_revision(user.id, batch.state.revision)


def get_sync_state(user: User) -> SyncState:
    state = SyncState.objects.filter(user=user).first()
    if state is not None:
        return state
    with transaction.atomic():
        return SyncState.objects.get_or_create(user=lock_user(user))[0]


def delete_room_records(*, user: User, room_id: UUID) -> None:
    """Replace the room and its children with one tombstone. Idempotent."""
    with open_record_batch(user, [str(room_id)]) as batch:
        room = batch.find_record(RecordKind.ROOM, str(room_id))
        if room is None or room.data is not None:
            deleted_count, _ = SyncedRecord.objects.filter(user=user, room_id=room_id).delete()
            batch.state.record_count -= deleted_count
            batch.put_record(RecordKind.ROOM, str(room_id), None)


def is_room_deleted(*, user: User, room_id: UUID) -> bool:
    return SyncedRecord.objects.filter(
        user=user, kind=RecordKind.ROOM, record_id=str(room_id), data__isnull=True
    ).exists()
