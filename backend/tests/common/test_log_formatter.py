import logging
from io import StringIO

from common.log_formatter import RedactingFormatter
from common.tasks import delete_orphaned_files

PRIVATE_TEXT = "private chore"


def format_record(message, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    return RedactingFormatter().format(
        logging.makeLogRecord({"msg": message, "exc_info": exc_info})
    )


def create_chained_error(text):
    try:
        try:
            int(text)
        except ValueError as cause:
            raise RuntimeError(text) from cause
    except RuntimeError as error:
        return error


def test_traceback_has_the_stacks_and_types_of_the_chain():
    line = format_record("Failed", create_chained_error(PRIVATE_TEXT))

    assert "int(text)\nbuiltins.ValueError" in line
    assert line.endswith("builtins.RuntimeError")


def test_traceback_has_no_exception_message():
    assert PRIVATE_TEXT not in format_record("Failed", create_chained_error(PRIVATE_TEXT))


def test_export_token_is_removed_from_a_path():
    assert format_record('"GET /export/a%3Ab:c HTTP/1.1"') == '"GET /export/<token> HTTP/1.1"'


def test_line_of_a_failed_task_has_the_exception_type_and_no_message(monkeypatch):
    def raise_error(directory):
        raise create_chained_error(PRIVATE_TEXT)

    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RedactingFormatter())
    monkeypatch.setattr(logging.getLogger("celery.app.trace"), "handlers", [handler])
    monkeypatch.setattr("common.tasks.list_directory", raise_error)

    delete_orphaned_files.delay()

    log = handler.stream.getvalue()
    assert "builtins.RuntimeError" in log
    assert PRIVATE_TEXT not in log
