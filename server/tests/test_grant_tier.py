from uuid import uuid4

import pytest

from dev.identity_issuer import build_claims
from fanfare.accounts.models import AuthProvider
from fanfare.commands.grant_tier import main
from tests.support.api import EMAIL, OTHER_EMAIL, receive_message
from tests.support.database import simulate_outage


@pytest.fixture(autouse=True)
def set_database_url(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)


def test_grant_by_email_sets_tier_and_expiry(clock, device, capsys):
    main([" Coach@Example.com ", "AllStar", "--days", "31"])

    entitlement = device.read_entitlement()
    assert (entitlement["tier"], entitlement["expiresAt"]) == ("allstar", "2030-02-01T00:00:00Z")
    assert "tier allstar until 2030-02-01 00:00 UTC" in capsys.readouterr().out


def test_grant_by_user_id_changes_only_that_user(device, other_user_device):
    main([device.user["id"].upper(), "pro"])

    assert device.read_entitlement()["tier"] == "pro"
    assert other_user_device.read_entitlement()["tier"] == "free"


def test_grant_can_lower_tier(device):
    device.sync_entitlement("allstar")

    main([EMAIL, "free"])

    assert device.read_entitlement()["tier"] == "free"


def test_grant_reaches_connected_app(device):
    with device.subscribe_to_updates() as websocket:
        main([EMAIL, "pro"])

        assert receive_message(websocket)["entitlement"]["tier"] == "pro"


@pytest.mark.parametrize("account", [OTHER_EMAIL, str(uuid4())], ids=["email", "user ID"])
def test_unknown_account_is_reported(account):
    with pytest.raises(SystemExit, match=f"No account matches {account}"):
        main([account, "pro"])


def test_shared_email_lists_user_ids_and_changes_nothing(device, issuer):
    identity_token = issuer.sign_token(build_claims(AuthProvider.GOOGLE, "subject-1", EMAIL))
    google_user = device.exchange_identity_token("google", identity_token).json()["user"]

    with pytest.raises(SystemExit, match=f"(?s){device.user['id']}.*{google_user['id']}"):
        main([EMAIL, "pro"])

    assert device.read_entitlement()["tier"] == "free"


@pytest.mark.parametrize(
    ("argv", "expected_message"),
    [
        (["coach", "pro"], "not an email address or user ID"),
        ([EMAIL, "gold"], "invalid choice"),
        ([EMAIL, "pro", "--days", "0"], "not an integer from 1 to 36500"),
        ([EMAIL, "pro", "--days", "99999999999"], "not an integer from 1 to 36500"),
        ([EMAIL, "free", "--days", "3"], "does not apply to the free tier"),
    ],
)
def test_invalid_argument_is_reported(argv, expected_message, capsys):
    with pytest.raises(SystemExit):
        main(argv)

    assert expected_message in capsys.readouterr().err


def test_database_outage_names_database_url(database_url):
    with simulate_outage(database_url), pytest.raises(SystemExit, match="DATABASE_URL"):
        main([EMAIL, "pro"])
