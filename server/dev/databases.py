"""Creates and migrates databases for the development server, the tests and the benchmark."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from dev.settings import DevDatabaseSettings
from fanfare.database import CONNECT_TIMEOUT_SEC, exit_on_database_error, get_driver_url
from fanfare.settings import load_settings

SERVER_DIRECTORY = Path(__file__).parents[1]
MAINTENANCE_DATABASE = "postgres"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def open_connection(database_url: str) -> Connection:
    """Return a synchronous autocommit connection."""
    return create_engine(
        get_driver_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    ).connect()


def open_maintenance_connection(database_url: str) -> Connection:
    return open_connection(replace_database_name(database_url, MAINTENANCE_DATABASE))


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply the migrations."""
    name = str(make_url(database_url).database)
    with exit_on_database_error(), open_maintenance_connection(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    name = f"{prefix}_{secrets.token_hex(4)}"
    database_url = replace_database_name(load_settings(DevDatabaseSettings).database_url, name)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with open_maintenance_connection(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
