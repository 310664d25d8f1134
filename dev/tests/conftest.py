import pytest
from dev.stub_server.app import create_stub_app
from dev.stub_server.auth import TOKENS
from fastapi.testclient import TestClient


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
