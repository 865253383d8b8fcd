from datetime import UTC, datetime, timedelta

from accounts.models import User
from tests.helpers import create_authenticated_client

NOW = datetime(2027, 3, 1, 12, tzinfo=UTC)
MONTHLY_PRODUCT_ID = "tidytuft.pro.monthly"


def add_days(day_count):
    return NOW + timedelta(days=day_count)


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


def build_dev_receipt(*, expires_at=None, subscription_id="one", product_id=MONTHLY_PRODUCT_ID):
    milliseconds = convert_to_milliseconds(expires_at or add_days(30))
    return f"dev:{product_id}:{subscription_id}:{milliseconds}"


def confirm_receipt(user, receipt, *, store="app_store", is_restore=False):
    body = {"store": store, "receipt": receipt, "isRestore": is_restore}
    return create_authenticated_client(user).post("/subscription/confirm", body)


def get_pro_expiry(user):
    return User.objects.get(id=user.id).pro_expires_at


def is_pro(user):
    return User.objects.get(id=user.id).is_pro
