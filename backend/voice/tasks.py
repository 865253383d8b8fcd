from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from common.file_deletion import schedule_file_deletion
from voice.models import VoiceClip

UNUSED_CLIP_RETENTION = timedelta(days=30)


@shared_task
@transaction.atomic
def delete_unused_clips() -> None:
    clips = VoiceClip.objects.filter(last_used_at__lte=timezone.now() - UNUSED_CLIP_RETENTION)
    schedule_file_deletion(clips.select_for_update().values_list("file", flat=True))
    clips.delete()
