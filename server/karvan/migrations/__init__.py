"""Alembic migrations, shipped inside the package so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "karvan:migrations")
    return config


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        config = _create_config()
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def is_database_migrated(engine: Engine) -> bool:
    with engine.connect() as connection:
        current_revision = MigrationContext.configure(connection).get_current_revision()
    return current_revision == ScriptDirectory.from_config(_create_config()).get_current_head()
