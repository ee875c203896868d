"""Scheduled cleanup. Every worker runs it; each step is idempotent."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from fixfinch.assets.service import delete_unreferenced_assets
from fixfinch.auth.codes import delete_expired_codes
from fixfinch.auth.sessions import delete_expired_sessions
from fixfinch.context import Context
from fixfinch.failures import describe_failure

FIRST_RUN_DELAY = timedelta(minutes=1)

logger = logging.getLogger(__name__)


async def run_cleanup(context: Context) -> None:
    for run_step in (delete_expired_codes, delete_expired_sessions, delete_unreferenced_assets):
        try:
            await run_step(context)
        except Exception as error:
            logger.error("%s failed: %s", run_step.__name__, describe_failure(error))


@asynccontextmanager
async def schedule_cleanup(context: Context) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_cleanup,
        "interval",
        args=[context],
        hours=1,
        next_run_time=datetime.now(UTC) + FIRST_RUN_DELAY,
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
