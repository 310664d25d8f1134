def test_health_reports_ok_when_database_responds(client):
    assert client.get("/health").json() == {"status": "ok"}
