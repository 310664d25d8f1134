import pytest

from karvan.backoffice.importing.results import Counts
from tests.importing.files import BASE_FILES, OTHER_FILES, build_invoices, build_outlets

pytestmark = pytest.mark.usefixtures("company")

NEW_OWNER = build_outlets({"owner_tax_id": "1200432772"})


def build_company(country="AZ", currency="AZN"):
    return f"name,country,currency,vat_rate\nXəzər,{country},{currency},18"


def test_company_file_has_one_row(get_import_error):
    assert "has 2" in get_import_error(company=BASE_FILES["company"] + "\nOther,TR,TRY,20").cause


def test_currency_can_change_while_the_ledger_is_empty(run_import):
    assert run_import(company=build_company(currency="usd")).counts["company"] == Counts(updated=1)


def test_currency_cannot_change_once_the_ledger_has_entries(run_import, get_import_error):
    run_import(invoices=build_invoices())

    assert get_import_error(company=build_company(currency="USD")).column == "currency"


def test_logins_are_stored_in_lower_case(query_values):
    assert query_values("SELECT login FROM representative ORDER BY code") == ["ali", "vali"]


def test_login_of_another_representative_is_an_error(get_import_error):
    assert "'R1'" in get_import_error(representatives="id,login,name,phone\nR3,ALI,Ali,1").cause


def test_two_representatives_can_swap_logins(run_import, query_values):
    run_import(representatives="id,login,name,phone\nR1,vali,Əli,1\nR2,ali,Vəli,2")

    assert query_values("SELECT login FROM representative ORDER BY code") == ["vali", "ali"]


def test_new_outlet_is_active_with_a_term_of_14_days(outlet):
    assert (outlet.active, outlet.payment_term_days) == (True, 14)


def test_changed_row_updates_its_record(run_import, query_values):
    result = run_import(outlets=build_outlets({"name": "Şəfa 2"}))

    assert result.counts["outlets"] == Counts(updated=1)
    assert query_values("SELECT name FROM outlet WHERE code = 'O1'") == ["Şəfa 2"]


def test_record_without_a_row_stays(run_import, query_values):
    run_import(outlets=build_outlets({"name": "Şəfa 2"}))

    assert query_values("SELECT name FROM outlet WHERE code <> 'O1'") == ["Nur"]


def test_absent_column_keeps_its_value(run_import, query_rows):
    run_import(outlets=build_outlets({"address": "Nizami 5", "payment_term_days": 30, "active": "no"}))

    run_import(outlets=build_outlets({"name": "Şəfa 2"}))

    statement = "SELECT address, payment_term_days, active FROM outlet WHERE code = 'O1'"
    assert query_rows(statement) == [("Nizami 5", 30, False)]


def test_empty_cell_clears_its_value(run_import, query_values):
    run_import(outlets=build_outlets({"address": "Nizami 5"}))

    run_import(outlets=build_outlets({"address": ""}))

    assert query_values("SELECT address FROM outlet") == [None, None]


@pytest.mark.parametrize(
    ("values", "column"),
    [
        ({"lat": "40.4"}, "lng"),
        ({"lat": "91", "lng": "49"}, "lat"),
        ({"active": "-1"}, "active"),
        ({"credit_limit": "-1"}, "credit_limit"),
        ({"rep_id": "R9"}, "rep_id"),
        ({"owner_tax_id": "02004327AB"}, "owner_tax_id"),
    ],
)
def test_invalid_outlet_value_is_an_error(get_import_error, values, column):
    assert get_import_error(outlets=build_outlets(values)).column == column


@pytest.mark.parametrize(
    ("country", "expected"), [("AZ", {10}), ("TR", {10, 11}), ("GE", {9, 11}), ("IQ", {9, 10, 11, 12})]
)
def test_tax_id_length_depends_on_the_country(get_import_errors, country, expected):
    lengths = range(8, 14)
    outlets = build_outlets(*({"id": length, "owner_tax_id": "1" * length} for length in lengths))

    errors = get_import_errors(company=build_company(country), outlets=outlets)

    assert set(lengths) - {len(error.value) for error in errors} == expected


def test_short_tax_id_mentions_a_lost_leading_zero(get_import_error):
    assert "leading zero" in get_import_error(outlets=build_outlets({"owner_tax_id": "200432771"})).cause


def test_owner_can_change_while_the_outlet_has_no_entries(run_import):
    assert run_import(outlets=NEW_OWNER).counts["outlets"] == Counts(updated=1)


def test_owner_change_on_an_outlet_with_entries_names_the_option(run_import, get_import_error):
    run_import(invoices=build_invoices())

    assert "--allow-owner-change" in get_import_error(outlets=NEW_OWNER).cause


def test_allow_owner_change_accepts_an_outlet_with_entries(run_import, query_values):
    run_import(invoices=build_invoices())

    run_import(outlets=NEW_OWNER, allow_owner_change=True)

    assert query_values("SELECT DISTINCT owner_tax_id FROM outlet") == ["1200432772"]


def test_reassignment_records_the_former_representative(run_import, query_rows, outlet, rep):
    run_import(outlets=build_outlets({"rep_id": "R2"}))

    assert query_rows("SELECT outlet_id, rep_id FROM former_assignment") == [(outlet.id, rep.id)]


def test_price_list_without_prices_gives_a_warning(run_import):
    [warning] = run_import(outlets=build_outlets({"price_list": "VIP"})).warnings

    assert "'VIP'" in warning


def test_equipment_can_move_to_another_outlet(run_import, query_rows):
    run_import(equipment=OTHER_FILES["equipment"])

    run_import(equipment="id,outlet_id,name\nE1,O2,Fridge")

    statement = "SELECT outlet.code, serial_number FROM equipment JOIN outlet ON outlet.id = outlet_id"
    assert query_rows(statement) == [("O2", "00042")]


def test_owner_change_and_first_invoice_can_share_an_import(run_import):
    result = run_import(outlets=build_outlets({"owner_tax_id": "0300000003"}), invoices=build_invoices())

    assert result.counts["invoices"].created == 1


def test_reactivation_does_not_restore_the_tokens_of_a_deactivated_representative(run_import, rep_client):
    for active in ("false", "true"):
        run_import(representatives=f"id,login,name,phone,active\nR1,ali,Əli,1,{active}")

    assert rep_client.get("/auth/me").status_code == 401


def test_new_equipment_changes_the_sync_version_of_its_customer(run_import, rep_client):
    former_version = rep_client.get("/sync/parts/customers").json()["version"]

    run_import(equipment=OTHER_FILES["equipment"])

    assert rep_client.get("/sync/parts/customers").json()["version"] != former_version
