from datetime import timedelta
from typing import Any

from django.db import transaction

from accounts.apple_client import get_apple_sign_in_client
from accounts.devices import SignInResult, register_device
from accounts.email_codes import get_email_code_authenticator
from accounts.models import AppleIdentity, User
from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from common.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits

# Each attempt can cause a request to Apple.
APPLE_FAILURE_LIMIT = RateLimit("apple-failure-hour", 50, timedelta(hours=1))


def sign_in_with_email(
    *, email: str, code: str, client_ip: str, timezone: str | None = None
) -> SignInResult:
    get_email_code_authenticator().verify_code(email=email, code=code, client_ip=client_ip)
    return _complete_sign_in(_get_or_create_user(email, timezone), timezone)


def sign_in_with_apple(
    *,
    identity_token: str,
    authorization_code: str,
    nonce: str,
    client_ip: str,
    timezone: str | None = None,
) -> SignInResult:
    client = get_apple_sign_in_client()
    limits = [(APPLE_FAILURE_LIMIT, client_ip)]
    consume_rate_limits(limits)
    release_database_connection()
    grant = client.authenticate(
        identity_token=identity_token, authorization_code=authorization_code, nonce=nonce
    )
    refund_rate_limits(limits)
    defaults: dict[str, Any] = {"refresh_token": grant.refresh_token}
    # A callable runs only for a new subject, and rolls back if a concurrent insert wins.
    create_defaults = {
        **defaults,
        "user": lambda: _get_or_create_user(grant.verified_email, timezone),
    }
    identity, _ = AppleIdentity.objects.update_or_create(
        defaults, create_defaults, subject=grant.subject
    )
    return _complete_sign_in(identity.user, timezone)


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
    try:
        # no_key leaves inserts that reference the user unblocked.
        return User.objects.select_for_update(no_key=True).get(id=user.id)
    except User.DoesNotExist as error:
        raise ApiError(ErrorCode.ACCOUNT_DELETED) from error


def _get_or_create_user(email: str | None, timezone: str | None) -> User:
    defaults = {"timezone": timezone or "UTC"}
    if email is None:
        return User.objects.create(**defaults)
    return User.objects.get_or_create(email=email, defaults=defaults)[0]


def _complete_sign_in(user: User, timezone: str | None) -> SignInResult:
    if timezone and timezone != user.timezone:
        user = update_account(user=user, changes={"timezone": timezone})
    return register_device(user=user)
