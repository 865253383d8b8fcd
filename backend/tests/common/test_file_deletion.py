from datetime import timedelta

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, default_storage
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from common.file_deletion import schedule_file_deletion
from common.models import PendingFileDeletion
from common.tasks import delete_orphaned_files, delete_pending_files, requeue_pending_file_deletions
from tests.photos.helpers import PHOTO_URL, list_stored_paths, upload_photo

pytestmark = pytest.mark.django_db(transaction=True)


def save_file():
    return default_storage.save("users/1/photos/file.jpg", ContentFile(b"content"))


def fail_storage_deletions(monkeypatch, failure_count):
    delete = FileSystemStorage.delete
    errors = [OSError("The storage is unavailable.")] * failure_count

    def delete_or_raise(storage, path):
        if errors:
            raise errors.pop()
        delete(storage, path)

    monkeypatch.setattr(FileSystemStorage, "delete", delete_or_raise)


def test_rollback_keeps_the_file():
    path = save_file()

    with transaction.atomic():
        schedule_file_deletion([path])
        transaction.set_rollback(True)

    assert list_stored_paths() == [path]


def test_failed_deletion_is_retried(monkeypatch):
    fail_storage_deletions(monkeypatch, 2)

    schedule_file_deletion([save_file()])

    assert (list_stored_paths(), PendingFileDeletion.objects.count()) == ([], 0)


def test_deletion_that_exhausted_its_retries_is_requeued(monkeypatch):
    fail_storage_deletions(monkeypatch, delete_pending_files.max_retries + 1)
    schedule_file_deletion([save_file()])
    assert list_stored_paths()

    requeue_pending_file_deletions()

    assert list_stored_paths() == []


def test_broker_outage_only_delays_the_deletion(authenticated_client, monkeypatch):
    def refuse_connection(*args):
        raise OperationalError("Connection refused.")

    upload_photo(authenticated_client)
    with monkeypatch.context() as patch:
        patch.setattr(delete_pending_files, "delay", refuse_connection)
        assert authenticated_client.delete(PHOTO_URL).status_code == 204
    assert list_stored_paths()

    requeue_pending_file_deletions()

    assert list_stored_paths() == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_orphaned_file_is_deleted_after_30_days(age_days, expected_count):
    save_file()

    with time_machine.travel(timezone.now() + timedelta(days=age_days)):
        delete_orphaned_files()

    assert len(list_stored_paths()) == expected_count


def test_referenced_files_are_not_orphans(authenticated_client):
    upload_photo(authenticated_client)

    with time_machine.travel(timezone.now() + timedelta(days=365)):
        delete_orphaned_files()

    assert len(list_stored_paths()) == 2
