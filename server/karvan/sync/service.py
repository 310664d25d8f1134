"""The manifest, its parts, and the whole. Each is read from one snapshot."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from hashlib import blake2b
from importlib.metadata import version

from pydantic_core import to_json
from sqlmodel import Session

from karvan.auth.sessions import Caller
from karvan.database import begin_snapshot
from karvan.errors import NotFoundError
from karvan.sync import activity, catalog, customers
from karvan.sync.encoding import EncodedFields, encode_object, encode_sync_data
from karvan.sync.schemas import SyncManifest, SyncPartVersion
from karvan.sync.shards import ALL_ROWS, MAX_SHARD_COUNT, RowHashes, Shard


@dataclass(frozen=True)
class ShardedKind:
    """Data that is too large to build for the manifest. Its version comes from a hash of each row."""

    rows_per_shard: int
    row_hashes: RowHashes
    encode: Callable[[Session, Caller, Shard], EncodedFields]


SHARDED_KINDS = {
    "catalog": ShardedKind(500, catalog.PRODUCT_HASHES, catalog.encode_catalog),
    "stock": ShardedKind(2_500, catalog.STOCK_HASHES, catalog.encode_stock),
    "prices": ShardedKind(5_000, catalog.PRICE_HASHES, catalog.encode_prices),
    "customers": ShardedKind(25, customers.CUSTOMER_HASHES, customers.encode_customers),
}
# These are built for every manifest, and their version is a hash of their content.
SMALL_KINDS = {
    "promotions": catalog.encode_promotions,
    "route": activity.encode_route,
    "activity": activity.encode_activity,
}

_PART_KEY = re.compile(r"(?P<kind>[a-z]+)(-(?P<index>[0-9]{1,4})-(?P<count>[0-9]{1,4}))?")
_SERVER_VERSION = version("karvan").encode()


def encode_all_data(session: Session, *, rep: Caller) -> bytes:
    begin_snapshot(session)
    fields: dict[str, bytes] = {}
    for kind in SHARDED_KINDS.values():
        fields |= kind.encode(session, rep, ALL_ROWS)
    for encode in SMALL_KINDS.values():
        fields |= encode(session, rep)
    return encode_sync_data(fields)


def build_manifest(session: Session, *, rep: Caller) -> SyncManifest:
    begin_snapshot(session)
    versions = {}
    for name, kind in SHARDED_KINDS.items():
        checksums = kind.row_hashes.compute_checksums(session, rep=rep, rows_per_shard=kind.rows_per_shard)
        for shard, checksum in checksums.items():
            key = name if shard.count == 1 else f"{name}-{shard.index}-{shard.count}"
            versions[key] = _compute_version(b"%d" % checksum)
    for name, encode in SMALL_KINDS.items():
        versions[name] = _compute_version(encode_sync_data(encode(session, rep)))
    return SyncManifest(parts=[SyncPartVersion(key=key, version=value) for key, value in versions.items()])


def encode_part(session: Session, *, rep: Caller, key: str) -> bytes:
    begin_snapshot(session)
    if key in SMALL_KINDS:
        data = encode_sync_data(SMALL_KINDS[key](session, rep))
        part_version = _compute_version(data)
    else:
        kind, shard = _parse_sharded_key(key)
        checksum = kind.row_hashes.compute_checksum(session, rep=rep, shard=shard)
        part_version = _compute_version(b"%d" % checksum)
        data = encode_sync_data(kind.encode(session, rep, shard))
    return encode_object({"key": to_json(key), "version": to_json(part_version), "data": data})


def _parse_sharded_key(key: str) -> tuple[ShardedKind, Shard]:
    """Accept any shard count, since the manifest's count can change during a download."""
    match = _PART_KEY.fullmatch(key)
    if match and match["kind"] in SHARDED_KINDS:
        shard = Shard(int(match["index"] or 0), int(match["count"] or 1))
        if shard.index < shard.count <= MAX_SHARD_COUNT and shard.count.bit_count() == 1:
            return SHARDED_KINDS[match["kind"]], shard
    raise NotFoundError("sync part", key)


def _compute_version(content: bytes) -> str:
    # A new release may build the same rows differently, so it changes every version.
    return blake2b(_SERVER_VERSION + content, digest_size=6).hexdigest()
