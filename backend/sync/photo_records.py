"""The record of each photo slot, through which other devices learn of uploads and removals."""

from uuid import UUID

from django.utils import timezone

from accounts.models import User
from sync.models import RecordKind
from sync.records import open_record_batch


def get_photo_record_id(session_id: UUID | str, slot: str) -> str:
    return f"{session_id}:{slot}"


def save_photo_record(
    *,
    user: User,
    session_id: UUID,
    slot: str,
    room_id: UUID,
    key: UUID | None,
    updated_at: int | None,
) -> bool:
    """Return False, and store nothing, if the slot's version is at least `updated_at`.

    A `key` of None is a removal. An `updated_at` of None supersedes the stored version.
    """
    record_id = get_photo_record_id(session_id, slot)
    with open_record_batch(user, [record_id]) as batch:
        if updated_at is None:
            stored = batch.find_record(RecordKind.PHOTO, record_id)
            stored_updated_at = stored.data["updatedAt"] if stored and stored.data else 0
            updated_at = max(int(timezone.now().timestamp() * 1000), stored_updated_at + 1)
        if batch.is_superseded(RecordKind.PHOTO, record_id, updated_at):
            return False
        data = {
            "sessionId": str(session_id),
            "slot": slot,
            "key": str(key) if key else None,
            "updatedAt": updated_at,
        }
        batch.put_record(RecordKind.PHOTO, record_id, data, room_id)
    return True
