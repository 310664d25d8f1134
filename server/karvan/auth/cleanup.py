from datetime import UTC, datetime

from sqlmodel import Session, col, delete

from karvan.auth.sessions import SESSION_IDLE_TIMEOUT
from karvan.auth.tables import AuthSession, SignInFailure
from karvan.auth.throttle import FAILURE_WINDOW


def delete_expired_auth_rows(session: Session) -> None:
    """Delete the sessions and sign-in failures that no longer have any effect. The caller commits."""
    now = datetime.now(UTC)
    session.exec(delete(AuthSession).where(col(AuthSession.last_used_at) < now - SESSION_IDLE_TIMEOUT))
    session.exec(delete(SignInFailure).where(col(SignInFailure.failed_at) < now - FAILURE_WINDOW))
