import hmac
import logging
from datetime import timedelta

import hypothesis
import pytest

from dev.settings import DEV_SESSION_SECRET
from fanfare.email_auth.codes import generate_code
from tests.support.api import EMAIL, OTHER_EMAIL, assert_error, collect_concurrent_statuses
from tests.support.database import read_tables


def test_first_sign_in_creates_user(client, clock):
    user = client.verify_code(client.obtain_code()).json()["user"]

    assert user == {
        "id": user["id"],
        "provider": "email",
        "authId": EMAIL,
        "email": EMAIL,
        "createdAt": "2030-01-01T00:00:00Z",
    }


def test_second_sign_in_returns_same_user(device, second_device):
    assert second_device.user == device.user


def test_known_and_unknown_addresses_get_same_response(client, clock):
    client.sign_in()
    clock.shift(60)

    responses = [client.request_code(EMAIL), client.request_code(OTHER_EMAIL)]

    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


@pytest.mark.parametrize(
    ("typed_email", "expected_email"),
    [
        ("  Coach@Example.COM \n", EMAIL),
        ("\u00a0coach@example.com", EMAIL),
        ("O'Neil+team@example.com", "o'neil+team@example.com"),
        ("coach@bücher.example.com", "coach@xn--bcher-kva.example.com"),
    ],
)
def test_address_is_normalized(client, inbox, typed_email, expected_email):
    client.request_code(typed_email)

    response = client.verify_code(inbox.get_latest_code(expected_email), typed_email)

    assert response.json()["user"]["email"] == expected_email


@pytest.mark.parametrize(
    "email",
    [
        "",
        "coach",
        "coach@example",
        "coach@example.com, parent@example.com",
        "coach@example.com\r\nBcc: parent@example.com",
        "=?utf-8?q?parent?=@example.com",
        "coach\x00@example.com",
        "josé@example.com",
        "a" * 400 + "@example.com",
    ],
)
def test_request_rejects_invalid_address(client, inbox, email):
    assert_error(client.request_code(email), 422, "invalidEmail")
    assert inbox.latest_messages == {}


@hypothesis.given(email=hypothesis.strategies.emails())
def test_any_accepted_address_is_the_exact_recipient(client, inbox, email):
    hypothesis.assume(client.request_code(email).status_code != 422)

    assert inbox.latest_messages[email.lower()]["To"] == email.lower()


def test_generated_codes_keep_leading_zeros():
    codes = [generate_code() for _ in range(1000)]

    assert {len(code) for code in codes} == {6}
    assert {code[0] for code in codes} == set("0123456789")


@pytest.mark.parametrize("template", ["{} {}", "{}-{}", " {}{}\n"])
def test_verify_ignores_separators_in_code(client, template):
    code = client.obtain_code()

    assert client.verify_code(template.format(code[:3], code[3:])).status_code == 200


@pytest.mark.parametrize("code", ["", "12345", "1234567", "12345a"])
def test_verify_names_cause_of_malformed_code(client, code):
    response = client.verify_code(code)

    assert_error(response, 422, "invalidRequest")
    assert response.json()["message"] == "code: must be 6 digits"


def test_verify_rejects_wrong_code(client):
    client.obtain_code()

    assert_error(client.verify_wrong_code(), 400, "codeIncorrect")


def test_verify_rejects_code_of_other_address(client):
    code = client.obtain_code(OTHER_EMAIL)

    assert_error(client.verify_code(code, EMAIL), 400, "codeExpired")


def test_verify_accepts_code_just_before_expiry(client, clock):
    code = client.obtain_code()
    clock.shift(timedelta(minutes=9, seconds=59))

    assert client.verify_code(code).status_code == 200


def test_verify_rejects_expired_code(client, clock):
    code = client.obtain_code()
    clock.shift(timedelta(minutes=10))

    assert_error(client.verify_code(code), 400, "codeExpired")


def test_resend_replaces_previous_code(client, clock, monkeypatch):
    codes = iter(["111111", "222222"])
    monkeypatch.setattr("fanfare.email_auth.service.generate_code", lambda: next(codes))
    client.request_code()
    clock.shift(60)
    client.request_code()

    assert_error(client.verify_code("111111"), 400, "codeIncorrect")
    assert client.verify_code("222222").status_code == 200


def test_code_is_single_use_under_concurrent_requests(client):
    code = client.obtain_code()

    statuses = collect_concurrent_statuses(lambda _: client.verify_code(code), 10)

    assert statuses == [200] + [400] * 9


def test_code_is_stored_as_hmac(client, database_url):
    message = f"code:{EMAIL}:{client.obtain_code()}"

    [row] = read_tables(database_url)["sign_in_codes"]

    assert row.code_digest == hmac.digest(DEV_SESSION_SECRET.encode(), message.encode(), "sha256")


def test_request_stores_no_readable_address(client, database_url):
    client.request_code(EMAIL, client_ip="192.0.2.77")

    table_dump = str(read_tables(database_url))

    assert EMAIL not in table_dump
    assert "192.0.2.77" not in table_dump


def test_logs_hold_no_code_token_or_email(client, inbox, caplog):
    caplog.set_level(logging.INFO)
    client.sign_in()
    client.delete("/account")

    # "mail.log" is the logger of the SMTP stand-in.
    log = "\n".join(record.getMessage() for record in caplog.records if record.name != "mail.log")

    assert "/auth/email/verify" in log
    for value in (EMAIL, inbox.get_latest_code(EMAIL), client.session_token):
        assert value not in log
