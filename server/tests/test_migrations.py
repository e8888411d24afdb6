from alembic import command
from sqlalchemy import inspect

from dev.databases import build_alembic_config, create_temporary_database, open_connection


def test_migrations_match_table_models(database_url):
    # `alembic check` raises when autogenerate finds a difference.
    command.check(build_alembic_config(database_url))


def test_downgrade_removes_every_table_and_type():
    with create_temporary_database("fanfare_test") as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        with open_connection(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
            assert inspect(connection).get_enums() == []
