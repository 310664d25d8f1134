from datetime import date
from decimal import Decimal

from karvan.ledger.balances import select_due_items


def test_balance_is_the_sum_of_the_entries(outlet, create_invoice, create_payment, get_balance):
    create_invoice(outlet, "100.00")
    create_invoice(outlet, "15.50", type="credit_note")
    create_payment(outlet, "40.00")

    assert get_balance(outlet) == Decimal("44.50")


def test_payment_settles_the_earliest_due_item_first(session, outlet, create_invoice, create_payment):
    later = create_invoice(outlet, "50.00", date=date(2027, 3, 1), due_date=date(2027, 4, 1))
    earlier = create_invoice(outlet, "100.00", date=date(2027, 3, 2), due_date=date(2027, 3, 9))
    create_payment(outlet, "60.00")

    due_items = session.exec(select_due_items().select(), params={"outlet_ids": [outlet.id]})

    assert {item.invoice_id: item.remaining_amount for item in due_items} == {earlier.id: 40, later.id: 50}
