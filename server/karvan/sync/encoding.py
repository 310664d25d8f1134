"""Assembles responses from fields that are already JSON, so that large ones skip the response models."""

from collections.abc import Mapping
from typing import Any

from pydantic_core import to_json
from sqlalchemy import Select, Text, cast, func

from karvan.sync.schemas import SyncData

# The JSON of some of SyncData's fields, by alias.
EncodedFields = Mapping[str, bytes]

_EMPTY_FIELDS = {alias: to_json(value) for alias, value in SyncData().model_dump(by_alias=True).items()}


def encode_object(fields: EncodedFields) -> bytes:
    return b"{%b}" % b",".join(b"%b:%b" % (to_json(alias), value) for alias, value in fields.items())


def encode_sync_data(fields: EncodedFields) -> bytes:
    return encode_object({**_EMPTY_FIELDS, **fields})


def select_json_array(rows: Select[Any]) -> Select[Any]:
    """Have PostgreSQL encode `rows` as an array of objects, keyed by the column labels."""
    return Select(func.coalesce(cast(func.json_agg(rows.subquery().table_valued()), Text), "[]"))
