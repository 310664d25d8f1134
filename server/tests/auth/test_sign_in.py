from unittest.mock import Mock

import bcrypt
import pytest

from karvan.auth import service
from karvan.auth.accounts import revoke_account
from tests.fixtures.factories import OWNER_TAX_ID


def test_owner_signs_in_with_tax_id(company, create_outlet, create_account, sign_in):
    outlet = create_outlet(owner_name="Leyla Məmmədova", phone="+994551234567")
    create_account()

    body = sign_in(locale="az").json()

    assert body["company"]["id"] == company.id
    assert body["user"] == {
        "id": body["user"]["id"],
        "role": "owner",
        "login": OWNER_TAX_ID,
        "taxId": OWNER_TAX_ID,
        "displayName": "Leyla Məmmədova",
        "phone": "+994551234567",
        "locale": "az",
        "companyId": company.id,
        "repId": str(outlet.rep_id),
    }


def test_owner_without_owner_name_is_named_by_first_outlet(create_outlet, create_account, sign_in):
    create_outlet(name="Zirvə Market")
    create_outlet(name="Araz Market")
    create_account()

    assert sign_in().json()["user"]["displayName"] == "Zirvə Market"


def test_owner_name_on_a_later_outlet_names_the_owner(create_outlet, create_account, sign_in):
    create_outlet()
    create_outlet(owner_name="Leyla")
    create_account()

    assert sign_in().json()["user"]["displayName"] == "Leyla"


def test_rep_login_ignores_case_and_surrounding_spaces(create_rep, create_account, sign_in):
    rep = create_rep(login="elvin")
    create_account(role="rep", login="elvin")

    assert sign_in(role="rep", login=" Elvin ").json()["user"]["repId"] == str(rep.id)


@pytest.mark.usefixtures("_owner_account")
def test_unknown_login_and_wrong_password_get_the_same_response(sign_in):
    unknown_login = sign_in(login="0999999999")
    wrong_password = sign_in(password="wrong")

    assert (wrong_password.status_code, wrong_password.json()["code"]) == (401, "invalid_credentials")
    assert unknown_login.json() == wrong_password.json()


def test_unknown_login_computes_one_hash(sign_in, monkeypatch):
    monkeypatch.setattr(bcrypt, "hashpw", Mock(wraps=bcrypt.hashpw))

    sign_in()

    bcrypt.hashpw.assert_called_once()


@pytest.mark.usefixtures("_owner_account")
def test_owner_credentials_are_refused_for_the_rep_role(sign_in):
    assert sign_in(role="rep").status_code == 401


def test_inactive_rep_is_refused(rep, create_account, insert_row, sign_in):
    create_account(role="rep", login=rep.login)
    rep.active = False
    insert_row(rep)

    assert sign_in(role="rep", login=rep.login).status_code == 401


@pytest.mark.usefixtures("outlet")
def test_password_longer_than_72_bytes_is_compared_whole(create_account, sign_in):
    create_account(password="ა" * 30 + "1")

    assert sign_in(password="ა" * 30 + "1").status_code == 200
    assert sign_in(password="ა" * 30 + "2").status_code == 401


@pytest.mark.parametrize("field", ["login", "password", "companyId"])
def test_nul_character_is_refused(sign_in, field):
    assert sign_in(**{field: "a\x00"}).status_code == 422


@pytest.mark.usefixtures("_owner_account")
def test_revocation_during_password_check_refuses_the_sign_in(session, company, sign_in, monkeypatch):
    def revoke_and_accept(*_):
        revoke_account(session, company_id=company.id, role="owner", login=OWNER_TAX_ID)
        return True

    monkeypatch.setattr(service, "verify_password", revoke_and_accept)

    assert sign_in().status_code == 401


@pytest.mark.usefixtures("_owner_account")
class TestTaxIdAtTwoSuppliers:
    def test_password_that_matches_both_asks_for_the_supplier(
        self, company, create_second_supplier_account, sign_in
    ):
        supplier = create_second_supplier_account()

        response = sign_in()

        assert (response.status_code, response.json()["code"]) == (409, "supplier_choice_required")
        assert response.json()["suppliers"] == [
            {"id": company.id, "name": company.name},
            {"id": supplier.id, "name": supplier.name},
        ]

    def test_company_id_selects_the_supplier(self, create_second_supplier_account, sign_in):
        supplier = create_second_supplier_account()

        assert sign_in(companyId=supplier.id).json()["company"]["id"] == supplier.id

    def test_password_that_matches_one_selects_it(self, create_second_supplier_account, sign_in):
        supplier = create_second_supplier_account("another password")

        assert sign_in(password="another password").json()["company"]["id"] == supplier.id

    def test_password_is_refused_for_the_other_account(self, create_second_supplier_account, sign_in):
        supplier = create_second_supplier_account("another password")

        assert sign_in(companyId=supplier.id).status_code == 401
