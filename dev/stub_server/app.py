from fastapi import APIRouter, Depends, FastAPI, WebSocket
from starlette.types import ASGIApp

from dev.api import allow_cross_origin_requests
from dev.stub_server import auth, documents, faults, outbox, reads, sync
from dev.stub_server.fixture_files import Record
from dev.stub_server.records import WriteLog
from karvan.problems import register_error_handlers

router = APIRouter()


@router.get("/health")
def get_health() -> Record:
    return {"status": "ok"}


@router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    """Acknowledge the token. The fixtures never change, so no event follows."""
    await websocket.accept()
    async for _ in websocket.iter_text():
        await websocket.send_json({"type": "ready"})


def create_stub_app() -> ASGIApp:
    app = FastAPI(title="Karvan stand-in", docs_url=None, redoc_url=None)
    app.state.write_log = WriteLog()
    app.state.fault = None
    app.add_middleware(faults.FaultMiddleware)
    register_error_handlers(app)
    for public_router in (router, auth.router, faults.router):
        app.include_router(public_router)
    for module in (reads, sync, documents, outbox):
        app.include_router(module.router, dependencies=[Depends(auth.get_caller_role)])
    return allow_cross_origin_requests(app)
