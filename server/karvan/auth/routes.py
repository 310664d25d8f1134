import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request

from karvan.auth import service
from karvan.auth.dependencies import CurrentUser, Settings
from karvan.auth.profiles import get_profile
from karvan.auth.schemas import LoginRequest, PasswordChange, ProfileRead, SessionRead
from karvan.auth.sessions import end_session
from karvan.database import DatabaseSession

MAX_CONCURRENT_PASSWORD_CHECKS = 4


@asynccontextmanager
async def create_password_semaphore(app: FastAPI) -> AsyncIterator[None]:
    app.state.password_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PASSWORD_CHECKS)
    yield


async def limit_concurrent_password_checks(request: Request) -> AsyncIterator[None]:
    # bcrypt is slow by design, so a burst of sign-ins would otherwise occupy every database session.
    async with request.app.state.password_semaphore:
        yield


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
PASSWORD_CHECK_LIMIT = Depends(limit_concurrent_password_checks, scope="function")

router = APIRouter(prefix="/auth", tags=["auth"], lifespan=create_password_semaphore)


@router.post("/login", dependencies=[PASSWORD_CHECK_LIMIT])
def sign_in(
    body: LoginRequest, client_address: ClientAddress, session: DatabaseSession, settings: Settings
) -> SessionRead:
    jwt_secret = settings.jwt_secret.get_secret_value()
    return service.sign_in(session, credentials=body, client_address=client_address, jwt_secret=jwt_secret)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(caller: CurrentUser, session: DatabaseSession) -> None:
    end_session(session, session_id=caller.session_id)


@router.get("/me")
def get_own_profile(caller: CurrentUser, session: DatabaseSession) -> ProfileRead:
    return get_profile(session, account=caller.account)


@router.post("/password", dependencies=[PASSWORD_CHECK_LIMIT])
def change_password(
    body: PasswordChange,
    caller: CurrentUser,
    client_address: ClientAddress,
    session: DatabaseSession,
    settings: Settings,
) -> SessionRead:
    jwt_secret = settings.jwt_secret.get_secret_value()
    return service.change_password(
        session, caller=caller, change=body, client_address=client_address, jwt_secret=jwt_secret
    )
