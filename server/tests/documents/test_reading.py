from datetime import timedelta

import pytest
from sqlmodel import update

from karvan.auth.sessions import authenticate_token
from karvan.documents.reading import list_recent_documents
from karvan.outlets.tables import Outlet
from tests.fixtures.database import JWT_SECRET
from tests.fixtures.documents import build_document, build_line, send_and_approve, send_document
from tests.fixtures.field import get_error


@pytest.fixture
def send_order(rep_client, outlet, product):
    def send(outlet=outlet):
        return send_document(rep_client, build_document(outlet, build_line(product, 1)))["id"]

    return send


def list_ids(client, **parameters):
    return [item["id"] for item in client.get("/documents", params=parameters).json()["items"]]


def test_pages_list_every_document_newest_first(rep_client, send_order):
    sent_ids = [send_order() for _ in range(3)]

    first_page = rep_client.get("/documents", params={"limit": 2}).json()
    remaining_ids = list_ids(rep_client, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"]] + remaining_ids == sent_ids[::-1]


def test_malformed_cursor_is_refused(rep_client):
    assert get_error(rep_client.get("/documents?cursor=WzFd")) == (422, "invalid_cursor")


def test_list_filters_by_outlet(rep_client, send_order, create_outlet):
    other_outlet = create_outlet()
    send_order()
    expected_id = send_order(other_outlet)

    assert list_ids(rep_client, outletId=other_outlet.id) == [expected_id]


def test_list_filters_by_status(rep_client, send_order, order):
    send_order()
    send_and_approve(rep_client, order)

    assert list_ids(rep_client, status="approved") == [order["id"]]


def test_approved_document_is_listed_on_company_day_of_approval(rep_client, send_order, time_machine):
    time_machine.move_to("2027-03-15T19:30:00Z")
    pending_id, approved_id = send_order(), send_order()
    time_machine.move_to("2027-03-15T20:30:00Z")
    rep_client.post(f"/documents/{approved_id}/approve")

    assert list_ids(rep_client, to="2027-03-15") == [pending_id]
    assert list_ids(rep_client, **{"from": "2027-03-16"}) == [approved_id]


def test_owner_sees_only_approved_documents(owner_client, rep_client, send_order, order):
    pending_id = send_order()
    send_and_approve(rep_client, order)

    assert list_ids(owner_client) == [order["id"]]
    assert owner_client.get(f"/documents/{order['id']}").status_code == 200
    assert owner_client.get(f"/documents/{pending_id}").status_code == 404


def test_owner_sees_no_documents_of_another_tax_id(create_owner_client, rep_client, order):
    send_and_approve(rep_client, order)

    assert list_ids(create_owner_client("0999999999")) == []


def test_reassigned_outlet_hides_document_from_both_representatives(
    rep_client, send_order, create_rep, create_rep_client, session
):
    send_order()
    new_rep = create_rep()
    session.exec(update(Outlet).values(rep_id=new_rep.id))

    assert (list_ids(rep_client), list_ids(create_rep_client(new_rep))) == ([], [])


def test_document_shows_numbers_of_uncancelled_invoices(rep_client, order, outlet, create_invoice):
    send_and_approve(rep_client, order)
    for number, cancelled in [("A-1", False), ("A-2", True), ("A-3", False)]:
        create_invoice(outlet, "25.00", number=number, cancelled=cancelled, document_id=order["id"])

    assert rep_client.get(f"/documents/{order['id']}").json()["invoiceNumbers"] == ["A-1", "A-3"]


def test_recent_documents_cover_14_days(session, rep, create_token, send_order, time_machine):
    token = create_token(role="rep", company_id=rep.company_id, rep_id=rep.id)
    caller = authenticate_token(session, token=token, jwt_secret=JWT_SECRET)
    send_order()
    time_machine.shift(timedelta(days=1))
    expected_id = send_order()
    time_machine.shift(timedelta(days=14))

    assert [str(document.id) for document in list_recent_documents(session, rep=caller)] == [expected_id]
