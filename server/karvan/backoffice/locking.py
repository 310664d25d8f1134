"""Serializes a company's imports and exports."""

from sqlalchemy import func
from sqlmodel import Session, select


def lock_back_office(session: Session, *, company_id: str) -> None:
    """Wait for the company's running import or export. The lock is released when the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext("back_office"), func.hashtext(company_id))))
