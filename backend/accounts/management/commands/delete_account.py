from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from accounts.deletion import delete_account
from accounts.models import User
from accounts.serializers import NormalizedEmailField


class Command(BaseCommand):
    help = "Delete the account of an email address, as DELETE /account does."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        email = NormalizedEmailField().to_internal_value(options["email"].strip())
        user = User.objects.filter(email=email).first()
        if user is None:
            raise CommandError(f"No account has the email {email!r}.")
        delete_account(user=user)
        self.stdout.write(f"Deleted account {user.id}.")
