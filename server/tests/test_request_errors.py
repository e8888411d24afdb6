from unittest.mock import Mock

import pytest

from tests.support.api import assert_error

VALID_BODY = b'{"email": "coach@example.com"}'
LIMIT_BYTES = 64 * 1024


def post_body(client, content, path="/auth/email/request", content_type="application/json"):
    return client.post(path, content=content, headers={"Content-Type": content_type})


def test_body_at_limit_is_accepted(client):
    assert post_body(client, VALID_BODY.ljust(LIMIT_BYTES)).status_code == 202


def test_body_over_limit_gives_413(client):
    assert_error(post_body(client, VALID_BODY.ljust(LIMIT_BYTES + 1)), 413, "bodyTooLarge")


def test_chunked_body_over_limit_gives_413(client):
    assert_error(post_body(client, iter([VALID_BODY, b" " * LIMIT_BYTES])), 413, "bodyTooLarge")


def test_oversized_request_has_no_effect(device):
    response = device.request("DELETE", "/account", content=b" " * (LIMIT_BYTES + 1))

    assert_error(response, 413, "bodyTooLarge")
    assert device.get("/entitlement").status_code == 200


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b"\xff\xfe\xfd", b"[" * 60_000, b"1" * 60_000],
    ids=["empty", "truncated", "null", "array", "binary", "deep nesting", "long integer"],
)
def test_malformed_body_gives_422(client, content):
    assert_error(post_body(client, content), 422, "invalidRequest")


def test_form_body_gives_422(client):
    content_type = "application/x-www-form-urlencoded"

    assert_error(post_body(client, b"email=a", content_type=content_type), 422, "invalidRequest")


@pytest.mark.parametrize(
    ("path", "content"),
    [
        ("/auth/email/request", rb'{"email": "\ud800@example.com"}'),
        ("/auth/email/verify", rb'{"email": "coach@example.com", "code": "\ud800"}'),
        ("/auth/platform", rb'{"provider": "apple", "identityToken": "\ud800"}'),
        ("/auth/platform", rb'{"provider": "apple", "identityToken": "a", "nonce": "\ud800"}'),
    ],
)
def test_unpaired_surrogate_gives_422(client, path, content):
    assert post_body(client, content, path).status_code == 422


def test_unknown_path_gives_404(client):
    assert_error(client.get("/teams"), 404, "notFound")


def test_wrong_method_gives_405(client):
    response = client.put("/account")

    assert_error(response, 405, "methodNotAllowed")
    assert response.headers["Allow"] == "DELETE"


def test_unexpected_error_rolls_back_transaction(client, create_client, monkeypatch):
    code = client.obtain_code()

    with monkeypatch.context() as patch:
        patch.setattr("fanfare.sessions.service.encode_session_token", Mock(side_effect=KeyError))
        assert_error(client.verify_code(code), 500, "internalError")

    assert create_client().verify_code(code).status_code == 200
