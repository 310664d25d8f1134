"""The customers parts: everything on a customer card."""

from pydantic_core import to_json
from sqlalchemy import Date, Text, bindparam, cast, func, literal_column
from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import Product
from karvan.documents.returns import get_returnables
from karvan.equipment.reading import get_outlet_equipment
from karvan.ledger.balances import get_balances
from karvan.ledger.due_items import list_unpaid_due_items
from karvan.ledger.last_payments import get_last_payments
from karvan.ledger.schemas import DueItemRead
from karvan.outlets.scope import IS_READABLE_BY
from karvan.outlets.tables import Outlet, OutletRevision
from karvan.payments.reading import get_recorded_receipts
from karvan.sync.catalog import IS_COMPANY_PRODUCT
from karvan.sync.encoding import EncodedFields
from karvan.sync.purchases import get_monthly_purchases, get_usual_orders
from karvan.sync.schemas import CustomerRead
from karvan.sync.shards import RowHashes, Shard, build_statement_parameters, filter_shard

# Besides its own data, a card depends on the date (its periods end today) and on which products
# are inactive (its usual order leaves them out).
_INACTIVE_PRODUCTS_CHECKSUM = select(func.sum(func.hashint8(Product.id))).where(
    IS_COMPANY_PRODUCT, ~col(Product.active)
)
_CARD_INPUTS = func.concat(
    cast(literal_column("outlet"), Text),
    bindparam("today", type_=Date),
    ":",
    _INACTIVE_PRODUCTS_CHECKSUM.scalar_subquery(),
)
CUSTOMER_HASHES = RowHashes(
    select(Outlet.id, func.hashtextextended(_CARD_INPUTS, func.coalesce(OutletRevision.revision, 0)))
    .outerjoin(OutletRevision)
    .where(IS_READABLE_BY["rep"])
)

_SELECT_OUTLETS = (
    select(Outlet).where(IS_READABLE_BY["rep"], filter_shard(Outlet.id)).order_by(col(Outlet.id))
)


def encode_customers(session: Session, rep: Caller, shard: Shard) -> EncodedFields:
    outlets = session.connection().execute(_SELECT_OUTLETS, build_statement_parameters(rep, shard)).all()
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
