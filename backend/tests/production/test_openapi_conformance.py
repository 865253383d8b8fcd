"""Sends schemathesis's valid and invalid requests for every operation of openapi.yaml."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.production.stack import BACKEND_DIRECTORY

EXAMPLE_COUNT = 20
# No operation documents 500, so the status check also finds server errors.
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(BACKEND_DIRECTORY / "openapi.yaml")
# The coverage phase ignores max_examples, so its run time is unbounded.
schema.config.seed = 1
schema.config.phases.update(phases=["fuzzing"])

pytestmark = pytest.mark.integration


@pytest.fixture
def proxy_headers(stack):
    """Each operation has its own account, since one of them deletes it."""
    headers = stack.sign_in(is_pro=True).headers
    return {
        name: headers[name] for name in ("Authorization", "X-Forwarded-For", "X-Forwarded-Proto")
    }


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_every_response_is_documented(case, stack, proxy_headers):
    case.call_and_validate(base_url=stack.api.base_url, headers=proxy_headers, checks=CHECKS)
