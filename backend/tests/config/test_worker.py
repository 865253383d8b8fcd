import os
import subprocess
import sys
import uuid

import pytest
from django.conf import settings
from django.db import connection
from django.utils import timezone

from common.models import RateLimitCounter
from config import celery_app
from tests.processes import build_database_url, build_production_environment, wait_until

REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/0")

pytestmark = pytest.mark.integration


@pytest.fixture
def worker_queue(transactional_db):
    """Start a production worker on the test database, and yield the name of its queue."""
    queue_name = f"test-{uuid.uuid4()}"
    environment = build_production_environment(
        DATABASE_URL=build_database_url(connection.settings_dict["NAME"]), REDIS_URL=REDIS_URL
    )
    options = ["--concurrency=1", "--without-mingle", "--without-gossip", f"--queues={queue_name}"]
    command = [sys.executable, "-m", "celery", "--app=config", "worker", *options]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        yield queue_name
        process.terminate()


@pytest.mark.filterwarnings("ignore:task_always_eager has no effect")
def test_worker_runs_a_cleanup_task_from_redis(worker_queue):
    RateLimitCounter.objects.create(key="expired", expires_at=timezone.now())

    with celery_app.connection_for_write(REDIS_URL) as broker:
        celery_app.send_task(
            "common.tasks.delete_expired_rate_limit_counters", queue=worker_queue, connection=broker
        )

    assert wait_until(lambda: not RateLimitCounter.objects.exists())
