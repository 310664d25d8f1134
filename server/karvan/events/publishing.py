"""Publishes changes. PostgreSQL delivers a notification at commit, and drops it on rollback."""

from collections.abc import Collection
from typing import Literal

from pydantic import BaseModel
from sqlalchemy import text
from sqlmodel import Session

CHANNEL = "karvan_events"

Topic = Literal["ledger", "documents", "outlets", "catalog", "route"]


class Notification(BaseModel):
    """A NOTIFY payload. Without an owner and a representative, it is for every representative."""

    topic: Topic
    company_id: str
    owner_tax_id: str | None = None
    rep_id: int | None = None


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

_LOCK_REVISIONS = text("""
    INSERT INTO outlet_revision (outlet_id, revision)
    SELECT id, 0 FROM unnest(CAST(:outlet_ids AS bigint[])) AS id ORDER BY id
    ON CONFLICT (outlet_id) DO UPDATE SET revision = outlet_revision.revision
""")

_NOTIFY = text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload")


def record_outlet_change(session: Session, *, outlet_ids: Collection[int], topic: Topic) -> None:
    """Increment the outlets' sync revisions and notify their owners and representatives.

    Locks the outlet_revision rows until commit. Call it after any stock rows have been locked.
    """
    parameters = {"outlet_ids": list(outlet_ids), "topic": topic, "channel": CHANNEL}
    session.connection().execute(_RECORD_OUTLET_CHANGE, parameters)


def lock_outlet_revisions(session: Session, *, outlet_ids: Collection[int]) -> None:
    """Take the locks of several `record_outlet_change` calls in one ordered pass."""
    session.connection().execute(_LOCK_REVISIONS, {"outlet_ids": list(outlet_ids)})


def notify_representatives(session: Session, *, company_id: str, topic: Topic) -> None:
    """Notify every representative of the company."""
    _send_notifications(session, [Notification(topic=topic, company_id=company_id)])


def notify_audiences(
    session: Session, *, company_id: str, audiences: Collection[tuple[str, int]], topic: Topic
) -> None:
    """Notify each (owner_tax_id, rep_id) pair in `audiences`."""
    notifications = [
        Notification(topic=topic, company_id=company_id, owner_tax_id=owner_tax_id, rep_id=rep_id)
        for owner_tax_id, rep_id in audiences
    ]
    _send_notifications(session, notifications)


def _send_notifications(session: Session, notifications: Collection[Notification]) -> None:
    payloads = [notification.model_dump_json(exclude_none=True) for notification in notifications]
    session.connection().execute(_NOTIFY, {"channel": CHANNEL, "payloads": payloads})
