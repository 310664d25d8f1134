import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress, SpinnerColumn, TextColumn, TimeElapsedColumn

from karvan.backoffice.importing.options import ImportOptions
from karvan.backoffice.importing.results import ImportResult
from karvan.backoffice.importing.service import import_files
from karvan.commands.environment import CompanyOption, open_database

PROGRESS_LOG_INTERVAL_SECONDS = 2

commands = typer.Typer()


@commands.command("import")
def run_import(
    company_id: CompanyOption,
    paths: Annotated[
        list[Path], typer.Argument(metavar="PATH...", help="A .csv or .xlsx file, or a directory of them.")
    ],
    dry_run: Annotated[bool, typer.Option("--dry-run", help="Report the result and store nothing.")] = False,
    encoding: Annotated[str, typer.Option(metavar="NAME", help="The encoding of the CSV files.")] = "utf-8",
    decimal_separator: Annotated[
        str | None, typer.Option(metavar="C", help="'.' or ','. Resolves numbers such as 1,250.")
    ] = None,
    date_format: Annotated[
        str | None, typer.Option(metavar="F", help="Such as DD/MM/YYYY or %m/%d/%Y. Resolves 03/04/2027.")
    ] = None,
    allow_owner_change: Annotated[
        bool,
        typer.Option(
            "--allow-owner-change", help="Let an outlet with ledger entries get a new owner_tax_id."
        ),
    ] = False,
) -> None:
    """Load the back office's files. Any error loads nothing."""
    with open_database() as engine, _show_progress() as report_progress:
        options = ImportOptions(dry_run, encoding, decimal_separator, date_format, allow_owner_change)
        result = import_files(
            engine, company_id=company_id, paths=paths, options=options, report_progress=report_progress
        )
    _print_result(result)
    if dry_run:
        typer.echo("Dry run: nothing was stored.")


@contextmanager
def _show_progress() -> Iterator[Callable[[str], None]]:
    """Show a live line on a terminal, and occasional log lines elsewhere."""
    console = Console(stderr=True)
    columns = (SpinnerColumn(), TimeElapsedColumn(), TextColumn("{task.description}", markup=False))
    logged_at = time.monotonic()

    def report_progress(message: str) -> None:
        nonlocal logged_at
        progress.update(task_id, description=message)
        if not console.is_terminal and time.monotonic() - logged_at >= PROGRESS_LOG_INTERVAL_SECONDS:
            typer.echo(message, err=True)
            logged_at = time.monotonic()

    with Progress(*columns, console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task("starting", total=None)
        yield report_progress


def _print_result(result: ImportResult) -> None:
    for warning in result.warnings:
        typer.echo(f"warning: {warning}", err=True)
    for kind, counts in result.counts.items():
        line = f"{kind}: {counts.created} created, {counts.updated} updated, {counts.unchanged} unchanged"
        typer.echo(f"{line}, {counts.removed} removed" if counts.removed else line)
