"""Flushes files to disk, so that they survive a power failure."""

import os
from pathlib import Path


def fsync_path(path: Path) -> None:
    """Flush a file's content, or a directory's entries. A rename is durable only after the latter."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
