"""The production JWKS client, against a loopback key server."""

from unittest.mock import Mock

import jwt
import pytest
from fastapi import FastAPI
from fastapi.responses import HTMLResponse, JSONResponse, Response

from dev.identity_issuer import build_claims
from fanfare.accounts.models import AuthProvider
from fanfare.app import create_app
from fanfare.entitlements.purchases import reject_purchase
from fanfare.platform_auth.verifier import create_remote_jwks_client
from tests.support.api import assert_error
from tests.support.servers import serve_in_thread


@pytest.fixture
def jwks_endpoint(issuer):
    return Mock(return_value=issuer.jwks)


@pytest.fixture
def client(settings, create_client, jwks_endpoint, exit_stack):
    key_server = FastAPI()
    key_server.get("/")(lambda: jwks_endpoint())
    jwks_url = exit_stack.enter_context(serve_in_thread(key_server))
    app = create_app(
        settings,
        create_jwks_client=lambda _provider_url: create_remote_jwks_client(jwks_url),
        verify_purchase=reject_purchase,
    )
    return create_client(exit_stack.enter_context(serve_in_thread(app)))


@pytest.fixture
def identity_token(issuer):
    return issuer.sign_token(build_claims(AuthProvider.GOOGLE, "subject-1"))


def test_key_set_is_cached(client, jwks_endpoint, identity_token):
    for _ in range(3):
        assert client.exchange_identity_token("google", identity_token).status_code == 200

    assert jwks_endpoint.call_count == 1


def test_unknown_key_ids_do_not_each_cause_a_download(client, jwks_endpoint):
    for index in range(5):
        identity_token = jwt.encode({}, None, "none", headers={"kid": f"unknown-{index}"})
        client.exchange_identity_token("google", identity_token)

    assert jwks_endpoint.call_count == 1


@pytest.mark.parametrize(
    "jwks_response",
    [Response(status_code=500), HTMLResponse("<h1>Maintenance</h1>"), JSONResponse({"keys": []})],
    ids=["server error", "not JSON", "no keys"],
)
def test_unusable_key_set_gives_503(client, jwks_endpoint, identity_token, jwks_response):
    jwks_endpoint.return_value = jwks_response

    response = client.exchange_identity_token("google", identity_token)

    assert_error(response, 503, "providerUnavailable")


def test_sign_in_recovers_after_failed_download(client, jwks_endpoint, issuer, identity_token):
    jwks_endpoint.side_effect = [Response(status_code=500), issuer.jwks]
    client.exchange_identity_token("google", identity_token)

    assert client.exchange_identity_token("google", identity_token).status_code == 200
