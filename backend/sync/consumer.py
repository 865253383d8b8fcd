import asyncio
import json
from contextlib import suppress
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.devices import authenticate_access_token
from accounts.models import Device
from common.errors import ApiError
from sync.notifications import get_group_name
from sync.records import get_sync_state

AUTHENTICATION_TIMEOUT_SECONDS = 10.0
# Bounds how long a socket survives a revocation event that a Redis outage has dropped.
MAX_LIFETIME_SECONDS = 3600.0

NORMAL_CLOSE_CODE = 1000
UNAUTHENTICATED_CLOSE_CODE = 4401


class UpdateConsumer(AsyncWebsocketConsumer):
    """Announces that something changed, and carries no account data.

    The client's first message is its access token, which thus stays out of URLs and access logs.
    """

    device: Device | None = None
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTHENTICATION_TIMEOUT_SECONDS, UNAUTHENTICATED_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.device is not None:
            return
        with suppress(ApiError):
            self.device = await database_sync_to_async(authenticate_access_token)(
                access_token=text_data or ""
            )
        if self.device is None:
            await self.close(UNAUTHENTICATED_CLOSE_CODE)
            return
        self._schedule_close(MAX_LIFETIME_SECONDS, NORMAL_CLOSE_CODE)
        await self.channel_layer.group_add(get_group_name(self.device.user_id), self.channel_name)
        # Sent after joining the group, so that no change falls between the two.
        state = await database_sync_to_async(get_sync_state)(self.device.user)
        await self.send_revision({"revision": state.revision})
        await self.send_account_change({})

    async def disconnect(self, code: int) -> None:
        self._cancel_close()
        if self.device is not None:
            group_name = get_group_name(self.device.user_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def send_revision(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps({"type": "revision", "revision": event["revision"]}))

    async def send_account_change(self, event: dict[str, Any]) -> None:
        await self.send(json.dumps({"type": "accountChanged"}))

    async def close_revoked_device(self, event: dict[str, Any]) -> None:
        if self.device is not None and event["device_id"] == str(self.device.id):
            await self.close(UNAUTHENTICATED_CLOSE_CODE)

    def _schedule_close(self, delay_seconds: float, code: int) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self.close(code)

        self._cancel_close()
        self.close_task = asyncio.create_task(close_after_delay())

    def _cancel_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()
