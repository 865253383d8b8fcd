"""Every write holds the user's row lock, which orders uploads against room and account deletion."""

from typing import IO
from uuid import UUID, uuid4

from django.conf import settings
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet, Sum

from accounts.models import User
from accounts.services import lock_user
from common.errors import ApiError, ErrorCode
from common.file_deletion import schedule_file_deletion
from common.outbound import release_database_connection
from common.storage import convert_storage_errors, get_user_directory
from photos.images import normalize_image
from photos.models import Photo, PhotoSize
from sync.photo_records import save_photo_record
from sync.records import delete_room_records, is_room_deleted


def store_photo(
    *,
    user: User,
    session_id: UUID,
    slot: str,
    room_id: UUID,
    file: IO[bytes],
    key: UUID | None = None,
    updated_at: int | None = None,
) -> Photo:
    """Replace the photo in `slot`. A refused or superseded upload leaves the slot unchanged."""
    check_room_not_deleted(user=user, room_id=room_id)
    release_database_connection()
    image = normalize_image(file)
    # Not the client's `key`: a repeated upload must not overwrite the stored files.
    file_id = uuid4()
    path_prefix = f"{get_user_directory(user.id)}/photos/{file_id}"
    saved_paths: list[str] = []
    try:
        # Written before the transaction, so that slow storage does not hold the user's lock.
        with convert_storage_errors():
            for suffix, content in ((".jpg", image.full), ("-thumbnail.jpg", image.thumbnail)):
                saved_paths.append(default_storage.save(path_prefix + suffix, ContentFile(content)))
        photo = Photo(
            user=user,
            session_id=session_id,
            slot=slot,
            room_id=room_id,
            key=key or file_id,
            file=saved_paths[0],
            thumbnail=saved_paths[1],
            byte_count=len(image.full) + len(image.thumbnail),
        )
        if not _replace_photo(photo, updated_at):
            schedule_file_deletion(saved_paths)
    except ApiError:
        schedule_file_deletion(saved_paths)
        raise
    return photo


def get_photo(*, user: User, session_id: UUID, slot: str) -> Photo:
    photo = Photo.objects.filter(user=user, session_id=session_id, slot=slot).first()
    if photo is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return photo


def read_photo(*, photo: Photo, size: str) -> bytes:
    file = photo.thumbnail if size == PhotoSize.THUMBNAIL else photo.file
    release_database_connection()
    with convert_storage_errors():
        try:
            with file.open("rb"):
                return bytes(file.read())
        except FileNotFoundError as error:
            # A concurrent request replaced or deleted the photo.
            raise ApiError(ErrorCode.NOT_FOUND) from error


@transaction.atomic
def delete_photo(
    *,
    user: User,
    session_id: UUID,
    slot: str,
    room_id: UUID | None = None,
    updated_at: int | None = None,
) -> None:
    lock_user(user)
    photos = Photo.objects.filter(user=user, session_id=session_id, slot=slot)
    room_id = photos.values_list("room_id", flat=True).first() or room_id
    if room_id is None or is_room_deleted(user=user, room_id=room_id):
        return
    if save_photo_record(
        user=user,
        session_id=session_id,
        slot=slot,
        room_id=room_id,
        key=None,
        updated_at=updated_at,
    ):
        _delete_photos(photos)


@transaction.atomic
def delete_room(*, user: User, room_id: UUID) -> None:
    lock_user(user)
    delete_room_records(user=user, room_id=room_id)
    _delete_photos(Photo.objects.filter(user=user, room_id=room_id))


def check_room_not_deleted(*, user: User, room_id: UUID) -> None:
    if is_room_deleted(user=user, room_id=room_id):
        raise ApiError(ErrorCode.ROOM_DELETED)


@transaction.atomic
def _replace_photo(photo: Photo, updated_at: int | None) -> bool:
    """Return False if the slot's version supersedes `updated_at`."""
    user = lock_user(photo.user)
    check_room_not_deleted(user=user, room_id=photo.room_id)
    if not save_photo_record(
        user=user,
        session_id=photo.session_id,
        slot=photo.slot,
        room_id=photo.room_id,
        key=photo.key,
        updated_at=updated_at,
    ):
        return False
    photos = Photo.objects.filter(user=user)
    _delete_photos(photos.filter(session_id=photo.session_id, slot=photo.slot))
    stored_byte_count = photos.aggregate(total=Sum("byte_count", default=0))["total"]
    if stored_byte_count + photo.byte_count > settings.PHOTO_STORAGE_LIMIT_BYTES:
        raise ApiError(ErrorCode.STORAGE_LIMIT_EXCEEDED)
    photo.save()
    return True


def _delete_photos(photos: QuerySet[Photo]) -> None:
    schedule_file_deletion(
        path for paths in photos.values_list("file", "thumbnail") for path in paths
    )
    photos.delete()
