import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import send_mail
from django.db.models import F
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.module_loading import import_string

from accounts.models import EmailCode
from common.errors import ApiError, ErrorCode
from common.outbound import release_database_connection
from common.rate_limits import RateLimit, bind_limits, consume_rate_limits, refund_rate_limits

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
# The IP limits are higher because a mobile carrier puts many users behind one address.
EMAIL_SEND_LIMITS = (RateLimit("email-send-hour", 5, HOUR), RateLimit("email-send-day", 10, DAY))
IP_SEND_LIMITS = (RateLimit("ip-send-hour", 30, HOUR), RateLimit("ip-send-day", 100, DAY))
EMAIL_FAILURE_LIMITS = (
    RateLimit("email-failure-hour", 10, HOUR),
    RateLimit("email-failure-day", 20, DAY),
)
IP_FAILURE_LIMITS = (RateLimit("ip-failure-hour", 50, HOUR), RateLimit("ip-failure-day", 200, DAY))


class EmailCodeAuthenticator:
    """Proves control of an email address with a single-use code."""

    def send_code(self, *, email: str, client_ip: str) -> None:
        limits = bind_limits(EMAIL_SEND_LIMITS, email) + bind_limits(IP_SEND_LIMITS, client_ip)
        consume_rate_limits(limits)
        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        release_database_connection()
        try:
            _mail_code(email, code)
        except OSError as error:
            if _is_permanent_rejection(error):
                fields = {"email": ["The mail server rejected this address."]}
                raise ApiError(ErrorCode.VALIDATION_ERROR, fields=fields) from error
            # An SMTP error's text can quote the recipient, so only its type is logged.
            logger.error("Sending a sign-in code failed: %s", type(error).__name__)
            refund_rate_limits(limits)
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE) from error
        # Stored after sending, so that a failed resend leaves the previous code valid.
        EmailCode.objects.update_or_create(
            email=email,
            defaults={
                "code_hash": _hash_code(email, code),
                "attempt_count": 0,
                "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
            },
        )

    def verify_code(self, *, email: str, code: str, client_ip: str) -> None:
        # Counted as a failure in advance, so that concurrent guesses cannot exceed the limits.
        limits = bind_limits(EMAIL_FAILURE_LIMITS, email)
        limits += bind_limits(IP_FAILURE_LIMITS, client_ip)
        consume_rate_limits(limits)
        active_code = EmailCode.objects.filter(email=email, expires_at__gt=timezone.now())
        is_attempt_allowed = active_code.filter(attempt_count__lt=MAX_ATTEMPTS_PER_CODE).update(
            attempt_count=F("attempt_count") + 1
        )
        if not is_attempt_allowed:
            raise ApiError(ErrorCode.INVALID_CODE)
        deleted_count, _ = active_code.filter(code_hash=_hash_code(email, code)).delete()
        if not deleted_count:
            raise ApiError(ErrorCode.INVALID_CODE)
        refund_rate_limits(limits)


def get_email_code_authenticator() -> EmailCodeAuthenticator:
    authenticator: EmailCodeAuthenticator = import_string(settings.EMAIL_CODE_AUTHENTICATOR)()
    return authenticator


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of six digits can be reversed by enumeration.
    return salted_hmac("email-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _mail_code(email: str, code: str) -> None:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    send_mail(
        subject=f"{code} is your Tidytuft code",
        message=render_to_string("accounts/sign_in_code.txt", context),
        from_email=None,
        recipient_list=[email],
    )


def _is_permanent_rejection(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )
