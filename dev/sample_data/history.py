"""A year of invoices, credit notes and payments."""

from collections import Counter
from dataclasses import dataclass, replace
from datetime import date, timedelta
from decimal import Decimal
from random import Random
from typing import NamedTuple

from dev.sample_data.catalog import SampleProduct
from dev.sample_data.outlets import SampleOutlet
from dev.sample_data.profiles import CompanyProfile, Row
from karvan.invoices.tables import InvoiceType
from karvan.money import ZERO, round_amount

HISTORY_DAYS = 365
BASKET_LINE_PROBABILITY = 0.94
DISCOUNT_PROBABILITY = 0.1
DISCOUNT_RATIO = Decimal("0.05")
INVOICES_PER_CREDIT_NOTE = 9
PARTIAL_PAYMENT_RATIO = Decimal("0.4")
NUMBER_PREFIXES = {"invoice": "INV", "credit_note": "CN"}


@dataclass(frozen=True)
class Line:
    sku: str
    qty: int
    price: Decimal
    discount: Decimal


@dataclass(frozen=True)
class SampleInvoice:
    type: InvoiceType
    outlet_id: str
    date: date
    lines: list[Line]

    @property
    def total(self) -> Decimal:
        return sum((line.qty * line.price - line.discount for line in self.lines), ZERO)


class SamplePayment(NamedTuple):
    date: date
    outlet_id: str
    amount: Decimal


def choose_lines(
    outlet: SampleOutlet, products: list[SampleProduct], currency: str, random: Random
) -> list[Line]:
    """Choose most of the outlet's basket, and up to two occasional products."""
    items = [item for item in outlet.basket if random.random() < BASKET_LINE_PROBABILITY]
    basket_skus = {product.sku for product, _ in outlet.basket}
    other_products = random.sample(products, random.randint(0, 2))
    items += [
        (product, product.units_per_case) for product in other_products if product.sku not in basket_skus
    ]
    lines = []
    for product, usual_qty in items:
        qty = usual_qty + random.choice((0, 0, 0, product.units_per_case))
        price = outlet.get_price(product)
        discount_ratio = DISCOUNT_RATIO if random.random() < DISCOUNT_PROBABILITY else ZERO
        lines.append(Line(product.sku, qty, price, round_amount(qty * price * discount_ratio, currency)))
    return lines


def build_history(
    profile: CompanyProfile,
    outlet: SampleOutlet,
    products: list[SampleProduct],
    today: date,
    random: Random,
) -> tuple[list[SampleInvoice], list[SamplePayment]]:
    pattern = outlet.pattern
    invoices, payments = [], []
    for index, age_days in enumerate(range(pattern.days_since_invoice, HISTORY_DAYS, pattern.interval_days)):
        lines = choose_lines(outlet, products, profile.currency, random)
        invoice = SampleInvoice("invoice", outlet.id, today - timedelta(age_days), lines)
        invoices.append(invoice)
        payable_amount = invoice.total
        if index % INVOICES_PER_CREDIT_NOTE == INVOICES_PER_CREDIT_NOTE - 1:
            returned_line = replace(lines[0], qty=random.randint(1, 3), discount=ZERO)
            credit_note = SampleInvoice(
                "credit_note", outlet.id, invoice.date + timedelta(3), [returned_line]
            )
            invoices.append(credit_note)
            payable_amount -= credit_note.total

        due_date = invoice.date + timedelta(pattern.term_days)
        payment_date = due_date + timedelta(pattern.payment_delay_days)
        if payment_date < today:
            payments.append(SamplePayment(payment_date, outlet.id, payable_amount))
        elif due_date < today and outlet.is_chain:
            step = profile.price_step * 200
            partial_amount = payable_amount * PARTIAL_PAYMENT_RATIO // step * step
            payments.append(SamplePayment(today - timedelta(2), outlet.id, partial_amount))
    return invoices, payments


def build_invoice_rows(invoices: list[SampleInvoice]) -> list[Row]:
    """Number the invoices by date within their type and year, and write a row for each line."""
    counts: Counter[str] = Counter()
    rows: list[Row] = []
    for invoice in sorted(invoices, key=lambda invoice: invoice.date):
        series = f"{NUMBER_PREFIXES[invoice.type]}-{invoice.date.year}"
        counts[series] += 1
        header: Row = {
            "number": f"{series}-{counts[series]:04}",
            "type": invoice.type,
            "outlet_id": invoice.outlet_id,
            "date": invoice.date,
        }
        rows += [header | vars(line) for line in invoice.lines]
    return rows


def build_payment_rows(payments: list[SamplePayment]) -> list[Row]:
    return [
        {"reference": f"PAY-{number:05}", **payment._asdict()}
        for number, payment in enumerate(sorted(payments), start=1)
    ]
