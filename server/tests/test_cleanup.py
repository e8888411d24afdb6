import asyncio
from contextlib import aclosing
from datetime import timedelta

import pytest

from dev.identity_issuer import build_claims
from fanfare.accounts.models import AuthProvider
from fanfare.cleanup import delete_expired_rows
from fanfare.database import Database
from tests.support.database import read_tables
from tests.support.servers import wait_until


async def run_cleanup(database_url):
    async with aclosing(Database(database_url)) as database:
        await delete_expired_rows(database)


@pytest.mark.parametrize(
    ("row_age", "expected_tables"),
    [
        (
            timedelta(minutes=9),
            {"user_sessions", "rate_limit_events", "sign_in_codes", "used_identity_tokens"},
        ),
        (timedelta(minutes=11), {"user_sessions", "rate_limit_events"}),
        (timedelta(hours=1), {"user_sessions"}),
        (timedelta(days=180), set()),
    ],
)
def test_cleanup_deletes_only_expired_rows(
    client, issuer, clock, database_url, row_age, expected_tables
):
    client.obtain_code()
    identity_token = issuer.sign_token(build_claims(AuthProvider.APPLE, "subject-1", nonce="nonce"))
    client.exchange_identity_token("apple", identity_token, "nonce")
    clock.shift(row_age)

    asyncio.run(run_cleanup(database_url))

    assert set(read_tables(database_url)) == {"users", "entitlements", *expected_tables}


def test_server_repeats_cleanup(start_server, clock, database_url, monkeypatch):
    monkeypatch.setattr("fanfare.cleanup.CLEANUP_INTERVAL_SEC", 0.1)
    start_server().obtain_code()
    assert "sign_in_codes" in read_tables(database_url)

    clock.shift(timedelta(days=1))

    wait_until(lambda: read_tables(database_url) == {})
