import logging
from collections.abc import Callable

from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(enqueue: Callable[[], object]) -> None:
    """Call `enqueue` after the commit, tolerating a broker outage.

    The caller must record the work in the database, so that a periodic task can enqueue it again.
    """

    def try_enqueue() -> None:
        try:
            enqueue()
        except OperationalError as error:
            logger.error("Publishing a task to the broker failed: %s", error)

    transaction.on_commit(try_enqueue)
