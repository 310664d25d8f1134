"""The products of a document, at one outlet's prices."""

from collections.abc import Collection
from decimal import Decimal
from typing import NamedTuple

from sqlalchemy import text
from sqlmodel import Session

from karvan.errors import NotFoundError
from karvan.outlets.tables import Outlet

_SELECT_PRODUCTS = text("""
    SELECT id, coalesce(list_price.price, product.price), active
    FROM product LEFT JOIN list_price
        ON list_price.company_id = :company_id AND price_list = :price_list AND product_id = product.id
    WHERE id = ANY(CAST(:product_ids AS bigint[])) AND product.company_id = :company_id
""")


class PricedProduct(NamedTuple):
    price: Decimal
    active: bool


def get_outlet_products(
    session: Session, *, outlet: Outlet, product_ids: Collection[int]
) -> dict[int, PricedProduct]:
    parameters = {
        "company_id": outlet.company_id,
        "price_list": outlet.price_list,
        "product_ids": list(product_ids),
    }
    rows = session.connection().execute(_SELECT_PRODUCTS, parameters).all()
    products = {product_id: PricedProduct(price, active) for product_id, price, active in rows}
    for product_id in product_ids:
        if product_id not in products:
            raise NotFoundError("product", product_id)
    return products
