"""Splits a large kind of data into shards, each with a checksum that is cheap to compute."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import BigInteger, ColumnElement, Select, func, true
from sqlmodel import Session

MAX_SHARD_COUNT = 256
HASH_COUNT = 2**32
MIN_HASH = -(2**31)


@dataclass(frozen=True)
class Shard:
    """A range of id hashes, which an index on `hashint8(id)` can find."""

    index: int = 0
    count: int = 1  # A power of two.

    def filter_ids(self, id_column: Any) -> ColumnElement[bool]:
        if self.count == 1:
            return true()
        width = HASH_COUNT // self.count
        start = MIN_HASH + self.index * width
        return _hash_id(id_column).between(start, start + width - 1)


def compute_checksum(session: Session, *, row_hashes: Select[Any], shard: Shard) -> int:
    """Sum the hashes of one shard. `row_hashes` selects (id, hash) for every row of the kind."""
    row_id, row_hash = row_hashes.subquery().c
    statement: Select[Any] = Select(func.sum(row_hash)).where(shard.filter_ids(row_id))
    return int(session.connection().scalar(statement) or 0)


def compute_checksums(session: Session, *, row_hashes: Select[Any], rows_per_shard: int) -> dict[Shard, int]:
    """Choose the shard count, and return what `compute_checksum` would for each shard."""
    row_id, row_hash = row_hashes.subquery().c
    # Summing at the finest split, and merging below, finds the row count in the same scan.
    bucket_index = ((_hash_id(row_id) - MIN_HASH) // (HASH_COUNT // MAX_SHARD_COUNT)).label("bucket_index")
    statement: Select[Any] = Select(bucket_index, func.count(), func.sum(row_hash)).group_by(bucket_index)
    buckets = session.connection().execute(statement).all()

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
