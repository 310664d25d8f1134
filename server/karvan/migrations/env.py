from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

from karvan.database import create_database_engine
from karvan.settings import StorageSettings


def run_migrations(connection: Connection) -> None:
    for tables_path in Path(__file__).parents[1].glob("*/tables.py"):
        import_module(f"karvan.{tables_path.parent.name}.tables")
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


# `karvan migrate` passes a connection; the `alembic` command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(StorageSettings()).begin() as new_connection:
        run_migrations(new_connection)
