from pathlib import Path
from typing import Annotated

import typer

from karvan.backoffice.exporting.service import (
    ExportOptions,
    WrittenBatch,
    export_batch_again,
    export_new_records,
)
from karvan.backoffice.exporting.spreadsheets import FileFormat
from karvan.commands.environment import CompanyOption, exit_with_error, load_settings, open_database
from karvan.settings import StorageSettings

commands = typer.Typer()

MAX_BATCH_NUMBER = 2**31 - 1

RECORD_LABELS = {
    "document": "documents",
    "payment": "payments",
    "visit": "visits",
    "stop_skip": "skipped stops",
    "equipment_check": "equipment checks",
}


@commands.command("export")
def export_records(
    company_id: CompanyOption,
    output_directory: Annotated[
        Path, typer.Option(metavar="DIR", help="Receives a directory for each batch.")
    ],
    file_format: Annotated[FileFormat, typer.Option("--format", help="XLSX keeps leading zeros.")] = "xlsx",
    batch_number: Annotated[
        int | None,
        typer.Option(
            "--batch", metavar="N", min=1, max=MAX_BATCH_NUMBER, help="Write an earlier batch again."
        ),
    ] = None,
) -> None:
    """Write new documents, payments, visits and equipment checks as the next numbered batch."""
    upload_directory = load_settings(StorageSettings).upload_directory
    options = ExportOptions(company_id, output_directory, file_format, upload_directory)
    with open_database() as engine:
        try:
            if batch_number is None:
                for batch in export_new_records(engine, options=options):
                    _print_batch(batch)
            else:
                _print_batch(export_batch_again(engine, options=options, number=batch_number))
        except OSError as error:
            exit_with_error(f"{error}; no record is lost: fix the cause and run the export again")


def _print_batch(batch: WrittenBatch) -> None:
    if batch.is_resumed:
        typer.echo(f"An earlier run did not finish batch {batch.number}. Enter it only once.")
    typer.echo(f"Wrote batch {batch.number} to {batch.directory}")
    for table_name, count in batch.record_counts.items():
        typer.echo(f"  {RECORD_LABELS[table_name]}: {count}")
    for path in batch.missing_photos:
        typer.echo(f"warning: photo {path} is missing", err=True)
    if batch.missing_photos:
        typer.echo(f"warning: check UPLOAD_DIRECTORY, then repeat with --batch {batch.number}", err=True)
