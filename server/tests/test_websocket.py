import logging
from datetime import timedelta

import pytest

from tests.support.api import receive_close_code, receive_message


def test_entitlement_is_sent_after_authentication(clock, device):
    with device.open_authenticated_websocket() as websocket:
        message = receive_message(websocket)

    assert message == {"type": "entitlement", "entitlement": device.read_entitlement()}


def test_change_reaches_every_device(device, second_device):
    with device.subscribe_to_updates() as first, second_device.subscribe_to_updates() as second:
        device.sync_entitlement("pro")

        assert receive_message(first)["entitlement"]["tier"] == "pro"
        assert receive_message(second)["entitlement"]["tier"] == "pro"


def test_change_reaches_websocket_on_other_server(device, start_server):
    other_server_client = start_server()
    other_server_client.set_session_token(device.session_token)

    with device.subscribe_to_updates() as websocket:
        other_server_client.sync_entitlement(trial_game_used=True)

        assert receive_message(websocket)["entitlement"]["trialGameUsed"] is True


def test_only_own_entitlement_changes_are_sent(device, second_device, other_user_device):
    with device.subscribe_to_updates() as websocket:
        other_user_device.sync_entitlement("pro")
        second_device.delete("/auth/session")
        device.sync_entitlement("free")
        device.sync_entitlement("allstar")

        assert receive_message(websocket)["entitlement"]["tier"] == "allstar"


def test_tier_expiry_is_sent(clock, device):
    device.sync_entitlement("pro", "2030-01-01T00:00:00.2Z")

    with device.subscribe_to_updates() as websocket:
        clock.shift(1)

        assert receive_message(websocket)["entitlement"]["tier"] == "free"


def test_later_client_messages_are_ignored(device):
    with device.subscribe_to_updates() as websocket:
        websocket.send("not JSON")
        websocket.send(b"\x00")
        device.sync_entitlement("pro")

        assert receive_message(websocket)["entitlement"]["tier"] == "pro"


def test_account_deletion_is_sent_before_close(device, second_device):
    with second_device.subscribe_to_updates() as websocket:
        device.delete("/account")

        assert receive_message(websocket) == {"type": "accountDeleted"}
        assert receive_close_code(websocket) == 4401


def test_sign_out_closes_websocket(device):
    with device.subscribe_to_updates() as websocket:
        device.delete("/auth/session")

        assert receive_close_code(websocket) == 4401


def test_token_expiry_closes_websocket(clock, device):
    clock.shift(timedelta(days=180, milliseconds=-200))

    with device.subscribe_to_updates() as websocket:
        clock.shift(1)

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("revoking_path", ["/auth/session", "/account"])
def test_revoked_token_is_refused(device, revoking_path):
    device.delete(revoking_path)

    with device.open_authenticated_websocket() as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "first_message",
    [
        "",
        "not JSON",
        b"\xff",
        "[]",
        '{"type": "authenticate"}',
        '{"type": "authenticate", "sessionToken": "a.b.c"}',
        '{"type": "authenticate", "sessionToken": "\\ud800"}',
    ],
)
def test_first_message_without_valid_token_is_refused(client, first_message):
    with client.open_websocket() as websocket:
        websocket.send(first_message)

        assert receive_close_code(websocket) == 4401


def test_idle_unauthenticated_websocket_times_out(client, monkeypatch):
    monkeypatch.setattr("fanfare.entitlements.websocket.AUTHENTICATION_TIMEOUT_SEC", 0.05)

    with client.open_websocket() as websocket:
        assert receive_close_code(websocket) == 4408


def test_disconnect_at_any_stage_logs_no_error(device, caplog):
    caplog.set_level(logging.WARNING)
    stages = [
        device.open_websocket,
        device.open_authenticated_websocket,
        device.subscribe_to_updates,
    ]

    for open_websocket in stages * 15:
        with open_websocket():
            pass

    assert device.get("/entitlement").status_code == 200
    assert caplog.messages == []
