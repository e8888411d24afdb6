from tests.support.api import assert_error
from tests.support.database import read_tables


def test_deletion_leaves_only_the_ip_address_counter(client, clock, database_url):
    client.sign_in()
    client.sync_entitlement("pro", trial_game_used=True)
    clock.shift(60)
    client.obtain_code()
    client.verify_wrong_code()

    assert client.delete("/account").status_code == 204

    tables = read_tables(database_url)
    assert list(tables) == ["rate_limit_events"]
    assert {row.limit_name for row in tables["rate_limit_events"]} == {"sends_per_ip"}


def test_deletion_revokes_tokens_of_all_devices(device, second_device):
    device.delete("/account")

    assert_error(device.get("/entitlement"), 401, "unauthorized")
    assert_error(second_device.get("/entitlement"), 401, "unauthorized")


def test_deletion_keeps_other_users(device, other_user_device):
    other_user_device.sync_entitlement("pro")

    device.delete("/account")

    assert other_user_device.read_entitlement()["tier"] == "pro"


def test_sign_in_after_deletion_creates_new_account(device, client):
    device.sync_entitlement("allstar", trial_game_used=True)
    device.delete("/account")

    client.sign_in()

    entitlement = client.read_entitlement()
    assert client.user["id"] != device.user["id"]
    assert (entitlement["tier"], entitlement["trialGameUsed"]) == ("free", False)
