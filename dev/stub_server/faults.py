"""Delays, drops or refuses calls, as set through `/_fault`."""

from asyncio import sleep
from dataclasses import dataclass
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter, Request
from pydantic import ConfigDict, Field
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from karvan.problems import build_problem_response
from karvan.schemas import ApiModel

CONTROL_PATH = "/_fault"

router = APIRouter(prefix=CONTROL_PATH, include_in_schema=False)


class Fault(ApiModel):
    model_config = ConfigDict(extra="forbid")

    mode: Literal["delay", "drop", "refuse"]
    path_prefix: str = "/"
    call_count: int | None = Field(default=None, ge=1, description="Null affects every matching call.")
    delay_seconds: float = Field(default=20, ge=0, le=600)
    status: HTTPStatus = Field(default=HTTPStatus.SERVICE_UNAVAILABLE, ge=400)


@router.put("")
async def set_fault(fault: Fault, request: Request) -> Fault:
    request.app.state.fault = fault
    return fault


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def clear_fault(request: Request) -> None:
    request.app.state.fault = None


def consume_fault(scope: Scope) -> Fault | None:
    """Return the fault that applies to this call, and count the call against it."""
    fault: Fault | None = scope["app"].state.fault
    if fault is None or scope["type"] != "http" or fault.call_count == 0:
        return None
    if scope["path"] == CONTROL_PATH or not scope["path"].startswith(fault.path_prefix):
        return None
    if fault.call_count is not None:
        fault.call_count -= 1
    return fault


@dataclass
class FaultMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_without_body(message: Message) -> None:
            # uvicorn closes the connection when the application leaves a response incomplete.
            if message["type"] == "http.response.start":
                await send({**message, "status": HTTPStatus.OK, "headers": []})

        fault = consume_fault(scope)
        if fault is None:
            await self.app(scope, receive, send)
        elif fault.mode == "delay":
            await sleep(fault.delay_seconds)
            await self.app(scope, receive, send)
        elif fault.mode == "drop":
            await self.app(scope, receive, send_without_body)
        else:
            response = build_problem_response(fault.status, fault.status.name.lower(), "refused by /_fault")
            await response(scope, receive, send)
