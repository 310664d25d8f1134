"""The customers parts: everything on a customer card."""

from typing import Any

from pydantic_core import to_json
from sqlalchemy import Select, Text, cast, func, literal_column
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import Product
from karvan.documents.returns import get_returnables
from karvan.equipment.service import get_outlet_equipment
from karvan.ledger.balances import get_balances
from karvan.ledger.due_items import list_unpaid_due_items
from karvan.ledger.last_payments import get_last_payments
from karvan.ledger.schemas import DueItemRead
from karvan.outlets.scope import filter_readable_outlets
from karvan.outlets.tables import Outlet, OutletRevision
from karvan.payments.service import get_recorded_receipts
from karvan.sync.encoding import EncodedFields
from karvan.sync.purchases import get_monthly_purchases, get_usual_orders
from karvan.sync.schemas import CustomerRead
from karvan.sync.shards import Shard


def select_customer_hashes(rep: Caller) -> Select[Any]:
    # Besides its own data, a card depends on the date (its periods end today) and on which products
    # are inactive (its usual order leaves them out).
    inactive_products = (
        select(func.sum(func.hashint8(Product.id)))
        .where(Product.company_id == rep.company.id, ~col(Product.active))
        .scalar_subquery()
    )
    whole_row = cast(literal_column("outlet"), Text)
    content = func.concat(whole_row, rep.company.get_today().isoformat(), ":", inactive_products)
    return (
        select(Outlet.id, func.hashtextextended(content, func.coalesce(OutletRevision.revision, 0)))
        .outerjoin(OutletRevision)
        .where(filter_readable_outlets(rep))
    )


def encode_customers(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    outlets = (
        session.connection()
        .execute(
            select(Outlet)
            .where(filter_readable_outlets(rep), shard.filter_ids(Outlet.id))
            .order_by(col(Outlet.id))
        )
        .all()
    )
    outlet_ids = [outlet.id for outlet in outlets]
    today = rep.company.get_today()

    balances = get_balances(session, outlet_ids=outlet_ids)
    last_payments = get_last_payments(session, outlet_ids=outlet_ids)
    monthly_purchases = get_monthly_purchases(session, outlet_ids=outlet_ids, today=today)
    usual_orders = get_usual_orders(session, outlet_ids=outlet_ids, today=today)
    returnables = get_returnables(session, company=rep.company, outlet_ids=outlet_ids)
    equipment = get_outlet_equipment(session, outlet_ids=outlet_ids)
    receipts = get_recorded_receipts(session, company=rep.company, outlet_ids=outlet_ids)
    due_items: dict[int, list[DueItemRead]] = {}
    for due_item in list_unpaid_due_items(session, outlet_ids=outlet_ids):
        due_items.setdefault(due_item.outlet_id, []).append(due_item)

    customers = [
        CustomerRead(
            **outlet._asdict(),
            balance=balances[outlet.id],
            last_payment=last_payments.get(outlet.id),
            due_items=due_items.get(outlet.id, []),
            monthly_purchases=monthly_purchases.get(outlet.id, []),
            usual_order=usual_orders.get(outlet.id, []),
            returnables={str(key): value for key, value in returnables.get(outlet.id, {}).items()},
            equipment=equipment.get(outlet.id, []),
            recorded_receipts=receipts.get(outlet.id, []),
        )
        for outlet in outlets
        if outlet.active or balances[outlet.id] != 0
    ]
    return {"customers": to_json(customers)}
