"""Creates, prepares and drops the database at DATABASE_URL: `python -m dev.database`."""

from typing import Annotated

import psycopg
import typer
from psycopg.conninfo import conninfo_to_dict
from psycopg.sql import SQL, Identifier

from dev.sample_data.loading import has_other_data, load_sample_data
from karvan.commands.environment import exit_with_error, load_settings, open_database
from karvan.database import CONNECT_TIMEOUT_SECONDS
from karvan.migrations import migrate_database
from karvan.settings import StorageSettings

commands = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def connect_to_server() -> tuple[psycopg.Connection, str]:
    """Return a connection to the maintenance database, and the database name in DATABASE_URL."""
    database_url = load_settings(StorageSettings).database_url.get_secret_value()
    database_name = conninfo_to_dict(database_url).get("dbname")
    if not database_name:
        exit_with_error("DATABASE_URL has no database name; use a URL such as postgresql:///karvan_dev")
    try:
        connection = psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        if "FATAL" in cause:
            exit_with_error(
                f"{cause}; create your role (`sudo -u postgres createuser --createdb $USER`), "
                "or set DATABASE_URL in .env"
            )
        exit_with_error(f"{cause}; start PostgreSQL, or set DATABASE_URL in .env to its address")
    return connection, str(database_name)


def create_database_if_absent() -> None:
    connection, database_name = connect_to_server()
    with connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
            return
        statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            exit_with_error(f"the role lacks CREATEDB; grant it, or create the database {database_name}")


@commands.command("prepare")
def prepare_database(
    sample_data: Annotated[bool, typer.Option(help="Load the sample companies that are absent.")] = True,
) -> None:
    """Create the database if it is absent, migrate it and load the sample data."""
    create_database_if_absent()
    with open_database(require_migrated=False) as engine:
        migrate_database(engine)
        if not sample_data:
            return
        if has_other_data(engine):
            typer.echo("The database holds other data, so the sample data was not loaded.")
        elif company_ids := load_sample_data(engine):
            typer.echo(f"Loaded the sample data of {', '.join(company_ids)}.")
        else:
            typer.echo("Kept the existing sample data.")


@commands.command("drop")
def drop_database() -> None:
    """Drop the database with all its data."""
    connection, database_name = connect_to_server()
    with connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(Identifier(database_name)))


if __name__ == "__main__":
    commands()
