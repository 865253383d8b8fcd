from celery import shared_task
from django.utils import timezone

from plan_generation.models import Generation


@shared_task
def delete_expired_generations() -> None:
    Generation.objects.filter(expires_at__lte=timezone.now()).delete()
