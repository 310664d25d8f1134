"""The worker's LISTEN connection, which forwards notifications to its hub."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg
import structlog

from karvan.database import CONNECT_TIMEOUT_SECONDS
from karvan.events.hub import EventHub
from karvan.events.publishing import CHANNEL, Notification

RECONNECT_DELAY_SECONDS = 1.0
# The connection never sends, so only TCP keepalives detect a dead peer.
KEEPALIVE_IDLE_SECONDS = 30

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_hub(database_url: str) -> AsyncIterator[EventHub]:
    hub = EventHub()
    first_attempt = asyncio.Event()
    listener = asyncio.create_task(_listen_with_retries(database_url, hub, first_attempt))
    try:
        await first_attempt.wait()
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])


async def _listen_with_retries(database_url: str, hub: EventHub, first_attempt: asyncio.Event) -> None:
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                database_url,
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_IDLE_SECONDS,
                keepalives_interval=KEEPALIVE_IDLE_SECONDS,
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL}")
                first_attempt.set()
                # Notifications sent while there was no connection are lost.
                hub.publish_all_topics()
                async for notification in connection.notifies():
                    hub.publish(Notification.model_validate_json(notification.payload))
        except Exception as error:
            logger.warning("event_listener_disconnected", error=str(error))
        first_attempt.set()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
