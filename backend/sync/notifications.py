"""Events for an account's open sockets. A lost event only delays a device until its next pull."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

PUBLISH_TIMEOUT_SECONDS = 0.5


def get_group_name(user_id: UUID) -> str:
    return f"account.{user_id}"


def publish_revision(user_id: UUID, revision: int) -> None:
    _publish_on_commit(user_id, {"type": "send_revision", "revision": revision})


def publish_account_change(user_id: UUID) -> None:
    _publish_on_commit(user_id, {"type": "send_account_change"})


def publish_device_revocation(user_id: UUID, device_id: UUID) -> None:
    _publish_on_commit(user_id, {"type": "close_revoked_device", "device_id": str(device_id)})


def _publish_on_commit(user_id: UUID, event: dict[str, Any]) -> None:
    async def publish_event() -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(get_group_name(user_id), event)

    # robust logs a channel layer failure, which must not fail the committed write.
    transaction.on_commit(lambda: async_to_sync(publish_event)(), robust=True)
