import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import NameEmail, SecretStr

from dev.settings import LOOPBACK_HOST
from dev.smtp_server import Inbox, run_smtp_server
from tests.support.api import EMAIL, assert_error


class RejectingInbox(Inbox):
    async def handle_RCPT(self, _server, _session, _envelope, address, _options):  # noqa: N802
        return f"550 No mailbox for {address}"


@pytest.fixture
def failing_mail_client(start_server, exit_stack):
    return start_server(smtp_port=exit_stack.enter_context(run_smtp_server(RejectingInbox())))


@pytest.fixture
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_mail_client(start_server, inbox, certificate_authority, exit_stack):
    """A client of a server whose relay requires STARTTLS and a login."""
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_HOST).configure_cert(tls_context)

    def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"fanfare", b"relay-password"))

    relay = run_smtp_server(
        inbox,
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_login,
    )
    return start_server(
        smtp_port=exit_stack.enter_context(relay),
        smtp_starttls=True,
        smtp_username="fanfare",
        smtp_password=SecretStr("relay-password"),
    )


def test_message_states_code_and_lifetime(client, inbox):
    code = client.obtain_code()

    message = inbox.latest_messages[EMAIL]

    assert message["To"] == EMAIL
    assert message["Subject"] == f"{code} is your Fanfare sign-in code"
    assert "10 minutes" in message.get_content()


def test_sender_name_with_comma_stays_one_address(start_server, inbox):
    start_server(mail_from=NameEmail("Fanfare, Inc.", "team@example.com")).obtain_code()

    [sender] = inbox.latest_messages[EMAIL]["From"].addresses

    assert (sender.display_name, sender.addr_spec) == ("Fanfare, Inc.", "team@example.com")


def test_mail_is_sent_with_starttls_and_login(tls_mail_client, certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)

        assert tls_mail_client.request_code().status_code == 202


def test_relay_with_untrusted_certificate_is_refused(tls_mail_client):
    assert_error(tls_mail_client.request_code(), 503, "mailUnavailable")


def test_relay_without_starttls_is_refused(start_server, inbox):
    assert_error(start_server(smtp_starttls=True).request_code(), 503, "mailUnavailable")
    assert inbox.latest_messages == {}


def test_unresponsive_relay_times_out(start_server, monkeypatch):
    monkeypatch.setattr("fanfare.email_auth.mail.SMTP_TIMEOUT_SEC", 0.1)

    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        response = start_server(smtp_port=listener.getsockname()[1]).request_code()

    assert_error(response, 503, "mailUnavailable")


def test_smtp_failure_does_not_count_as_send(client, failing_mail_client):
    for _ in range(6):
        assert_error(failing_mail_client.request_code(), 503, "mailUnavailable")

    assert client.request_code().status_code == 202


def test_smtp_failure_keeps_previous_code_valid(client, failing_mail_client, clock):
    code = client.obtain_code()
    clock.shift(60)

    assert failing_mail_client.request_code().status_code == 503
    assert client.verify_code(code).status_code == 200


def test_smtp_failure_is_logged_without_recipient(failing_mail_client, caplog):
    failing_mail_client.request_code()

    assert "SMTP delivery failed: SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text
