from datetime import date
from uuid import uuid4

import pytest

from karvan.ledger import statements


@pytest.fixture
def _march_entries(outlet, create_invoice, create_payment):
    create_invoice(outlet, "100.00", date=date(2027, 3, 1))
    create_payment(outlet, "40.00", date=date(2027, 3, 10))
    create_invoice(outlet, "25.00", date=date(2027, 3, 12))


@pytest.fixture
def get_statement(owner_client, outlet):
    return lambda parameters=(): owner_client.get(
        "/ledger", params={"outletId": outlet.id, **dict(parameters)}
    ).json()


def list_balances(statement):
    """List the opening balance, the running balances from oldest to newest, and the closing balance."""
    running_balances = [item["runningBalance"] for item in reversed(statement["items"])]
    return statement["openingBalance"], running_balances, statement["closingBalance"]


@pytest.mark.usefixtures("_march_entries")
class TestBalances:
    def test_statement_opens_with_the_balance_before_its_range(self, get_statement):
        assert list_balances(get_statement({"from": "2027-03-10"})) == (100, [60, 85], 85)

    def test_late_entry_corrects_the_later_balances(self, outlet, create_payment, get_statement):
        create_payment(outlet, "10.00", date=date(2027, 3, 5))

        assert list_balances(get_statement({"from": "2027-03-10"})) == (90, [50, 75], 75)

    def test_statement_closes_on_the_last_day_of_its_range(self, get_statement):
        assert list_balances(get_statement({"to": "2027-03-10"})) == (0, [100, 60], 60)

    def test_range_without_entries_carries_the_balance(self, get_statement):
        assert list_balances(get_statement({"from": "2027-03-02", "to": "2027-03-09"})) == (100, [], 100)

    def test_type_filters_the_entries_but_not_the_balances(self, get_statement):
        assert list_balances(get_statement({"type": "payment"})) == (0, [60], 85)

    def test_next_page_continues_the_running_balance(self, get_statement):
        cursor = get_statement({"limit": 1})["nextCursor"]

        assert list_balances(get_statement({"limit": 1, "cursor": cursor})) == (0, [60], 85)

    def test_statement_of_all_outlets_has_a_running_balance_for_each(
        self, owner_client, create_outlet, create_invoice
    ):
        create_invoice(create_outlet(), "7.00", date=date(2027, 3, 11))

        assert list_balances(owner_client.get("/ledger").json()) == (0, [100, 60, 7, 85], 92)


def test_entries_of_one_day_follow_the_order_of_entry(outlet, create_invoice, create_payment, get_statement):
    create_payment(outlet, "30.00", date=date(2027, 3, 1))
    create_invoice(outlet, "100.00", date=date(2027, 3, 1))

    assert list_balances(get_statement()) == (0, [-30, 70], 70)


def test_only_an_adjustment_carries_a_sign(outlet, create_invoice, create_payment, get_statement):
    create_invoice(outlet, "100.00")
    create_invoice(outlet, "15.50", type="credit_note")
    create_payment(outlet, "40.00")
    create_payment(outlet, "-3.00", type="adjustment")

    assert {item["type"]: item["amount"] for item in get_statement()["items"]} == {
        "purchase": 100,
        "return": 15.5,
        "payment": 40,
        "adjustment": -3,
    }


def test_purchase_names_its_invoice(outlet, create_invoice, get_statement):
    invoice = create_invoice(outlet, "1.00")

    [item] = get_statement()["items"]

    assert (item["invoiceId"], item["reference"]) == (str(invoice.id), invoice.number)


def test_field_payment_shows_its_receipt_number(outlet, create_payment, get_statement):
    create_payment(outlet, "5.00", field_id=uuid4(), receipt_number="AB12-CD34-EF56", note="Nağd")

    [item] = get_statement()["items"]

    assert (item["reference"], item["note"], item["isCash"]) == ("AB12-CD34-EF56", "Nağd", True)


def test_back_office_payment_shows_its_reference(outlet, create_payment, get_statement):
    create_payment(outlet, "5.00", reference="202703010001", receipt_number="2027-0301-0001")

    [item] = get_statement()["items"]

    assert (item["reference"], item["isCash"]) == ("202703010001", False)


def test_reversed_range_is_refused(get_statement):
    assert get_statement({"from": "2027-03-02", "to": "2027-03-01"})["code"] == "invalid_date_range"


@pytest.mark.usefixtures("_march_entries")
def test_entries_and_balances_come_from_one_snapshot(outlet, create_payment, get_statement, monkeypatch):
    get_range_balances = statements._get_range_balances

    def pay_and_get_range_balances(*arguments):
        create_payment(outlet, "5.00")
        return get_range_balances(*arguments)

    monkeypatch.setattr(statements, "_get_range_balances", pay_and_get_range_balances)

    assert list_balances(get_statement()) == (0, [100, 60, 85], 85)
