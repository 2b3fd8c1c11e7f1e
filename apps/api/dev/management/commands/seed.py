from datetime import datetime
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from bellyleaf.accounts.models import User
from dev.logins import get_login_user
from dev.seed.community import seed_community
from dev.seed.content_reports import seed_content_reports
from dev.seed.diaries import seed_diary


class Command(BaseCommand):
    help = "Fill an empty database with the test logins, their diaries and a sample feed."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            return
        now = datetime.now().astimezone()
        seed_community(now)
        seed_content_reports(now)
        seed_diary(get_login_user("free"), now)
        seed_diary(get_login_user("premium"), now)
