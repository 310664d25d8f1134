"""Serializes a company's imports and exports."""

from sqlmodel import Session

from karvan.sql import acquire_advisory_lock


def lock_back_office(session: Session, *, company_id: str) -> None:
    """Wait for the company's running import or export. The lock is released when the transaction ends."""
    acquire_advisory_lock(session, namespace="back_office", key=company_id)
