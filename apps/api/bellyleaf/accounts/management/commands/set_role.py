from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import Q

from bellyleaf.accounts.models import Role, User


class Command(BaseCommand):
    help = "Set the role of a user. It applies from the user's next request."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("identifier", help="A handle or an e-mail address.")
        parser.add_argument("role", choices=Role.values)

    def handle(self, *args: Any, identifier: str, role: str, **options: Any) -> None:
        users = User.objects.filter(
            Q(handle__iexact=identifier.removeprefix("@")) | Q(email=identifier.lower())
        )
        if users.update(role=role) == 0:
            raise CommandError(f"No user has the handle or e-mail address {identifier!r}.")
        self.stdout.write(f"Set the role of {identifier} to {role}.")
