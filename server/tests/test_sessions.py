from datetime import timedelta

import jwt
import pytest

from tests.support.api import assert_error

AUTHENTICATED_ROUTES = [
    ("GET", "/entitlement"),
    ("POST", "/entitlement/sync"),
    ("DELETE", "/auth/session"),
    ("DELETE", "/account"),
]


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_missing_token_is_unauthorized(client, method, path):
    response = client.request(method, path)

    assert_error(response, 401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_sign_out_revokes_token(device, method, path):
    assert device.delete("/auth/session").status_code == 204

    assert_error(device.request(method, path), 401, "unauthorized")


def test_sign_out_keeps_other_devices_signed_in(device, second_device):
    device.delete("/auth/session")

    assert second_device.get("/entitlement").status_code == 200


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xff\xfe", b"Basic YTpi"])
def test_malformed_authorization_header_is_unauthorized(client, header):
    assert_error(client.get("/entitlement", headers={"Authorization": header}), 401, "unauthorized")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_server_signature_is_unauthorized(device, key, algorithm):
    claims = jwt.decode(device.session_token, options={"verify_signature": False})
    device.set_session_token(jwt.encode(claims, key, algorithm))

    assert_error(device.get("/entitlement"), 401, "unauthorized")


@pytest.mark.parametrize(
    ("token_age", "expected_status"),
    [(timedelta(days=180, seconds=-1), 200), (timedelta(days=180), 401)],
)
def test_token_lasts_180_days(client, clock, token_age, expected_status):
    client.sign_in()
    clock.shift(token_age)

    assert client.get("/entitlement").status_code == expected_status
