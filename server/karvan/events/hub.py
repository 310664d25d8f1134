"""Passes each notification to the authorized sockets of this worker."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from typing import get_args

from karvan.auth.tables import Account
from karvan.events.publishing import Notification, Topic

# A company id, the kind of audience, and the owner's tax ID or the representative's id.
Audience = tuple[str, str, str | int | None]


class Subscription:
    """The topics that a socket has not been sent yet. Repeats merge, so a slow client uses no more memory."""

    def __init__(self) -> None:
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self, *, timeout_seconds: float) -> list[Topic]:
        """Wait for a topic. The result is empty after `timeout_seconds` without one."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self._has_topics.wait()
        topics = sorted(self._topics)
        self._topics.clear()
        self._has_topics.clear()
        return topics


class EventHub:
    def __init__(self) -> None:
        self._subscriptions: dict[Audience, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, account: Account) -> Iterator[Subscription]:
        company_id = account.company_id
        audiences: list[Audience] = [(company_id, "owner", account.owner_tax_id)]
        if account.role == "rep":
            audiences = [(company_id, "rep", account.rep_id), (company_id, "all_reps", None)]

        subscription = Subscription()
        for audience in audiences:
            self._subscriptions.setdefault(audience, set()).add(subscription)
        try:
            yield subscription
        finally:
            for audience in audiences:
                self._subscriptions[audience].remove(subscription)
                if not self._subscriptions[audience]:
                    del self._subscriptions[audience]

    def publish(self, notification: Notification) -> None:
        company_id, owner_tax_id, rep_id = (
            notification.company_id,
            notification.owner_tax_id,
            notification.rep_id,
        )
        audiences: list[Audience] = [(company_id, "owner", owner_tax_id), (company_id, "rep", rep_id)]
        if owner_tax_id is None and rep_id is None:
            audiences = [(company_id, "all_reps", None)]
        for audience in audiences:
            for subscription in self._subscriptions.get(audience, ()):
                subscription.add_topics([notification.topic])

    def publish_all_topics(self) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add_topics(get_args(Topic))
