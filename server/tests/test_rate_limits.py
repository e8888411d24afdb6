from datetime import timedelta

import pytest

from fanfare.email_auth.addresses import normalize_client_host
from tests.support.api import OTHER_EMAIL, assert_error, collect_concurrent_statuses

pytestmark = pytest.mark.usefixtures("clock")


def assert_limited(response, retry_after_sec, error_code="rateLimited"):
    assert_error(response, 429, error_code)
    assert response.headers["Retry-After"] == str(retry_after_sec)


def exhaust_code(client):
    """Request a code, fail 5 attempts, and return the code."""
    code = client.obtain_code()
    for _ in range(5):
        assert_error(client.verify_wrong_code(), 400, "codeIncorrect")
    return code


def exhaust_daily_attempts(client, clock):
    for _ in range(4):
        exhaust_code(client)
        clock.shift(timedelta(hours=1))


def test_resend_within_60_seconds_is_limited(client, clock):
    client.request_code()
    clock.shift(45)

    assert_limited(client.request_code(), retry_after_sec=15)


def test_limited_request_does_not_extend_resend_interval(client, clock):
    client.request_code()
    clock.shift(59)
    client.request_code()
    clock.shift(1)

    assert client.request_code().status_code == 202


def test_resend_interval_applies_across_spellings_and_ip_addresses(client):
    client.request_code("coach@example.com", client_ip="192.0.2.1")

    assert_limited(client.request_code(" COACH@example.com", client_ip="192.0.2.2"), 60)


def test_concurrent_requests_send_one_code(client):
    assert collect_concurrent_statuses(lambda _: client.request_code(), 10) == [202] + [429] * 9


def test_sixth_send_within_an_hour_is_limited(client, clock):
    for _ in range(5):
        client.obtain_code()
        clock.shift(60)

    assert_limited(client.request_code(), retry_after_sec=3300)


def test_ip_address_is_limited_to_100_sends_under_concurrent_requests(client):
    for index in range(95):
        client.obtain_code(f"sequential{index}@example.com")

    statuses = collect_concurrent_statuses(
        lambda index: client.request_code(f"concurrent{index}@example.com"), 10
    )

    assert statuses == [202] * 5 + [429] * 5
    assert_limited(client.request_code(), retry_after_sec=3600)
    assert client.request_code(client_ip="192.0.2.2").status_code == 202


@pytest.mark.parametrize(
    ("client_host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::1", "2001:db8:0:1::/64"),
        ("2001:DB8:0:1:bbbb::2", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_host_is_normalized(client_host, expected):
    assert normalize_client_host(client_host) == expected


def test_code_is_accepted_after_4_failed_attempts(client):
    code = client.obtain_code()
    for _ in range(4):
        client.verify_wrong_code()

    assert client.verify_code(code).status_code == 200


def test_code_is_rejected_after_5_failed_attempts(client, clock):
    code = exhaust_code(client)
    clock.shift(20)

    assert_limited(client.verify_code(code), 40, "codeAttemptsExceeded")


def test_new_code_is_accepted_after_exhausted_code(client, clock):
    exhaust_code(client)
    clock.shift(60)

    assert client.verify_code(client.obtain_code()).status_code == 200


def test_concurrent_wrong_codes_get_5_attempts(client):
    client.obtain_code()

    statuses = collect_concurrent_statuses(lambda _: client.verify_wrong_code(), 15)

    assert statuses == [400] * 5 + [429] * 10


def test_resend_does_not_reset_daily_attempt_limit(client, clock):
    exhaust_daily_attempts(client, clock)

    assert_limited(client.verify_code(client.obtain_code()), retry_after_sec=20 * 3600)


def test_daily_attempt_limit_ends_after_a_day(client, clock):
    exhaust_daily_attempts(client, clock)
    clock.shift(timedelta(hours=20))

    assert client.verify_code(client.obtain_code()).status_code == 200


def test_daily_attempt_limit_does_not_affect_other_addresses(client, clock):
    exhaust_daily_attempts(client, clock)

    assert client.verify_code(client.obtain_code(OTHER_EMAIL), OTHER_EMAIL).status_code == 200
