import logging
import time
from collections.abc import Callable
from typing import TypeVar

from django.conf import settings

from common.errors import ApiError, ErrorCode
from plan_generation.generator import InvalidOutputError, ModelUnavailableError

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

MAX_ATTEMPT_COUNT = 2


def run_with_retry(attempt: Callable[[float, str | None], Result]) -> Result:
    """Call `attempt(timeout_seconds, rejection_reason)` at most twice in MODEL_TIMEOUT_SECONDS.

    The last failure decides between `plan_generation_failed` and `model_unavailable`.
    """
    deadline = time.monotonic() + settings.MODEL_TIMEOUT_SECONDS
    rejection_reason = None
    error_code = ErrorCode.MODEL_UNAVAILABLE
    for _ in range(MAX_ATTEMPT_COUNT):
        timeout_seconds = deadline - time.monotonic()
        if timeout_seconds <= 0:
            raise ApiError(ErrorCode.MODEL_UNAVAILABLE)
        try:
            return attempt(timeout_seconds, rejection_reason)
        except InvalidOutputError as error:
            logger.warning("Model output rejected: %s", error)
            rejection_reason = str(error)
            error_code = ErrorCode.PLAN_GENERATION_FAILED
        except ModelUnavailableError as error:
            logger.error("Model request failed: %s", error)
            error_code = ErrorCode.MODEL_UNAVAILABLE
            if not error.is_transient:
                break
    raise ApiError(error_code)
