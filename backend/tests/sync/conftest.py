import pytest


@pytest.fixture
def client(authenticated_client):
    return authenticated_client
