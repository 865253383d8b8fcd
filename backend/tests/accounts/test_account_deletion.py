from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.management import CommandError, call_command
from django.db import models

from accounts.deletion import delete_account
from accounts.devices import register_device
from accounts.models import DeletedAccount, EmailCode, User
from common.storage import get_user_directory
from tests.factories import UserFactory
from tests.helpers import (
    create_authenticated_client,
    create_token_client,
    get_error,
    run_concurrently,
)
from tests.photos.helpers import PHOTO_URL, list_stored_paths, upload_photo

pytestmark = pytest.mark.django_db(transaction=True)

# Django's own rows, the tombstone, and store subscriptions, which lose their user.
RETAINED_MODELS = {
    "auth.Permission",
    "contenttypes.ContentType",
    "accounts.DeletedAccount",
    "subscriptions.Subscription",
}
USER_RELATIONS = [
    field
    for model in apps.get_models()
    for field in model._meta.fields
    if field.related_model is User
]


def create_field_value(field, user):
    if field.is_relation:
        return user if field.related_model is User else create_row(field.related_model, user)
    if isinstance(field, models.FileField):
        return default_storage.save(f"{get_user_directory(user.id)}/any/file", ContentFile(b"1"))
    if isinstance(field, models.UUIDField):
        return uuid4()
    if isinstance(field, models.DateField):
        return datetime(2100, 1, 1, tzinfo=UTC)
    return field.choices[0][0] if field.choices else field.to_python("1")


def create_row(model, user):
    fields = [
        field for field in model._meta.fields if not field.auto_created and not field.has_default()
    ]
    return model.objects.create(
        **{
            field.name: create_field_value(field, user)
            for field in fields
            if field.is_relation or not field.null
        }
    )


def create_row_in_every_user_table(user):
    for field in USER_RELATIONS:
        if not field.model.objects.filter(**{field.name: user}).exists():
            create_row(field.model, user)
    EmailCode.objects.create(email=user.email, expires_at=datetime(2100, 1, 1, tzinfo=UTC))


def test_deletion_leaves_no_row(authenticated_client, user):
    create_row_in_every_user_table(user)

    assert authenticated_client.delete("/account").status_code == 204

    assert {
        model._meta.label for model in apps.get_models() if model.objects.exists()
    } <= RETAINED_MODELS


def test_only_the_tombstone_holds_the_user_id_and_nothing_holds_the_email(
    authenticated_client, user
):
    create_row_in_every_user_table(user)

    authenticated_client.delete("/account")

    dump = str([list(model.objects.values()) for model in apps.get_models()])
    assert list(DeletedAccount.objects.values()) == [{"id": user.id}]
    assert (dump.count(str(user.id)), dump.count(user.email)) == (1, 0)


def test_deletion_leaves_no_file_or_directory(authenticated_client, user, media_root):
    upload_photo(authenticated_client)
    default_storage.save(f"{get_user_directory(user.id)}/voice/orphan.wav", ContentFile(b"1"))

    authenticated_client.delete("/account")

    assert list((media_root / "users").iterdir()) == []


def test_deletion_keeps_other_accounts(authenticated_client):
    other_client = create_authenticated_client(UserFactory())
    upload_photo(other_client)

    authenticated_client.delete("/account")

    assert (other_client.get(PHOTO_URL).status_code, len(list_stored_paths())) == (200, 2)


def test_access_token_of_another_device_gets_account_deleted(authenticated_client, user):
    other_client = create_authenticated_client(user)

    authenticated_client.delete("/account")

    assert get_error(other_client.get("/account")) == (401, "account_deleted")


def test_refresh_token_of_another_device_gets_account_deleted(api_client, user):
    refresh_token = register_device(user=user).refresh_token

    delete_account(user=user)

    response = api_client.post("/auth/refresh", {"refreshToken": refresh_token})
    assert get_error(response) == (401, "account_deleted")


def test_old_token_does_not_reach_a_new_account_with_the_same_email(user):
    access_token = register_device(user=user).access_token
    delete_account(user=user)

    UserFactory(email=user.email)

    assert get_error(create_token_client(access_token).get("/account")) == (401, "account_deleted")


def test_concurrent_deletions_create_one_tombstone(user):
    run_concurrently(lambda _: delete_account(user=user), 4)

    assert (User.objects.count(), DeletedAccount.objects.count()) == (0, 1)


def test_command_deletes_the_account_of_an_address():
    UserFactory(email="sam@example.com")

    call_command("delete_account", " Sam@Example.COM ")

    assert not User.objects.exists()


def test_command_reports_an_unknown_address():
    with pytest.raises(CommandError, match="No account"):
        call_command("delete_account", "sam@example.com")
