import socket
import threading
import time
from contextlib import contextmanager

import uvicorn

from dev.settings import LOOPBACK_HOST
from tests.support.api import TIMEOUT_SEC


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SEC
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate stayed false for {TIMEOUT_SEC} s")
        time.sleep(0.01)


@contextmanager
def serve_in_thread(app):
    """Serve the ASGI `app` on a loopback port, and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=60))
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port = listener.getsockname()[1]
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            wait_until(lambda: server.started)
            yield f"http://{LOOPBACK_HOST}:{port}"
        finally:
            server.should_exit = True
            thread.join()
