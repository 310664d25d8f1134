from karvan.auth.tables import Role
from karvan.companies.schemas import CompanyRead
from karvan.schemas import ApiModel, InputText, Language, RecordId


class LoginRequest(ApiModel):
    role: Role
    login: InputText
    password: InputText
    company_id: InputText | None = None
    locale: Language | None = None


class PasswordChange(ApiModel):
    current_password: InputText
    new_password: InputText


class UserRead(ApiModel):
    id: RecordId
    role: Role
    login: str
    tax_id: str | None
    display_name: str
    phone: str
    locale: str
    company_id: str
    rep_id: RecordId | None


class ProfileRead(ApiModel):
    user: UserRead
    company: CompanyRead


class SessionRead(ProfileRead):
    token: str
