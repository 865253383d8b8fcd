import pytest

from tests.model_server import build_completion, run_model_server
from tests.plan_generation.outputs import build_output


@pytest.fixture
def model_server(settings):
    """Selects the production generator, aimed at a loopback server that returns a valid plan."""
    with run_model_server() as server:
        server.replies = [build_completion(build_output())]
        settings.PLAN_GENERATOR = "plan_generation.model_generator.ModelPlanGenerator"
        settings.MODEL_BASE_URL = server.base_url
        settings.MODEL_NAME = "test-model"
        settings.MODEL_API_KEY = "test-key"
        yield server
