from datetime import timedelta

from django.core import signing
from django.utils import timezone

from accounts.models import Device, User
from common.errors import ApiError, ErrorCode
from common.rate_limits import RateLimit, consume_rate_limits

LINK_LIFETIME = timedelta(minutes=5)
LINK_LIMIT = RateLimit("export-hour", 10, timedelta(hours=1))
SIGNING_SALT = "sync.export"


def create_export_token(device: Device) -> str:
    """The token grants only the export, until LINK_LIFETIME ends or `device` is revoked."""
    consume_rate_limits([(LINK_LIMIT, str(device.user_id))])
    return signing.dumps(str(device.id), salt=SIGNING_SALT)


def authenticate_export_token(token: str) -> User:
    try:
        device_id = signing.loads(token, salt=SIGNING_SALT, max_age=LINK_LIFETIME)
        return User.objects.get(devices__id=device_id, devices__expires_at__gt=timezone.now())
    except (signing.BadSignature, User.DoesNotExist) as error:
        raise ApiError(ErrorCode.NOT_FOUND, "The export link is invalid or expired.") from error
