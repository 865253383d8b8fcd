from datetime import date
from io import BytesIO
from uuid import UUID

from django.conf import settings
from django.db import transaction
from PIL import Image

from accounts.models import User
from dev.history.records import SeededPhoto, build_history
from photos.models import PhotoSlot
from photos.services import store_photo
from sync.models import SyncedRecord
from sync.push import push_changes

ROOM_ART_DIRECTORY = settings.BASE_DIR.parent / "mobile" / "assets" / "images" / "rooms"
# Tidier art differs too little from state 1 to read as a before photo.
MIN_BEFORE_STATE = 4


@transaction.atomic
def seed_history(*, user: User, today: date) -> None:
    """Store two months of history before `today`, unless the account has any record."""
    if SyncedRecord.objects.filter(user=user).exists():
        return
    history = build_history(today)
    records = {kind: list(by_id.values()) for kind, by_id in history.records.items()}
    if refusals := push_changes(user=user, records=records, deleted_plan_ids=[]).refusals:
        raise ValueError(f"push_changes refused seeded records: {refusals}")
    for photo in history.photos:
        store_photo(
            user=user,
            session_id=UUID(photo.session["id"]),
            slot=photo.slot,
            room_id=UUID(photo.session["roomId"]),
            file=_render_photo(photo),
        )


def _render_photo(photo: SeededPhoto) -> BytesIO:
    before_state = max(photo.session["initialRoomState"], MIN_BEFORE_STATE)
    state = before_state if photo.slot == PhotoSlot.BEFORE else 1
    file = BytesIO()
    with Image.open(ROOM_ART_DIRECTORY / f"{photo.room_type}-{state}.webp") as image:
        image.convert("RGB").save(file, "JPEG", quality=90)
    file.seek(0)
    return file
