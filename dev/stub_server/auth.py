from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Header

from dev.stub_server.fixture_files import STUB_LOGINS, Record, read_fixture
from karvan.auth.schemas import LoginRequest, PasswordChange
from karvan.auth.service import InvalidCredentialsError
from karvan.auth.tables import Role
from karvan.errors import UnauthorizedError

TOKENS: dict[Role, str] = {"owner": "stub-owner-token", "rep": "stub-rep-token"}

router = APIRouter(prefix="/auth")


def get_caller_role(authorization: Annotated[str, Header()] = "") -> Role:
    for role, token in TOKENS.items():
        if authorization == f"Bearer {token}":
            return role
    raise UnauthorizedError("unauthenticated", "the bearer token is invalid")


CallerRole = Annotated[Role, Depends(get_caller_role)]


@router.get("/me")
def get_own_profile(role: CallerRole) -> Record:
    profiles = read_fixture("profiles")
    return {"user": profiles[role], "company": profiles["company"]}


def build_session(role: Role) -> Record:
    return get_own_profile(role) | {"token": TOKENS[role]}


@router.post("/login")
def sign_in(body: LoginRequest) -> Record:
    credentials = STUB_LOGINS.owner if body.role == "owner" else STUB_LOGINS.rep
    if (body.login, body.password) != (credentials.login, credentials.password):
        raise InvalidCredentialsError()
    return build_session(body.role)


@router.post("/password")
def change_password(body: PasswordChange, role: CallerRole) -> Record:
    """Succeed, and keep the test password."""
    return build_session(role)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(role: CallerRole) -> None:
    """Succeed. The fixed tokens stay valid."""
