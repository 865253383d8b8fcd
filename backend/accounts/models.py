import uuid
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils.timezone import localdate, now

FREE_MONTHLY_PLAN_LIMIT = 3
PRO_MONTHLY_PLAN_LIMIT = 200


class AudioMode(models.TextChoices):
    VOICE = "voice"
    AMBIENT = "ambient"
    OFF = "off"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # NULL, unlike "", lets many accounts without an address satisfy the unique constraint.
    email = models.EmailField(unique=True, null=True)  # noqa: DJ001
    created_at = models.DateTimeField(auto_now_add=True)
    timezone = models.CharField(max_length=64, default="UTC")
    pro_expires_at = models.DateTimeField(null=True)
    # month_key is the month that ai_plan_count belongs to, which can be a past one.
    month_key = models.CharField(max_length=7, default="")
    ai_plan_count = models.PositiveIntegerField(default=0)
    audio_default = models.CharField(max_length=7, choices=AudioMode, default=AudioMode.AMBIENT)
    reminder_time = models.TimeField(null=True)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(email=Lower("email")), name="user_email_is_lowercase"
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def is_pro(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > now()

    @property
    def ai_plan_limit(self) -> int:
        return PRO_MONTHLY_PLAN_LIMIT if self.is_pro else FREE_MONTHLY_PLAN_LIMIT

    @property
    def current_month_key(self) -> str:
        """The quota month in the user's time zone. It never precedes the stored month_key."""
        return max(self.month_key, f"{localdate(timezone=ZoneInfo(self.timezone)):%Y-%m}")

    @property
    def ai_plans_used_this_month(self) -> int:
        return self.ai_plan_count if self.month_key == self.current_month_key else 0

    @property
    def quota_resets_on(self) -> date:
        month_start = date.fromisoformat(f"{self.current_month_key}-01")
        return (month_start + timedelta(days=31)).replace(day=1)

    def advance_quota_month(self) -> None:
        """Move month_key to the current month, resetting ai_plan_count if it moved. No save."""
        current_month_key = self.current_month_key
        if self.month_key != current_month_key:
            self.month_key = current_month_key
            self.ai_plan_count = 0


class Device(models.Model):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="devices")
    created_at = models.DateTimeField(auto_now_add=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class EmailCode(models.Model):
    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"EmailCode {self.pk}"


class AppleIdentity(models.Model):
    subject = models.CharField(max_length=255, unique=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    # Kept only to revoke the grant. Apple refuses it without the client secret.
    refresh_token = models.TextField()

    def __str__(self) -> str:
        return f"AppleIdentity {self.pk}"


class PendingAppleRevocation(models.Model):
    """A deleted account's grant. The row outlives a broker or Apple outage."""

    refresh_token = models.TextField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"PendingAppleRevocation {self.pk}"


class DeletedAccount(models.Model):
    """A tombstone, which tells the account's other devices to erase their data."""

    id = models.UUIDField(primary_key=True)

    def __str__(self) -> str:
        return str(self.id)
