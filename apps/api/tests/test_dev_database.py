import psycopg
import pytest

from dev.databases import (
    ForeignDatabaseError,
    create_database_if_absent,
    drop_database,
    prepare_dev_database,
)


@pytest.fixture
def foreign_database_url(database_url):
    url = database_url.replace("milepost_temporary", "milepost_foreign")
    create_database_if_absent(url)
    with psycopg.connect(url) as connection:
        connection.execute("CREATE TABLE customers (id int)")
    yield url
    drop_database(url)


def test_dev_entry_refuses_database_it_did_not_seed(foreign_database_url):
    with pytest.raises(ForeignDatabaseError):
        prepare_dev_database(foreign_database_url)
