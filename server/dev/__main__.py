"""`python -m dev`: serves the API with stand-ins for mail, platform sign-in and billing."""

import signal
import socket
from contextlib import suppress
from types import FrameType

import uvicorn

from dev.app import create_dev_app
from dev.databases import prepare_database
from dev.identity_issuer import IdentityIssuer
from dev.settings import DevServerSettings, build_app_settings
from dev.smtp_server import Inbox, run_smtp_server
from fanfare.settings import load_settings

SHUTDOWN_TIMEOUT_SEC = 3


class GracefulServer(uvicorn.Server):
    """Under `npm run dev`, one Ctrl-C arrives as two signals, and uvicorn aborts on the second."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        if not self.should_exit:
            super().handle_exit(sig, frame)


def open_api_socket(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on API_HOST={host} (IPv4), API_PORT={port}: {error.strerror}"
        ) from None


def main() -> None:
    settings = load_settings(DevServerSettings)
    prepare_database(settings.database_url)
    inbox = Inbox()
    with (
        open_api_socket(settings.api_host, settings.api_port) as api_socket,
        run_smtp_server(inbox) as smtp_port,
    ):
        app_settings = build_app_settings(settings.database_url, smtp_port)
        config = uvicorn.Config(
            create_dev_app(app_settings, inbox, IdentityIssuer()),
            log_level="warning",
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        )
        host, port = api_socket.getsockname()
        print(f"Fanfare API listening on http://{host}:{port}", flush=True)
        GracefulServer(config).run(sockets=[api_socket])


if __name__ == "__main__":
    # Uvicorn raises the signal again after its graceful shutdown; both then exit with status 0.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        main()
