"""Alembic's entry point. It migrates DATABASE_URL unless the caller sets `database_url`."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import fanfare.app  # noqa: F401 (registers every table model in SQLModel.metadata)
from fanfare.database import exit_on_database_error, get_driver_url
from fanfare.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(get_driver_url(database_url), poolclass=NullPool)

with exit_on_database_error():
    connection = engine.connect()

with connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
