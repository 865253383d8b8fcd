from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

PRODUCT_IDS = frozenset({"tidytuft.pro.weekly", "tidytuft.pro.monthly", "tidytuft.pro.yearly"})


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """What a store stated, at `observed_at`, about the period bought at `purchased_at`."""

    store_id: str
    purchased_at: datetime
    observed_at: datetime
    expires_at: datetime
    grace_expires_at: datetime | None = None
    is_revoked: bool = False
    replaced_store_id: str | None = None


class ReceiptVerifier(ABC):
    @abstractmethod
    def verify_receipt(self, receipt: str) -> SubscriptionState:
        """Return the state of an authentic receipt for one of PRODUCT_IDS, or raise ApiError."""


def get_receipt_verifier(store: str) -> ReceiptVerifier:
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIERS[store])()
    return verifier
