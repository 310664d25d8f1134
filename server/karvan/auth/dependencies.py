"""Route parameters that supply the settings and the authenticated caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from karvan.auth.sessions import Caller, authenticate_token
from karvan.auth.tables import Role
from karvan.database import DatabaseSession
from karvan.errors import ForbiddenError, UnauthorizedError
from karvan.settings import ServerSettings


async def get_settings(request: Request) -> ServerSettings:
    settings: ServerSettings = request.app.state.settings
    return settings


Settings = Annotated[ServerSettings, Depends(get_settings)]


class RequireCaller:
    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    def __call__(
        self,
        credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
        session: DatabaseSession,
        settings: Settings,
    ) -> Caller:
        if credentials is None:
            raise UnauthorizedError("unauthenticated", "the Authorization header has no bearer token")
        jwt_secret = settings.jwt_secret.get_secret_value()
        caller = authenticate_token(session, token=credentials.credentials, jwt_secret=jwt_secret)
        if caller.account.role not in self.roles:
            raise ForbiddenError("wrong_role", f"role={caller.account.role} cannot call this route")
        return caller


CurrentUser = Annotated[Caller, Depends(RequireCaller("owner", "rep"))]
CurrentOwner = Annotated[Caller, Depends(RequireCaller("owner"))]
CurrentRep = Annotated[Caller, Depends(RequireCaller("rep"))]
