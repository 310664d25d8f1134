from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from threading import Barrier

from sqlmodel import Session

from karvan.documents.expiry import expire_documents
from tests.fixtures.documents import build_document, build_line, build_version, send_document
from tests.fixtures.field import get_error

ROUND_COUNT = 10


def run_concurrently(*functions):
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def send_concurrently(client, bodies):
    return run_concurrently(*(partial(send_document, client, body) for body in bodies))


def sum_qty(documents):
    return sum(line["qty"] for document in documents for line in document["lines"])


def test_concurrent_orders_reserve_no_more_than_stock(rep_client, outlet, product, get_stock):
    bodies = [build_document(outlet, build_line(product, 7)) for _ in range(20)]

    assert (sum_qty(send_concurrently(rep_client, bodies)), get_stock(product)) == (100, 0)


def test_versions_that_swap_products_do_not_deadlock(rep_client, outlet, create_product, get_stock):
    products = [create_product(stock=100), create_product(stock=100)]
    lines = [build_line(product, 1) for product in products]
    bodies = [build_document(outlet, lines[index % 2]) for index in range(20)]
    send_concurrently(rep_client, bodies)

    versions = [build_version(body, lines[1 - index % 2]) for index, body in enumerate(bodies)]
    send_concurrently(rep_client, versions)

    assert [get_stock(product) for product in products] == [90, 90]


def test_concurrent_returns_take_each_unit_once(rep_client, outlet, product, create_invoice):
    create_invoice(outlet, lines=[(product, 10, "5.00")])
    bodies = [build_document(outlet, build_line(product, 10), type="return") for _ in range(8)]

    assert sum_qty(send_concurrently(rep_client, bodies)) == 10


def test_concurrent_first_sends_of_one_id_reserve_once(rep_client, order, product, get_stock):
    responses = send_concurrently(rep_client, [order] * 10)

    assert (responses, get_stock(product)) == ([responses[0]] * 10, 90)


def test_newest_of_concurrent_versions_is_stored(rep_client, order, product, get_stock):
    versions = [build_version(order, build_line(product, qty), seconds_later=qty) for qty in range(1, 11)]

    send_concurrently(rep_client, versions)

    assert (sum_qty([rep_client.get(f"/documents/{order['id']}").json()]), get_stock(product)) == (10, 90)


def test_either_approval_or_second_send_succeeds(rep_client, outlet, product, get_stock):
    documents = []
    for _ in range(ROUND_COUNT):
        body = build_document(outlet, build_line(product, 1))
        send_document(rep_client, body)
        document_path = f"/documents/{body['id']}"

        responses = run_concurrently(
            partial(rep_client.post, f"{document_path}/approve", json={"updatedAt": body["updatedAt"]}),
            partial(rep_client.post, "/documents", json=build_version(body, build_line(product, 2))),
        )

        assert sorted(response.status_code for response in responses) == [200, 409]
        documents.append(rep_client.get(document_path).json())
    assert get_stock(product) == 100 - sum_qty(documents)


def test_concurrent_jobs_and_late_approval_release_stock_once(
    rep_client, outlet, product, get_stock, run_expiry, time_machine
):
    for _ in range(ROUND_COUNT):
        document = send_document(rep_client, build_document(outlet, build_line(product, 10)))
        time_machine.shift(timedelta(hours=24))

        approve = partial(rep_client.post, f"/documents/{document['id']}/approve")
        response, *_ = run_concurrently(approve, run_expiry, run_expiry)

        assert (get_error(response), get_stock(product)) == ((409, "document_rejected"), 100)


def test_approval_within_timeout_fails_if_expiry_holds_the_lock(
    rep_client, order, product, get_stock, engine, time_machine
):
    send_document(rep_client, order)
    with ThreadPoolExecutor() as executor, Session(engine) as job_session:
        time_machine.shift(timedelta(hours=24))
        expire_documents(job_session)
        time_machine.shift(timedelta(minutes=-1))

        approval = executor.submit(rep_client.post, f"/documents/{order['id']}/approve")
        job_session.commit()

    assert (get_error(approval.result()), get_stock(product)) == ((409, "document_rejected"), 100)
