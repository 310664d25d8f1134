"""Balance, statement, due items and invoice statuses are checked against a plain model of the ledger."""

from datetime import date, timedelta
from decimal import Decimal
from itertools import accumulate, count
from typing import NamedTuple

from hypothesis import given
from hypothesis import strategies as st

from tests.ledger.pages import list_all_items

DATES = st.dates(date(2027, 3, 1), date(2027, 3, 6))
# The repeated round amounts make exact settlements likely.
AMOUNTS = st.sampled_from([Decimal(10), Decimal(20)]) | st.decimals("0.01", "99.99", places=2)
SIGNS = {"invoice": 1, "debit_adjustment": 1, "credit_note": -1, "payment": -1, "credit_adjustment": -1}

_tax_ids = count(2_000_000_000)


class Entry(NamedTuple):
    kind: str
    amount: Decimal
    date: date
    term_days: int

    @property
    def balance_change(self):
        return SIGNS[self.kind] * self.amount

    @property
    def due_date(self):
        return self.date + timedelta(self.term_days if self.kind == "invoice" else 0)


ENTRIES = st.builds(Entry, st.sampled_from(list(SIGNS)), AMOUNTS, DATES, st.integers(0, 5))


def settle_entries(entries):
    """Return (entry, remaining amount) for each debit, after spending the credits in due date order."""
    credit = sum(entry.amount for entry in entries if entry.balance_change < 0)
    debits = [entry for entry in entries if entry.balance_change > 0]
    settlements = []
    for debit in sorted(debits, key=lambda entry: (entry.due_date, entry.date)):
        paid_amount = min(credit, debit.amount)
        credit -= paid_amount
        settlements.append((debit, debit.amount - paid_amount))
    return settlements


def get_expected_status(entry, remaining_amount):
    return {0: "paid", entry.amount: "open"}.get(remaining_amount, "partly_paid")


@given(entries=st.lists(ENTRIES, min_size=1, max_size=12))
def test_views_of_the_ledger_agree_for_any_order_of_entries(
    create_outlet, create_owner_client, create_invoice, create_payment, entries
):
    outlet = create_outlet(owner_tax_id=str(next(_tax_ids)))
    client = create_owner_client(outlet.owner_tax_id)
    for entry in entries:
        if entry.kind in ("invoice", "credit_note"):
            create_invoice(outlet, entry.amount, type=entry.kind, date=entry.date, due_date=entry.due_date)
        elif entry.kind == "payment":
            create_payment(outlet, entry.amount, date=entry.date)
        else:
            create_payment(outlet, entry.balance_change, type="adjustment", date=entry.date)
    running_balances = list(accumulate(e.balance_change for e in sorted(entries, key=lambda e: e.date)))
    balance = running_balances[-1]
    settlements = settle_entries(entries)

    [outlet_item] = list_all_items(client, "/outlets")
    statement = list_all_items(client, "/ledger", limit=5)
    due_items = list_all_items(client, "/due-items", limit=5)
    invoices = list_all_items(client, "/invoices", limit=5)

    assert outlet_item["balance"] == balance
    assert client.get("/ledger").json(parse_float=Decimal)["closingBalance"] == balance
    assert [item["runningBalance"] for item in reversed(statement)] == running_balances
    assert sum(item["remainingAmount"] for item in due_items) == max(balance, 0)
    assert sorted(
        (item["dueDate"], item["amount"], item["remainingAmount"], item["paid"]) for item in due_items
    ) == sorted(
        (str(entry.due_date), entry.amount, remaining, remaining == 0) for entry, remaining in settlements
    )
    assert sorted((item["date"], item["remainingAmount"], item["status"]) for item in invoices) == sorted(
        (str(entry.date), remaining, get_expected_status(entry, remaining))
        for entry, remaining in settlements
        if entry.kind == "invoice"
    )
