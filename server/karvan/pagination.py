"""Keyset pagination. A cursor is the sort key of the last item of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from karvan.errors import InvalidInputError
from karvan.schemas import Page

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError(
            "invalid_cursor", f"cursor={cursor!r} is not a cursor of this list"
        ) from error


def build_page(items: Sequence[ItemT], *, limit: int, get_key: Callable[[ItemT], object]) -> Page[ItemT]:
    """Build a page from `items`, which the caller selected with LIMIT `limit` + 1."""
    has_next_page = len(items) > limit
    cursor = urlsafe_b64encode(to_json(get_key(items[limit - 1]))).decode() if has_next_page else None
    return Page(items=list(items[:limit]), next_cursor=cursor)
