import uuid

from django.conf import settings
from django.db import models

from sync.limits import MAX_KEY_LENGTH


class RecordKind(models.TextChoices):
    """Parents precede their children."""

    ROOM = "room"
    PLAN = "plan"
    SESSION = "session"
    CLEANED_DATE = "cleanedDate"
    CHECK_IN = "checkIn"
    LETTER = "letter"
    PHOTO = "photo"


class SyncState(models.Model):
    """An account's counters. They change only under the user's row lock."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, primary_key=True
    )
    # Revisions are comparable only within one epoch.
    epoch = models.UUIDField(default=uuid.uuid4)
    revision = models.PositiveBigIntegerField(default=0)
    record_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"SyncState {self.pk}"


class SyncedRecord(models.Model):
    """The latest version of one record, or its tombstone."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    kind = models.CharField(max_length=16, choices=RecordKind)
    # Devices create ids, so they are unique per user only.
    record_id = models.CharField(max_length=MAX_KEY_LENGTH)
    # The room whose deletion removes this row.
    room_id = models.UUIDField(null=True)
    # The API representation. NULL in a tombstone.
    data = models.JSONField(null=True)
    revision = models.PositiveBigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "record_id", "kind"], name="unique_record")
        ]
        indexes = [
            models.Index(fields=["user", "revision"], name="record_revision"),
            models.Index(fields=["user", "room_id"], name="record_room"),
        ]

    def __str__(self) -> str:
        return f"{self.kind} {self.record_id}"
