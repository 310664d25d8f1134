"""Imports beside field writes, other imports and listeners."""

import json
import os
import subprocess
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import psycopg
import pytest
from sqlmodel import Session

from karvan.documents.stock import lock_stock
from karvan.events.publishing import CHANNEL
from karvan.payments.receipts import lock_payment_matching
from tests.fixtures.documents import (
    build_document,
    build_line,
    build_version,
    send_and_approve,
    send_document,
)
from tests.fixtures.field import build_payment_body
from tests.fixtures.polling import wait_until
from tests.fixtures.processes import build_command
from tests.importing.files import (
    BASE_FILES,
    COMPANY_ID,
    build_invoices,
    build_outlets,
    build_payments,
    build_products,
)

pytestmark = pytest.mark.usefixtures("company")

TIMEOUT_SECONDS = 60
COUNT_BLOCKED_SESSIONS = """
    SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def wait_until_blocked(query_values):
    def wait(session_count=1):
        wait_until(lambda: query_values(COUNT_BLOCKED_SESSIONS)[0] >= session_count)

    return wait


@pytest.fixture
def collect_events(server_environment, run_import):
    def collect(**files):
        with psycopg.connect(server_environment["DATABASE_URL"], autocommit=True) as connection:
            events = []
            connection.add_notify_handler(
                lambda notification: events.append(json.loads(notification.payload))
            )
            connection.execute(f"LISTEN {CHANNEL}")
            run_import(**files)
            # Notifications arrive in commit order, so the import's precede this one.
            connection.execute(f"NOTIFY {CHANNEL}, 'null'")
            connection.execute("SELECT 1")
            return [event for event in events if event]

    return collect


def test_killed_import_stores_nothing(
    engine, server_environment, create_directory, wait_until_blocked, query_values, run_import
):
    files = {
        "products": build_products({"price": 9}),
        "invoices": build_invoices(),
        "payments": build_payments({"reference": uuid4()}),
    }
    command = build_command("import", "--company", COMPANY_ID)
    with Session(engine) as field_session:
        # Stops the import after it has written the products and invoices.
        lock_payment_matching(field_session, company_id=COMPANY_ID, exclusive=False)
        with subprocess.Popen(
            [*command, create_directory(**files)], env=os.environ | server_environment
        ) as process:
            try:
                wait_until_blocked()
            finally:
                process.kill()

    counts = run_import(**files).counts

    assert (counts["products"].updated, counts["invoices"].created, counts["payments"].created) == (1, 1, 1)


def test_field_writes_finish_during_an_import(
    run_import, rep_client, outlet, product, get_balance, get_stock
):
    def write_from_field():
        send_and_approve(rep_client, build_document(outlet, build_line(product, 10)))
        rep_client.post("/payments", json=build_payment_body(outlet, amount=30)).raise_for_status()

    def pause_after_invoices(message):
        if message == "payments.csv: reading":
            executor.submit(write_from_field).result(TIMEOUT_SECONDS)

    with ThreadPoolExecutor() as executor:
        run_import(
            company=BASE_FILES["company"].replace("Xəzər", "Xəzər MMC"),
            representatives="id,login,name,phone\nR1,renamed,Əli M.,1",
            outlets=build_outlets({"name": "Şəfa 2"}),
            products=build_products({"name": "Black tea", "stock": 80}),
            invoices=build_invoices(),
            payments=build_payments(),
            report_progress=pause_after_invoices,
        )

    assert (get_balance(outlet), get_stock()) == (100 - 50 - 30, 80 - 10)


def test_imports_racing_with_field_writes_count_everything_once(
    run_import, rep_client, outlet, product, get_balance, get_stock
):
    with ThreadPoolExecutor(6) as executor:
        futures = []
        for number in range(8):
            payment = build_payment_body(outlet, id=str(uuid4()))
            files = {
                "products": build_products({"stock": 100}),
                "invoices": build_invoices({"number": number}),
                "payments": build_payments({"reference": payment["id"]}),
            }
            futures += [
                executor.submit(run_import, **files),
                executor.submit(
                    lambda body=payment: rep_client.post("/payments", json=body).raise_for_status()
                ),
                executor.submit(send_document, rep_client, build_document(outlet, build_line(product, 3))),
            ]
        for future in futures:
            future.result(TIMEOUT_SECONDS)

    assert (get_balance(outlet), get_stock()) == (8 * (100 - 50), 100 - 8 * 3)


def test_second_import_waits_for_the_first(run_import, wait_until_blocked):
    futures = []

    def start_second_import(message):
        if message == "invoices.csv: reading":
            futures.append(executor.submit(run_import, invoices=build_invoices()))
            wait_until_blocked()

    with ThreadPoolExecutor() as executor:
        run_import(invoices=build_invoices(), report_progress=start_second_import)

    assert futures[0].result().counts["invoices"].unchanged == 1


def test_invoice_notifies_only_its_own_audience(collect_events, rep):
    assert collect_events(invoices=build_invoices()) == [
        {"topic": "ledger", "company_id": COMPANY_ID, "owner_tax_id": "0200432771", "rep_id": rep.id}
    ]


def test_price_change_notifies_the_representatives(collect_events):
    assert collect_events(products=build_products({"price": 6})) == [
        {"topic": "catalog", "company_id": COMPANY_ID}
    ]


def test_reassignment_notifies_both_representatives(collect_events, query_values):
    events = collect_events(outlets=build_outlets({"rep_id": "R2"}))

    assert {event["rep_id"] for event in events} == set(query_values("SELECT id FROM representative"))


def test_unchanged_import_notifies_nobody(collect_events):
    assert collect_events(**BASE_FILES) == []


def test_first_payment_during_an_owner_change_fails_the_import(get_import_error, rep_client, outlet):
    def pay_after_outlets(message):
        if message == "products.csv: reading":
            rep_client.post("/payments", json=build_payment_body(outlet)).raise_for_status()

    error = get_import_error(
        outlets=build_outlets({"owner_tax_id": "0300000003"}),
        products=build_products(),
        report_progress=pay_after_outlets,
    )

    assert (error.row_number, error.column, error.value) == (2, "owner_tax_id", "0300000003")


def test_login_change_does_not_deadlock_with_a_resend(
    engine, run_import, rep_client, outlet, product, wait_until_blocked, get_stock
):
    order = build_document(outlet, build_line(product, 10))
    send_document(rep_client, order)
    files = {
        "representatives": "id,login,name,phone\nR1,renamed,Əli,1",
        "products": build_products({"stock": 80}),
    }

    with ThreadPoolExecutor() as executor, Session(engine) as other_order:
        # Queues the resend and then the import for the product's stock.
        lock_stock(other_order, product_ids=[product.id])
        resend = executor.submit(send_document, rep_client, build_version(order, build_line(product, 20)))
        wait_until_blocked()
        login_change = executor.submit(run_import, **files)
        wait_until_blocked(session_count=2)

    assert (resend.result()["status"], login_change.result().counts["representatives"].updated) == (
        "confirmed",
        1,
    )
    assert get_stock() == 80 - 20


@pytest.mark.parametrize("is_receipt", [False, True], ids=["bank reference", "synced receipt"])
def test_cash_does_not_wait_for_an_import_without_unsynced_receipts(
    engine, run_import, rep_client, outlet, product, wait_until_blocked, is_receipt
):
    synced_payment = rep_client.post("/payments", json=build_payment_body(outlet)).json()
    files = {
        "products": build_products({"stock": 80}),
        "payments": build_payments({"reference": synced_payment["receiptNumber"] if is_receipt else "B-1"}),
    }

    with ThreadPoolExecutor() as executor, Session(engine) as order_session:
        # Stops the import after it has merged the payments.
        lock_stock(order_session, product_ids=[product.id])
        merge = executor.submit(run_import, **files)
        wait_until_blocked()
        response = rep_client.post("/payments", json=build_payment_body(outlet))

    assert (response.status_code, merge.result().counts["payments"].changed) == (200, 1)
