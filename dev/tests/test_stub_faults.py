import socket
from threading import Thread

import httpx2
import pytest
import uvicorn
from dev.stub_server import faults


@pytest.fixture
def socket_client(stub_client):
    """A client over a real socket, since TestClient has no connection to close."""
    server = uvicorn.Server(uvicorn.Config(stub_client.app, log_level="critical"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        with httpx2.Client(base_url=base_url, headers=stub_client.headers, trust_env=False) as client:
            yield client
        server.should_exit = True
        thread.join()


def test_refused_call_gets_the_chosen_status(stub_client):
    stub_client.put("/_fault", json={"mode": "refuse", "status": 422})

    assert stub_client.get("/sync").status_code == 422


def test_refused_write_is_not_applied(stub_client, payment_body):
    stub_client.put("/_fault", json={"mode": "refuse", "pathPrefix": "/payments"})

    stub_client.post("/payments", json=payment_body)

    assert stub_client.get("/sync").json()["payments"] == []


def test_fault_ends_after_call_count(stub_client):
    stub_client.put("/_fault", json={"mode": "refuse", "callCount": 2})

    assert [stub_client.get("/sync").status_code for _ in range(3)] == [503, 503, 200]


def test_cleared_fault_affects_no_call(stub_client):
    stub_client.put("/_fault", json={"mode": "refuse"})

    stub_client.delete("/_fault")

    assert stub_client.get("/sync").status_code == 200


def test_delayed_call_responds_after_delay_seconds(stub_client, monkeypatch):
    delays = []

    async def record_delay(seconds):
        delays.append(seconds)

    monkeypatch.setattr(faults, "sleep", record_delay)
    stub_client.put("/_fault", json={"mode": "delay", "delaySeconds": 16})

    assert stub_client.get("/sync").status_code == 200
    assert delays == [16]


def test_dropped_write_is_applied_but_its_response_is_lost(socket_client, payment_body):
    socket_client.put("/_fault", json={"mode": "drop", "callCount": 1})

    with pytest.raises(httpx2.TransportError):
        socket_client.post("/payments", json=payment_body)

    assert [payment["id"] for payment in socket_client.get("/sync").json()["payments"]] == [
        payment_body["id"]
    ]
