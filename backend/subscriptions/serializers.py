from typing import Any

from rest_framework import serializers

from common.fields import TrimmedTextField
from subscriptions.models import Store

MAX_RECEIPT_LENGTH = 16_384
MAX_NOTIFICATION_LENGTH = 65_536


class ConfirmSubscriptionSerializer(serializers.Serializer[Any]):
    store = serializers.ChoiceField(choices=Store.choices)
    receipt = TrimmedTextField(
        max_length=MAX_RECEIPT_LENGTH,
        help_text="The App Store's signed transaction (JWS), or Google Play's purchase token.",
    )
    isRestore = serializers.BooleanField(
        source="is_restore",
        help_text="True only when the user chose Restore; it moves another account's subscription.",
    )


class AppStoreNotificationSerializer(serializers.Serializer[Any]):
    signedPayload = TrimmedTextField(source="signed_payload", max_length=MAX_NOTIFICATION_LENGTH)
