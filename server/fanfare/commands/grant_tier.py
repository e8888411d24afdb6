"""`grant-tier`: sets an account's tier, replacing the current one."""

import argparse
import asyncio
from contextlib import aclosing
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanfare.accounts.models import User
from fanfare.database import Database, exit_on_database_error
from fanfare.email_auth.addresses import normalize_email
from fanfare.entitlements.service import set_subscription
from fanfare.entitlements.tiers import Subscription, Tier
from fanfare.settings import DatabaseSettings, load_settings

MAX_DAY_COUNT = 36500


class AccountLookupError(Exception):
    """The account argument matches no user, or more than one."""


def parse_account(value: str) -> str | UUID:
    try:
        return normalize_email(value) if "@" in value else UUID(value.strip())
    except ValueError:
        raise argparse.ArgumentTypeError(f"{value!r} is not an email address or user ID") from None


def parse_duration(value: str) -> timedelta:
    if not (value.isdecimal() and 1 <= int(value) <= MAX_DAY_COUNT):
        raise argparse.ArgumentTypeError(f"{value!r} is not an integer from 1 to {MAX_DAY_COUNT}")
    return timedelta(days=int(value))


def parse_arguments(argv: list[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="grant-tier", description="Set an account's tier in the database at DATABASE_URL."
    )
    parser.add_argument("account", type=parse_account, help="email address or user ID")
    parser.add_argument("tier", type=str.lower, choices=[tier.value for tier in Tier])
    parser.add_argument("--days", type=parse_duration, help="days until expiry (default: never)")
    arguments = parser.parse_args(argv)
    if arguments.tier == Tier.FREE and arguments.days:
        parser.error("--days does not apply to the free tier")
    return arguments


async def find_user(transaction: AsyncSession, account: str | UUID) -> User:
    condition = User.id == account if isinstance(account, UUID) else User.email == account
    result = await transaction.exec(select(User).where(condition).order_by(col(User.created_at)))
    users = result.all()
    if not users:
        raise AccountLookupError(f"No account matches {account}; the user must sign in first.")
    if len(users) > 1:
        user_list = "".join(f"\n  {user.id} ({user.provider})" for user in users)
        raise AccountLookupError(f"{len(users)} accounts use {account}; pass a user ID:{user_list}")
    return users[0]


async def grant_tier(database_url: str, account: str | UUID, subscription: Subscription) -> User:
    database = Database(database_url)
    async with aclosing(database), database.begin_transaction() as transaction:
        user = await find_user(transaction, account)
        await set_subscription(transaction, user.id, subscription)
    return user


def main(argv: list[str] | None = None) -> None:
    arguments = parse_arguments(argv)
    settings = load_settings(DatabaseSettings)
    expires_at = datetime.now(UTC) + arguments.days if arguments.days else None
    subscription = Subscription(Tier(arguments.tier), expires_at)
    try:
        with exit_on_database_error():
            user = asyncio.run(grant_tier(settings.database_url, arguments.account, subscription))
    except AccountLookupError as error:
        raise SystemExit(str(error)) from None
    expiry = f"until {expires_at:%Y-%m-%d %H:%M} UTC" if expires_at else "with no expiry"
    print(f"User {user.id} now has tier {subscription.tier} {expiry}.")
