import pytest
from rest_framework.test import APIClient

from tests.factories import UserFactory
from tests.helpers import create_authenticated_client


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def authenticated_client(user):
    return create_authenticated_client(user)


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT
