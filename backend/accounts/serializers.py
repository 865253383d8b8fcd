import unicodedata
from contextlib import suppress
from typing import Any
from zoneinfo import available_timezones

from django.core.mail.message import sanitize_address
from django.core.validators import EmailValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.devices import SignInResult
from accounts.email_codes import CODE_LENGTH
from accounts.models import AudioMode
from common.fields import TrimmedTextField
from sync.models import SyncedRecord

# "localtime" is the zone of the server, which Debian lists among the IANA names.
TIMEZONE_NAMES = available_timezones() - {"localtime"}


class DeliverableEmailValidator(EmailValidator):
    """Also refuses an address that the mail backend cannot encode, or would rewrite."""

    def __call__(self, value: str | None) -> None:
        super().__call__(value)
        local_part = str(value).rpartition("@")[0]
        with suppress(ValueError):
            if sanitize_address(str(value), "utf-8").rpartition("@")[0] == local_part:
                return
        raise serializers.ValidationError(self.message)


class NormalizedEmailField(TrimmedTextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)
        self.validators.append(DeliverableEmailValidator())

    def to_internal_value(self, data: Any) -> str:
        # NFKC converts the full-width characters of East Asian keyboards.
        return unicodedata.normalize("NFKC", super().to_internal_value(data)).lower()


class SignInTimezoneField(TrimmedTextField):
    """Treats an unknown name as absent: the user cannot correct it, and it must not block them."""

    def __init__(self) -> None:
        super().__init__(
            required=False, allow_blank=True, help_text="An IANA name; an unknown one is ignored."
        )

    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data)
        return name if name in TIMEZONE_NAMES else ""


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class ReminderTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class AccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(read_only=True, allow_null=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)
    timezone = TrimmedTextField(help_text="An IANA time zone name.")
    isPro = serializers.BooleanField(source="is_pro", read_only=True)
    proExpiresAt = serializers.DateTimeField(
        source="pro_expires_at", read_only=True, allow_null=True
    )
    aiPlansUsedThisMonth = serializers.IntegerField(
        source="ai_plans_used_this_month", read_only=True
    )
    aiPlanLimit = serializers.IntegerField(source="ai_plan_limit", read_only=True)
    monthKey = serializers.CharField(source="current_month_key", read_only=True)
    quotaResetsOn = serializers.DateField(source="quota_resets_on", read_only=True)
    audioDefault = serializers.ChoiceField(source="audio_default", choices=AudioMode.choices)
    reminderTime = ReminderTimeField(source="reminder_time", allow_null=True)

    def validate_timezone(self, name: str) -> str:
        if name not in TIMEZONE_NAMES:
            raise serializers.ValidationError("timezone must be an IANA time zone name.")
        return name


class EmailCodeSerializer(serializers.Serializer[Any]):
    email = NormalizedEmailField()


class VerifyEmailSerializer(EmailCodeSerializer):
    code = TrimmedTextField(max_length=32, help_text="Six digits; spaces and dashes are ignored.")
    timezone = SignInTimezoneField()

    def validate_code(self, code: str) -> str:
        digits = "".join(str(int(character)) for character in code if character.isdecimal())
        if len(digits) != CODE_LENGTH:
            raise serializers.ValidationError(f"code must have {CODE_LENGTH} digits.")
        return digits


class AppleSignInSerializer(serializers.Serializer[Any]):
    identityToken = TrimmedTextField(source="identity_token", max_length=8192)
    authorizationCode = TrimmedTextField(source="authorization_code", max_length=1024)
    nonce = TrimmedTextField(max_length=256, help_text="The value that was passed to Apple.")
    timezone = SignInTimezoneField()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refreshToken = TrimmedTextField(source="refresh_token", max_length=2048)


class AccessTokenSerializer(serializers.Serializer[Any]):
    accessToken = serializers.CharField(source="access_token")


class SignInResultSerializer(AccessTokenSerializer):
    refreshToken = serializers.CharField(source="refresh_token")
    account = AccountSerializer(source="user")
    hasBackup = serializers.SerializerMethodField(help_text="Whether a pull returns anything.")

    def get_hasBackup(self, result: SignInResult) -> bool:
        return SyncedRecord.objects.filter(user=result.user).exists()
