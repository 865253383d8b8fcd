"""Durable file deletion. Call these in the transaction that deletes the referencing rows."""

from collections.abc import Iterable
from uuid import UUID

from common.models import PendingFileDeletion
from common.storage import get_user_directory
from common.task_queue import enqueue_on_commit
from common.tasks import delete_pending_files


def schedule_file_deletion(paths: Iterable[str]) -> None:
    _schedule_deletions([PendingFileDeletion(path=path) for path in paths])


def schedule_user_directory_deletion(user_id: UUID) -> None:
    _schedule_deletions([PendingFileDeletion(path=get_user_directory(user_id), is_directory=True)])


def _schedule_deletions(deletions: list[PendingFileDeletion]) -> None:
    deletion_ids = [deletion.id for deletion in PendingFileDeletion.objects.bulk_create(deletions)]
    if deletion_ids:
        enqueue_on_commit(lambda: delete_pending_files.delay(deletion_ids))
