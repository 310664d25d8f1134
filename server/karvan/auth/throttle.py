"""The limit on failed password attempts. It is kept in the database, so it holds across workers."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

from sqlmodel import Session, col, select

from karvan.auth.tables import SignInFailure
from karvan.errors import TooManyRequestsError
from karvan.sql import acquire_advisory_lock

MAX_FAILURE_COUNT = 10
FAILURE_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class ThrottleKey:
    login: str
    client_address: str


def check_failure_limit(session: Session, *, key: ThrottleKey) -> None:
    window_start = datetime.now(UTC) - FAILURE_WINDOW
    limiting_failure_time = session.exec(
        select(SignInFailure.failed_at)
        .where(SignInFailure.login == key.login, SignInFailure.client_address == key.client_address)
        .where(SignInFailure.failed_at > window_start)
        .order_by(col(SignInFailure.failed_at).desc())
        .offset(MAX_FAILURE_COUNT - 1)
    ).first()
    if limiting_failure_time is not None:
        raise TooManyRequestsError(
            "too_many_attempts",
            f"the limit is {MAX_FAILURE_COUNT} failed attempts in {FAILURE_WINDOW.seconds // 60} minutes",
            retryAfterSeconds=ceil((limiting_failure_time - window_start).total_seconds()),
        )


def record_attempt(session: Session, *, key: ThrottleKey, succeeded: bool) -> None:
    """Raise if concurrent attempts have reached the limit meanwhile, whatever the value of `succeeded`.

    A success clears no failures: the same login can belong to someone else at another supplier.
    """
    acquire_advisory_lock(session, namespace="sign_in", key=f"{key.client_address} {key.login}")
    check_failure_limit(session, key=key)
    if not succeeded:
        failed_at = datetime.now(UTC)
        session.add(SignInFailure(login=key.login, client_address=key.client_address, failed_at=failed_at))
    # Committed here, because a failed request rolls its transaction back.
    session.commit()
