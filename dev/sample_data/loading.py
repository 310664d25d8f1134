"""Loads the sample companies through `karvan import`, then adds their field work and accounts."""

import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Engine, inspect
from sqlmodel import Session, SQLModel, select

from dev.logins import LOGINS
from dev.sample_data.field_work import add_field_work
from dev.sample_data.files import write_import_files
from dev.sample_data.profiles import read_profile
from karvan.auth.accounts import issue_account
from karvan.auth.tables import Account
from karvan.commands.environment import exit_with_error
from karvan.companies.tables import Company, Country

KARVAN_PATH = Path(sys.executable).with_name("karvan")


def has_other_data(engine: Engine) -> bool:
    """Whether the migrated database holds another application's tables, or a company that is no sample."""
    if set(inspect(engine).get_table_names()) - {*SQLModel.metadata.tables, "alembic_version"}:
        return True
    sample_keys = {(logins.company_id, read_profile(country).tax_id) for country, logins in LOGINS.items()}
    with Session(engine) as session:
        return any(
            (company.id, company.tax_id) not in sample_keys for company in session.exec(select(Company))
        )


def load_company(engine: Engine, country: Country) -> str:
    logins = LOGINS[country]
    with TemporaryDirectory() as import_directory:
        write_import_files(country, Path(import_directory))
        command = [str(KARVAN_PATH), "import", "--company", logins.company_id, import_directory]
        result = subprocess.run(command, capture_output=True, text=True)
    if result.returncode != 0:
        exit_with_error(f"the sample data of {country} was not imported:\n{result.stdout}{result.stderr}")
    with Session(engine) as session, session.begin():
        add_field_work(session, company_id=logins.company_id)
        for credentials in (logins.owner, logins.rep, logins.other_rep):
            issue_account(session, company_id=logins.company_id, **credentials.model_dump())
    return logins.company_id


def load_sample_data(engine: Engine) -> list[str]:
    """Load the sample companies that have no accounts yet, and return their IDs.

    Accounts are issued last, so the next run completes a load that was interrupted.
    """
    with Session(engine) as session:
        loaded_company_ids = set(session.exec(select(Account.company_id)))
    countries = [country for country, logins in LOGINS.items() if logins.company_id not in loaded_company_ids]
    with ThreadPoolExecutor() as executor:
        return list(executor.map(lambda country: load_company(engine, country), countries))
