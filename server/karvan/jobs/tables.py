import datetime

from sqlmodel import Field, SQLModel

from karvan.columns import TIMESTAMP, declare_column, declare_company_key


class DigestDelivery(SQLModel, table=True):
    """The mail about one company day. It is retried while `sent_at` is NULL."""

    __tablename__ = "digest_delivery"

    company_id: str = declare_company_key(primary_key=True)
    date: datetime.date = Field(primary_key=True)
    sent_at: datetime.datetime | None = declare_column(TIMESTAMP, nullable=True)
