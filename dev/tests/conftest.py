import pytest
import time_machine
from dev.stub_server.app import create_stub_app
from dev.stub_server.auth import TOKENS
from fastapi.testclient import TestClient
from server.tests.fixtures.clock import START_TIME


@pytest.fixture(scope="session", autouse=True)
def _start_clock():
    """The sample data and the stand-in's fixtures are dated from today, which must not change in a run."""
    with time_machine.travel(START_TIME):
        yield


@pytest.fixture
def stub_client():
    return TestClient(create_stub_app(), headers={"Authorization": f"Bearer {TOKENS['rep']}"})


@pytest.fixture
def payment_body():
    return {
        "id": "3f2a9c1e-77b0-4c55-9d01-5b6e8a1f0c42",
        "outletId": "1",
        "amount": 50,
        "createdAt": "2027-03-01T09:00:00Z",
    }
