from collections.abc import AsyncIterator
from pathlib import Path

import pytest

from stress.server_process import ServerProcess, run_server_process
from tests.support.builders import create_id
from tests.support.device import Device
from tests.support.postgres import create_scratch_database


@pytest.fixture(scope="session")
async def database_url() -> AsyncIterator[str]:
    async with create_scratch_database() as url:
        yield url


@pytest.fixture
async def server(database_url: str, tmp_path: Path) -> AsyncIterator[ServerProcess]:
    async with run_server_process(database_url, tmp_path) as running_server:
        yield running_server


@pytest.fixture
async def device(server: ServerProcess) -> Device:
    [created_device] = await server.create_devices([f"{create_id()}@example.com"])
    return created_device
