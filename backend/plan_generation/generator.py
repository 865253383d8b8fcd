from abc import ABC, abstractmethod

from django.conf import settings
from django.utils.module_loading import import_string


class InvalidOutputError(Exception):
    """The output is malformed, out of range or unsafe.

    The message is logged and sent to the model on retry, so it must not quote the output.
    """


class ModelUnavailableError(Exception):
    """The model gave no output. `is_transient` is true if a retry can succeed."""

    def __init__(self, message: str, *, is_transient: bool) -> None:
        super().__init__(message)
        self.is_transient = is_transient


class PlanGenerator(ABC):
    @abstractmethod
    def generate_plan(
        self, *, text: str, room_name: str, timeout_seconds: float, rejection_reason: str | None
    ) -> object:
        """Return unvalidated `{title, steps: [{text, estMinutes}], products}`.

        `rejection_reason` is set on the retry after invalid output.
        Raises InvalidOutputError or ModelUnavailableError.
        """


def get_plan_generator() -> PlanGenerator:
    generator: PlanGenerator = import_string(settings.PLAN_GENERATOR)()
    return generator
