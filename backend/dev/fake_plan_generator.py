import time

from django.conf import settings

from dev.catalog import find_starter_plan
from dev.pattern_plans import find_pattern_plan
from dev.plan_templates import compose_plan
from plan_generation.generator import PlanGenerator


class FakePlanGenerator(PlanGenerator):
    def generate_plan(
        self, *, text: str, room_name: str, timeout_seconds: float, rejection_reason: str | None
    ) -> object:
        time.sleep(settings.FAKE_MODEL_DELAY_SECONDS)
        # A composed plan quotes the text, so it is rejected if the text names an unsafe mixture.
        chore = "tidy up" if rejection_reason else text
        return (
            find_pattern_plan(chore)
            or find_starter_plan(text=chore, room_name=room_name)
            or compose_plan(chore)
        )
