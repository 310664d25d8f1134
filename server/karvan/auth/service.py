"""Sign-in and password change."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from sqlmodel import Session, col, select

from karvan.auth.accounts import replace_password_hash, select_accounts
from karvan.auth.holders import normalize_login
from karvan.auth.passwords import check_password_length, hash_password, verify_password
from karvan.auth.profiles import get_profile
from karvan.auth.schemas import LoginRequest, PasswordChange, SessionRead
from karvan.auth.sessions import IS_HOLDER_ACTIVE, Caller, start_session
from karvan.auth.tables import Account
from karvan.auth.throttle import ThrottleKey, check_failure_limit, record_attempt
from karvan.companies.tables import Company
from karvan.errors import ConflictError, InvalidInputError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "the login or the password is wrong")


def sign_in(
    session: Session, *, credentials: LoginRequest, client_address: str, jwt_secret: str
) -> SessionRead:
    statement = select_accounts(role=credentials.role, login=credentials.login).where(IS_HOLDER_ACTIVE)
    if credentials.company_id is not None:
        statement = statement.where(Account.company_id == credentials.company_id)
    key = ThrottleKey(normalize_login(credentials.login), client_address)
    accounts = _verify_throttled_password(session, session.exec(statement).all(), credentials.password, key)
    if not accounts:
        raise InvalidCredentialsError
    if len(accounts) > 1:
        raise ConflictError(
            "supplier_choice_required",
            f"the credentials match accounts at {len(accounts)} suppliers; repeat the request with companyId",
            suppliers=_list_suppliers(session, accounts),
        )

    account = accounts[0]
    _lock_verified_account(session, account)
    account.locale = credentials.locale or account.locale
    return _create_session_read(session, account, jwt_secret)


def change_password(
    session: Session, *, caller: Caller, change: PasswordChange, client_address: str, jwt_secret: str
) -> SessionRead:
    check_password_length(change.new_password)
    account = caller.account
    key = ThrottleKey(get_profile(session, account=account).user.login, client_address)
    if not _verify_throttled_password(session, [account], change.current_password, key):
        raise InvalidInputError("wrong_password", "currentPassword is wrong")

    password_hash = hash_password(change.new_password)
    _lock_verified_account(session, account)
    replace_password_hash(session, account=account, password_hash=password_hash)
    return _create_session_read(session, account, jwt_secret)


def _verify_throttled_password(
    session: Session, accounts: Sequence[Account], password: str, key: ThrottleKey
) -> list[Account]:
    """Return the accounts that `password` matches, and count the attempt against `key`."""
    check_failure_limit(session, key=key)
    session.commit()  # Returns the connection to the pool while bcrypt runs.
    matching_accounts = _filter_by_password(accounts, password)
    record_attempt(session, key=key, succeeded=bool(matching_accounts))
    return matching_accounts


def _filter_by_password(accounts: Sequence[Account], password: str) -> list[Account]:
    """Take about the time of one hash for any number of accounts, so that timing reveals no login."""
    candidates = [account for account in accounts if account.password_hash is not None]
    if not candidates:
        hash_password(password)
        return []
    with ThreadPoolExecutor() as executor:
        results = executor.map(
            lambda account: verify_password(password, str(account.password_hash)), candidates
        )
    return [account for account, is_match in zip(candidates, results, strict=True) if is_match]


def _lock_verified_account(session: Session, account: Account) -> None:
    """Lock the account, unless it was reset or revoked while its password was being verified."""
    statement = select(Account.id).filter_by(id=account.id, password_hash=account.password_hash)
    if session.exec(statement.with_for_update()).first() is None:
        raise InvalidCredentialsError


def _list_suppliers(session: Session, accounts: Sequence[Account]) -> list[dict[str, str]]:
    company_ids = [account.company_id for account in accounts]
    companies = session.exec(select(Company).where(col(Company.id).in_(company_ids)).order_by(Company.name))
    return [{"id": company.id, "name": company.name} for company in companies]


def _create_session_read(session: Session, account: Account, jwt_secret: str) -> SessionRead:
    profile = get_profile(session, account=account)
    token = start_session(session, account=account, jwt_secret=jwt_secret)
    return SessionRead(token=token, user=profile.user, company=profile.company)
