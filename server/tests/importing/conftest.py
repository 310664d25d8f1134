from itertools import count

import pytest
from sqlalchemy import text
from sqlmodel import select

from karvan.backoffice.importing.options import ImportOptions
from karvan.backoffice.importing.results import ImportFailedError
from karvan.backoffice.importing.service import import_files
from karvan.catalog.tables import Product
from karvan.companies.tables import Company, Representative
from karvan.outlets.tables import Outlet
from tests.importing.files import BASE_FILES, COMPANY_ID, write_files


@pytest.fixture
def create_directory(tmp_path):
    numbers = count(1)
    return lambda **files: write_files(tmp_path / str(next(numbers)), files)


@pytest.fixture
def run_import(engine, session, create_directory):
    """Import files given by kind. Any other keyword is an option."""

    def run(*, company_id=COMPANY_ID, report_progress=lambda message: None, **files):
        options = {name: files.pop(name) for name in ImportOptions.__annotations__ if name in files}
        return import_files(
            engine,
            company_id=company_id,
            paths=[create_directory(**files)],
            options=ImportOptions(**options),
            report_progress=report_progress,
        )

    return run


@pytest.fixture
def get_import_errors(run_import):
    def get(**arguments):
        with pytest.raises(ImportFailedError) as failure:
            run_import(**arguments)
        return failure.value.errors

    return get


@pytest.fixture
def get_import_error(get_import_errors):
    def get(**arguments):
        [error] = get_import_errors(**arguments)
        return error

    return get


@pytest.fixture
def query_rows(session):
    return lambda statement: [tuple(row) for row in session.connection().execute(text(statement))]


@pytest.fixture
def query_values(query_rows):
    return lambda statement: [value for (value,) in query_rows(statement)]


@pytest.fixture
def company(session, run_import):
    run_import(**BASE_FILES)
    return session.get(Company, COMPANY_ID)


@pytest.fixture
def rep(session, company):
    return session.exec(select(Representative).filter_by(code="R1")).one()


@pytest.fixture
def outlet(session, company):
    return session.exec(select(Outlet).filter_by(code="O1")).one()


@pytest.fixture
def product(session, company):
    return session.exec(select(Product).filter_by(sku="TEA")).one()


@pytest.fixture
def get_stock(query_values):
    return lambda: query_values("SELECT qty FROM stock JOIN product ON id = product_id WHERE sku = 'TEA'")[0]
