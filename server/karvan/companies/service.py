from sqlmodel import Session

from karvan.companies.tables import Company
from karvan.errors import NotFoundError


def get_company(session: Session, *, company_id: str) -> Company:
    company = session.get(Company, company_id)
    if company is None:
        raise NotFoundError("company", company_id)
    return company
