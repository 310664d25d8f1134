"""Assembles the HTTP application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from karvan import health
from karvan.auth import routes as auth
from karvan.database import POOL_SIZE, create_database_engine
from karvan.documents import routes as documents
from karvan.equipment import routes as equipment
from karvan.errors import Problem, register_error_handlers
from karvan.events import routes as events
from karvan.invoices import routes as invoices
from karvan.ledger import routes as ledger
from karvan.outlets import routes as outlets
from karvan.payments import routes as payments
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


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    app.state.engine = create_database_engine(app.state.settings)
    app.state.session_semaphore = asyncio.Semaphore(POOL_SIZE)
    yield
    app.state.engine.dispose()


def create_app(settings: ServerSettings | None = None) -> FastAPI:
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
    app.add_middleware(GZipMiddleware, compresslevel=4)
    register_error_handlers(app)
    for module in ROUTE_MODULES:
        app.include_router(module.router)
    return app
