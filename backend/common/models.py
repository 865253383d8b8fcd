from django.db import models


class RateLimitCounter(models.Model):
    # An HMAC, so that the table holds no email or IP address.
    key = models.CharField(primary_key=True, max_length=64)
    count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key


class PendingFileDeletion(models.Model):
    """A storage path to delete. The row outlives a broker or storage outage."""

    path = models.CharField(max_length=255)
    is_directory = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.path
