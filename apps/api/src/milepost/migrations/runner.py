from alembic import command
from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "milepost:migrations")
    config.set_main_option("path_separator", "space")
    config.set_main_option(
        "version_locations", "milepost:migrations/versions procrastinate.contrib.alembic:versions"
    )
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "heads")
