from celery import shared_task
from django.utils import timezone

from accounts.models import Device, EmailCode


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    EmailCode.objects.filter(expires_at__lte=now).delete()
    Device.objects.filter(expires_at__lte=now).delete()
