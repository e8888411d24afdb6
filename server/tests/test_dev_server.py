import os
import signal
import socket
import subprocess
import sys

import pytest

from dev.databases import SERVER_DIRECTORY
from dev.settings import LOOPBACK_HOST
from tests.support.api import EMAIL, assert_error

EXIT_TIMEOUT_SEC = 60


@pytest.fixture
def start_dev_process(database_url, exit_stack):
    def start_with_variables(**variables):
        defaults = {"DATABASE_URL": database_url, "API_HOST": "", "API_PORT": "0"}
        process = subprocess.Popen(
            [sys.executable, "-m", "dev"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | defaults | variables,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
        exit_stack.enter_context(process)
        exit_stack.callback(process.kill)
        return process

    return start_with_variables


def read_failure_line(process):
    [line] = process.communicate(timeout=EXIT_TIMEOUT_SEC)[0].splitlines()
    assert process.returncode == 1
    return line


def read_base_url(process):
    return process.stdout.readline().split()[-1]


def test_process_listens_on_loopback_by_default(start_dev_process):
    assert read_base_url(start_dev_process()).startswith("http://127.0.0.1:")


def test_process_prints_sign_in_code(start_dev_process, create_client):
    process = start_dev_process()

    assert create_client(read_base_url(process)).request_code().status_code == 202
    assert process.stdout.readline().startswith(f"Sign-in code for {EMAIL}: ")


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_process_exits_without_output_on_signal(start_dev_process, create_client, stop_signal):
    process = start_dev_process()
    create_client(read_base_url(process)).request_code().raise_for_status()
    process.stdout.readline()

    process.send_signal(stop_signal)

    assert process.communicate(timeout=EXIT_TIMEOUT_SEC)[0] == ""
    assert process.returncode == 0


def test_unreachable_database_gives_one_line(start_dev_process):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_HOST, 0))
        port = bound_socket.getsockname()[1]
        process = start_dev_process(DATABASE_URL=f"postgresql://{LOOPBACK_HOST}:{port}/fanfare")

        assert "DATABASE_URL" in read_failure_line(process)


def test_port_in_use_gives_one_line(start_dev_process):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        process = start_dev_process(API_PORT=str(listener.getsockname()[1]))

        assert "API_PORT" in read_failure_line(process)


def test_sign_in_code_route_returns_latest_code(client):
    code = client.obtain_code()

    assert client.get("/dev/sign-in-code", params={"email": EMAIL.upper()}).json() == {"code": code}


def test_sign_in_code_route_gives_404_before_first_send(client):
    assert_error(client.get("/dev/sign-in-code", params={"email": EMAIL}), 404, "notFound")


@pytest.mark.parametrize(("provider", "nonce"), [("apple", "raw-nonce"), ("google", None)])
def test_identity_token_route_issues_accepted_token(client, provider, nonce):
    body = {"provider": provider, "subject": "subject-1", "email": EMAIL, "nonce": nonce}
    identity_token = client.post("/dev/identity-token", json=body).json()["identityToken"]

    response = client.exchange_identity_token(provider, identity_token, nonce)

    assert response.json()["user"]["email"] == EMAIL


def test_cors_exposes_retry_after(client):
    response = client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:5173", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_localhost_origins(client, origin, is_allowed):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "DELETE",
        "Access-Control-Request-Headers": "authorization",
    }

    assert client.options("/account", headers=headers).is_success is is_allowed
