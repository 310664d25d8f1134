"""Turns exceptions into RFC 9457 problem documents."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, ConfigDict
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from karvan.errors import KarvanError, StorageUnavailableError

MAX_REPORTED_VIOLATIONS = 5
REQUEST_ID_HEADER = "X-Request-ID"

logger = structlog.get_logger()


class Problem(BaseModel):
    model_config = ConfigDict(extra="allow")

    title: str
    status: int
    code: str
    detail: str


def build_problem_response(status: HTTPStatus, code: str, detail: str, **extensions: Any) -> JSONResponse:
    # detail can quote client input, which may hold lone surrogates that UTF-8 cannot encode.
    printable_detail = detail.encode(errors="replace").decode()
    problem = Problem(title=status.phrase, status=status, code=code, detail=printable_detail, **extensions)
    return JSONResponse(problem.model_dump(), status, media_type="application/problem+json")


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(KarvanError)
    async def handle_karvan_error(_: Request, error: KarvanError) -> JSONResponse:
        return build_problem_response(error.status, error.code, error.detail, **error.extensions)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        violations = error.errors()[:MAX_REPORTED_VIOLATIONS]
        detail = "; ".join(f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in violations)
        return build_problem_response(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", detail)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps whatever fails while it reads the body, or spools an upload to disk, in a 400.
        if isinstance(error.__cause__, KarvanError):
            return await handle_karvan_error(request, error.__cause__)
        if isinstance(error.__cause__, OSError):
            return await handle_karvan_error(request, StorageUnavailableError(error.__cause__))
        status = HTTPStatus(error.status_code)
        return build_problem_response(status, status.name.lower(), error.detail)

    @app.exception_handler(OperationalError)
    async def handle_database_error(_: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_request_failed", error=str(error.orig))
        detail = f"the database request failed with {type(error.orig).__name__}; retry it"
        return build_problem_response(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", detail)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _: Exception) -> JSONResponse:
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        response = build_problem_response(status, "internal_error", "unexpected error")
        # This handler runs outside the middleware that sets the header on every other response.
        response.headers[REQUEST_ID_HEADER] = request.state.request_id
        return response
