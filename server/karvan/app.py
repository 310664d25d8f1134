"""Assembles the HTTP application."""

import asyncio
import gc
import os
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from karvan import health
from karvan.auth import routes as auth
from karvan.database import POOL_SIZE, create_database_engine
from karvan.documents import routes as documents
from karvan.equipment import routes as equipment
from karvan.events import routes as events
from karvan.events.listening import run_event_hub
from karvan.invoices import routes as invoices
from karvan.jobs.scheduler import run_scheduler
from karvan.ledger import routes as ledger
from karvan.logs import configure_logging
from karvan.middleware import BodyLimitMiddleware, RequestLogMiddleware
from karvan.outlets import routes as outlets
from karvan.payments import routes as payments
from karvan.problems import Problem, register_error_handlers
from karvan.reminders import routes as reminders
from karvan.reports import routes as reports
from karvan.settings import ServerSettings
from karvan.sync import routes as sync
from karvan.visits import routes as visits

ROUTE_MODULES = (
    auth,
    outlets,
    ledger,
    invoices,
    reminders,
    sync,
    documents,
    payments,
    visits,
    equipment,
    reports,
    events,
    health,
)


# A request that waits longer, for an import's locks, gets a 503 and frees its connection.
LOCK_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    state, settings = app.state, app.state.settings
    async with AsyncExitStack() as stack:
        state.engine = create_database_engine(settings, lock_timeout_seconds=LOCK_TIMEOUT_SECONDS)
        stack.callback(state.engine.dispose)
        state.session_semaphore = asyncio.Semaphore(POOL_SIZE)
        state.event_hub = await stack.enter_async_context(
            run_event_hub(settings.database_url.get_secret_value())
        )
        if state.run_jobs:
            stack.enter_context(run_scheduler(state.engine, settings))
        logger.info("worker_started", pid=os.getpid())
        yield
    logger.info("worker_stopped")


def create_app(settings: ServerSettings | None = None, *, run_jobs: bool = False) -> FastAPI:
    app = FastAPI(
        title="Karvan",
        version=version("karvan"),
        lifespan=manage_resources,
        responses={"default": {"model": Problem, "description": "An RFC 9457 problem document"}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings or ServerSettings()
    app.state.run_jobs = run_jobs
    app.add_middleware(BodyLimitMiddleware, {equipment.UPLOAD_PATH: equipment.MAX_UPLOAD_BYTES})
    # On /sync, level 4 takes nearly twice as long as level 2 and saves 4% of the bytes.
    app.add_middleware(GZipMiddleware, compresslevel=2)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for module in ROUTE_MODULES:
        app.include_router(module.router)
    return app


def create_production_app() -> FastAPI:
    """Build the application of one `karvan serve` worker."""
    configure_logging()
    app = create_app(run_jobs=True)
    # Otherwise each full collection walks every imported module, which pauses a large response.
    gc.freeze()
    return app
