import psycopg
import pytest
import typer
from dev.database import prepare_database
from server.tests.fixtures.database import create_temporary_database


@pytest.fixture
def connection(monkeypatch):
    """A connection to a migrated, empty database that DATABASE_URL names."""
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        prepare_database(sample_data=False)
        with psycopg.connect(database_url, autocommit=True) as connection:
            yield connection


def list_company_names(connection):
    return [name for (name,) in connection.execute("SELECT name FROM company")]


@pytest.mark.parametrize("company_id", ["supplier", "abseron"])
def test_sample_data_is_not_loaded_beside_another_company(connection, company_id):
    connection.execute(
        "INSERT INTO company (id, name, country, currency, vat_rate) VALUES (%s, 'Real', 'AZ', 'AZN', 18)",
        [company_id],
    )

    prepare_database()

    assert list_company_names(connection) == ["Real"]


def test_sample_data_is_not_loaded_beside_another_application(connection):
    connection.execute("CREATE TABLE employee (id int)")

    prepare_database()

    assert list_company_names(connection) == []


def test_unreachable_server_gives_a_one_line_error(monkeypatch, tmp_path, capsys):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///karvan_dev?host={tmp_path}")

    with pytest.raises(typer.Exit):
        prepare_database()

    [line] = capsys.readouterr().err.splitlines()
    assert "start PostgreSQL" in line
