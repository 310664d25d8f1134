from sqlmodel import Session, col, select

from karvan.auth.sessions import Caller
from karvan.catalog.tables import Product
from karvan.database import begin_snapshot
from karvan.errors import NotFoundError
from karvan.invoices.schemas import InvoiceLineRead, InvoiceRead
from karvan.invoices.settlement import get_invoice_status, get_remaining_amounts
from karvan.invoices.tables import Invoice, InvoiceLine
from karvan.money import ZERO
from karvan.outlets.scope import filter_readable_outlets
from karvan.outlets.tables import Outlet


def get_invoice(session: Session, *, caller: Caller, invoice_id: int) -> InvoiceRead:
    begin_snapshot(session)
    row = session.exec(
        select(Invoice, Outlet)
        .join(Outlet, col(Outlet.id) == Invoice.outlet_id)
        .where(Invoice.id == invoice_id, ~col(Invoice.cancelled), filter_readable_outlets(caller))
    ).first()
    if row is None:
        raise NotFoundError("invoice", invoice_id)

    invoice, outlet = row
    lines = _list_lines(session, invoice_id)
    discount_total = sum((line.discount for line in lines), ZERO)
    remaining_amounts = get_remaining_amounts(session, invoice_ids=[invoice_id], outlet_ids=[outlet.id])
    remaining_amount = remaining_amounts[invoice_id]
    return InvoiceRead(
        **invoice.model_dump(),
        outlet_name=outlet.name,
        outlet_address=outlet.address,
        owner_tax_id=outlet.owner_tax_id,
        subtotal=invoice.total + discount_total,
        discount_total=discount_total,
        remaining_amount=remaining_amount,
        status=get_invoice_status(total=invoice.total, remaining_amount=remaining_amount),
        lines=lines,
    )


def _list_lines(session: Session, invoice_id: int) -> list[InvoiceLineRead]:
    statement = (
        select(InvoiceLine)
        .add_columns(col(Product.sku), col(Product.name).label("product_name"))
        .join(Product, col(Product.id) == InvoiceLine.product_id)
        .where(col(InvoiceLine.invoice_id) == invoice_id)
        .order_by(col(InvoiceLine.position))
    )
    return [InvoiceLineRead(**row) for row in session.connection().execute(statement).mappings()]
