"""A signed-in client of the API."""

import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any
from urllib.parse import quote

from httpx import AsyncClient, Response
from websockets.asyncio.client import ClientConnection, connect

from tests.support.builders import Json, create_id

READY = '{"event":"ready"}'
CHANGED = '{"event":"changed"}'


def connect_live_socket(client: AsyncClient) -> connect:
    return connect(str(client.base_url.copy_with(scheme="ws", path="/sync/live")), proxy=None)


class Device:
    def __init__(self, client: AsyncClient, token: str, account_id: str) -> None:
        self.client = client
        self.token = token
        self.account_id = account_id

    async def send_request(self, method: str, path: str, **options: Any) -> Response:
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return await self.client.request(method, path, headers=headers, **options)

    async def send_json_text(self, method: str, path: str, text: str) -> Response:
        headers = {"Content-Type": "application/json"}
        return await self.send_request(method, path, content=text, headers=headers)

    async def put_record(self, record: Json) -> Response:
        path = f"/records/{record['type']}/{quote(record['id'], safe='')}"
        return await self.send_json_text("PUT", path, json.dumps(record))

    async def push_batch(self, records: list[Json]) -> Response:
        return await self.send_request("POST", "/records/batch", json={"records": records})

    async def save_records(self, *records: Json) -> None:
        """Sends each record in its own request, and accepts that it loses."""
        for record in records:
            assert (await self.put_record(record)).status_code in (204, 409)

    async def pull_page(self, **parameters: str | int) -> Json:
        response = await self.send_request("GET", "/sync", params=parameters)
        page: Json = response.raise_for_status().json()
        return page

    async def pull_records(self, record_type: str | None = None) -> list[Json]:
        page = await self.pull_page()
        records = page["records"]
        while page["hasMore"]:
            page = await self.pull_page(since=page["nextCursor"])
            records += page["records"]
        return [record for record in records if record_type in (None, record["type"])]

    async def put_asset(self, asset_id: str, content: bytes) -> Response:
        files = {"file": ("page.html", content, "text/html")}
        return await self.send_request("PUT", f"/assets/{asset_id}", files=files)

    async def create_asset(self, content: bytes = b"hello") -> str:
        asset_id = create_id()
        (await self.put_asset(asset_id, content)).raise_for_status()
        return asset_id

    async def get_asset(self, asset_id: str) -> Response:
        return await self.send_request("GET", f"/assets/{asset_id}")

    @asynccontextmanager
    async def open_live_socket(self) -> AsyncIterator[ClientConnection]:
        async with connect_live_socket(self.client) as socket:
            await socket.send(json.dumps({"token": self.token}))
            assert await socket.recv() == READY
            yield socket
