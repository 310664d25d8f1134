import asyncio
import json
import socket
from contextlib import ExitStack
from threading import Thread
from typing import get_args

import httpx2
import pytest
import uvicorn
from sqlalchemy import make_url, text
from sqlmodel import Session, delete
from websockets import ConnectionClosed
from websockets.sync.client import connect

from karvan.app import create_app
from karvan.auth.tables import Account, AuthSession
from karvan.events import listening, routes
from karvan.events.hub import EventHub
from karvan.events.publishing import Notification, Topic, notify_representatives, record_outlet_change
from karvan.settings import ServerSettings
from tests.fixtures.factories import OWNER_TAX_ID
from tests.fixtures.field import build_payment_body
from tests.fixtures.polling import wait_until

APPLICATION_NAME = "karvan_socket_test"
RECEIVE_TIMEOUT_SECONDS = 30


@pytest.fixture(scope="module")
def server_address(server_settings, engine):
    """A second worker. Requests of `rep_client` reach it only through PostgreSQL."""
    url = make_url(server_settings.database_url.get_secret_value())
    url = url.update_query_dict({"application_name": APPLICATION_NAME}).render_as_string(hide_password=False)
    app = create_app(ServerSettings(**server_settings.model_dump() | {"database_url": url}))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, loop="asyncio"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started)
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def open_socket(server_address):
    with ExitStack() as stack:
        yield lambda: stack.enter_context(connect(f"ws://{server_address}/events", proxy=None))


@pytest.fixture
def subscribe(open_socket, create_token, company):
    def open_subscription(**account_columns):
        websocket = open_socket()
        websocket.send(json.dumps({"token": create_token(**{"company_id": company.id} | account_columns)}))
        assert receive_message(websocket) == {"type": "ready"}
        return websocket

    return open_subscription


@pytest.fixture
def rep_socket(subscribe, rep):
    return subscribe(role="rep", rep_id=rep.id)


@pytest.fixture
def owner_socket(subscribe):
    return subscribe(role="owner", owner_tax_id=OWNER_TAX_ID)


@pytest.fixture
def terminate_connections(session, monkeypatch):
    def terminate():
        statement = text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND application_name = :name
        """)
        assert session.connection().execute(statement, {"name": APPLICATION_NAME}).all()

    monkeypatch.setattr(listening, "RECONNECT_DELAY_SECONDS", 0.01)
    return terminate


def receive_message(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as closed:
        receive_message(websocket)
    return closed.value.rcvd.code


def receive_topics(websocket, count):
    return {receive_message(websocket)["topic"] for _ in range(count)}


def test_payment_notifies_its_owner_and_representative(rep_client, outlet, rep_socket, owner_socket):
    rep_client.post("/payments", json=build_payment_body(outlet))

    expected = {"type": "changed", "topic": "ledger"}
    assert [receive_message(rep_socket), receive_message(owner_socket)] == [expected, expected]


def test_outlet_change_reaches_no_other_user(
    subscribe, session, outlet, create_outlet, create_rep, create_company
):
    other_rep, foreign_rep = create_rep(), create_rep(company_id=create_company().id)
    websockets = [
        subscribe(role="rep", rep_id=other_rep.id),
        subscribe(role="owner", owner_tax_id="0999999999"),
        subscribe(role="owner", owner_tax_id=OWNER_TAX_ID, company_id=foreign_rep.company_id),
    ]
    other_outlets = [create_outlet(rep=other_rep, owner_tax_id="0999999999"), create_outlet(rep=foreign_rep)]

    record_outlet_change(session, outlet_ids=[outlet.id], topic="ledger")
    record_outlet_change(session, outlet_ids=[item.id for item in other_outlets], topic="outlets")

    assert [receive_message(websocket)["topic"] for websocket in websockets] == ["outlets"] * 3


def test_company_change_reaches_only_representatives(session, company, outlet, rep_socket, owner_socket):
    notify_representatives(session, company_id=company.id, topic="catalog")
    record_outlet_change(session, outlet_ids=[outlet.id], topic="ledger")

    assert [receive_message(rep_socket)["topic"], receive_message(owner_socket)["topic"]] == [
        "catalog",
        "ledger",
    ]


def test_rolled_back_change_is_not_published(engine, session, outlet, rep_socket):
    with Session(engine) as uncommitted_session:
        record_outlet_change(uncommitted_session, outlet_ids=[outlet.id], topic="ledger")
    record_outlet_change(session, outlet_ids=[outlet.id], topic="outlets")

    assert receive_message(rep_socket)["topic"] == "outlets"


@pytest.mark.parametrize(
    "message", ['{"token": "wrong"}', '{"token": "\\ud800"}', "{}", "[" * 2000, b"\xff"], ids=range(5)
)
def test_first_message_without_a_valid_token_closes_with_4401(open_socket, message):
    websocket = open_socket()

    websocket.send(message)

    assert receive_close_code(websocket) == 4401


def test_token_timeout_closes_with_4401(open_socket, monkeypatch):
    monkeypatch.setattr(routes, "TOKEN_TIMEOUT_SECONDS", 0.01)

    assert receive_close_code(open_socket()) == 4401


def test_ended_token_gets_4401_in_place_of_the_event(session, outlet, rep_socket):
    session.exec(delete(AuthSession))

    record_outlet_change(session, outlet_ids=[outlet.id], topic="ledger")

    assert receive_close_code(rep_socket) == 4401


def test_idle_socket_is_closed_after_its_token_ends(subscribe, session, rep, monkeypatch):
    monkeypatch.setattr(routes, "IDLE_TOKEN_CHECK_SECONDS", 0.01)
    websocket = subscribe(role="rep", rep_id=rep.id)

    session.exec(delete(AuthSession))

    assert receive_close_code(websocket) == 4401


def test_reconnected_listener_publishes_every_topic(rep_socket, terminate_connections):
    terminate_connections()

    assert receive_topics(rep_socket, len(get_args(Topic))) == set(get_args(Topic))


def test_server_recovers_after_its_connections_are_terminated(
    server_address, session, outlet, rep_socket, terminate_connections
):
    terminate_connections()

    assert httpx2.get(f"http://{server_address}/health", trust_env=False).status_code == 200
    receive_topics(rep_socket, len(get_args(Topic)))
    record_outlet_change(session, outlet_ids=[outlet.id], topic="ledger")
    assert receive_message(rep_socket)["topic"] == "ledger"


def test_unsent_events_of_a_slow_client_merge():
    hub = EventHub()
    with hub.subscribe(Account(company_id="acme", role="rep", rep_id=1)) as subscription:
        for _ in range(1000):
            hub.publish(Notification(topic="ledger", company_id="acme", rep_id=1))

        assert asyncio.run(subscription.wait_for_topics(timeout_seconds=1)) == ["ledger"]
