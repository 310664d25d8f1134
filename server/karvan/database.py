"""The connection pool and the per-request transaction."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated, Concatenate, ParamSpec, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import (
    Engine,
    create_engine,
    make_url,
)
from sqlmodel import Session

from karvan.settings import StorageSettings

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 5

P = ParamSpec("P")
ResultT = TypeVar("ResultT")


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


async def open_session(request: Request) -> AsyncIterator[Session]:
    # Requests wait here, on the event loop. Waiting for a connection inside worker threads would
    # exhaust the thread pool and deadlock the requests that already hold one.
    async with request.app.state.session_semaphore:
        # A session connects at its first query, so only the end of its transaction needs a thread.
        with Session(request.app.state.engine, expire_on_commit=False) as session:
            try:
                yield session
                if session.in_transaction():
                    await run_in_threadpool(session.commit)
            except Exception:
                await run_in_threadpool(session.close)
                raise


# scope="function" commits before the response is sent, so a failed commit is never reported as success.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]


async def run_and_commit(
    write: Callable[Concatenate[Session, P], ResultT], session: Session, *args: P.args, **kwargs: P.kwargs
) -> ResultT:
    """Run a frequent write and its commit in one worker thread.

    A synchronous route switches threads twice more, to validate and to commit, while it holds its locks.
    """

    def run_write() -> ResultT:
        result = write(session, *args, **kwargs)
        session.commit()
        return result

    return await run_in_threadpool(run_write)


def begin_snapshot(session: Session) -> None:
    """Make the session's next queries see one state of the database, whatever commits between them."""
    # Authentication has begun a transaction, and the isolation level can only be set before one.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
