import subprocess
import sys

import pytest
from uvicorn.config import STARTUP_FAILURE

from dev.processes import build_production_environment, run_uvicorn
from fanfare.commands.grant_tier import main as run_grant_tier
from tests.support.api import EMAIL, assert_error


@pytest.fixture(scope="module")
def environment(settings):
    return build_production_environment(settings.database_url, settings.smtp_port)


@pytest.fixture(scope="module")
def server_url(environment):
    with run_uvicorn("fanfare.main:app", environment) as base_url:
        yield base_url


def run_python(source, environment):
    return subprocess.run(
        [sys.executable, "-c", source], env=environment, capture_output=True, text=True, timeout=60
    )


def test_sync_records_trial_but_not_reported_tier(device):
    entitlement = device.sync_entitlement("allstar", trial_game_used=True).json()

    assert (entitlement["tier"], entitlement["trialGameUsed"]) == ("free", True)


def test_sync_does_not_extend_granted_tier(device, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    run_grant_tier([EMAIL, "pro", "--days", "1"])
    granted_expiry = device.read_entitlement()["expiresAt"]

    entitlement = device.sync_entitlement("pro", expires_at=None).json()

    assert (entitlement["tier"], entitlement["expiresAt"]) == ("pro", granted_expiry)


def test_dev_routes_are_absent(client):
    assert_error(client.post("/dev/identity-token"), 404, "notFound")


def test_cors_is_not_allowed(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_entry_loads_without_dev_package(environment):
    # None in sys.modules makes every import of that package fail.
    result = run_python("import sys; sys.modules['dev'] = None; import fanfare.main", environment)

    assert (result.returncode, result.stderr) == (0, "")


def test_entry_refuses_weak_secret(environment):
    result = run_python("import fanfare.main", environment | {"SESSION_SECRET": "changeme"})

    assert result.returncode == STARTUP_FAILURE
    assert result.stderr.startswith("Invalid settings:\n  SESSION_SECRET: must be at least 32")
