"""Column and constraint declarations shared by the tables."""

from typing import Any, get_args

from sqlalchemy import BigInteger, CheckConstraint, Column, DateTime, ForeignKey, Identity, Numeric, Text
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}

AMOUNT = Numeric(14, 2)
PRICE = Numeric(16, 4)
QUANTITY = Numeric(14, 4)
PERCENTAGE = Numeric(5, 2)
TIMESTAMP = DateTime(timezone=True)


def declare_column(column_type: Any, *, nullable: bool = False, **field_options: Any) -> Any:
    if nullable:
        field_options.setdefault("default", None)
    return Field(sa_column=Column(column_type, nullable=nullable), **field_options)


def declare_identity_key() -> Any:
    return Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))


def declare_company_key(*, primary_key: bool = False) -> Any:
    return Field(sa_column=Column(Text, ForeignKey("company.id"), nullable=False, primary_key=primary_key))


def declare_foreign_key(table_name: str, *, nullable: bool = False, primary_key: bool = False) -> Any:
    column = Column(BigInteger, ForeignKey(f"{table_name}.id"), nullable=nullable, primary_key=primary_key)
    return Field(default=None, sa_column=column) if nullable else Field(sa_column=column)


def check_one_of(column_name: str, literal_type: Any) -> CheckConstraint:
    """Restrict `column_name` to the values of a `typing.Literal`."""
    values = ", ".join(f"'{value}'" for value in get_args(literal_type))
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)
