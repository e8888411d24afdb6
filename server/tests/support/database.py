from contextlib import contextmanager

from sqlalchemy import make_url, text
from sqlmodel import SQLModel

from dev.databases import open_connection, open_maintenance_connection


def read_tables(database_url):
    """Return the rows of each non-empty table, by table name."""
    with open_connection(database_url) as connection:
        return {
            name: rows
            for name, table in SQLModel.metadata.tables.items()
            if (rows := connection.execute(table.select()).all())
        }


def delete_all_rows(database_url):
    with open_connection(database_url) as connection:
        for table in SQLModel.metadata.sorted_tables:
            connection.execute(table.delete())


def terminate_connections(database_url, query_pattern="%"):
    """End the test database's connections whose latest query is LIKE `query_pattern`."""
    statement = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        "WHERE datname = :name AND usename = current_user AND query LIKE :query_pattern"
    )
    name = make_url(database_url).database
    with open_maintenance_connection(database_url) as connection:
        connection.execute(statement, {"name": name, "query_pattern": query_pattern})


@contextmanager
def simulate_outage(database_url):
    """Drop the test database's connections and refuse new ones."""
    name = make_url(database_url).database
    with open_maintenance_connection(database_url) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            terminate_connections(database_url)
            yield
        finally:
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
