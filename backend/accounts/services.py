from typing import Any

from django.db import transaction

from accounts.devices import SignInResult, register_device
from accounts.email_codes import get_email_code_authenticator
from accounts.models import User


def sign_in_with_email(
    *, email: str, code: str, client_ip: str, timezone: str | None = None
) -> SignInResult:
    get_email_code_authenticator().verify_code(email=email, code=code, client_ip=client_ip)
    user, _ = User.objects.get_or_create(email=email, defaults={"timezone": timezone or "UTC"})
    if timezone and timezone != user.timezone:
        user = update_account(user=user, changes={"timezone": timezone})
    return register_device(user=user)


@transaction.atomic
def update_account(*, user: User, changes: dict[str, Any]) -> User:
    user = lock_user(user)
    # Record the month of the previous time zone first, so that the month cannot move backward.
    user.advance_quota_month()
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=["month_key", "ai_plan_count", *changes])
    return user


def lock_user(user: User) -> User:
    """Reload `user` under a row lock that lasts until the current transaction ends."""
    # no_key leaves inserts that reference the user unblocked.
    return User.objects.select_for_update(no_key=True).get(id=user.id)
