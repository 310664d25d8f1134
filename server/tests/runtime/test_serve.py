"""Runs `karvan serve` as a process."""

import json
from types import SimpleNamespace

import httpx2
import pytest
from typer.testing import CliRunner
from websockets import ConnectionClosed
from websockets.sync.client import connect

from karvan.cli import cli
from tests.fixtures.database import JWT_SECRET, create_temporary_database
from tests.fixtures.processes import find_free_port, run_server

SECRET_TEXT = "text-that-must-not-be-logged"
TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def finished_run(server_environment, engine, tmp_path_factory):
    """Start two workers, make requests, and terminate the server while a socket is open."""
    log_path, port = tmp_path_factory.mktemp("serve") / "server.log", find_free_port()
    with run_server(server_environment, port=port, log_path=log_path, worker_count=2) as process:
        response = httpx2.post(
            f"http://127.0.0.1:{port}/payments?query={SECRET_TEXT}",
            json={"password": SECRET_TEXT},
            headers={"Authorization": f"Bearer {SECRET_TEXT}", "X-Forwarded-For": "203.0.113.7"},
            trust_env=False,
            timeout=TIMEOUT_SECONDS,
        )
        with connect(f"ws://127.0.0.1:{port}/events?query={SECRET_TEXT}", proxy=None) as websocket:
            process.terminate()
            with pytest.raises(ConnectionClosed) as closed:
                websocket.recv(TIMEOUT_SECONDS)
        process.wait(TIMEOUT_SECONDS)
    return SimpleNamespace(
        exit_code=process.returncode,
        close_code=closed.value.rcvd.code,
        request_id=response.headers["X-Request-ID"],
        records=[json.loads(line) for line in log_path.read_text().splitlines()],
    )


def list_records(run, event):
    return [record for record in run.records if record["event"] == event]


def test_request_is_logged_with_its_id(finished_run):
    [record] = list_records(finished_run, "request")

    assert (record["request_id"], record["path"], record["status"]) == (
        finished_run.request_id,
        "/payments",
        401,
    )


def test_client_address_comes_from_the_local_proxy(finished_run):
    assert list_records(finished_run, "request")[0]["client_address"] == "203.0.113.7"


def test_log_holds_no_token_password_or_query(finished_run):
    assert SECRET_TEXT not in str(finished_run.records)


def test_mail_is_reported_off_once(finished_run):
    assert len(list_records(finished_run, "mail_disabled")) == 1


def test_termination_stops_every_worker_without_an_error(finished_run):
    assert (finished_run.exit_code, len(list_records(finished_run, "worker_stopped"))) == (0, 2)
    assert [record for record in finished_run.records if record["level"] == "error"] == []


def test_termination_closes_open_sockets_as_a_restart(finished_run):
    assert finished_run.close_code == 1012


def test_serve_refuses_an_unmigrated_database():
    with create_temporary_database() as database_url:
        result = CliRunner().invoke(
            cli, ["serve"], env={"DATABASE_URL": database_url, "JWT_SECRET": JWT_SECRET}
        )

    assert result.exit_code == 1
    assert "run `karvan migrate`" in result.output


def test_serve_refuses_a_short_secret(server_environment):
    result = CliRunner().invoke(cli, ["serve"], env=server_environment | {"JWT_SECRET": "short"})

    assert result.exit_code == 1
    assert "JWT_SECRET" in result.output
