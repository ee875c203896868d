import asyncio
import json
import time
from collections.abc import AsyncIterator, Callable

import pytest

from fixfinch.api.routing import MAX_JSON_BYTES
from fixfinch.records.data.fields import MAX_ASSET_BYTES
from stress.server_process import ServerProcess
from tests.support.builders import Json, build_envelope, build_item
from tests.support.device import Device

MAX_UPLOAD_GROWTH_MEGABYTES = 50
MAX_JSON_GROWTH_MEGABYTES = 300


def format_batch(record: Json) -> str:
    return json.dumps({"records": [record]}, separators=(",", ":"))


def build_wide_object() -> Json:
    return dict.fromkeys(map(str, range(700_000)), 0)


BODY_BUILDERS: dict[str, Callable[[], str]] = {
    "nested arrays": lambda: "[" * MAX_JSON_BYTES,
    "nested objects": lambda: '{"a":' * (MAX_JSON_BYTES // 5),
    "long number": lambda: "9" * MAX_JSON_BYTES,
    "unknown members": lambda: format_batch(build_item(**build_wide_object())),
    "invalid edit times": lambda: format_batch(build_item() | {"editTimes": build_wide_object()}),
    "invalid tags": lambda: format_batch(build_item(tags=[0] * 4_000_000)),
    "empty rows": lambda: format_batch(build_envelope("salesReport", {"rows": [{}] * 2_700_000})),
}


async def test_ten_parallel_uploads_are_streamed(server: ServerProcess, device: Device) -> None:
    content = bytes(MAX_ASSET_BYTES)

    growth = await server.measure_memory_growth(
        asyncio.gather(*(device.create_asset(content) for _ in range(10)))
    )

    print(f"\nTen uploads of 25 MB: {growth:.0f} MB of growth")
    assert growth < MAX_UPLOAD_GROWTH_MEGABYTES


@pytest.mark.parametrize("name", BODY_BUILDERS)
async def test_invalid_body_is_refused_within_the_memory_cap(
    server: ServerProcess, device: Device, name: str
) -> None:
    body = BODY_BUILDERS[name]()
    start_time = time.perf_counter()
    request = asyncio.create_task(device.send_json_text("POST", "/records/batch", body))

    growth = await server.measure_memory_growth(request)

    print(f"\n{name}: {time.perf_counter() - start_time:.2f} s, {growth:.0f} MB of growth")
    assert request.result().status_code == 422
    assert growth < MAX_JSON_GROWTH_MEGABYTES


async def test_oversized_body_is_not_buffered(server: ServerProcess, device: Device) -> None:
    async def generate_body() -> AsyncIterator[bytes]:
        for _ in range(200):
            yield bytes(1024**2)

    request = asyncio.create_task(
        device.send_request("POST", "/records/batch", content=generate_body())
    )

    growth = await server.measure_memory_growth(request)

    print(f"\nChunked body of 200 MB: {growth:.0f} MB of growth")
    assert request.result().status_code == 413
    assert growth < MAX_UPLOAD_GROWTH_MEGABYTES
