"""Development settings: the production settings with stand-ins for Redis, SMTP and the model."""

import os
from pathlib import Path

# config.settings refuses to load without these.
ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "insecure-development-key-that-must-never-sign-production-tokens",
    "ALLOWED_HOSTS": "*",
    "SECURE_SSL_REDIRECT": "false",
    "DATABASE_URL": "postgres:///tidytuft",
    "REDIS_URL": "memory://",
    "MEDIA_ROOT": str(Path(__file__).resolve().parent.parent / "media"),
    "EMAIL_HOST": "",
    "DEFAULT_FROM_EMAIL": "Tidytuft <hello@tidytuft.test>",
    "OPERATOR_NAME": "Tidytuft",
    "SUPPORT_EMAIL": "support@tidytuft.test",
    "MODEL_BASE_URL": "",
    "MODEL_NAME": "",
    "SPEECH_BASE_URL": "",
    "SPEECH_MODEL": "",
    "SPEECH_VOICE": "",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from corsheaders.defaults import default_headers  # noqa: E402

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

ROOT_URLCONF = "dev.urls"

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = (*default_headers, "idempotency-key")
CORS_EXPOSE_HEADERS = ("retry-after",)

CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

EMAIL_CODE_AUTHENTICATOR = "dev.logins.DevEmailCodeAuthenticator"
if not production.EMAIL_HOST:
    EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

if not production.APPLE_CLIENT_ID:
    APPLE_SIGN_IN_CLIENT = "dev.fake_apple_client.FakeAppleSignInClient"

FAKE_MODEL_DELAY_SECONDS = production.env.float("FAKE_MODEL_DELAY_SECONDS", default=1.0)
if not production.MODEL_BASE_URL:
    PLAN_GENERATOR = "dev.fake_plan_generator.FakePlanGenerator"
    SUBSTEP_GENERATOR = "dev.fake_substep_generator.FakeSubstepGenerator"

if not production.SPEECH_BASE_URL:
    SPEECH_SYNTHESIZER = "dev.espeak_synthesizer.EspeakSynthesizer"

RECEIPT_VERIFIERS = dict.fromkeys(
    production.RECEIPT_VERIFIERS, "dev.subscriptions.FakeReceiptVerifier"
)
