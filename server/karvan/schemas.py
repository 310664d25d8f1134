"""Field types and base classes shared by the request and response models."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Generic, Literal, TypeVar, get_args

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from karvan.money import AMOUNT_LIMIT

MAX_NOTE_LENGTH = 500
MAX_PAGE_SIZE = 200
UNKNOWN_RECORD_ID = 0


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def parse_record_id(value: object) -> object:
    """IDs are opaque to clients, so a string that is not an integer identifies a missing record (404)."""
    if isinstance(value, str):
        return int(value) if re.fullmatch(r"[0-9]{1,18}", value) else UNKNOWN_RECORD_ID
    return value


def check_storable_text(value: str) -> str:
    if re.search("[\x00\ud800-\udfff]", value):
        raise ValueError("must not contain NUL or a lone surrogate")
    return value


def limit_decimals(decimal_count: int) -> AfterValidator:
    """Pydantic's `decimal_places` rounds to 28 digits first, which admits values that PostgreSQL refuses."""

    def check_decimals(value: Decimal) -> Decimal:
        rounded = round(value, decimal_count)
        if rounded != value:
            raise ValueError(f"must have at most {decimal_count} decimals")
        return rounded

    return AfterValidator(check_decimals)


RecordId = Annotated[
    int,
    Field(ge=0, lt=2**63),
    BeforeValidator(parse_record_id),
    PlainSerializer(str, when_used="json"),
    WithJsonSchema({"type": "string"}),
]

# An exact decimal that is serialized as a JSON number. Below 10^12, a double holds 2 decimals without loss.
Number = Annotated[Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})]
InputAmount = Annotated[Number, Field(ge=0, lt=AMOUNT_LIMIT), limit_decimals(2)]
InputPrice = Annotated[Number, Field(ge=0, lt=AMOUNT_LIMIT), limit_decimals(4)]

InputText = Annotated[str, Field(max_length=200), AfterValidator(check_storable_text)]
InputNote = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), AfterValidator(check_storable_text)]
InputDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
# The lower bound admits a phone whose clock was reset to the epoch: its queued cash must still sync.
InputTimestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1969, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]

Language = Literal["az", "en", "tr", "ru", "ka", "ar", "ckb"]
LANGUAGES: tuple[Language, ...] = get_args(Language)
# Keyed by language. "default" holds the back office's own name and is always present.
LocalizedName = dict[str, str]

ItemT = TypeVar("ItemT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class PageQuery(ApiModel):
    cursor: InputText | None = None
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


class OutletRangeQuery(PageQuery):
    """Filters of the dated lists. Both ends of the range count."""

    outlet_id: RecordId | None = None
    from_date: InputDate | None = Field(default=None, alias="from")
    to_date: InputDate | None = Field(default=None, alias="to")
