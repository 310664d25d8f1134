"""ASGI middleware: the request log and the body size limits."""

from collections.abc import Mapping
from http import HTTPStatus
from secrets import token_hex
from time import perf_counter

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from karvan.errors import TooLargeError
from karvan.problems import REQUEST_ID_HEADER

MAX_JSON_BODY_BYTES = 1024 * 1024

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs a line a request. It holds no header, body or query string, since those can hold secrets."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = scope.setdefault("state", {})["request_id"] = token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=int(status),
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
                client_address=scope["client"] and scope["client"][0],
            )


class BodyLimitMiddleware:
    """Refuses a body as soon as its declared or received size passes the limit of its path."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.max_bytes_by_path.get(scope["path"], MAX_JSON_BODY_BYTES)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                detail = f"the body is above the limit of {max_bytes // 1024**2} MB ({max_bytes} bytes)"
                raise TooLargeError("body_too_large", detail)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
