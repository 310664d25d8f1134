import pytest


@pytest.fixture
def get_sync_data(rep_client):
    return lambda: rep_client.get("/sync").raise_for_status().json()


@pytest.fixture
def get_customer(get_sync_data):
    def get(outlet):
        return next(item for item in get_sync_data()["customers"] if item["id"] == str(outlet.id))

    return get


@pytest.fixture
def get_versions(rep_client):
    def get():
        return {part["key"]: part["version"] for part in rep_client.get("/sync/manifest").json()["parts"]}

    return get
