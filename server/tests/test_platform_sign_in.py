from datetime import UTC, datetime

import jwt
import pytest

from dev.identity_issuer import KEY_ID, IdentityIssuer, build_claims
from fanfare.accounts.models import AuthProvider
from tests.support.api import EMAIL, OTHER_EMAIL, assert_error, collect_concurrent_statuses

NONCE = "raw-nonce"
PROVIDERS = ["apple", "google"]


def build_test_claims(provider, **changes):
    """Return valid claims with `changes` applied. A value of None removes the claim."""
    claims = build_claims(AuthProvider(provider), "subject-1", EMAIL, NONCE) | changes
    return {name: value for name, value in claims.items() if value is not None}


@pytest.fixture
def sign_in(client, issuer):
    def exchange_signed_claims(provider, raw_nonce=NONCE, **claim_changes):
        identity_token = issuer.sign_token(build_test_claims(provider, **claim_changes))
        return client.exchange_identity_token(provider, identity_token, raw_nonce)

    return exchange_signed_claims


@pytest.mark.parametrize("provider", PROVIDERS)
def test_valid_token_starts_session(client, sign_in, provider):
    body = sign_in(provider).json()
    client.set_session_token(body["sessionToken"])

    assert (body["user"]["provider"], body["user"]["authId"]) == (provider, "subject-1")
    assert client.read_entitlement()["tier"] == "free"


def test_subject_identifies_user_after_email_change(sign_in):
    user = sign_in("google").json()["user"]

    assert sign_in("google", email=OTHER_EMAIL).json()["user"] == user | {"email": OTHER_EMAIL}


def test_providers_do_not_share_users(sign_in, device):
    user_ids = {sign_in(provider).json()["user"]["id"] for provider in PROVIDERS}

    assert len(user_ids | {device.user["id"]}) == 3


def test_token_without_email_keeps_stored_email(sign_in):
    sign_in("apple")

    assert sign_in("apple", email=None).json()["user"]["email"] == EMAIL


@pytest.mark.parametrize(
    ("email_verified", "expected_email"),
    [(True, EMAIL), ("true", EMAIL), (False, None), ("false", None), (None, None)],
)
def test_only_verified_email_is_stored(sign_in, email_verified, expected_email):
    assert sign_in("apple", email_verified=email_verified).json()["user"]["email"] == expected_email


def test_concurrent_first_sign_ins_succeed(sign_in):
    assert collect_concurrent_statuses(lambda _: sign_in("google"), 8) == [200] * 8


def test_google_issuer_without_scheme_is_accepted(sign_in):
    assert sign_in("google", iss="accounts.google.com").status_code == 200


@pytest.mark.parametrize("provider", PROVIDERS)
@pytest.mark.parametrize(
    "claim_changes",
    [
        {"iss": "https://issuer.example.com"},
        {"iss": None},
        {"aud": "another-app"},
        {"aud": None},
        {"exp": datetime(2020, 1, 1, tzinfo=UTC)},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_invalid_claim_is_rejected(sign_in, provider, claim_changes):
    assert_error(sign_in(provider, **claim_changes), 400, "invalidIdentityToken")


@pytest.mark.parametrize(
    "sign_token",
    [
        lambda claims: IdentityIssuer().sign_token(claims),
        lambda claims: jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), headers={"kid": KEY_ID}),
        lambda claims: jwt.encode(claims, None, "none", headers={"kid": KEY_ID}),
        lambda claims: jwt.encode(claims, None, "none", headers={"kid": "unknown"}),
        lambda _claims: "not.a.token",
    ],
    ids=["other key", "HS256", "unsigned", "unknown key ID", "malformed"],
)
def test_invalid_signature_is_rejected(client, sign_token):
    response = client.exchange_identity_token("google", sign_token(build_test_claims("google")))

    assert_error(response, 400, "invalidIdentityToken")


@pytest.mark.parametrize(
    "changes",
    [
        {"raw_nonce": "other-nonce"},
        {"raw_nonce": None},
        {"raw_nonce": None, "nonce": None},
        {"nonce": NONCE},
    ],
    ids=["mismatch", "missing in request", "missing in both", "claim not hashed"],
)
def test_apple_requires_matching_nonce(sign_in, changes):
    assert_error(sign_in("apple", **changes), 400, "invalidIdentityToken")


@pytest.mark.parametrize(
    ("provider", "expected_statuses"), [("apple", [200, 400, 400]), ("google", [200, 200, 200])]
)
def test_only_apple_token_is_single_use(client, issuer, provider, expected_statuses):
    identity_token = issuer.sign_token(build_test_claims(provider))

    statuses = collect_concurrent_statuses(
        lambda _: client.exchange_identity_token(provider, identity_token, NONCE), 3
    )

    assert statuses == expected_statuses


def test_provider_without_client_id_is_refused(start_server, issuer):
    identity_token = issuer.sign_token(build_test_claims("google", aud=None))

    response = start_server(google_client_id=None).exchange_identity_token("google", identity_token)

    assert_error(response, 400, "providerNotConfigured")
