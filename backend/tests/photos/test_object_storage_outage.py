"""Uses the production S3 backend, aimed at a closed loopback port."""

import pytest
from botocore.config import Config

from common.models import PendingFileDeletion
from photos.models import Photo
from tests.helpers import get_error
from tests.photos.helpers import PHOTO_URL, upload_photo
from tests.processes import find_free_port

STORAGE_UNAVAILABLE = (503, "storage_unavailable")


@pytest.fixture
def stored_key(transactional_db, authenticated_client, settings, monkeypatch):
    """Upload a photo, and then make the storage unreachable."""
    key = upload_photo(authenticated_client).json()["key"]
    # With these, boto3 does not look for credentials or a region on the network.
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    options = {
        "access_key": "test",
        "secret_key": "test",
        "region_name": "us-east-1",
        "bucket_name": "test",
        "endpoint_url": f"http://127.0.0.1:{find_free_port()}",
        "client_config": Config(retries={"max_attempts": 0}, proxies={}),
    }
    settings.STORAGES = {
        "default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    }
    return key


def test_upload_is_refused_and_keeps_the_previous_photo(stored_key, authenticated_client):
    assert get_error(upload_photo(authenticated_client)) == STORAGE_UNAVAILABLE
    assert str(Photo.objects.get().key) == stored_key


def test_download_reports_the_outage(stored_key, authenticated_client):
    assert get_error(authenticated_client.get(PHOTO_URL)) == STORAGE_UNAVAILABLE


def test_deletion_succeeds_and_keeps_the_files_pending(stored_key, authenticated_client):
    assert authenticated_client.delete(PHOTO_URL).status_code == 204
    assert PendingFileDeletion.objects.count() == 2
