"""Receipt numbers, which tie a field payment to the back office's entry of the same payment."""

import re
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

_HEX_REFERENCE = re.compile(r"[0-9A-F]{12}|[0-9A-F]{32}")

_LOCK_KEY = "hashtext('payment_matching'), hashtext(:company_id)"
_LOCK_EXCLUSIVE = text(f"SELECT pg_advisory_xact_lock({_LOCK_KEY})")
_LOCK_SHARED = text(f"SELECT pg_advisory_xact_lock_shared({_LOCK_KEY})")


def format_receipt_number(payment_id: UUID) -> str:
    return _group_hex_digits(payment_id.hex.upper())


def parse_receipt_number(reference: str) -> str | None:
    """Return the receipt number that `reference` names, as a payment id or as a receipt number."""
    digits = normalize_reference(reference)
    return _group_hex_digits(digits) if _HEX_REFERENCE.fullmatch(digits) else None


def is_reference_of_payment(reference: str, payment_id: UUID) -> bool:
    """Two ids can share a receipt number, so a reference that is a whole id must match in full."""
    digits = payment_id.hex.upper()
    return normalize_reference(reference) in (digits, digits[:12])


def lock_payment_matching(session: Session, *, company_id: str, exclusive: bool) -> None:
    """Keep a field payment and an import of the same payment from missing each other's uncommitted row.

    Field payments take the lock shared, and an import takes it exclusively. It is released at commit.
    """
    statement = _LOCK_EXCLUSIVE if exclusive else _LOCK_SHARED
    session.connection().execute(statement, {"company_id": company_id})


def normalize_reference(reference: str) -> str:
    return re.sub(r"[\s-]", "", reference).upper()


def _group_hex_digits(digits: str) -> str:
    return f"{digits[:4]}-{digits[4:8]}-{digits[8:12]}"
