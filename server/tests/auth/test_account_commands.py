import csv
import re

import pytest

from tests.fixtures.factories import OWNER_TAX_ID

OWNER_OPTIONS = ("--role", "owner", "--login", OWNER_TAX_ID)


@pytest.fixture
def run_accounts(run_command, company):
    return lambda *arguments, input=None: run_command(
        "accounts", *arguments, "--company", company.id, input=input
    )


@pytest.fixture
def issue_missing_accounts(run_accounts):
    return lambda: list(csv.DictReader(run_accounts("issue", "--without-account").stdout.splitlines()))


@pytest.mark.usefixtures("outlet")
def test_issue_prints_a_password_that_signs_in(run_accounts, sign_in):
    output = run_accounts("issue", *OWNER_OPTIONS).stdout

    password = re.search(r"Password: (\w{4}-\w{4}-\w{4})\n", output)[1]

    assert sign_in(password=password).status_code == 200


def test_issue_reads_a_password_from_stdin_without_printing_it(rep, run_accounts, sign_in):
    options = ("--role", "rep", "--login", rep.login.upper(), "--password-stdin")

    result = run_accounts("issue", *options, input="from stdin\r\n")

    assert "from stdin" not in result.output
    assert sign_in(role="rep", login=rep.login, password="from stdin").status_code == 200


def test_reset_ends_the_tokens_and_the_old_password(signed_in_client, run_accounts, sign_in):
    run_accounts("issue", *OWNER_OPTIONS)

    assert signed_in_client.get("/auth/me").status_code == 401
    assert sign_in().status_code == 401


def test_revoke_ends_the_tokens_and_the_password(signed_in_client, run_accounts, sign_in):
    run_accounts("revoke", *OWNER_OPTIONS)

    assert signed_in_client.get("/auth/me").status_code == 401
    assert sign_in().status_code == 401


@pytest.mark.usefixtures("_owner_account")
def test_revoke_keeps_the_account_at_another_supplier(create_second_supplier_account, run_accounts, sign_in):
    supplier = create_second_supplier_account()

    run_accounts("revoke", *OWNER_OPTIONS)

    assert sign_in().json()["company"]["id"] == supplier.id


def test_issue_after_revoke_keeps_the_user_id(signed_in_client, run_accounts, sign_in):
    user_id = signed_in_client.get("/auth/me").json()["user"]["id"]
    run_accounts("revoke", *OWNER_OPTIONS)

    run_accounts("issue", *OWNER_OPTIONS, "--password-stdin", input="new password")

    assert sign_in(password="new password").json()["user"]["id"] == user_id


@pytest.mark.usefixtures("outlet")
@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("issue", "--role", "owner", "--login", "123"), "no outlet with owner_tax_id=123"),
        (("issue", "--role", "rep", "--login", "nobody"), "no active representative with login=nobody"),
        (("issue", *OWNER_OPTIONS, "--password-stdin"), "length=0 is below the minimum of 8"),
        (("issue", "--role", "owner"), "give --role and --login"),
        (("issue", "--without-account", "--role", "owner"), "cannot be combined"),
        (("revoke", *OWNER_OPTIONS), "has no account"),
    ],
)
def test_invalid_arguments_are_reported(run_accounts, arguments, expected_message):
    result = run_accounts(*arguments)

    assert result.exit_code == 1
    assert expected_message in result.stderr


def test_unknown_company_is_reported(run_command):
    result = run_command("accounts", "issue", "--company", "missing", "--without-account")

    assert (result.exit_code, result.stderr) == (1, "error: company id=missing was not found\n")


def test_bulk_issue_covers_each_owner_and_active_rep_once(
    rep, create_rep, create_outlet, issue_missing_accounts
):
    create_rep(active=False)
    create_outlet(owner_name="Əliyev, Rəşad")
    create_outlet()

    rows = issue_missing_accounts()

    assert [(row["role"], row["login"], row["name"]) for row in rows] == [
        ("rep", rep.login, rep.name),
        ("owner", OWNER_TAX_ID, "Əliyev, Rəşad"),
    ]


@pytest.mark.usefixtures("outlet")
def test_bulk_issue_prints_passwords_that_sign_in(issue_missing_accounts, sign_in):
    assert [sign_in(**row).status_code for row in issue_missing_accounts()] == [200, 200]


@pytest.mark.usefixtures("_owner_account")
def test_bulk_issue_skips_existing_and_revoked_accounts(
    rep, create_account, run_accounts, issue_missing_accounts
):
    create_account(role="rep", login=rep.login)
    run_accounts("revoke", *OWNER_OPTIONS)

    assert issue_missing_accounts() == []


def test_bulk_issue_keeps_a_formula_as_text(create_outlet, issue_missing_accounts):
    create_outlet(owner_name="=1+1")

    assert issue_missing_accounts()[-1]["name"] == "'=1+1"
