"""Delivers change notifications between workers through PostgreSQL's LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg
from sqlalchemy import ColumnElement, Text, cast, func

from fixfinch.database import CONNECT_TIMEOUT_SECONDS
from fixfinch.failures import describe_failure

CHANNEL = "account_changed"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


def build_notification(account_id: ColumnElement[UUID]) -> ColumnElement[None]:
    """Returns an SQL expression that notifies the account's subscribers on commit."""
    return func.pg_notify(CHANNEL, cast(account_id, Text))


class ChangeListener:
    """Holds one connection outside the pool, and reconnects when it is lost."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscribers: defaultdict[str, set[asyncio.Event]] = defaultdict(set)
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as task_group:
            task = task_group.create_task(self._listen_forever())
            yield
            task.cancel()

    @asynccontextmanager
    async def subscribe(self, account_id: UUID) -> AsyncIterator[asyncio.Event]:
        """Yields an event that is set after each change. A burst of changes sets it once."""
        await self._is_listening.wait()
        key, has_changed = str(account_id), asyncio.Event()
        self._subscribers[key].add(has_changed)
        try:
            yield has_changed
        finally:
            self._subscribers[key].remove(has_changed)
            if not self._subscribers[key]:
                del self._subscribers[key]

    def _notify_subscribers(self, key: str) -> None:
        for has_changed in self._subscribers.get(key, ()):
            has_changed.set()

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                logger.warning("LISTEN connection failed: %s", describe_failure(error))
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": "fixfinch listener"},
        )
        try:
            is_closed = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_closed.set())
            await connection.add_listener(
                CHANNEL, lambda _connection, _pid, _channel, key: self._notify_subscribers(key)
            )
            self._is_listening.set()
            # Notifications that were sent while there was no connection are lost.
            for key in self._subscribers:
                self._notify_subscribers(key)
            while not is_closed.is_set():
                # Detects a peer that vanished without closing the connection.
                await connection.execute("SELECT 1")
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_closed.wait(), PING_INTERVAL_SECONDS)
        finally:
            self._is_listening.clear()
            connection.terminate()
