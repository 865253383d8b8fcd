from celery import shared_task
from django.utils import timezone

from accounts.apple_client import get_apple_sign_in_client
from accounts.models import Device, EmailCode, PendingAppleRevocation
from common.errors import ApiError


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    Device.objects.filter(expires_at__lte=now).delete()
    PendingAppleRevocation.objects.filter(expires_at__lte=now).delete()


@shared_task(autoretry_for=(ApiError,), retry_backoff=10, max_retries=5)
def revoke_apple_grant(revocation_id: int) -> None:
    revocation = PendingAppleRevocation.objects.filter(id=revocation_id).first()
    if revocation:
        get_apple_sign_in_client().revoke_token(refresh_token=revocation.refresh_token)
        revocation.delete()


@shared_task
def requeue_pending_apple_revocations() -> None:
    for revocation_id in PendingAppleRevocation.objects.values_list("id", flat=True):
        revoke_apple_grant.delay(revocation_id)
