import logging
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.core.mail import send_mail
from django.db import models
from django.template.loader import render_to_string

from accounts.models import User
from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from common.rate_limits import RateLimit, consume_rate_limits, refund_rate_limits

logger = logging.getLogger(__name__)

USER_REPORT_LIMIT = RateLimit("plan-report-user-day", 10, timedelta(days=1))
IP_REPORT_LIMIT = RateLimit("plan-report-ip-day", 100, timedelta(days=1))


class ReportReason(models.TextChoices):
    UNSAFE = "unsafe"
    OFFENSIVE = "offensive"
    UNHELPFUL = "unhelpful"
    OTHER = "other"


def send_plan_report(*, user: User, client_ip: str, report: dict[str, Any]) -> None:
    """Mail `report` to SUPPORT_EMAIL. No header contains user text, and nothing is stored."""
    limits = [(USER_REPORT_LIMIT, str(user.id)), (IP_REPORT_LIMIT, client_ip)]
    consume_rate_limits(limits)
    release_database_connection()
    try:
        send_mail(
            subject=f"Tidytuft plan report: {report['reason']}",
            message=render_to_string("support/plan_report.txt", {**report, "user": user}),
            from_email=None,
            recipient_list=[settings.SUPPORT_EMAIL],
        )
    except OSError as error:
        logger.error("Sending a plan report failed: %s", type(error).__name__)
        refund_rate_limits(limits)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from error
