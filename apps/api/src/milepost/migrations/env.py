from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from milepost.core.database import build_driver_url
from milepost.core.settings import DatabaseSettings
from milepost.discovery import import_domain_modules


def is_milepost_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Leave out of autogeneration what the models do not declare."""
    excluded_prefixes = {"table": ("procrastinate_",), "index": ("search_",)}
    return not (name or "").startswith(excluded_prefixes.get(object_type, ()))


import_domain_modules("models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection,
        target_metadata=SQLModel.metadata,
        include_name=is_milepost_object,
        user_module_prefix="sqlmodel.",
        transaction_per_migration=True,
    )
    with context.begin_transaction():
        context.run_migrations()
