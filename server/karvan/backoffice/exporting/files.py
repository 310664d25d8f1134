"""Writes a batch's directory, which appears under its name only when every file is complete."""

import shutil
from pathlib import Path
from urllib.parse import quote

from sqlmodel import Session

from karvan.backoffice.exporting.queries import build_file_queries, select_photos
from karvan.backoffice.exporting.spreadsheets import FileFormat, write_csv, write_xlsx
from karvan.backoffice.tables import ExportBatch
from karvan.companies.tables import Company
from karvan.durability import fsync_path

FETCH_ROW_COUNT = 5_000

_WRITERS = {"csv": write_csv, "xlsx": write_xlsx}


def format_directory_name(batch: ExportBatch) -> str:
    return f"{quote(batch.company_id, safe='')}-batch-{batch.number:04}"


def write_batch_directory(
    session: Session,
    *,
    company: Company,
    batch: ExportBatch,
    directory: Path,
    file_format: FileFormat,
    upload_directory: Path,
) -> list[Path]:
    """Write the batch to `directory`, and return the photos that `upload_directory` lacks."""
    staging_directory = directory.with_name(f".{directory.name}.partial")
    shutil.rmtree(staging_directory, ignore_errors=True)  # Remains after a killed run.
    staging_directory.mkdir()
    try:
        for stem, query in build_file_queries(company, batch).items():
            with session.connection().execute(query.execution_options(yield_per=FETCH_ROW_COUNT)) as rows:
                _WRITERS[file_format](staging_directory / f"{stem}.{file_format}", list(rows.keys()), rows)
        missing_photos = _copy_photos(session, batch, upload_directory, staging_directory)
        _publish_directory(staging_directory, directory)
    finally:
        shutil.rmtree(staging_directory, ignore_errors=True)
    return missing_photos


def _copy_photos(session: Session, batch: ExportBatch, upload_directory: Path, directory: Path) -> list[Path]:
    missing_photos = []
    for upload_path, batch_path in session.connection().execute(select_photos(batch)):
        source, target = upload_directory / upload_path, directory / batch_path
        target.parent.mkdir(exist_ok=True)
        # A missing photo must not block the export of the other records.
        if source.is_file():
            shutil.copyfile(source, target)
        else:
            missing_photos.append(source)
    return missing_photos


def _publish_directory(staging_directory: Path, directory: Path) -> None:
    """Move the files to `directory` durably, since the caller then marks their records as exported."""
    paths = [path.relative_to(staging_directory) for path in staging_directory.rglob("*") if path.is_file()]
    for path in paths:
        fsync_path(staging_directory / path)
    if directory.exists():
        # A repeated batch replaces its own files and keeps any that the clerk has added.
        for path in paths:
            (directory / path).parent.mkdir(exist_ok=True)
            (staging_directory / path).replace(directory / path)
    else:
        staging_directory.rename(directory)
    for changed_directory in {directory.parent, *((directory / path).parent for path in paths)}:
        fsync_path(changed_directory)
