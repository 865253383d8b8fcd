import pytest

from tests.production.stack import run_production_stack


@pytest.fixture(scope="package")
def running_stack():
    with run_production_stack() as stack:
        yield stack


@pytest.fixture
def stack(running_stack):
    """The package's stack. A test that stops one of its processes must start it again."""
    running_stack.reset_replies()
    return running_stack
