"""The catalog, stock, prices and promotions parts."""

from typing import Any

from sqlalchemy import ARRAY, Select, Text, and_, bindparam, cast, func
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import ListPrice, Product, Promotion, Stock
from karvan.outlets.scope import IS_READABLE_BY
from karvan.outlets.tables import Outlet
from karvan.sync.encoding import EncodedFields, select_json_array
from karvan.sync.shards import ALL_ROWS, RowHashes, Shard, build_statement_parameters, filter_shard

# Also 0 for a product whose stock row is absent, since greatest() ignores NULL.
_AVAILABLE_QTY = func.greatest(Stock.qty, 0)
IS_COMPANY_PRODUCT = col(Product.company_id) == bindparam("company_id")
_IS_USED_PRICE = and_(
    col(ListPrice.company_id) == bindparam("company_id"),
    col(ListPrice.price_list).in_(select(Outlet.price_list).where(IS_READABLE_BY["rep"])),
)
_PRICE_HASH = func.hashtextextended(
    func.concat(ListPrice.price_list, ":", ListPrice.price), ListPrice.product_id
)

PRODUCT_HASHES = RowHashes(
    select(Product.id, func.hashint8extended(Product.id, Product.revision)).where(IS_COMPANY_PRODUCT)
)
STOCK_HASHES = RowHashes(
    select(Product.id, func.hashint8extended(_AVAILABLE_QTY, Product.id))
    .join(Stock)
    .where(IS_COMPANY_PRODUCT)
)
PRICE_HASHES = RowHashes(select(ListPrice.product_id, _PRICE_HASH).where(_IS_USED_PRICE))

_SELECT_CATALOG = select_json_array(
    Select(
        cast(Product.id, Text).label("id"),
        col(Product.sku),
        col(Product.name),
        col(Product.unit),
        col(Product.units_per_case).label("unitsPerCase"),
        col(Product.category),
        func.trim_scale(Product.price).label("price"),
        _AVAILABLE_QTY.label("stockHint"),
        col(Product.active),
    )
    .outerjoin(Stock, col(Stock.product_id) == Product.id)
    .where(IS_COMPANY_PRODUCT, filter_shard(Product.id))
    .order_by(col(Product.id))
)

_SELECT_STOCK = (
    select(func.coalesce(cast(func.json_object_agg(Product.id, _AVAILABLE_QTY), Text), "{}"))
    .join_from(Product, Stock)
    .where(IS_COMPANY_PRODUCT, filter_shard(Product.id))
)

_SELECT_PRICE_LISTS = select_json_array(
    select(
        col(ListPrice.price_list).label("name"),
        func.json_object_agg(ListPrice.product_id, func.trim_scale(ListPrice.price)).label("prices"),
    )
    .where(_IS_USED_PRICE, filter_shard(ListPrice.product_id))
    .group_by(ListPrice.price_list)
    .order_by(ListPrice.price_list)
)

_SELECT_PROMOTIONS = select_json_array(
    Select(
        cast(Promotion.id, Text).label("id"),
        cast(Promotion.product_ids, ARRAY(Text)).label("productIds"),
        col(Promotion.type),
        func.trim_scale(Promotion.value).label("value"),
        col(Promotion.buy_qty).label("buyQty"),
        col(Promotion.free_qty).label("freeQty"),
        col(Promotion.starts_at).label("startsAt"),
        col(Promotion.ends_at).label("endsAt"),
    )
    .where(col(Promotion.company_id) == bindparam("company_id"), col(Promotion.ends_at) >= bindparam("today"))
    .order_by(col(Promotion.id))
)


def encode_catalog(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    return {"catalog": _load_json(session, _SELECT_CATALOG, rep, shard)}


def encode_stock(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    return {"stock": _load_json(session, _SELECT_STOCK, rep, shard)}


def encode_prices(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    return {"priceLists": _load_json(session, _SELECT_PRICE_LISTS, rep, shard)}


def encode_promotions(session: Session, rep: Caller) -> EncodedFields:
    return {"promotions": _load_json(session, _SELECT_PROMOTIONS, rep, ALL_ROWS)}


def _load_json(session: Session, statement: Select[Any], rep: Caller, shard: Shard) -> bytes:
    content: str = (
        session.connection().execute(statement, build_statement_parameters(rep, shard)).scalar_one()
    )
    return content.encode()
