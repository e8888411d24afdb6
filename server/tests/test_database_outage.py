import pytest

from dev.databases import open_connection
from tests.support.api import assert_error, receive_close_code, receive_message
from tests.support.database import simulate_outage, terminate_connections


def test_health_reports_available_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    "send_request",
    [
        lambda device: device.get("/health"),
        lambda device: device.get("/entitlement"),
        lambda device: device.request_code("other@example.com"),
        lambda device: device.delete("/account"),
    ],
    ids=["health", "entitlement", "code request", "deletion"],
)
def test_route_gives_503_until_database_returns(device, database_url, send_request):
    with simulate_outage(database_url):
        assert_error(send_request(device), 503, "databaseUnavailable")

    assert send_request(device).is_success


def test_dropped_pool_connections_fail_no_request(device, database_url):
    terminate_connections(database_url)

    assert device.get("/entitlement").status_code == 200


def test_server_starts_during_outage(start_server, database_url):
    with simulate_outage(database_url):
        client = start_server()
        assert client.get("/health").status_code == 503

    assert client.get("/health").status_code == 200


def test_websocket_closes_with_retry_code_during_outage(device, database_url):
    with simulate_outage(database_url), device.open_authenticated_websocket() as websocket:
        assert receive_close_code(websocket) == 1013


def test_change_without_notification_is_sent_after_listener_reconnects(device, database_url):
    with device.subscribe_to_updates() as websocket:
        with open_connection(database_url) as connection:
            connection.exec_driver_sql("UPDATE entitlements SET tier = 'pro'")
        terminate_connections(database_url, query_pattern="LISTEN %")

        assert receive_message(websocket)["entitlement"]["tier"] == "pro"
