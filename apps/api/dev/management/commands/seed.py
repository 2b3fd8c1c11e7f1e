from typing import Any

from django.core.management.base import BaseCommand

from dev.logins import TEST_LOGINS, get_or_create_user


class Command(BaseCommand):
    help = "Create the test logins."

    def handle(self, *args: Any, **options: Any) -> None:
        for account in TEST_LOGINS.values():
            get_or_create_user(account)
