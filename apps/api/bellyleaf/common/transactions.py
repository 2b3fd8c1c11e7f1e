import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.db import transaction


@contextmanager
def run_throttled_transaction() -> Iterator[None]:
    """Run one transaction of a background loop, then sleep for as long as it held the write lock.

    SQLite has no queue of writers: they poll for the lock, so consecutive transactions starve them.
    """
    with transaction.atomic():
        started_at = time.monotonic()
        yield
    time.sleep(time.monotonic() - started_at)
