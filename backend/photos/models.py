from django.conf import settings
from django.db import models


class PhotoSlot(models.TextChoices):
    BEFORE = "before"
    AFTER = "after"


class PhotoSize(models.TextChoices):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class Photo(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    # Devices create session and room ids, so they are unique per user only.
    session_id = models.UUIDField()
    room_id = models.UUIDField()
    slot = models.CharField(max_length=6, choices=PhotoSlot)
    # Identifies the content: a replacement has a new key.
    key = models.UUIDField()
    file = models.FileField(max_length=255, db_index=True)
    thumbnail = models.FileField(max_length=255, db_index=True)
    byte_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "session_id", "slot"], name="unique_photo_slot")
        ]

    def __str__(self) -> str:
        return str(self.key)
