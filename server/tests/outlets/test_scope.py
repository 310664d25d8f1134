"""No read returns the data of another owner, another representative or another company."""

from datetime import date

import pytest

from tests.fixtures.factories import OWNER_TAX_ID

FILTERED_PATHS = ["/ledger", "/due-items", "/invoices"]


@pytest.fixture(
    params=["another owner", "another rep", "same tax ID at another company", "same login at another company"]
)
def other_client(
    request, rep, create_company, create_rep, create_outlet, create_owner_client, create_rep_client
):
    """A signed-in user who has an outlet without entries, and no right to the `outlet` fixture."""
    if request.param == "another owner":
        return create_owner_client(create_outlet(owner_tax_id="0200000002").owner_tax_id)
    is_same_company = request.param == "another rep"
    other_rep = (
        create_rep() if is_same_company else create_rep(company_id=create_company().id, login=rep.login)
    )
    create_outlet(rep=other_rep)
    if request.param == "same tax ID at another company":
        return create_owner_client(OWNER_TAX_ID, other_rep.company_id)
    return create_rep_client(other_rep)


@pytest.fixture
def invoice(outlet, create_product, create_invoice):
    return create_invoice(outlet, lines=[(create_product(name="Tea"), 1, "100.00")])


@pytest.mark.parametrize("path", [*FILTERED_PATHS, "/invoices?query=tea"])
@pytest.mark.usefixtures("invoice")
def test_list_leaves_out_other_outlets(other_client, path):
    assert other_client.get(path).json()["items"] == []


def test_outlet_list_leaves_out_other_outlets(other_client, outlet):
    [item] = other_client.get("/outlets").json()["items"]

    assert item["id"] != str(outlet.id)


@pytest.mark.usefixtures("invoice")
def test_statement_balance_leaves_out_other_outlets(other_client):
    assert other_client.get("/ledger").json()["closingBalance"] == 0


@pytest.mark.parametrize("path", FILTERED_PATHS)
def test_filter_by_another_outlet_is_not_found(other_client, outlet, path):
    assert other_client.get(path, params={"outletId": outlet.id}).status_code == 404


def test_invoice_of_another_outlet_is_not_found(other_client, invoice):
    assert other_client.get(f"/invoices/{invoice.id}").status_code == 404


@pytest.mark.parametrize("other_client", ["another owner", "same tax ID at another company"], indirect=True)
def test_reminders_leave_out_other_outlets(other_client, outlet, create_product, create_invoice):
    lines = [(create_product(), 1, "1.00")]
    for day in (1, 2, 3):
        create_invoice(outlet, lines=lines, date=date(2027, 3, day))

    assert other_client.get("/reminders").json()["items"] == []


@pytest.mark.parametrize("path", FILTERED_PATHS)
def test_owner_and_rep_read_the_same_items(owner_client, rep_client, invoice, path):
    items = owner_client.get(path, params={"outletId": invoice.outlet_id}).json()["items"]

    assert len(items) == 1
    assert rep_client.get(path).json()["items"] == items


def test_former_rep_cannot_read_an_invoice_credited_to_them(
    rep, rep_client, create_rep, create_outlet, create_invoice
):
    invoice = create_invoice(create_outlet(rep=create_rep()), "1.00", rep_id=rep.id)

    assert rep_client.get(f"/invoices/{invoice.id}").status_code == 404


def test_tax_id_at_two_suppliers_has_two_debts(
    create_company, create_rep, create_outlet, create_owner_client
):
    outlets = [
        create_outlet(balance="120.00"),
        create_outlet(rep=create_rep(company_id=create_company().id), balance="80.50"),
    ]

    clients = [create_owner_client(company_id=outlet.company_id) for outlet in outlets]

    assert [client.get("/ledger").json()["closingBalance"] for client in clients] == [120, 80.5]


@pytest.mark.parametrize(
    "path", [*FILTERED_PATHS, "/outlets", "/invoices/1", "/reminders", "/reports/monthly"]
)
def test_read_needs_a_token(client, path):
    assert client.get(path).status_code == 401


def test_rep_cannot_read_reminders(rep_client):
    assert rep_client.get("/reminders").status_code == 403


def test_owner_cannot_read_reports(owner_client):
    assert owner_client.get("/reports/monthly").status_code == 403
