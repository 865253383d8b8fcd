"""Production settings. docs/configuration.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from botocore.config import Config
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parent.parent
MIN_SECRET_KEY_LENGTH = 50

env = environ.Env()

# Core

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")

DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "common",
    "accounts",
    "plan_generation",
    "subscriptions",
    "voice",
    "photos",
    "support",
    "sync",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# Transport

# Forwarding headers are client-controlled unless a proxy sets them, so the default trusts none.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Database

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=5,
    pool={"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 5},
)
# The pool then replaces connections that a database restart has broken.
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.exception_handler.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # A validation message can quote a lone surrogate, which has no UTF-8 encoding.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tidytuft API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "AudioMode": "accounts.models.AudioMode",
        "ErrorCode": "common.errors.ErrorCode",
        "FivePointScale": "sync.serializers.records.FIVE_POINT_SCALE",
        "EndedSessionState": "sync.serializers.records.ENDED_SESSION_STATES",
        "LetterTrigger": "sync.serializers.records.LETTER_TRIGGERS",
        "PhotoSlot": "photos.models.PhotoSlot",
        "PlanOrigin": "sync.serializers.records.PLAN_ORIGINS",
        "RoomType": "sync.serializers.records.ROOM_TYPES",
        "RefusalCode": "sync.push.RefusalCode",
        "ReportReason": "support.reports.ReportReason",
        "StepOutcome": "sync.serializers.records.STEP_OUTCOMES",
    },
}

# Accounts

AUTH_USER_MODEL = "accounts.User"
EMAIL_CODE_AUTHENTICATOR = "accounts.email_codes.EmailCodeAuthenticator"

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    # A refresh token is never rotated; Device.expires_at decides how long it works.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=100 * 365),
}

# Sign in with Apple. It is off without APPLE_CLIENT_ID, and needs the other three with it.

APPLE_SIGN_IN_CLIENT = "accounts.apple_client.HttpAppleSignInClient"
APPLE_BASE_URL = "https://appleid.apple.com"
APPLE_CLIENT_ID = env.str("APPLE_CLIENT_ID", default="")
if APPLE_CLIENT_ID:
    APPLE_TEAM_ID = env.str("APPLE_TEAM_ID")
    APPLE_KEY_ID = env.str("APPLE_KEY_ID")
    APPLE_PRIVATE_KEY = env.str("APPLE_PRIVATE_KEY", multiline=True)

# Support

OPERATOR_NAME = env.str("OPERATOR_NAME")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")

# Mail

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_SSL = env.bool("EMAIL_USE_SSL", default=False)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=not EMAIL_USE_SSL)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# File storage: an S3 bucket if S3_BUCKET_NAME is set, otherwise the directory MEDIA_ROOT.

S3_BUCKET_NAME = env.str("S3_BUCKET_NAME", default="")
if S3_BUCKET_NAME:
    STORAGES = {"default": {"BACKEND": "storages.backends.s3.S3Storage"}}
    AWS_STORAGE_BUCKET_NAME = S3_BUCKET_NAME
    AWS_S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL", default=None)
    AWS_S3_CLIENT_CONFIG = Config(connect_timeout=5, read_timeout=10, retries={"max_attempts": 1})
else:
    MEDIA_ROOT = env.str("MEDIA_ROOT")

PHOTO_STORAGE_LIMIT_BYTES = env.int("PHOTO_STORAGE_LIMIT_MB", default=5120) * 1024 * 1024

# Plan generation

PLAN_GENERATOR = "plan_generation.model_generator.ModelPlanGenerator"
SUBSTEP_GENERATOR = "plan_generation.substeps.model_generator.ModelSubstepGenerator"
MODEL_BASE_URL = env.str("MODEL_BASE_URL")
MODEL_NAME = env.str("MODEL_NAME")
MODEL_API_KEY = env.str("MODEL_API_KEY", default="")
# Covers the retry too, and stays under the app's 30-second request timeout.
MODEL_TIMEOUT_SECONDS = 25.0

# Voice

SPEECH_SYNTHESIZER = "voice.model_synthesizer.ModelSpeechSynthesizer"
SPEECH_BASE_URL = env.str("SPEECH_BASE_URL")
SPEECH_MODEL = env.str("SPEECH_MODEL")
SPEECH_VOICE = env.str("SPEECH_VOICE")
SPEECH_FORMAT = env.str("SPEECH_FORMAT", default="wav")
SPEECH_API_KEY = env.str("SPEECH_API_KEY", default="")
SPEECH_TIMEOUT_SECONDS = 25.0

# Subscriptions. A store whose settings are empty grants nothing.

RECEIPT_VERIFIERS = {
    "app_store": "subscriptions.app_store.AppStoreVerifier",
    "google_play": "subscriptions.google_play.GooglePlayVerifier",
}
APP_STORE_BUNDLE_ID = env.str("APP_STORE_BUNDLE_ID", default="")
APP_STORE_ROOT_CERTIFICATE_FILE = env.str("APP_STORE_ROOT_CERTIFICATE_FILE", default="")
APP_STORE_ENVIRONMENTS = env.list("APP_STORE_ENVIRONMENTS", default=["Production"])
GOOGLE_PLAY_PACKAGE_NAME = env.str("GOOGLE_PLAY_PACKAGE_NAME", default="")
GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", default="")
GOOGLE_PLAY_ACCEPT_TEST_PURCHASES = env.bool("GOOGLE_PLAY_ACCEPT_TEST_PURCHASES", default=False)
GOOGLE_PLAY_BASE_URL = "https://androidpublisher.googleapis.com"
GOOGLE_PLAY_TIMEOUT_SECONDS = 8.0

# Background jobs and live updates

REDIS_URL = env.str("REDIS_URL")

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# A request must not wait for an unreachable broker; the requeue tasks recover what it drops.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 2,
    "socket_timeout": 5,
}
CELERY_BEAT_SCHEDULE = {
    "requeue-pending-file-deletions": {
        "task": "common.tasks.requeue_pending_file_deletions",
        "schedule": timedelta(hours=1),
    },
    "delete-orphaned-files": {
        "task": "common.tasks.delete_orphaned_files",
        "schedule": crontab(hour=3, minute=0),
    },
    "requeue-pending-apple-revocations": {
        "task": "accounts.tasks.requeue_pending_apple_revocations",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-rate-limit-counters": {
        "task": "common.tasks.delete_expired_rate_limit_counters",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
    "refresh-due-subscriptions": {
        "task": "subscriptions.tasks.refresh_due_subscriptions",
        "schedule": timedelta(minutes=1),
    },
    "delete-expired-subscriptions": {
        "task": "subscriptions.tasks.delete_expired_subscriptions",
        "schedule": timedelta(hours=1),
    },
    "delete-unused-clips": {
        "task": "voice.tasks.delete_unused_clips",
        "schedule": timedelta(hours=1),
    },
    "delete-expired-generations": {
        "task": "plan_generation.tasks.delete_expired_generations",
        "schedule": timedelta(hours=1),
    },
}

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "WARNING"},
        # The access log already has a line for each 4xx response.
        "django.request": {"level": "ERROR"},
        # Replaces uvicorn's handlers, so that its lines pass through the formatter too.
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.access": {"handlers": [], "propagate": True},
    },
}
