"""Announces changes. PostgreSQL delivers a notification at commit, and drops it on rollback."""

import json
from collections.abc import Collection
from typing import Literal

from sqlalchemy import func, text
from sqlmodel import Session, select

CHANNEL = "karvan_events"

Topic = Literal["ledger", "documents", "outlets", "catalog", "route"]

# Rows are locked in outlet_id order to prevent deadlocks.
_RECORD_OUTLET_CHANGE = text("""
    WITH incremented AS (
        INSERT INTO outlet_revision (outlet_id, revision)
        SELECT id, 1 FROM outlet WHERE id = ANY(CAST(:outlet_ids AS bigint[])) ORDER BY id
        ON CONFLICT (outlet_id) DO UPDATE SET revision = outlet_revision.revision + 1
    )
    SELECT count(pg_notify(:channel, CAST(payload AS text)))
    FROM (
        SELECT DISTINCT jsonb_build_object(
            'topic', CAST(:topic AS text),
            'company_id', company_id, 'owner_tax_id', owner_tax_id, 'rep_id', rep_id
        ) AS payload
        FROM outlet WHERE id = ANY(CAST(:outlet_ids AS bigint[]))
    ) AS audience
""")


def record_outlet_change(session: Session, *, outlet_ids: Collection[int], topic: Topic) -> None:
    """Increment the outlets' sync revisions and notify their owners and representatives.

    Locks the outlet_revision rows until commit. Call it after any stock rows have been locked.
    """
    parameters = {"outlet_ids": list(outlet_ids), "topic": topic, "channel": CHANNEL}
    session.connection().execute(_RECORD_OUTLET_CHANGE, parameters)


def notify_representatives(session: Session, *, company_id: str, topic: Topic) -> None:
    """Notify every representative of the company."""
    session.exec(select(func.pg_notify(CHANNEL, json.dumps({"topic": topic, "company_id": company_id}))))
