"""The rows of each export file. A column's label is its header."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Executable,
    Numeric,
    Select,
    Text,
    case,
    cast,
    false,
    func,
    literal,
    null,
    select,
)
from sqlmodel import col

from karvan.backoffice.exporting.batches import filter_batch_records
from karvan.backoffice.tables import ExportBatch
from karvan.catalog.tables import Product
from karvan.companies.tables import Company, Representative
from karvan.documents.tables import Document, DocumentLine
from karvan.equipment.tables import Equipment, EquipmentCheck
from karvan.outlets.tables import Outlet
from karvan.payments.tables import Payment
from karvan.visits.tables import StopSkip, Visit

PHOTO_DIRECTORY = "photos"

Columns = tuple[Any, ...]

_PARTY_COLUMNS: Columns = (
    col(Outlet.code).label("outlet_id"),
    col(Outlet.name).label("outlet_name"),
    col(Representative.code).label("rep_id"),
)
_COORDINATE = Numeric(9, 6)


def build_file_queries(company: Company, batch: ExportBatch) -> dict[str, Executable]:
    """Return each file's query, by the file's stem."""
    return {
        "documents": _select_document_lines(company, batch),
        "payments": _select_payments(company, batch),
        "visits": _select_visits(company, batch)
        .union_all(_select_skipped_stops(company, batch))
        .order_by("started_at", "visit_id"),
        "equipment_checks": _select_equipment_checks(company, batch),
    }


def select_photos(batch: ExportBatch) -> Select[Any]:
    """Select each photo's path in UPLOAD_DIRECTORY, and its path in the batch."""
    return select(col(EquipmentCheck.photo_path), _build_photo_name()).where(
        filter_batch_records(batch, EquipmentCheck), col(EquipmentCheck.photo_path).is_not(None)
    )


def _select_document_lines(company: Company, batch: ExportBatch) -> Select[Any]:
    approved_at = _convert_to_local_time(company, Document.approved_at)
    columns: Columns = (
        null().label("number"),
        case((col(Document.type) == "order", "invoice"), else_="credit_note").label("type"),
        cast(approved_at, Date).label("date"),
        *_PARTY_COLUMNS,
        col(Product.sku),
        col(Product.name)["default"].as_string().label("name"),
        col(Product.unit),
        col(DocumentLine.qty),
        col(DocumentLine.unit_price).label("price"),
        col(DocumentLine.discount),
        col(DocumentLine.line_total),
        func.coalesce(Product.vat_rate, company.vat_rate).label("vat_rate"),
        null().label("due_date"),
        col(Document.id).label("document_id"),
        false().label("cancelled"),
        col(DocumentLine.free_qty),
        col(Document.over_credit_limit),
        approved_at.label("approved_at"),
        col(Document.visit_id),
    )
    return (
        _select_records(batch, Document, columns)
        .join(DocumentLine, col(DocumentLine.document_id) == Document.id)
        .join(Product, col(Product.id) == DocumentLine.product_id)
        .order_by(col(Document.approved_at), col(Document.id), col(DocumentLine.position))
    )


def _select_payments(company: Company, batch: ExportBatch) -> Select[Any]:
    columns: Columns = (
        col(Payment.receipt_number).label("reference"),
        col(Payment.type),
        col(Payment.date),
        *_PARTY_COLUMNS,
        col(Payment.amount),
        col(Payment.note),
        col(Payment.cancelled),
        col(Payment.flagged),
        _convert_to_local_time(company, Payment.created_at).label("created_at"),
        col(Payment.field_id).label("payment_id"),
        col(Payment.visit_id),
    )
    return _select_records(batch, Payment, columns).order_by(col(Payment.created_at), col(Payment.id))


def _select_visits(company: Company, batch: ExportBatch) -> Select[Any]:
    columns: Columns = (
        col(Visit.id).label("visit_id"),
        literal("done").label("status"),
        *_PARTY_COLUMNS,
        col(Visit.stop_date),
        _convert_to_local_time(company, Visit.started_at).label("started_at"),
        _convert_to_local_time(company, Visit.ended_at).label("ended_at"),
        cast(Visit.start_lat, _COORDINATE).label("lat"),
        cast(Visit.start_lng, _COORDINATE).label("lng"),
        func.array_to_string(Visit.flags, " ").label("flags"),
        null().label("skip_reason"),
    )
    return _select_records(batch, Visit, columns)


def _select_skipped_stops(company: Company, batch: ExportBatch) -> Select[Any]:
    columns: Columns = (
        col(StopSkip.id),
        literal("skipped"),
        *_PARTY_COLUMNS,
        col(StopSkip.stop_date),
        _convert_to_local_time(company, StopSkip.skipped_at),
        *(null().label(name) for name in ("ended_at", "lat", "lng", "flags")),
        col(StopSkip.reason),
    )
    return _select_records(batch, StopSkip, columns)


def _select_equipment_checks(company: Company, batch: ExportBatch) -> Select[Any]:
    columns: Columns = (
        col(EquipmentCheck.id).label("check_id"),
        col(Equipment.code).label("equipment_id"),
        col(Equipment.name).label("equipment_name"),
        col(Equipment.serial_number),
        *_PARTY_COLUMNS,
        col(EquipmentCheck.condition),
        _convert_to_local_time(company, EquipmentCheck.taken_at).label("taken_at"),
        col(EquipmentCheck.flagged),
        case((col(EquipmentCheck.photo_path).is_not(None), _build_photo_name())).label("photo"),
    )
    return (
        _select_records(batch, EquipmentCheck, columns)
        .join(Equipment, col(Equipment.id) == EquipmentCheck.equipment_id)
        .order_by(col(EquipmentCheck.taken_at), col(EquipmentCheck.id))
    )


def _select_records(batch: ExportBatch, table: Any, columns: Columns) -> Select[Any]:
    return (
        select(*columns)
        .select_from(table)
        .join(Outlet, col(Outlet.id) == table.outlet_id)
        .join(Representative, col(Representative.id) == table.rep_id)
        .where(filter_batch_records(batch, table))
    )


def _convert_to_local_time(company: Company, timestamp: Any) -> ColumnElement[Any]:
    return func.date_trunc("second", func.timezone(company.time_zone.key, timestamp))


def _build_photo_name() -> ColumnElement[str]:
    return f"{PHOTO_DIRECTORY}/" + cast(EquipmentCheck.id, Text) + ".jpg"
