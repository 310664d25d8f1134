"""The catalog, stock, prices and promotions parts."""

from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Select, Text, and_, cast, func
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import ListPrice, Product, Promotion, Stock
from karvan.outlets.scope import filter_readable_outlets
from karvan.outlets.tables import Outlet
from karvan.sync.encoding import EncodedFields, encode_rows
from karvan.sync.shards import Shard

# Also 0 for a product whose stock row is absent, since greatest() ignores NULL.
_AVAILABLE_QTY = func.greatest(Stock.qty, 0)


def select_product_hashes(rep: Caller) -> Select[Any]:
    row_hash = func.hashint8extended(Product.id, Product.revision)
    return select(Product.id, row_hash).where(Product.company_id == rep.company.id)


def encode_catalog(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    products: Select[Any] = (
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
        .where(col(Product.company_id) == rep.company.id, shard.filter_ids(Product.id))
        .order_by(col(Product.id))
    )
    return {"catalog": encode_rows(session, rows=products)}


def select_stock_hashes(rep: Caller) -> Select[Any]:
    return _select_stock(rep, col(Product.id), func.hashint8extended(_AVAILABLE_QTY, Product.id))


def encode_stock(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    quantities = cast(func.json_object_agg(Product.id, _AVAILABLE_QTY), Text)
    statement = _select_stock(rep, quantities).where(shard.filter_ids(Product.id))
    return {"stock": (session.connection().scalar(statement) or "{}").encode()}


def select_price_hashes(rep: Caller) -> Select[Any]:
    content = func.concat(ListPrice.price_list, ":", ListPrice.price)
    row_hash = func.hashtextextended(content, ListPrice.product_id)
    return select(ListPrice.product_id, row_hash).where(_filter_used_prices(rep))


def encode_prices(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    prices = func.json_object_agg(ListPrice.product_id, func.trim_scale(ListPrice.price))
    price_lists: Select[Any] = (
        select(col(ListPrice.price_list).label("name"), prices.label("prices"))
        .where(_filter_used_prices(rep), shard.filter_ids(ListPrice.product_id))
        .group_by(ListPrice.price_list)
        .order_by(ListPrice.price_list)
    )
    return {"priceLists": encode_rows(session, rows=price_lists)}


def encode_promotions(session: Session, rep: Caller) -> EncodedFields:
    promotions: Select[Any] = (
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
        .where(col(Promotion.company_id) == rep.company.id, col(Promotion.ends_at) >= rep.company.get_today())
        .order_by(col(Promotion.id))
    )
    return {"promotions": encode_rows(session, rows=promotions)}


def _select_stock(rep: Caller, *columns: Any) -> Select[Any]:
    return Select(*columns).join_from(Product, Stock).where(col(Product.company_id) == rep.company.id)


def _filter_used_prices(rep: Caller) -> ColumnElement[bool]:
    used_lists = select(Outlet.price_list).where(filter_readable_outlets(rep))
    return and_(col(ListPrice.company_id) == rep.company.id, col(ListPrice.price_list).in_(used_lists))
