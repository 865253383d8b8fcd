from rest_framework import serializers

from common.fields import TrimmedTextField
from plan_generation.limits import MAX_CHORE_TEXT_LENGTH
from plan_generation.serializers import GeneratedPlanSerializer
from support.reports import ReportReason

MAX_COMMENT_LENGTH = 1000


class PlanReportSerializer(GeneratedPlanSerializer):
    text = TrimmedTextField(
        max_length=MAX_CHORE_TEXT_LENGTH,
        allow_blank=True,
        help_text="The chore text; empty for a plan that has none.",
    )
    reason = serializers.ChoiceField(choices=ReportReason.choices)
    comment = TrimmedTextField(max_length=MAX_COMMENT_LENGTH, allow_blank=True, required=False)
