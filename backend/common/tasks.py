from contextlib import suppress
from datetime import timedelta

from celery import shared_task
from django.core.files.storage import default_storage
from django.utils import timezone

from common.models import PendingFileDeletion, RateLimitCounter
from common.storage import (
    STORAGE_ERRORS,
    USERS_DIRECTORY,
    delete_directory,
    find_unreferenced_paths,
    list_directory,
    walk_files,
)

ORPHANED_FILE_RETENTION = timedelta(days=30)


@shared_task
def delete_expired_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()


@shared_task(autoretry_for=STORAGE_ERRORS, retry_backoff=True, max_retries=8)
def delete_pending_files(deletion_ids: list[int]) -> None:
    for deletion in PendingFileDeletion.objects.filter(id__in=deletion_ids):
        if deletion.is_directory:
            delete_directory(deletion.path)
        else:
            default_storage.delete(deletion.path)
        deletion.delete()


@shared_task
def requeue_pending_file_deletions() -> None:
    # One task a row, so that a path that always fails blocks no other.
    for deletion_id in PendingFileDeletion.objects.values_list("id", flat=True):
        delete_pending_files.delay([deletion_id])


@shared_task
def delete_orphaned_files() -> None:
    """Delete unreferenced files, such as those of a process killed before its commit."""
    cutoff = timezone.now() - ORPHANED_FILE_RETENTION
    user_directories, _ = list_directory(USERS_DIRECTORY)
    for directory in user_directories:
        for path in find_unreferenced_paths(list(walk_files(directory))):
            # delete_pending_files can delete the same path concurrently.
            with suppress(FileNotFoundError):
                if default_storage.get_modified_time(path) <= cutoff:
                    default_storage.delete(path)
