"""An account's data as a ZIP archive, built while it is sent."""

import io
import json
from collections.abc import Iterator
from typing import Any, TypeVar
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from django.db.models import Model, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.serializers import AccountSerializer
from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from photos.models import Photo, PhotoSize
from photos.services import read_photo
from sync.models import RecordKind, SyncedRecord

QUERY_PAGE_SIZE = 500

Row = TypeVar("Row", bound=Model)


class ChunkBuffer(io.RawIOBase):
    """An unseekable stream, to which ZipFile writes each byte once and in order."""

    def __init__(self) -> None:
        self._content = bytearray()

    def write(self, content: Any) -> int:
        self._content += content
        return len(content)

    def pop_content(self) -> bytes:
        content, self._content = self._content, bytearray()
        return bytes(content)


def generate_archive(user: User) -> Iterator[bytes]:
    """Memory holds one page of records or one photo at a time."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("account.json", _encode_json(AccountSerializer(user).data))
        for kind in RecordKind.values:
            # Given only a name, ZipFile.open dates the entry 1980.
            entry = ZipInfo(f"{kind}s.json", timezone.localtime().timetuple()[:6])
            entry.compress_type = ZIP_DEFLATED
            with archive.open(entry, "w") as file:
                for text in _generate_json_array(user, kind):
                    file.write(text)
                    yield buffer.pop_content()
        for photos in _paginate_rows(Photo.objects.filter(user=user)):
            for photo in photos:
                if content := _read_existing_photo(photo):
                    name = f"photos/{photo.session_id}-{photo.slot}.jpg"
                    archive.writestr(name, content, ZIP_STORED)
                    yield buffer.pop_content()
    yield buffer.pop_content()


def _generate_json_array(user: User, kind: str) -> Iterator[bytes]:
    records = SyncedRecord.objects.filter(user=user, kind=kind, data__isnull=False)
    yield b"[\n"
    for page_index, page in enumerate(_paginate_rows(records)):
        separator = b",\n" if page_index else b""
        yield separator + b",\n".join(_encode_json(record.data) for record in page)
    yield b"\n]\n"


def _paginate_rows(rows: QuerySet[Row]) -> Iterator[list[Row]]:
    last_id = 0
    while page := list(rows.filter(pk__gt=last_id).order_by("pk")[:QUERY_PAGE_SIZE]):
        # A slow download must not hold a pooled connection.
        release_database_connection()
        yield page
        last_id = page[-1].pk
    release_database_connection()


def _read_existing_photo(photo: Photo) -> bytes | None:
    """Return None for a photo that was removed during the export."""
    try:
        return read_photo(photo=photo, size=PhotoSize.FULL)
    except ApiError as error:
        if error.code != ErrorCode.NOT_FOUND:
            raise
        return None


def _encode_json(value: object) -> bytes:
    return json.dumps(value, ensure_ascii=False, indent=2).encode()
