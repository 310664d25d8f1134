"""Typed errors, each with an HTTP status and a stable code."""

from http import HTTPStatus
from typing import Any, ClassVar


class KarvanError(Exception):
    """An expected failure. `code` is stable, and `extensions` become members of the problem document."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, detail: str, **extensions: Any) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.extensions = extensions


class UnauthorizedError(KarvanError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(KarvanError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(KarvanError):
    """The record does not exist, or is outside the caller's scope."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__("not_found", f"{record_type} id={record_id} was not found")


class ConflictError(KarvanError):
    status = HTTPStatus.CONFLICT


class TooLargeError(KarvanError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(KarvanError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyRequestsError(KarvanError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(KarvanError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class StorageUnavailableError(UnavailableError):
    def __init__(self, cause: OSError) -> None:
        super().__init__("storage_unavailable", f"file storage failed with {cause.strerror!r}; retry it")
