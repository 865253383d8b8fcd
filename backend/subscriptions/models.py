from datetime import datetime

from django.conf import settings
from django.db import models

MAX_STORE_ID_LENGTH = 1024


class Store(models.TextChoices):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Subscription(models.Model):
    """The newest known state of one store subscription."""

    store = models.CharField(max_length=16, choices=Store)
    # The App Store's environment and originalTransactionId, or Google Play's purchase token.
    store_id = models.CharField(max_length=MAX_STORE_ID_LENGTH)
    # The row outlives its account, or a refunded receipt would work again in a new account.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="subscriptions"
    )
    purchased_at = models.DateTimeField()
    observed_at = models.DateTimeField()
    expires_at = models.DateTimeField()
    grace_expires_at = models.DateTimeField(null=True)
    is_revoked = models.BooleanField(default=False)
    # Permanent, unlike is_revoked: Google Play can still report a replaced token as active.
    is_replaced = models.BooleanField(default=False)
    next_refresh_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["store", "store_id"], name="unique_store_subscription")
        ]

    def __str__(self) -> str:
        return f"Subscription {self.pk}"

    @property
    def access_expires_at(self) -> datetime | None:
        """The end of the paid period and its grace period; None if the store withdrew access."""
        if self.is_revoked or self.is_replaced:
            return None
        return max(self.expires_at, self.grace_expires_at or self.expires_at)
