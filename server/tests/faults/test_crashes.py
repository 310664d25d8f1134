"""Phones retry their writes while the server is killed and its database connections are terminated."""

import json
import os
import re
import signal
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from http.client import HTTPConnection, HTTPException
from threading import Event

import pytest
from sqlalchemy import text
from sqlmodel import select

from karvan.catalog.tables import Stock
from karvan.documents.tables import Document
from karvan.payments.tables import Payment
from tests.fixtures.documents import build_document, build_line
from tests.fixtures.field import build_payment_body
from tests.fixtures.polling import wait_until
from tests.fixtures.processes import HOST, find_free_port, run_server

pytestmark = pytest.mark.real_clock

PHONE_COUNT = 10
WRITE_COUNT = 10_000
ORDER_INTERVAL = 20
SERVER_RUN_COUNT = 3
WORKER_COUNT = 2
DISCONNECTS_PER_RUN = 12
RETRY_DELAY_SECONDS = 0.05
TIMEOUT_SECONDS = 60
APPLICATION_NAME = "crash_test_server"
TERMINATE_SERVER_CONNECTIONS = text("""
    SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = :application_name
""").bindparams(application_name=APPLICATION_NAME)


class RetryingClient:
    """Sends its writes in order, each until it is acknowledged and never afterwards."""

    def __init__(self, outlet, product, token):
        self.outlet = outlet
        self.headers = {"Authorization": f"Bearer {token}", "Content-Type": "application/json"}
        self.writes = [
            ("/documents", build_document(outlet, build_line(product, 1)))
            if index % ORDER_INTERVAL == 0
            else ("/payments", build_payment_body(outlet, amount=index))
            for index in range(WRITE_COUNT // PHONE_COUNT)
        ]
        self.statuses = Counter()

    def list_bodies(self, path):
        return [body for write_path, body in self.writes if write_path == path]

    def send_writes(self, port, stop_event):
        with closing(HTTPConnection(HOST, port, timeout=TIMEOUT_SECONDS)) as connection:
            for path, body in self.writes:
                while not self.try_write(connection, path, body):
                    connection.close()
                    if stop_event.wait(RETRY_DELAY_SECONDS):
                        return

    def try_write(self, connection, path, body):
        status = "no response"
        with suppress(OSError, HTTPException):
            connection.request("POST", path, json.dumps(body).encode(), self.headers)
            with connection.getresponse() as response:
                response.read()
                status = response.status
        self.statuses[status] += 1
        return status == 200


def list_worker_pids(log_path):
    return [int(pid) for pid in re.findall(r'"pid": ([0-9]+)', log_path.read_text())]


def kill_worker_and_wait_for_replacement(log_path):
    os.kill(list_worker_pids(log_path)[0], signal.SIGKILL)
    wait_until(lambda: len(list_worker_pids(log_path)) > WORKER_COUNT)


def send_with_injected_faults(clients, session, environment, log_path):
    port, stop_event = find_free_port(), Event()
    writes_per_step = WRITE_COUNT // (SERVER_RUN_COUNT * (DISCONNECTS_PER_RUN + 1))

    def wait_for_acknowledgements(count):
        wait_until(lambda: sum(client.statuses[200] for client in clients) >= count)

    with ThreadPoolExecutor(PHONE_COUNT) as executor:
        try:
            futures = [executor.submit(client.send_writes, port, stop_event) for client in clients]
            expected_count = 0
            for run_number in range(1, SERVER_RUN_COUNT + 1):
                # Each run ends with SIGKILL.
                with run_server(environment, port=port, log_path=log_path, worker_count=WORKER_COUNT):
                    for _ in range(DISCONNECTS_PER_RUN):
                        expected_count += writes_per_step
                        wait_for_acknowledgements(expected_count)
                        session.connection().execute(TERMINATE_SERVER_CONNECTIONS)
                    if run_number == 1:
                        kill_worker_and_wait_for_replacement(log_path)
                    expected_count += writes_per_step
                    wait_for_acknowledgements(
                        WRITE_COUNT if run_number == SERVER_RUN_COUNT else expected_count
                    )
        finally:
            stop_event.set()
    for future in futures:
        future.result()


def test_every_acknowledged_write_is_stored_once(
    session,
    server_environment,
    create_rep,
    create_outlet,
    create_product,
    create_token,
    get_balance,
    tmp_path,
):
    product, clients = create_product(stock=WRITE_COUNT), []
    for _ in range(PHONE_COUNT):
        rep = create_rep()
        token = create_token(role="rep", company_id=rep.company_id, rep_id=rep.id)
        clients.append(RetryingClient(create_outlet(rep=rep), product, token))

    send_with_injected_faults(
        clients, session, server_environment | {"PGAPPNAME": APPLICATION_NAME}, tmp_path / "log"
    )

    assert {status for client in clients for status in client.statuses} == {200, 503, "no response"}
    for path, id_column in (("/payments", Payment.field_id), ("/documents", Document.id)):
        sent_ids = [body["id"] for client in clients for body in client.list_bodies(path)]
        assert sorted(map(str, session.exec(select(id_column)))) == sorted(sent_ids)
    assert [get_balance(client.outlet) for client in clients] == [
        -sum(body["amount"] for body in client.list_bodies("/payments")) for client in clients
    ]
    assert session.exec(select(Stock.qty)).one() == WRITE_COUNT - WRITE_COUNT // ORDER_INTERVAL
