from abc import ABC, abstractmethod
from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class SubstepRequest:
    title: str
    step_texts: list[str]
    step_index: int
    other_substeps: list[str]

    @property
    def step_text(self) -> str:
        return self.step_texts[self.step_index]


class SubstepGenerator(ABC):
    @abstractmethod
    def generate_substeps(
        self, request: SubstepRequest, *, timeout_seconds: float, rejection_reason: str | None
    ) -> object:
        """Return unvalidated `{substeps, products}`, where `products` covers the whole plan.

        Raises InvalidOutputError or ModelUnavailableError.
        """


def get_substep_generator() -> SubstepGenerator:
    generator: SubstepGenerator = import_string(settings.SUBSTEP_GENERATOR)()
    return generator
