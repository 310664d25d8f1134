from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlmodel import Field, SQLModel

from karvan.columns import PERCENTAGE, check_one_of, declare_column, declare_company_key, declare_identity_key

Country = Literal["AZ", "TR", "GE", "IQ"]

TIME_ZONES = {"AZ": "Asia/Baku", "TR": "Europe/Istanbul", "GE": "Asia/Tbilisi", "IQ": "Asia/Baghdad"}


class Company(SQLModel, table=True):
    __table_args__ = (
        check_one_of("country", Country),
        CheckConstraint("vat_rate BETWEEN 0 AND 100", name="vat_rate"),
    )

    id: str = Field(primary_key=True, sa_type=Text)
    name: str
    country: Country = declare_column(Text)
    currency: str
    vat_rate: Decimal = declare_column(PERCENTAGE)
    tax_id: str | None = None
    address: str | None = None
    digest_email: str | None = None

    @property
    def time_zone(self) -> ZoneInfo:
        return ZoneInfo(TIME_ZONES[self.country])

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(self.time_zone).date()

    def get_today(self) -> date:
        return self.get_local_date(datetime.now(UTC))

    def get_day_start(self, local_date: date) -> datetime:
        return datetime(local_date.year, local_date.month, local_date.day, tzinfo=self.time_zone)


class Representative(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("company_id", "code"),
        # Deferred so that one import can swap two logins. As a unique constraint it would make login a
        # key, and an update of a key blocks every write that refers to the representative.
        ExcludeConstraint(
            ("login", "="),
            ("company_id", "="),
            name="ex_representative_login_company_id",
            using="btree",
            deferrable=True,
            initially="DEFERRED",
        ),
        CheckConstraint("login = lower(login)", name="login_is_lower_case"),
    )

    id: int = declare_identity_key()
    company_id: str = declare_company_key()
    code: str  # The back office's ID.
    login: str
    name: str
    phone: str
    active: bool = True
