"""Signals cover every writer of these rows: requests, Celery tasks, commands and cascades."""

from typing import Any

from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from accounts.models import Device, User
from sync.notifications import publish_account_change, publish_device_revocation


@receiver(post_save, sender=User)
def handle_user_save(instance: User, created: bool, **kwargs: Any) -> None:
    if not created:
        publish_account_change(instance.id)


@receiver(post_delete, sender=Device)
def handle_device_deletion(instance: Device, **kwargs: Any) -> None:
    publish_device_revocation(instance.user_id, instance.id)
