from collections.abc import AsyncIterator
from dataclasses import replace
from pathlib import Path
from typing import Any

import pytest
from fastapi import FastAPI
from httpx import AsyncClient
from pydantic import SecretStr

from fixfinch.assets.storage import AssetStorage
from fixfinch.main import create_app
from fixfinch.settings import Settings
from tests.support.device import Device
from tests.support.postgres import create_scratch_database, run_sql
from tests.support.server import FakeClock, FakeMailer, Server, serve_app


def create_settings(database_url: str, asset_directory: Path, **overrides: Any) -> Settings:
    return Settings(
        database_url=database_url,
        session_secret=SecretStr("s" * 32),
        asset_directory=asset_directory,
        **overrides,
    )


@pytest.fixture(scope="session")
async def database_url() -> AsyncIterator[str]:
    async with create_scratch_database() as url:
        yield url


@pytest.fixture(scope="session")
def app(database_url: str, tmp_path_factory: pytest.TempPathFactory) -> FastAPI:
    return create_app(
        create_settings(database_url, tmp_path_factory.mktemp("assets")), FakeMailer()
    )


@pytest.fixture(scope="session")
async def client(app: FastAPI) -> AsyncIterator[AsyncClient]:
    async with serve_app(app) as running_client:
        yield running_client


@pytest.fixture
async def server(
    app: FastAPI,
    client: AsyncClient,
    database_url: str,
    tmp_path: Path,
    request: pytest.FixtureRequest,
) -> Server:
    """Empties the session's server. `@pytest.mark.settings(name=value)` overrides a setting."""
    await run_sql(database_url, "WITH codes AS (DELETE FROM sign_in_codes) DELETE FROM accounts")
    marker = request.node.get_closest_marker("settings")
    mailer, clock = FakeMailer(), FakeClock()
    app.state.context = replace(
        app.state.context,
        settings=create_settings(database_url, tmp_path, **(marker.kwargs if marker else {})),
        asset_storage=AssetStorage(tmp_path),
        mailer=mailer,
        get_current_time=lambda: clock.current_time,
    )
    return Server(client, app.state.context, mailer, clock)


@pytest.fixture
async def device(server: Server) -> Device:
    return await server.sign_in()
