import logging

from common.log_formatter import RedactingFormatter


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
    line = format_record("Failed", create_chained_error("private"))

    assert "int(text)\nbuiltins.ValueError" in line
    assert line.endswith("builtins.RuntimeError")


def test_traceback_has_no_exception_message():
    assert "private" not in format_record("Failed", create_chained_error("private"))


def test_export_token_is_removed_from_a_path():
    assert format_record('"GET /export/a%3Ab:c HTTP/1.1"') == '"GET /export/<token> HTTP/1.1"'
