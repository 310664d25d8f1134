"""Runs an export.

A batch is committed with its record ids, then written, then completed. A run that stops in between
leaves an incomplete batch, which the next run writes again under the same number.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import Engine
from sqlmodel import Session

from karvan.backoffice.exporting import batches
from karvan.backoffice.exporting.files import format_directory_name, write_batch_directory
from karvan.backoffice.exporting.spreadsheets import FileFormat
from karvan.backoffice.locking import lock_back_office
from karvan.backoffice.tables import ExportBatch
from karvan.companies.service import get_company
from karvan.companies.tables import Company
from karvan.errors import ConflictError, NotFoundError


@dataclass(frozen=True)
class ExportOptions:
    company_id: str
    output_directory: Path
    file_format: FileFormat
    upload_directory: Path


@dataclass(frozen=True)
class WrittenBatch:
    number: int
    directory: Path
    record_counts: dict[str, int]  # By table name.
    missing_photos: list[Path]
    is_resumed: bool


def export_new_records(engine: Engine, *, options: ExportOptions) -> Iterator[WrittenBatch]:
    """Write the next batch, after the one that an earlier run left incomplete. Yield each once committed."""
    batch = _export_next_batch(engine, options, allow_empty=True)
    while batch:
        yield batch
        batch = _export_next_batch(engine, options, allow_empty=False) if batch.is_resumed else None


def export_batch_again(engine: Engine, *, options: ExportOptions, number: int) -> WrittenBatch:
    with _open_locked_session(engine, options) as (session, company):
        batch = session.get(ExportBatch, (company.id, number))
        if batch is None:
            raise NotFoundError("batch", number)
        return _write_batch(session, company, batch, options, is_resumed=batch.completed_at is None)


def _export_next_batch(engine: Engine, options: ExportOptions, *, allow_empty: bool) -> WrittenBatch | None:
    with _open_locked_session(engine, options) as (session, company):
        if batch := batches.find_incomplete_batch(session, company_id=company.id):
            return _write_batch(session, company, batch, options, is_resumed=True)
        batch = batches.build_next_batch(session, company_id=company.id)
        if not allow_empty and not any(batch.record_ids.values()):
            return None
        _store_new_batch(engine, batch, options)
        return _write_batch(session, company, batch, options, is_resumed=False)


@contextmanager
def _open_locked_session(engine: Engine, options: ExportOptions) -> Iterator[tuple[Session, Company]]:
    with Session(engine) as session, session.begin():
        lock_back_office(session, company_id=options.company_id)
        company = get_company(session, company_id=options.company_id)
        options.output_directory.mkdir(parents=True, exist_ok=True)
        yield session, company


def _store_new_batch(engine: Engine, batch: ExportBatch, options: ExportOptions) -> None:
    directory = options.output_directory / format_directory_name(batch)
    if directory.exists():
        # As after a restore from backup: the files there may hold other records.
        detail = f"{directory} already exists; move it, or choose another --output-directory"
        raise ConflictError("directory_exists", detail)
    # A transaction of its own, since committing the caller's would release the back-office lock.
    with Session(engine, expire_on_commit=False) as session, session.begin():
        session.add(batch)


def _write_batch(
    session: Session, company: Company, batch: ExportBatch, options: ExportOptions, *, is_resumed: bool
) -> WrittenBatch:
    directory = options.output_directory / format_directory_name(batch)
    missing_photos = write_batch_directory(
        session,
        company=company,
        batch=batch,
        directory=directory,
        file_format=options.file_format,
        upload_directory=options.upload_directory,
    )
    if batch.completed_at is None:
        batches.complete_batch(session, batch=batch)
    return WrittenBatch(
        batch.number, directory, batches.count_batch_records(batch), missing_photos, is_resumed
    )
