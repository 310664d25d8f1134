from uuid import uuid4

import pytest
from sqlmodel import Session, select

from karvan.catalog.tables import Promotion, Stock
from karvan.documents.expiry import expire_documents
from tests.fixtures.documents import build_document, build_line


@pytest.fixture
def product(create_product):
    return create_product(price="5.00", stock=100)


@pytest.fixture
def order(outlet, product):
    """The body of an order for 10 of the product's 100 units."""
    return build_document(outlet, build_line(product, 10))


@pytest.fixture
def get_stock(session):
    return lambda product: session.exec(select(Stock.qty).where(Stock.product_id == product.id)).one()


@pytest.fixture
def create_promotion(insert_row, company):
    def create(product, **columns):
        today = company.get_today()
        defaults = {"company_id": company.id, "code": uuid4().hex, "product_ids": [product.id]}
        return insert_row(Promotion(**defaults | {"starts_at": today, "ends_at": today} | columns))

    return create


@pytest.fixture
def run_expiry(engine):
    def run():
        with Session(engine) as session, session.begin():
            return expire_documents(session)

    return run
