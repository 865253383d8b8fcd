from typing import Any

from accounts.models import User
from sync.models import RecordKind, SyncedRecord
from sync.records import RecordData, get_sync_state


def pull_changes(*, user: User, cursor: int, page_size: int) -> dict[str, Any]:
    """Return the next page after `cursor`, in the shape of PullPageSerializer."""
    state = get_sync_state(user)
    rows = SyncedRecord.objects.filter(user=user).values_list(
        "kind", "record_id", "room_id", "data", "revision", named=True
    )
    page = list(rows.filter(revision__gt=cursor).order_by("revision")[:page_size])
    next_cursor = page[-1].revision if page else cursor
    # A renamed room has a later revision than its children, which cannot be stored without it.
    later_rooms = rows.filter(
        kind=RecordKind.ROOM,
        record_id__in={str(row.room_id) for row in page if row.room_id},
        revision__gt=next_cursor,
    )

    records: dict[str, list[RecordData]] = {kind: [] for kind in RecordKind.values}
    deleted_ids: dict[str, list[str]] = {RecordKind.ROOM: [], RecordKind.PLAN: []}
    for row in (*page, *later_rooms):
        if row.data is None:
            deleted_ids[row.kind].append(row.record_id)
        else:
            records[row.kind].append(row.data)
    return {
        "syncEpoch": state.epoch,
        "cursor": next_cursor,
        "latestRevision": max(state.revision, next_cursor),
        "hasMore": len(page) == page_size,
        "records": records,
        "deletedIds": deleted_ids,
    }
