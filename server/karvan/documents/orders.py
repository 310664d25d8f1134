"""Prices an order's lines and reserves their stock."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date

from sqlalchemy import BigInteger, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Session, col, select

from karvan.catalog.pricing import price_line
from karvan.catalog.tables import Promotion
from karvan.companies.tables import Company
from karvan.documents.lines import Line
from karvan.documents.products import PricedProduct
from karvan.documents.stock import add_to_stock, lock_stock

_SELECT_CURRENT_PROMOTIONS = select(Promotion).where(
    col(Promotion.company_id) == bindparam("company_id"),
    col(Promotion.starts_at) <= bindparam("today"),
    col(Promotion.ends_at) >= bindparam("today"),
    col(Promotion.product_ids).bool_op("&&")(bindparam("product_ids", type_=ARRAY(BigInteger))),
)


def reserve_order_lines(
    session: Session,
    *,
    company: Company,
    products: Mapping[int, PricedProduct],
    lines: Sequence[Line],
    today: date,
) -> list[Line]:
    """Reduce `lines` to what can be delivered, reserve those units and price them."""
    promotions = _load_promotions(session, company, products.keys(), today)
    stock = lock_stock(session, product_ids=products.keys())

    priced_lines = []
    for line in lines:
        product = products[line.product_id]
        qty = min(line.qty, stock[line.product_id])
        if product.active and qty > 0:
            price = price_line(
                price=product.price,
                qty=qty,
                promotions=promotions[line.product_id],
                today=today,
                currency=company.currency,
            )
            priced_lines.append(
                Line(line.product_id, qty, product.price, price.discount, price.line_total, price.free_qty)
            )
    add_to_stock(session, quantities={line.product_id: -line.qty for line in priced_lines})
    return priced_lines


def _load_promotions(
    session: Session, company: Company, product_ids: Collection[int], today: date
) -> defaultdict[int, list[Promotion]]:
    parameters = {"company_id": company.id, "today": today, "product_ids": list(product_ids)}
    ordered_ids = set(product_ids)
    promotions = defaultdict(list)
    for promotion in session.exec(_SELECT_CURRENT_PROMOTIONS, params=parameters):
        for product_id in ordered_ids.intersection(promotion.product_ids):
            promotions[product_id].append(promotion)
    return promotions
