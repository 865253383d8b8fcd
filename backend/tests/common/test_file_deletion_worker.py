"""Runs the publisher and the worker as separate processes with the production settings."""

import os
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection

from common.models import PendingFileDeletion
from tests.helpers import find_free_port
from tests.photos.helpers import list_stored_paths, upload_photo
from tests.processes import build_database_url, build_production_environment, wait_until

# A separate database number, because these processes use the default queue.
REDIS_URL = (
    urlsplit(os.environ.get("TEST_REDIS_URL", "redis://localhost"))._replace(path="/11").geturl()
)
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=config"]

pytestmark = [pytest.mark.integration, pytest.mark.django_db(transaction=True)]


def build_process_options(redis_url=REDIS_URL):
    environment = build_production_environment(
        DATABASE_URL=build_database_url(connection.settings_dict["NAME"]),
        MEDIA_ROOT=str(settings.MEDIA_ROOT),
        REDIS_URL=redis_url,
    )
    return {"cwd": settings.BASE_DIR, "env": environment}


def run_account_deletion(user, redis_url=REDIS_URL):
    command = [sys.executable, "manage.py", "delete_account", user.email]
    subprocess.run(command, check=True, **build_process_options(redis_url))


@pytest.fixture
def worker(transactional_db, media_root):
    command = [*CELERY_COMMAND, "worker", "--concurrency=1", "--without-mingle", "--without-gossip"]
    with subprocess.Popen(command, **build_process_options()) as process:
        yield
        process.terminate()


def test_worker_deletes_the_files_of_a_deleted_account(worker, authenticated_client, user):
    assert upload_photo(authenticated_client).status_code == 200

    run_account_deletion(user)

    wait_until(lambda: not PendingFileDeletion.objects.exists())
    assert list_stored_paths() == []


def test_worker_recovers_a_deletion_after_a_broker_outage(worker, authenticated_client, user):
    upload_photo(authenticated_client)
    run_account_deletion(user, f"redis://127.0.0.1:{find_free_port()}")
    assert list_stored_paths()

    command = [*CELERY_COMMAND, "call", "common.tasks.requeue_pending_file_deletions"]
    subprocess.run(command, check=True, **build_process_options())

    wait_until(lambda: not PendingFileDeletion.objects.exists())
    assert list_stored_paths() == []
