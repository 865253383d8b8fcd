import subprocess
import sys

import pytest
from django.conf import settings
from django.utils.module_loading import import_string

from tests.processes import build_production_environment


def run_in_production(code, **overrides):
    return subprocess.run(
        [sys.executable, "-c", code],
        cwd=settings.BASE_DIR,
        env=build_production_environment(**overrides),
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", None), ("SECRET_KEY", "short"), ("MODEL_BASE_URL", None)]
)
def test_settings_refuse_a_missing_or_weak_value(name, value):
    result = run_in_production("import config.settings", **{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


@pytest.mark.parametrize(
    ("overrides", "expected_text"),
    [
        ({"MODEL_BASE_URL": "localhost:11434/v1"}, "MODEL_BASE_URL"),
        ({"SPEECH_VOICE": ""}, "SPEECH_VOICE"),
        (
            dict.fromkeys(
                ["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"], "invalid"
            ),
            "APPLE_PRIVATE_KEY",
        ),
        (
            {"GOOGLE_PLAY_PACKAGE_NAME": "app", "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": "missing.json"},
            "missing.json",
        ),
    ],
    ids=["model", "speech", "apple", "google"],
)
def test_invalid_service_setting_stops_the_application_at_startup(overrides, expected_text):
    result = run_in_production("import config.asgi", **overrides)

    assert result.returncode == 1
    assert expected_text in result.stderr.splitlines()[-1]


def test_defaults_require_tls_and_trust_no_proxy():
    result = run_in_production(
        "from config.settings import *\n"
        "print(DEBUG, SECURE_SSL_REDIRECT, EMAIL_USE_TLS, TRUSTED_PROXY_COUNT)"
    )

    assert result.stdout.split() == ["False", "True", "True", "0"]


def test_application_preloads_the_model_client_and_no_dev_module():
    result = run_in_production(
        "import sys, config.asgi\nprint('openai' in sys.modules, 'dev' in sys.modules)"
    )

    assert result.stdout.split() == ["True", "False"], result.stderr


@pytest.mark.parametrize(
    "task_name", [job["task"] for job in settings.CELERY_BEAT_SCHEDULE.values()]
)
def test_scheduled_name_is_a_registered_task(task_name):
    assert import_string(task_name).name == task_name
