"""Session tokens: a JWT that names a row of auth_session."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, or_
from sqlmodel import Session, col, delete, select, update

from karvan.auth.tables import Account, AuthSession
from karvan.companies.tables import Company, Representative
from karvan.errors import UnauthorizedError

SESSION_IDLE_TIMEOUT = timedelta(days=30)
LAST_USED_RESOLUTION = timedelta(hours=1)
JWT_ALGORITHM = "HS256"

# For a query that outer-joins each account to its representative.
IS_HOLDER_ACTIVE = or_(col(Account.role) == "owner", col(Representative.active))

_SELECT_ACTIVE_SESSION = (
    select(AuthSession.last_used_at, Account, Company)
    .join(Account, col(Account.id) == AuthSession.account_id)
    .join(Company, col(Company.id) == Account.company_id)
    .outerjoin(Representative, col(Representative.id) == Account.rep_id)
    .where(
        col(AuthSession.id) == bindparam("session_id"),
        IS_HOLDER_ACTIVE,
    )
)


@dataclass(frozen=True)
class Caller:
    session_id: UUID
    account: Account
    company: Company

    @property
    def rep_id(self) -> int:
        assert self.account.rep_id is not None, f"account id={self.account.id} is not a representative's"
        return self.account.rep_id


def start_session(session: Session, *, account: Account, jwt_secret: str) -> str:
    """Return the token of a new session."""
    auth_session = AuthSession(account_id=account.id, last_used_at=datetime.now(UTC))
    session.add(auth_session)
    return jwt.encode({"sid": str(auth_session.id)}, jwt_secret, JWT_ALGORITHM)


def authenticate_token(session: Session, *, token: str, jwt_secret: str) -> Caller:
    try:
        session_id = UUID(jwt.decode(token, jwt_secret, [JWT_ALGORITHM], {"require": ["sid"]})["sid"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise UnauthorizedError("unauthenticated", "the bearer token is invalid") from error

    now = datetime.now(UTC)
    row = session.exec(_SELECT_ACTIVE_SESSION, params={"session_id": session_id}).first()
    if row is None or now - row[0] > SESSION_IDLE_TIMEOUT:
        raise UnauthorizedError("unauthenticated", "the session has ended")

    last_used_at, account, company = row
    if now - last_used_at > LAST_USED_RESOLUTION:
        session.exec(update(AuthSession).where(col(AuthSession.id) == session_id).values(last_used_at=now))
        # Committed at once: the row lock would otherwise serialize this user's concurrent requests.
        session.commit()
    return Caller(session_id=session_id, account=account, company=company)


def end_session(session: Session, *, session_id: UUID) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))


def end_account_sessions(session: Session, *, account_id: int) -> None:
    session.exec(delete(AuthSession).where(col(AuthSession.account_id) == account_id))
