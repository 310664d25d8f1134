"""The real API for the browser preview, which runs on another origin. Phones need no CORS."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from karvan.app import create_app


def allow_cross_origin_requests(app: ASGIApp) -> ASGIApp:
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )


def create_dev_app() -> ASGIApp:
    return allow_cross_origin_requests(create_app())
