"""Creates and drops databases on the PostgreSQL server that a URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from milepost.migrations.runner import upgrade_database

DEV_MARKER = "Milepost development data"


class ForeignDatabaseError(Exception):
    pass


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def connect_to_server(database_url: str) -> psycopg.Connection:
    server_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(server_url, autocommit=True, connect_timeout=5)


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def prepare_dev_database(database_url: str) -> None:
    """Create and migrate the database, unless it holds tables that the dev entry did not make."""
    create_database_if_absent(database_url)
    name = get_database_name(database_url)
    with psycopg.connect(database_url, autocommit=True) as connection:
        [(comment, has_tables)] = connection.execute(
            "SELECT shobj_description(oid, 'pg_database'), EXISTS (SELECT FROM pg_stat_user_tables)"
            " FROM pg_database WHERE datname = current_database()"
        )
        if has_tables and comment != DEV_MARKER:
            raise ForeignDatabaseError(
                f'Database "{name}" holds data that the dev entry did not seed. '
                "Set DATABASE_URL to a new or empty database."
            )
        statement = sql.SQL("COMMENT ON DATABASE {} IS {}")
        connection.execute(statement.format(sql.Identifier(name), DEV_MARKER))
    upgrade_database(database_url)


@contextmanager
def create_empty_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a temporary database without tables on the server of `database_url`."""
    temporary_url = replace_database_name(database_url, f"milepost_temporary_{uuid4().hex[:12]}")
    try:
        create_database_if_absent(temporary_url)
        yield temporary_url
    finally:
        drop_database(temporary_url)


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `database_url`."""
    with create_empty_database(database_url) as temporary_url:
        prepare_dev_database(temporary_url)
        yield temporary_url
