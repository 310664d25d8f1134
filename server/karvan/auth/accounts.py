"""Issuing, resetting and revoking accounts. The caller commits."""

from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from os import cpu_count

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from karvan.auth.holders import AccountHolder, build_rep_holder, list_owners, normalize_login
from karvan.auth.passwords import check_password_length, generate_password, hash_password
from karvan.auth.sessions import end_account_sessions
from karvan.auth.tables import Account, Role
from karvan.companies.service import get_company
from karvan.companies.tables import Representative
from karvan.errors import InvalidInputError

_HOLDER_COLUMN_NAMES = {"owner": ["owner_tax_id", "company_id"], "rep": ["rep_id"]}


@dataclass(frozen=True)
class IssuedAccount:
    holder: AccountHolder
    password: str


def select_accounts(*, role: Role, login: str) -> SelectOfScalar[Account]:
    """Select the accounts that `login` names, at every supplier."""
    login_column = col(Account.owner_tax_id) if role == "owner" else col(Representative.login)
    return (
        select(Account)
        .outerjoin(Representative, col(Representative.id) == Account.rep_id)
        .where(login_column == normalize_login(login))
    )


def issue_account(
    session: Session, *, company_id: str, role: Role, login: str, password: str
) -> AccountHolder:
    """Open an account, or reset its password and end its sessions."""
    check_password_length(password)
    holder = _get_holder(session, company_id, role, normalize_login(login))
    password_hash = hash_password(password)
    account_id = session.exec(
        insert(Account)
        .values(_build_account_values(company_id, holder, password_hash))
        .on_conflict_do_update(
            index_elements=_HOLDER_COLUMN_NAMES[role], set_={"password_hash": password_hash}
        )
        .returning(col(Account.id))
    ).scalar_one()
    end_account_sessions(session, account_id=account_id)
    return holder


def issue_missing_accounts(
    session: Session,
    *,
    company_id: str,
    track_progress: Callable[[Iterable[str], int], Iterable[str]] = lambda hashes, _: hashes,
) -> list[IssuedAccount]:
    """Open an account for each owner and active representative who has none. A revoked one stays revoked."""
    holders = _list_holders_without_account(session, company_id)
    passwords = [generate_password() for _ in holders]
    with ThreadPoolExecutor(cpu_count()) as executor:
        password_hashes = list(track_progress(executor.map(hash_password, passwords), len(passwords)))

    issued_accounts = []
    # An account that was opened while the hashes were computed keeps its password.
    statement = insert(Account).on_conflict_do_nothing().returning(col(Account.id))
    for holder, password, password_hash in zip(holders, passwords, password_hashes, strict=True):
        values = _build_account_values(company_id, holder, password_hash)
        if session.connection().execute(statement, values).first():
            issued_accounts.append(IssuedAccount(holder, password))
    return issued_accounts


def revoke_account(session: Session, *, company_id: str, role: Role, login: str) -> None:
    get_company(session, company_id=company_id)
    statement = select_accounts(role=role, login=login).where(Account.company_id == company_id)
    account = session.exec(statement).first()
    if account is None:
        detail = f"company id={company_id} has no account with role={role} login={login}"
        raise InvalidInputError("unknown_account", detail)
    replace_password_hash(session, account=account, password_hash=None)


def replace_password_hash(session: Session, *, account: Account, password_hash: str | None) -> None:
    account.password_hash = password_hash
    # The update waits for a sign-in that has locked the account, so that its session is ended too.
    session.flush()
    end_account_sessions(session, account_id=account.id)


def _get_holder(session: Session, company_id: str, role: Role, login: str) -> AccountHolder:
    get_company(session, company_id=company_id)
    if role == "owner":
        holders = list_owners(session, company_id=company_id, tax_id=login)
        description = f"outlet with owner_tax_id={login}"
    else:
        holders = [holder for holder in _list_active_reps(session, company_id) if holder.login == login]
        description = f"active representative with login={login}"
    if not holders:
        raise InvalidInputError("unknown_login", f"company id={company_id} has no {description}")
    return holders[0]


def _list_active_reps(session: Session, company_id: str) -> list[AccountHolder]:
    statement = select(Representative).filter_by(company_id=company_id, active=True)
    return [build_rep_holder(rep) for rep in session.exec(statement.order_by(Representative.login))]


def _list_holders_without_account(session: Session, company_id: str) -> list[AccountHolder]:
    get_company(session, company_id=company_id)
    accounts = session.exec(
        select(Account.owner_tax_id, Account.rep_id).filter_by(company_id=company_id)
    ).all()
    tax_ids = {tax_id for tax_id, _ in accounts}
    rep_ids = {rep_id for _, rep_id in accounts}
    reps = [rep for rep in _list_active_reps(session, company_id) if rep.rep_id not in rep_ids]
    return reps + [
        owner for owner in list_owners(session, company_id=company_id) if owner.login not in tax_ids
    ]


def _build_account_values(company_id: str, holder: AccountHolder, password_hash: str) -> dict[str, object]:
    holder_values = {"owner_tax_id": holder.login} if holder.role == "owner" else {"rep_id": holder.rep_id}
    return {"company_id": company_id, "role": holder.role, "password_hash": password_hash, **holder_values}
