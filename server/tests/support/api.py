"""A client for the API under test, and assertions on its responses."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

EMAIL = "coach@example.com"
OTHER_EMAIL = "parent@example.com"
TIMEOUT_SEC = 20


class ApiClient(httpx2.Client):
    """One device. After `sign_in`, its requests carry the bearer token."""

    def __init__(self, base_url, inbox):
        super().__init__(base_url=base_url, timeout=TIMEOUT_SEC, trust_env=False)
        self.inbox = inbox
        self.session_token = None
        self.user = None

    def request_code(self, email=EMAIL, client_ip="192.0.2.1"):
        headers = {"X-Forwarded-For": client_ip}
        return self.post("/auth/email/request", json={"email": email}, headers=headers)

    def obtain_code(self, email=EMAIL):
        self.request_code(email).raise_for_status()
        return self.inbox.get_latest_code(email)

    def verify_code(self, code, email=EMAIL):
        return self.post("/auth/email/verify", json={"email": email, "code": code})

    def verify_wrong_code(self):
        return self.verify_code(f"{(int(self.inbox.get_latest_code(EMAIL)) + 1) % 10**6:06}")

    def sign_in(self, email=EMAIL):
        body = self.verify_code(self.obtain_code(email), email).raise_for_status().json()
        self.user = body["user"]
        self.set_session_token(body["sessionToken"])

    def reset_rate_limits(self):
        self.delete("/dev/rate-limits", params={"email": EMAIL}).raise_for_status()

    def set_session_token(self, session_token):
        self.session_token = session_token
        self.headers["Authorization"] = f"Bearer {session_token}"

    def exchange_identity_token(self, provider, identity_token, nonce=None):
        body = {"provider": provider, "identityToken": identity_token, "nonce": nonce}
        return self.post("/auth/platform", json=body)

    def read_entitlement(self):
        return self.get("/entitlement").raise_for_status().json()

    def sync_entitlement(self, tier="free", expires_at=None, trial_game_used=False):
        body = {"tier": tier, "expiresAt": expires_at, "trialGameUsed": trial_game_used}
        return self.post("/entitlement/sync", json=body)

    def open_websocket(self):
        url = self.base_url.copy_with(scheme="ws", path="/entitlement/updates")
        return connect(str(url), proxy=None, open_timeout=TIMEOUT_SEC)

    @contextmanager
    def open_authenticated_websocket(self):
        with self.open_websocket() as websocket:
            websocket.send(json.dumps({"type": "authenticate", "sessionToken": self.session_token}))
            yield websocket

    @contextmanager
    def subscribe_to_updates(self):
        """Yield a WebSocket whose initial entitlement message has been read."""
        with self.open_authenticated_websocket() as websocket:
            receive_message(websocket)
            yield websocket


def receive_message(websocket):
    return json.loads(websocket.recv(timeout=TIMEOUT_SEC))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_message(websocket)
    return closed.value.rcvd.code


def assert_error(response, status_code, error_code):
    assert (response.status_code, response.json().get("errorCode")) == (status_code, error_code)


def collect_concurrent_statuses(send_request, request_count):
    """Call `send_request(index)` on `request_count` threads, and return the sorted statuses."""
    with ThreadPoolExecutor(request_count) as executor:
        responses = executor.map(send_request, range(request_count))
        return sorted(response.status_code for response in responses)
