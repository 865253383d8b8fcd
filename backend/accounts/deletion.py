from datetime import timedelta
from functools import partial

from django.db import transaction
from django.utils import timezone

from accounts.models import AppleIdentity, DeletedAccount, EmailCode, PendingAppleRevocation, User
from accounts.tasks import revoke_apple_grant
from common.file_deletion import schedule_user_directory_deletion
from common.task_queue import enqueue_on_commit

REVOCATION_RETRY_PERIOD = timedelta(days=30)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete every row that cascades from `user`, and every file in the user's directory."""
    # Unlike lock_user, this lock also excludes transactions that insert a referencing row.
    locked_user = User.objects.select_for_update().filter(id=user.id).first()
    if locked_user is None:
        return
    DeletedAccount.objects.create(id=user.id)
    for identity in AppleIdentity.objects.filter(user=user):
        revocation = PendingAppleRevocation.objects.create(
            refresh_token=identity.refresh_token,
            expires_at=timezone.now() + REVOCATION_RETRY_PERIOD,
        )
        enqueue_on_commit(partial(revoke_apple_grant.delay, revocation.id))
    if locked_user.email:
        EmailCode.objects.filter(email=locked_user.email).delete()
    schedule_user_directory_deletion(user.id)
    locked_user.delete()
