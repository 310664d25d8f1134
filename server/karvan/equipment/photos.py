"""Checks, stores and reads photo files."""

import asyncio
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
import structlog
from PIL.JpegImagePlugin import JpegImageFile

from karvan.durability import fsync_path
from karvan.errors import InvalidInputError, StorageUnavailableError, TooLargeError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 25_000_000

logger = structlog.get_logger()


def check_photo(content: bytes) -> None:
    """Require a complete JPEG image within the limits."""
    if len(content) > MAX_PHOTO_BYTES:
        detail = f"photo has {len(content)} bytes, above the limit of {MAX_PHOTO_BYTES} (10 MB)"
        raise TooLargeError("photo_too_large", detail)
    try:
        with JpegImageFile(BytesIO(content)) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                detail = f"photo has {image.width}x{image.height} pixels, above the limit of 25 megapixels"
                raise TooLargeError("photo_too_large", detail)
            # Decoding at the smallest scale reads the whole stream in a fraction of the memory.
            image.draft(None, (1, 1))
            image.load()
    # Pillow reports a file of another format as SyntaxError.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("invalid_photo", "photo is not a complete JPEG image") from error


def build_photo_path(check_id: UUID) -> str:
    """Return a path relative to UPLOAD_DIRECTORY. The prefix keeps each directory small."""
    return f"equipment-checks/{check_id.hex[:2]}/{check_id}.jpg"


async def write_photo(upload_directory: Path, photo_path: str, content: bytes) -> None:
    """Write the file atomically and durably, since the phone deletes its copy once the request succeeds.

    The caller must be the only writer of `photo_path`.
    """
    path = upload_directory / photo_path
    temporary_path = path.with_suffix(".tmp")
    try:
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await asyncio.to_thread(fsync_path, temporary_path)
        await aiofiles.os.replace(temporary_path, path)
        # Every ancestor, since makedirs may have just created it.
        for directory in Path(photo_path).parents:
            await asyncio.to_thread(fsync_path, upload_directory / directory)
    except OSError as error:
        with suppress(OSError):
            await aiofiles.os.remove(temporary_path)
        logger.error("photo_write_failed", error=str(error))
        raise StorageUnavailableError(error) from error


async def read_photo(path: Path) -> bytes:
    try:
        async with aiofiles.open(path, "rb") as file:
            content: bytes = await file.read()
    except OSError as error:
        logger.error("photo_read_failed", error=str(error))
        raise StorageUnavailableError(error) from error
    return content
