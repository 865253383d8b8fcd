import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from rest_framework.test import APIClient

from accounts.devices import register_device


def create_token_client(access_token):
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def create_authenticated_client(user):
    return create_token_client(register_device(user=user).access_token)


def get_error(response):
    """Return (status, code), so that one assertion checks both."""
    return response.status_code, response.json().get("code")


def run_concurrently(function, count):
    """Call `function(index)` in `count` threads at once. Requires `transactional_db`."""
    barrier = threading.Barrier(count)

    def call_function(index):
        barrier.wait()
        try:
            return function(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(call_function, range(count)))
