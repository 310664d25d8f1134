"""Splits a large kind of data into shards, each with a checksum that is cheap to compute."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, bindparam, func
from sqlmodel import Session

from karvan.auth.sessions import Caller
from karvan.outlets.scope import get_scope_parameters

MAX_SHARD_COUNT = 256
HASH_COUNT = 2**32
MIN_HASH = -(2**31)


@dataclass(frozen=True)
class Shard:
    """A range of id hashes, which an index on `hashint8(id)` can find."""

    index: int = 0
    count: int = 1  # A power of two.


ALL_ROWS = Shard()


def build_statement_parameters(rep: Caller, shard: Shard = ALL_ROWS) -> dict[str, Any]:
    """Return the values that the statements of this package can bind."""
    width = HASH_COUNT // shard.count
    min_hash = MIN_HASH + shard.index * width
    hash_range = {"min_hash": min_hash, "max_hash": min_hash + width - 1}
    return get_scope_parameters(rep) | hash_range | {"today": rep.company.get_today()}


def filter_shard(id_column: Any) -> ColumnElement[bool]:
    return _hash_id(id_column).between(bindparam("min_hash"), bindparam("max_hash"))


class RowHashes:
    """Sums the hashes of a kind's rows. `statement` selects (id, hash) for each row."""

    def __init__(self, statement: Select[Any]) -> None:
        row_id, row_hash = statement.subquery().c
        self._select_sum: Select[Any] = Select(func.sum(row_hash)).where(filter_shard(row_id))
        # Summing at the finest split, and merging afterwards, finds the row count in the same scan.
        bucket_index = ((_hash_id(row_id) - MIN_HASH) // (HASH_COUNT // MAX_SHARD_COUNT)).label(
            "bucket_index"
        )
        buckets: Select[Any] = Select(bucket_index, func.count(), func.sum(row_hash))
        self._select_buckets = buckets.group_by(bucket_index)

    def compute_checksum(self, session: Session, *, rep: Caller, shard: Shard) -> int:
        return int(session.connection().scalar(self._select_sum, build_statement_parameters(rep, shard)) or 0)

    def compute_checksums(self, session: Session, *, rep: Caller, rows_per_shard: int) -> dict[Shard, int]:
        """Choose the shard count, and return what `compute_checksum` would for each shard."""
        buckets = session.connection().execute(self._select_buckets, build_statement_parameters(rep)).all()
        row_count = sum(bucket_row_count for _, bucket_row_count, _ in buckets)
        shard_count = 1
        while shard_count * rows_per_shard < row_count and shard_count < MAX_SHARD_COUNT:
            shard_count *= 2

        checksums = [0] * shard_count
        for index, _, checksum in buckets:
            checksums[index * shard_count // MAX_SHARD_COUNT] += int(checksum)
        return {Shard(index, shard_count): checksum for index, checksum in enumerate(checksums)}


def _hash_id(id_column: Any) -> ColumnElement[int]:
    # Hashed, since ids with a regular stride would otherwise all fall into a few shards.
    return func.hashint8(id_column, type_=BigInteger)
