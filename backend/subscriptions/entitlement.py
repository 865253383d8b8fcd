from datetime import datetime
from uuid import UUID

from accounts.models import User
from common.errors import ApiError, ErrorCode


def require_pro(user: User) -> None:
    if not user.is_pro:
        raise ApiError(ErrorCode.PRO_REQUIRED)


def recalculate_entitlements(user_ids: list[UUID | None]) -> None:
    """Derive each user's pro_expires_at from their subscriptions. Requires a transaction."""
    # One lock order for all transactions prevents deadlocks.
    users = User.objects.select_for_update(no_key=True).order_by("id")
    for user in users.filter(id__in=list(filter(None, user_ids))):
        expiries = (subscription.access_expires_at for subscription in user.subscriptions.all())
        set_pro_expires_at(user=user, expires_at=max(filter(None, expiries), default=None))


def set_pro_expires_at(*, user: User, expires_at: datetime | None) -> None:
    """The only writer of User.pro_expires_at."""
    if user.pro_expires_at != expires_at:
        user.pro_expires_at = expires_at
        user.save(update_fields=["pro_expires_at"])
