"""Production settings. Start-up fails when a required environment variable is missing or empty."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

django_stubs_ext.monkeypatch()

BASE_DIRECTORY = Path(__file__).resolve().parent.parent

REQUIRED_VARIABLES = [
    "ALLOWED_HOSTS",
    "EMAIL_URL",
    "MODEL_ENDPOINT_URL",
    "MODEL_NAME",
    "SECRET_KEY",
]

env = environ.Env()
env.read_env(BASE_DIRECTORY / ".env")

if _empty_names := [name for name in REQUIRED_VARIABLES if not env.str(name, default="").strip()]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(_empty_names)}.")

SECRET_KEY: str = env.str("SECRET_KEY")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "daphne",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "bellyleaf.account_data",
    "bellyleaf.accounts",
    "bellyleaf.billing",
    "bellyleaf.common",
    "bellyleaf.evidence",
    "bellyleaf.gut_records",
    "bellyleaf.inference",
    "bellyleaf.ingredients",
    "bellyleaf.journal_reports",
    "bellyleaf.meals",
    "bellyleaf.media",
    "bellyleaf.moderation",
    "bellyleaf.notifications",
    "bellyleaf.photo_storage",
    "bellyleaf.posts",
    "bellyleaf.profiles",
    "bellyleaf.quotas",
    "bellyleaf.realtime",
    "bellyleaf.relationships",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # A synchronous last entry makes Django run the whole list in the request's thread. Otherwise it
    # switches threads for every hook of every entry.
    "bellyleaf.common.middleware.NoStoreMiddleware",
]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
AUTH_USER_MODEL = "accounts.User"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False

# Transport security. A reverse proxy terminates TLS.

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Storage

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(BASE_DIRECTORY / ".data")))
DATA_DIRECTORY.mkdir(mode=0o700, parents=True, exist_ok=True)

SQLITE_ENGINE = "django.db.backends.sqlite3"
DATABASE_URL: str = env.str("DATABASE_URL", default="")
DATABASES: dict[str, dict[str, Any]]
if DATABASE_URL:
    DATABASES = {"default": env.db_url_config(DATABASE_URL)}
else:
    DATABASES = {"default": {"ENGINE": SQLITE_ENGINE, "NAME": DATA_DIRECTORY / "bellyleaf.sqlite3"}}
if DATABASES["default"]["ENGINE"] == SQLITE_ENGINE:
    DATABASES["default"]["OPTIONS"] = {
        # A deferred transaction fails without waiting when it upgrades to a write lock.
        "transaction_mode": "IMMEDIATE",
        "timeout": 20,
        "init_command": "PRAGMA journal_mode=WAL",
    }
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
MEDIA_ROOT = DATA_DIRECTORY / "photos"

# Events, rate limits and background tasks

REDIS_URL: str = env.str("REDIS_URL", default="")
CHANNEL_LAYERS: dict[str, dict[str, Any]]
CACHES: dict[str, dict[str, Any]]
if REDIS_URL:
    CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            # redis-py's default socket_timeout ends the layer's blocking read on idle sockets.
            "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 15}]},
        }
    }
    CACHES = {
        "default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": REDIS_URL}
    }
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CACHES = {
        "default": {
            "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
            "OPTIONS": {"MAX_ENTRIES": 50_000},
        }
    }
    CELERY_BROKER_URL = f"sqla+sqlite:///{DATA_DIRECTORY / 'broker.sqlite3'}"

CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "beat-schedule")
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "send-due-reminders": {
        "task": "bellyleaf.notifications.tasks.send_due_reminders",
        "schedule": crontab(minute="*"),
        # The next run sends the same reminders, so a backlog is discarded.
        "options": {"expires": 60},
    },
    "run-daily-cleanup": {
        "task": "bellyleaf.account_data.tasks.run_daily_cleanup",
        "schedule": crontab(hour=3, minute=30),
    },
}

# External services

globals().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL: str = env.str(
    "EMAIL_SENDER", default=f"Bellyleaf <no-reply@{ALLOWED_HOSTS[0].lstrip('.')}>"
)

MODEL_ENDPOINT_URL: str = env.str("MODEL_ENDPOINT_URL")
MODEL_NAME: str = env.str("MODEL_NAME")
MODEL_API_KEY: str = env.str("MODEL_API_KEY", default="")
MODEL_TIMEOUT_SECONDS = 30.0

# Sign in with Apple. Its route returns 503 while APPLE_CLIENT_ID is empty.

APPLE_CLIENT_ID: str = env.str("APPLE_CLIENT_ID", default="")
APPLE_ISSUER: str = env.str("APPLE_ISSUER", default="https://appleid.apple.com")
APPLE_KEYS_URL: str = env.str("APPLE_KEYS_URL", default="https://appleid.apple.com/auth/keys")
APPLE_PRIVATE_KEY_PATH: str = env.str("APPLE_PRIVATE_KEY_PATH", default="")
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID", default="")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")

# Subscriptions. A store's routes return 503 while a value that they need is empty.

PREMIUM_PRODUCT_ID: str = env.str("PREMIUM_PRODUCT_ID", default="premium_monthly")

APP_STORE_ROOT_CERTIFICATE_PATH: str = env.str("APP_STORE_ROOT_CERTIFICATE_PATH", default="")
APP_STORE_APP_ID: int | None = env.int("APP_STORE_APP_ID", default=None)
APP_STORE_BUNDLE_ID: str = env.str("APP_STORE_BUNDLE_ID", default="app.bellyleaf")
APP_STORE_ENVIRONMENTS: list[str] = env.list("APP_STORE_ENVIRONMENTS", default=["Production"])

GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: str = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH", default="")
GOOGLE_PLAY_PUSH_AUDIENCE: str = env.str("GOOGLE_PLAY_PUSH_AUDIENCE", default="")
GOOGLE_PLAY_PUSH_EMAIL: str = env.str("GOOGLE_PLAY_PUSH_EMAIL", default="")
GOOGLE_PLAY_PACKAGE_NAME: str = env.str("GOOGLE_PLAY_PACKAGE_NAME", default="app.bellyleaf")
GOOGLE_PLAY_ALLOW_TEST_PURCHASES: bool = env.bool("GOOGLE_PLAY_ALLOW_TEST_PURCHASES", default=False)

# HTTP API

# Requests per clock hour for each `throttle_scope`. None disables a limit.
THROTTLE_RATES: dict[str, int | None] = {
    "sign_in": 60,
    "uploads": 300,
    "analyses": 200,
    "explanations": 200,
    "comments": 120,
    "reactions": 1000,
    "follows": 300,
    "content_reports": 60,
    "exports": 30,
    "purchases": 120,
}
REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["bellyleaf.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "bellyleaf.accounts.permissions.HasCompletedSetup",
    ],
    "DEFAULT_PARSER_CLASSES": ["bellyleaf.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["bellyleaf.common.renderers.PydanticJSONRenderer"],
    "DEFAULT_THROTTLE_CLASSES": ["bellyleaf.common.throttling.WriteRateThrottle"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "bellyleaf.common.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("TRUSTED_PROXY_COUNT", default=1),
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Bellyleaf API",
    "VERSION": "1.0.0",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_NAME_OVERRIDES": {
        "ContentStatus": "bellyleaf.posts.models.ContentStatus",
        "NotificationType": "bellyleaf.notifications.models.NotificationType",
        "ReactionKind": "bellyleaf.posts.models.ReactionKind",
        "ReportReason": "bellyleaf.moderation.models.ReportReason",
        "ReportTargetType": "bellyleaf.moderation.models.ReportTargetType",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "bellyleaf.common.schema.add_error_responses",
    ],
}

# Logging

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "bellyleaf.common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"level": "WARNING"}},
}
