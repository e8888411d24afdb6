"""Runs uvicorn as a child process, for the tests of the production entry and the benchmark."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

from dev.databases import SERVER_DIRECTORY
from dev.settings import LOOPBACK_HOST

STARTUP_TIMEOUT_SEC = 60
POLL_INTERVAL_SEC = 0.05


def find_unused_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def build_production_environment(database_url: str, smtp_port: int) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "SESSION_SECRET": secrets.token_hex(32),
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_STARTTLS": "false",
        "SMTP_USERNAME": "",
        "SMTP_PASSWORD": "",
        "MAIL_FROM": "Fanfare <sign-in@example.com>",
        "APPLE_CLIENT_ID": "",
        "GOOGLE_CLIENT_ID": "",
    }


@contextmanager
def run_uvicorn(app_path: str, environment: dict[str, str], worker_count: int = 1) -> Iterator[str]:
    """Serve `app_path` on a loopback port, and yield its base URL."""
    port = find_unused_port()
    options = [f"--port={port}", f"--workers={worker_count}", "--log-level=warning"]
    command = [sys.executable, "-m", "uvicorn", app_path, *options]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            _wait_until_listening(process, port)
            yield f"http://{LOOPBACK_HOST}:{port}"
        finally:
            process.terminate()


def _wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SEC
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex((LOOPBACK_HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SEC)
    raise RuntimeError(f"uvicorn did not listen on port {port} (exit status {process.poll()})")
