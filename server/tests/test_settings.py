import os
from unittest.mock import patch

import pytest

from dev.processes import build_production_environment
from dev.settings import DEV_SESSION_SECRET
from fanfare.settings import ProductionSettings, load_settings


def load_production_settings(**changes):
    environment = build_production_environment("postgresql://localhost/fanfare", smtp_port=587)
    with patch.dict(os.environ, environment | changes):
        return load_settings(ProductionSettings)


def test_starttls_is_on_by_default():
    assert load_production_settings(SMTP_STARTTLS="").smtp_starttls is True


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SESSION_SECRET", "SMTP_HOST", "SMTP_PORT", "MAIL_FROM"]
)
def test_missing_variable_is_named(name):
    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_settings(**{name: ""})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SESSION_SECRET", "9f86d081884c7d65"),
        ("SESSION_SECRET", "ab" * 32),
        ("SESSION_SECRET", "please-change-this-before-deploying-1234"),
        ("SESSION_SECRET", DEV_SESSION_SECRET),
        ("DATABASE_URL", "mysql://fanfare:hunter2@localhost/fanfare"),
        ("DATABASE_URL", "postgresql://fanfare:hunter2@localhost"),
        ("DATABASE_URL", "localhost:5432"),
        ("SMTP_PORT", "70000"),
        ("MAIL_FROM", "Fanfare"),
    ],
)
def test_invalid_variable_is_named_without_its_value(name, value):
    with pytest.raises(SystemExit, match=f"{name}: ") as raised:
        load_production_settings(**{name: value})

    assert value not in str(raised.value)


def test_smtp_username_requires_password():
    with pytest.raises(SystemExit, match="must be set together"):
        load_production_settings(SMTP_USERNAME="fanfare")


def test_smtp_password_requires_tls():
    with pytest.raises(SystemExit, match="requires SMTP_STARTTLS"):
        load_production_settings(SMTP_USERNAME="a", SMTP_PASSWORD="b", SMTP_STARTTLS="false")
