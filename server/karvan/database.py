"""The connection pool and the per-request transaction."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import Engine, create_engine, make_url
from sqlmodel import Session

from karvan.settings import StorageSettings

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(settings: StorageSettings, *, lock_timeout_seconds: float = 0) -> Engine:
    """`lock_timeout_seconds=0` waits for a lock indefinitely."""
    url = make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg")
    options = f"-c timezone=UTC -c jit=off -c lock_timeout={lock_timeout_seconds}s"
    return create_engine(
        url,
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": options},
    )


async def limit_concurrent_sessions(request: Request) -> AsyncIterator[None]:
    # Requests wait here, on the event loop. Waiting for a connection inside worker threads would
    # exhaust the thread pool and deadlock the requests that already hold one.
    async with request.app.state.session_semaphore:
        yield


def open_session(
    request: Request, _: Annotated[None, Depends(limit_concurrent_sessions, scope="function")]
) -> Iterator[Session]:
    with Session(request.app.state.engine, expire_on_commit=False) as session:
        yield session
        session.commit()


# scope="function" commits before the response is sent, so a failed commit is never reported as success.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
