"""Settings and database access for commands, with one-line errors in place of tracebacks."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from karvan.database import create_database_engine
from karvan.errors import KarvanError
from karvan.migrations import is_database_migrated
from karvan.settings import StorageSettings

SettingsT = TypeVar("SettingsT", bound=StorageSettings)

CompanyOption = Annotated[str, typer.Option("--company", metavar="ID", help="The supplier's ID.")]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error("; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()))


@contextmanager
def open_database(*, require_migrated: bool = True) -> Iterator[Engine]:
    engine = create_database_engine(load_settings(StorageSettings))
    try:
        if require_migrated and not is_database_migrated(engine):
            exit_with_error("the database schema does not match this version; run `karvan migrate`")
        yield engine
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(f"{cause}; check that PostgreSQL is running at DATABASE_URL")
    except KarvanError as error:
        exit_with_error(error.detail)
    finally:
        engine.dispose()
