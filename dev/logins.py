"""The test logins of logins.json, by country."""

from pathlib import Path

from pydantic import TypeAdapter

from karvan.auth.tables import Role
from karvan.companies.tables import Country
from karvan.schemas import ApiModel


class Credentials(ApiModel):
    role: Role
    login: str
    password: str


class CompanyLogins(ApiModel):
    company_id: str
    owner: Credentials
    rep: Credentials
    other_rep: Credentials


LOGINS = TypeAdapter(dict[Country, CompanyLogins]).validate_json(
    Path(__file__).with_name("logins.json").read_bytes()
)
