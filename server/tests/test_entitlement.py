from datetime import timedelta

import pytest

from tests.support.api import assert_error, collect_concurrent_statuses

pytestmark = pytest.mark.usefixtures("clock")

LAST_MONTH = "2029-12-01T00:00:00Z"
NEXT_MONTH = "2030-02-01T00:00:00Z"
NEXT_YEAR = "2031-01-01T00:00:00Z"


def test_new_account_is_free_with_unused_trial(device):
    assert device.read_entitlement() == {
        "tier": "free",
        "trialGameUsed": False,
        "expiresAt": None,
        "checkedAt": "2030-01-01T00:00:00Z",
    }


def test_sync_returns_stored_entitlement(device):
    response = device.sync_entitlement("pro", "2030-01-31T19:00:00-05:00", trial_game_used=True)

    assert response.json() == device.read_entitlement()
    assert response.json()["expiresAt"] == NEXT_MONTH


def test_trial_flag_never_returns_to_false(device):
    device.sync_entitlement(trial_game_used=True)

    assert device.sync_entitlement(trial_game_used=False).json()["trialGameUsed"] is True


def test_trial_flag_belongs_to_account(device, second_device, other_user_device):
    device.sync_entitlement(trial_game_used=True)

    assert second_device.read_entitlement()["trialGameUsed"] is True
    assert other_user_device.read_entitlement()["trialGameUsed"] is False


def test_expired_tier_reads_as_free(device, clock):
    device.sync_entitlement("pro", NEXT_MONTH)
    clock.shift(timedelta(days=31))

    entitlement = device.read_entitlement()

    assert (entitlement["tier"], entitlement["expiresAt"]) == ("free", None)


@pytest.mark.parametrize(
    ("stored", "purchased", "expected"),
    [
        (("pro", NEXT_YEAR), ("allstar", NEXT_MONTH), ("allstar", NEXT_MONTH)),
        (("pro", NEXT_MONTH), ("pro", NEXT_YEAR), ("pro", NEXT_YEAR)),
        (("pro", NEXT_YEAR), ("pro", NEXT_MONTH), ("pro", NEXT_YEAR)),
        (("pro", None), ("pro", NEXT_YEAR), ("pro", None)),
        (("allstar", NEXT_MONTH), ("pro", NEXT_YEAR), ("allstar", NEXT_MONTH)),
        (("pro", NEXT_MONTH), ("free", None), ("pro", NEXT_MONTH)),
        (("pro", NEXT_MONTH), ("allstar", LAST_MONTH), ("pro", NEXT_MONTH)),
        (("free", None), ("free", NEXT_YEAR), ("free", None)),
    ],
)
def test_sync_keeps_higher_unexpired_tier(device, stored, purchased, expected):
    device.sync_entitlement(*stored)

    device.sync_entitlement(*purchased)

    entitlement = device.read_entitlement()
    assert (entitlement["tier"], entitlement["expiresAt"]) == expected


def test_lower_tier_replaces_expired_tier(device, clock):
    device.sync_entitlement("allstar", NEXT_MONTH)
    clock.shift(timedelta(days=31))

    assert device.sync_entitlement("pro", NEXT_YEAR).json()["tier"] == "pro"


def test_concurrent_syncs_keep_highest_tier(device):
    tiers = ["allstar"] + ["pro"] * 9

    statuses = collect_concurrent_statuses(lambda index: device.sync_entitlement(tiers[index]), 10)

    assert statuses == [200] * 10
    assert device.read_entitlement()["tier"] == "allstar"


@pytest.mark.parametrize(
    ("arguments", "field_name"),
    [
        ({"tier": "gold"}, "tier"),
        ({"trial_game_used": "no"}, "trialGameUsed"),
        ({"expires_at": "tomorrow"}, "expiresAt"),
        ({"expires_at": "2031-01-01T00:00:00"}, "expiresAt"),
        ({"expires_at": "0001-01-01T00:00:00+14:00"}, "expiresAt"),
        ({"expires_at": "9999-12-31T23:59:59-12:00"}, "expiresAt"),
    ],
)
def test_sync_names_invalid_field(device, arguments, field_name):
    response = device.sync_entitlement(**arguments)

    assert_error(response, 422, "invalidRequest")
    assert response.json()["message"].startswith(f"{field_name}: ")
