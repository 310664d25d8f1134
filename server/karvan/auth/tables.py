from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, Text, UniqueConstraint
from sqlmodel import Field, SQLModel

from karvan.columns import (
    TIMESTAMP,
    check_one_of,
    declare_column,
    declare_company_key,
    declare_foreign_key,
    declare_identity_key,
)

Role = Literal["owner", "rep"]


class Account(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("owner_tax_id", "company_id"),
        UniqueConstraint("rep_id"),
        check_one_of("role", Role),
        CheckConstraint(
            "(role = 'owner') = (owner_tax_id IS NOT NULL) AND (role = 'rep') = (rep_id IS NOT NULL)",
            name="role_has_subject",
        ),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    role: Role = declare_column(Text)
    owner_tax_id: str | None = None
    rep_id: int | None = declare_foreign_key("representative", nullable=True)
    # NULL after revocation. The row stays, because the phone stores unsent work under the account's id.
    password_hash: str | None = None
    locale: str = "en"


class AuthSession(SQLModel, table=True):
    """One sign-in. A token is valid while its row exists."""

    __tablename__ = "auth_session"
    __table_args__ = (Index(None, "account_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: int = declare_foreign_key("account")
    last_used_at: datetime = declare_column(TIMESTAMP)


class SignInFailure(SQLModel, table=True):
    __tablename__ = "sign_in_failure"
    __table_args__ = (Index(None, "login", "client_address", "failed_at"),)

    id: int = declare_identity_key()
    login: str
    client_address: str
    failed_at: datetime = declare_column(TIMESTAMP)
