"""The production server as a child process on loopback."""

import asyncio
import os
import signal
import sys
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import aclosing, asynccontextmanager, suppress
from pathlib import Path

import psutil
from httpx import TransportError
from pydantic import SecretStr

from fixfinch.auth.sessions import create_session
from fixfinch.main import create_app
from fixfinch.settings import Settings
from tests.support.device import Device
from tests.support.postgres import SERVER_DIRECTORY
from tests.support.server import FakeMailer, create_client, find_free_port

SESSION_SECRET = "s" * 32
POLL_INTERVAL_SECONDS = 0.005


async def wait_until(check_condition: Callable[[], Awaitable[bool]]) -> None:
    async with asyncio.timeout(60):
        while not await check_condition():  # noqa: ASYNC110 (another process offers no event)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    def __init__(self, database_url: str, asset_directory: Path) -> None:
        self.asset_directory = asset_directory
        self.database_url = database_url
        self.port = find_free_port()
        self.client = create_client(self.port)

    async def start(self, worker_count: int = 1) -> None:
        options = [f"--port={self.port}", f"--workers={worker_count}", "--log-level=warning"]
        self._process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "uvicorn", "fixfinch.main:create_app", "--factory", *options],
            cwd=SERVER_DIRECTORY,
            start_new_session=True,
            env=os.environ
            | {
                "DATABASE_URL": self.database_url,
                "SESSION_SECRET": SESSION_SECRET,
                "ASSET_DIRECTORY": str(self.asset_directory),
                # No mail is sent: `create_devices` writes the sessions.
                "ALLOWED_EMAILS": "nobody@example.com",
                "SMTP_HOST": "127.0.0.1",
                "SMTP_PORT": str(find_free_port()),
                "MAIL_FROM": "codes@example.com",
            },
        )
        await wait_until(self.is_healthy)

    async def is_healthy(self) -> bool:
        try:
            return (await self.client.get("/health")).is_success
        except TransportError:
            return False

    async def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, signal.SIGKILL)
        await self._process.wait()

    async def create_devices(self, emails: list[str]) -> list[Device]:
        settings = Settings(
            database_url=self.database_url,
            session_secret=SecretStr(SESSION_SECRET),
            asset_directory=self.asset_directory,
        )
        context = create_app(settings, FakeMailer()).state.context
        async with aclosing(context.database):
            results = [await create_session(context, email) for email in emails]
        return [Device(self.client, token, str(session.account_id)) for session, token in results]

    async def measure_memory_growth(self, operation: Awaitable[object]) -> float:
        """Returns the peak growth of a single worker's resident memory, in megabytes."""
        process = psutil.Process(self._process.pid)
        initial_bytes = peak_bytes = process.memory_info().rss
        task = asyncio.ensure_future(operation)
        while not task.done():
            await asyncio.wait([task], timeout=POLL_INTERVAL_SECONDS)
            peak_bytes = max(peak_bytes, process.memory_info().rss)
        task.result()
        return (peak_bytes - initial_bytes) / 1024**2


@asynccontextmanager
async def run_server_process(
    database_url: str, asset_directory: Path, worker_count: int = 1
) -> AsyncIterator[ServerProcess]:
    server = ServerProcess(database_url, asset_directory)
    async with server.client:
        try:
            await server.start(worker_count)
            yield server
        finally:
            await server.kill()
