import os
import runpy
import secrets
import subprocess
import sys

import environ
import pytest
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = [
    "ALLOWED_HOSTS",
    "EMAIL_URL",
    "MODEL_ENDPOINT_URL",
    "MODEL_NAME",
    "SECRET_KEY",
]


@pytest.fixture
def load_settings(settings, monkeypatch):
    # A developer's .env file would supply the variable that a test removes.
    monkeypatch.setattr(environ.Env, "read_env", lambda *arguments: None)
    return lambda: runpy.run_path(str(settings.BASE_DIRECTORY / "config" / "settings.py"))


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_required_variable_stops_start_up(load_settings, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


@pytest.mark.parametrize("value", ["", " "])
@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_empty_required_variable_stops_start_up(load_settings, monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings()


def test_default_database_is_a_file_in_the_data_directory(load_settings, settings):
    database = load_settings()["DATABASES"]["default"]

    assert database["NAME"] == settings.DATA_DIRECTORY / "bellyleaf.sqlite3"


def test_postgresql_address_gets_no_sqlite_options(load_settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://bellyleaf@database.test/bellyleaf")

    database = load_settings()["DATABASES"]["default"]

    assert (database["ENGINE"], database.get("OPTIONS")) == ("django.db.backends.postgresql", None)


def test_deployment_checks_report_no_warning(settings):
    variables = {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_urlsafe(50),
    }

    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.BASE_DIRECTORY,
        env=os.environ | variables,
    )

    assert result.returncode == 0
