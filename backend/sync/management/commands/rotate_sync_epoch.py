from typing import Any
from uuid import uuid4

from django.core.management.base import BaseCommand

from sync.models import SyncState


class Command(BaseCommand):
    help = "Make every device push its data again. Run it after restoring a database backup."

    def handle(self, *args: Any, **options: Any) -> None:
        account_count = SyncState.objects.update(epoch=uuid4())
        self.stdout.write(f"Changed the sync epoch of {account_count} accounts.")
