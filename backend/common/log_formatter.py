import logging
import re
import traceback
from typing import Any

EXPORT_TOKEN_PATTERN = re.compile(r"(?<=/export/)[^\s\"]+")


class RedactingFormatter(logging.Formatter):
    """Keeps tokens and users' text out of the lines that libraries log."""

    def format(self, record: logging.LogRecord) -> str:
        # Celery formats a failed task's exception into its line as the argument `exc`.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = {**record.args, "exc": "<exception>"}
        return EXPORT_TOKEN_PATTERN.sub("<token>", super().format(record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """Omit exception messages, which can quote a request's values or a database row."""
        errors: list[BaseException] = []
        error = exc_info[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "\n\n".join(_format_stack(error) for error in reversed(errors))


def _format_stack(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    type_name = f"{type(error).__module__}.{type(error).__qualname__}"
    return f"Traceback (most recent call last):\n{frames}{type_name}"
