"""Layout and traversal of the default storage. Every file is under `users/<user id>/`."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from boto3.exceptions import Boto3Error
from botocore.exceptions import BotoCoreError, ClientError
from django.apps import apps
from django.core.files.storage import default_storage
from django.db.models import FileField

from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

USERS_DIRECTORY = "users"
STORAGE_ERRORS = (OSError, Boto3Error, BotoCoreError, ClientError)


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except STORAGE_ERRORS as error:
        logger.error("A storage operation failed: %r", error)
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE) from error


def get_user_directory(user_id: UUID) -> str:
    return f"{USERS_DIRECTORY}/{user_id}"


def list_directory(directory: str) -> tuple[list[str], list[str]]:
    """Return the paths of (subdirectories, files). A missing `directory` is empty."""
    try:
        directory_names, file_names = default_storage.listdir(directory)
    except FileNotFoundError:
        return [], []
    return (
        [f"{directory}/{name}" for name in directory_names],
        [f"{directory}/{name}" for name in file_names],
    )


def walk_files(directory: str) -> Iterator[str]:
    subdirectories, paths = list_directory(directory)
    yield from paths
    for subdirectory in subdirectories:
        yield from walk_files(subdirectory)


def delete_directory(directory: str) -> None:
    subdirectories, paths = list_directory(directory)
    for path in paths:
        default_storage.delete(path)
    for subdirectory in subdirectories:
        delete_directory(subdirectory)
    default_storage.delete(directory)


def find_unreferenced_paths(paths: list[str]) -> set[str]:
    """Return those of `paths` that no FileField of any installed model holds."""
    unreferenced_paths = set(paths)
    for model in apps.get_models():
        for field in model._meta.fields:
            if isinstance(field, FileField):
                rows = model._default_manager.filter(**{f"{field.name}__in": paths})
                unreferenced_paths.difference_update(rows.values_list(field.name, flat=True))
    return unreferenced_paths
