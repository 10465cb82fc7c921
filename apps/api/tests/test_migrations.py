from io import StringIO

import psycopg
from alembic import command

from dev.databases import create_empty_database
from dev.settings import get_database_url
from milepost.admin.accounts.search import search_accounts
from milepost.core.database import Database
from milepost.migrations.runner import create_alembic_config, upgrade_database

INSERT_RELEASED_ACCOUNT = """
    INSERT INTO accounts (id, created_at, account_number, program_type, status, time_zone,
        holder_name, balance_cents, is_unlock_barred)
    VALUES (gen_random_uuid(), now(), '1001', 'interlock', 'active', 'America/Chicago',
        'José Peña', 0, false)
"""


def test_migrations_match_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


async def test_name_stored_before_prefix_index_is_found():
    with create_empty_database(get_database_url()) as database_url:
        command.upgrade(create_alembic_config(database_url), "0005")
        with psycopg.connect(database_url) as connection:
            connection.execute(INSERT_RELEASED_ACCOUNT)

        upgrade_database(database_url)

        database = Database(database_url, pool_size=2)
        async with database.connect() as session:
            accounts = await search_accounts(session, "pena jos")
        await database.close()
    assert [account.holder_name for account in accounts] == ["José Peña"]
