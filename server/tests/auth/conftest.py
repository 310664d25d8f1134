import pytest

from karvan.auth.accounts import issue_account
from tests.auth.credentials import PASSWORD
from tests.fixtures.factories import OWNER_TAX_ID


@pytest.fixture
def create_account(session, company):
    def create(*, role="owner", login=OWNER_TAX_ID, password=PASSWORD, company_id=company.id):
        issue_account(session, company_id=company_id, role=role, login=login, password=password)
        session.commit()

    return create


@pytest.fixture
def _owner_account(outlet, create_account):
    create_account()


@pytest.fixture
def create_second_supplier_account(create_company, create_rep, create_outlet, create_account):
    def create(password=PASSWORD):
        supplier = create_company(name="Zeytun")
        create_outlet(rep=create_rep(company_id=supplier.id))
        create_account(company_id=supplier.id, password=password)
        return supplier

    return create


@pytest.fixture
def sign_in(client):
    def post(**fields):
        body = {"role": "owner", "login": OWNER_TAX_ID, "password": PASSWORD} | fields
        return client.post("/auth/login", json=body)

    return post


@pytest.fixture
def signed_in_client(_owner_account, sign_in, create_client):
    return create_client(sign_in().json()["token"])
