from django.conf import settings
from django.db import models


class VoiceClip(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    # A hash of the voice and the text, so that the table holds no text.
    cache_key = models.CharField(max_length=64)
    file = models.FileField(max_length=200, db_index=True)
    last_used_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "cache_key"], name="unique_voice_clip")
        ]

    def __str__(self) -> str:
        return f"VoiceClip {self.pk}"
