import os
import subprocess
import sys
from datetime import timedelta

import pytest
import pytest_asyncio
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connection
from django.utils import timezone

from accounts.deletion import delete_account
from accounts.devices import register_device, revoke_device
from config.asgi import application
from subscriptions.entitlement import set_pro_expires_at
from sync import consumer
from tests.factories import UserFactory
from tests.helpers import create_authenticated_client, create_token_client
from tests.photos.helpers import ROOM_ID
from tests.processes import build_database_url, build_production_environment, find_free_port
from tests.sync.helpers import build_room, pull_records, push_records

REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/0")
RECEIVE_TIMEOUT_SECONDS = 30
ACCOUNT_CHANGED = {"type": "accountChanged"}
UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401}

pytestmark = pytest.mark.django_db(transaction=True)


def use_redis_layer(settings, url):
    layer = {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [url]}}
    settings.CHANNEL_LAYERS = {"default": layer}


@pytest.fixture
def tokens(user):
    return register_device(user=user)


@pytest_asyncio.fixture
async def open_socket():
    sockets = []

    async def connect(access_token=None):
        socket = WebsocketCommunicator(application, "/sync/updates")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        if access_token is not None:
            await socket.send_to(access_token)
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def receive_message(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def skip_initial_messages(socket):
    await receive_message(socket)
    await receive_message(socket)
    return socket


async def push_room(access_token):
    await database_sync_to_async(push_records)(
        create_token_client(access_token), room=[build_room()]
    )


@pytest.mark.asyncio
async def test_new_socket_announces_the_current_state(open_socket, tokens):
    await push_room(tokens.access_token)

    socket = await open_socket(tokens.access_token)

    assert await receive_message(socket) == {"type": "revision", "revision": 1}
    assert await receive_message(socket) == ACCOUNT_CHANGED


@pytest.mark.asyncio
async def test_push_announces_its_revision(open_socket, tokens):
    socket = await skip_initial_messages(await open_socket(tokens.access_token))

    await push_room(tokens.access_token)

    assert await receive_message(socket) == {"type": "revision", "revision": 1}


@pytest.mark.asyncio
async def test_entitlement_change_is_announced(open_socket, tokens, user):
    socket = await skip_initial_messages(await open_socket(tokens.access_token))

    expires_at = timezone.now() + timedelta(days=7)
    await database_sync_to_async(set_pro_expires_at)(user=user, expires_at=expires_at)

    assert await receive_message(socket) == ACCOUNT_CHANGED


@pytest.mark.asyncio
async def test_socket_receives_nothing_of_another_account(open_socket, tokens):
    other_tokens = await database_sync_to_async(lambda: register_device(user=UserFactory()))()
    socket = await skip_initial_messages(await open_socket(other_tokens.access_token))

    await push_room(tokens.access_token)
    await database_sync_to_async(delete_account)(user=tokens.user)

    assert await socket.receive_nothing()


@pytest.mark.asyncio
@pytest.mark.parametrize("message", ["not-a-token", "{}"])
async def test_invalid_token_closes_the_socket(open_socket, message):
    socket = await open_socket(message)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


@pytest.mark.asyncio
async def test_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


@pytest.mark.asyncio
async def test_sign_out_closes_only_the_socket_of_that_device(open_socket, tokens, user):
    other_tokens = await database_sync_to_async(register_device)(user=user)
    socket = await skip_initial_messages(await open_socket(tokens.access_token))
    other_socket = await skip_initial_messages(await open_socket(other_tokens.access_token))

    await database_sync_to_async(revoke_device)(refresh_token=tokens.refresh_token)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE
    assert await other_socket.receive_nothing()


@pytest.mark.asyncio
async def test_account_deletion_closes_the_socket(open_socket, tokens, user):
    socket = await skip_initial_messages(await open_socket(tokens.access_token))

    await database_sync_to_async(delete_account)(user=user)

    assert await socket.receive_output(RECEIVE_TIMEOUT_SECONDS) == UNAUTHENTICATED_CLOSE


def test_redis_outage_does_not_fail_a_push(settings, user, caplog):
    use_redis_layer(settings, f"redis://127.0.0.1:{find_free_port()}")
    client = create_authenticated_client(user)

    response = push_records(client, room=[build_room()])

    assert (response.status_code, pull_records(client, "room")) == (200, [build_room()])
    assert "on_commit" in caplog.text


@pytest.mark.integration
@pytest.mark.asyncio
async def test_update_from_another_process_arrives_through_redis(open_socket, tokens, settings):
    use_redis_layer(settings, REDIS_URL)
    socket = await skip_initial_messages(await open_socket(tokens.access_token))
    environment = build_production_environment(
        DATABASE_URL=build_database_url(connection.settings_dict["NAME"]), REDIS_URL=REDIS_URL
    )
    script = (
        "from photos.services import delete_room;"
        f"delete_room(user=User.objects.get(), room_id='{ROOM_ID}')"
    )

    command = [sys.executable, "manage.py", "shell", "--command", script]
    subprocess.run(command, cwd=settings.BASE_DIR, env=environment, check=True)

    assert await receive_message(socket) == {"type": "revision", "revision": 1}
