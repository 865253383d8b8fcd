from django.conf import settings
from django.db import models

from plan_generation.idempotency import MAX_KEY_LENGTH


class Generation(models.Model):
    """A quota reservation while `result` is NULL, and afterward the stored idempotent result."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, db_index=False)
    # Scopes a key to one endpoint, since the endpoints' results have different shapes.
    operation = models.CharField(max_length=16)
    # NULL, unlike "", exempts requests without a key from the unique constraint.
    idempotency_key = models.CharField(max_length=MAX_KEY_LENGTH, null=True)  # noqa: DJ001
    month_key = models.CharField(max_length=7)
    result = models.JSONField(null=True)
    expires_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "operation", "idempotency_key"], name="unique_generation_key"
            )
        ]

    def __str__(self) -> str:
        return f"Generation {self.pk}"
