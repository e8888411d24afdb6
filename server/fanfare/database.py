"""PostgreSQL connections and the base classes of the table models."""

from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime
from enum import StrEnum
from typing import Any

import psycopg
from sqlalchemy import URL, Enum, exc, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine
from sqlmodel import Field, SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

POOL_SIZE = 10
# The timeouts turn an outage into a 503 before the app's 10 s request timeout.
CONNECT_TIMEOUT_SEC = 3
POOL_TIMEOUT_SEC = 5
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": CONNECT_TIMEOUT_SEC,
    "tcp_user_timeout": 5000,
    "keepalives_idle": 30,
    "keepalives_interval": 5,
    "options": "-c statement_timeout=5s",
}
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)


class ExpiringModel(SQLModel):
    """A row that the cleanup job deletes after `expires_at`."""

    expires_at: datetime = Field(index=True)


def create_enum_type(enum_class: type[StrEnum], name: str) -> Enum:
    """Return a PostgreSQL enum of the members' values; SQLAlchemy's default stores their names."""
    return Enum(enum_class, name=name, values_callable=lambda members: list(map(str, members)))


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """End a command with one line, instead of a traceback, when it cannot use the database."""
    try:
        yield
    except exc.DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL; check that it is running and DATABASE_URL is correct ({cause})"
        ) from None


class Database:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        # Connections default to autocommit, which saves a single read its BEGIN and ROLLBACK.
        self._engine = create_async_engine(
            get_driver_url(database_url),
            connect_args=CONNECTION_PARAMETERS,
            isolation_level="AUTOCOMMIT",
            hide_parameters=True,
            pool_pre_ping=True,
            pool_size=POOL_SIZE,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SEC,
        )
        self._transaction_engine = self._engine.execution_options(isolation_level="READ COMMITTED")

    def open_connection(self) -> AsyncConnection:
        """Return a pooled autocommit connection, for a single read."""
        return self._engine.connect()

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back when it raises."""
        transaction = AsyncSession(self._transaction_engine, expire_on_commit=False)
        async with transaction, transaction.begin():
            yield transaction

    async def open_listener_connection(self) -> psycopg.AsyncConnection:
        """Return a connection outside the pool, for LISTEN."""
        return await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_PARAMETERS
        )

    async def aclose(self) -> None:
        await self._engine.dispose()
