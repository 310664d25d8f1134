from sqlmodel import Session

from karvan.auth.holders import AccountHolder, build_rep_holder, list_owners
from karvan.auth.schemas import ProfileRead, UserRead
from karvan.auth.tables import Account
from karvan.companies.schemas import build_company_read
from karvan.companies.tables import Company, Representative


def get_profile(session: Session, *, account: Account) -> ProfileRead:
    holder = _find_holder(session, account)
    # An owner's account remains after their last outlet has moved. The name then defaults to the tax ID.
    login = holder.login if holder else str(account.owner_tax_id)
    user = UserRead(
        id=account.id,
        role=account.role,
        login=login,
        tax_id=account.owner_tax_id,
        display_name=holder.name if holder else login,
        phone=holder.phone if holder else "",
        locale=account.locale,
        company_id=account.company_id,
        rep_id=holder.rep_id if holder else None,
    )
    return ProfileRead(user=user, company=build_company_read(session.get_one(Company, account.company_id)))


def _find_holder(session: Session, account: Account) -> AccountHolder | None:
    if account.role == "rep":
        return build_rep_holder(session.get_one(Representative, account.rep_id))
    owners = list_owners(session, company_id=account.company_id, tax_id=account.owner_tax_id)
    return owners[0] if owners else None
